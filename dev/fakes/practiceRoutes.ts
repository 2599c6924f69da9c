import { ACCESS_EVENT_PATH } from '../../src/domain/accessEvents';
import type { Schemas } from '../../src/domain/records';
import type { FakeApi } from './FakeApi';

/** Returns the list that received access events are appended to. */
export function addAccessEventRoute(api: FakeApi): Schemas['AccessEventRequest'][] {
  const events: Schemas['AccessEventRequest'][] = [];
  api.addRoute<Schemas['AccessEventRequest']>(`POST ${ACCESS_EVENT_PATH}`, ({ body }) => {
    events.push(body);
    return null;
  });
  return events;
}
