import { ACCESS_EVENT_PATH } from '../../src/domain/accessEvents';
import { DAY_MS, toInstant } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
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

/** The invitation endpoints, which only store and list. Returns the open invitations. */
export function addInvitationRoutes(api: FakeApi): Schemas['Invitation'][] {
  const invitations: Schemas['Invitation'][] = [];
  api.addRoute('GET /staff/invitations', () => invitations);
  api.addRoute<Schemas['InvitationRequest']>('POST /staff/invitations', ({ body }) => {
    invitations.push({
      ...body,
      id: createId(),
      expiresAt: toInstant(Date.now() + 7 * DAY_MS),
      mailStatus: 'sent',
      mailFailure: null,
    });
    return null;
  });
  return invitations;
}
