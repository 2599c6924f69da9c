import type { JsonObject, Schemas } from '../../domain/records';
import type { ApiClient } from './client';

export type PushItem = Omit<Schemas['ClientPushItem'], 'collection' | 'payload'> & {
  collection: string;
  payload: JsonObject;
};

export async function pushItems(
  client: ApiClient,
  request: { checkpoint: string | null; items: PushItem[] },
): Promise<Schemas['PushResponse']> {
  return (await client.post('/sync/push', request)).data;
}

export async function fetchChanges(
  client: ApiClient,
  params: { since: number; checkpoint: string | null; auditSince?: number },
): Promise<Schemas['PullResponse']> {
  return (await client.get('/sync/pull', { params })).data;
}

export async function fetchAuditEvents(
  client: ApiClient,
  since: number,
): Promise<Schemas['AuditResponse']> {
  return (await client.get('/sync/audit', { params: { since } })).data;
}
