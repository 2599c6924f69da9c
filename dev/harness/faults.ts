import { AxiosError } from 'axios';
import type { AuditEvent } from '../../src/domain/records';
import { fetchAuditEvents } from '../../src/services/api/sync';
import type { HeadlessDevice } from './HeadlessDevice';

export function createNetworkError(): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** The practice's whole audit log, read from the server and not from the device's copy. */
export async function readServerAudit({ api }: HeadlessDevice): Promise<AuditEvent[]> {
  const events: AuditEvent[] = [];
  for (let page = { cursor: 0, hasMore: true }; page.hasMore;) {
    const response = await fetchAuditEvents(api, page.cursor);
    events.push(...response.events);
    page = response;
  }
  return events;
}
