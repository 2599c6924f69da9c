import type { Schemas } from '../../domain/records';
import type { ApiClient } from './client';

export type PageStatus = Schemas['PageStatus'];
export type PortalThread = Schemas['PortalThread'];
export type PortalMessageRequest = Schemas['PortalMessageRequest'];

export async function saveAlertAddress(
  client: ApiClient,
  alertEmail: string | null,
): Promise<void> {
  await client.put('/alert-address', { alertEmail });
}

export async function sendTestPage(client: ApiClient): Promise<PageStatus> {
  return (await client.post('/pages')).data;
}

export async function fetchPageStatus(client: ApiClient, pageId: string): Promise<PageStatus> {
  return (await client.get(`/pages/${pageId}`)).data;
}

export async function fetchPortalThread(client: ApiClient, limit: number): Promise<PortalThread> {
  return (await client.get('/portal/messages', { params: { limit } })).data;
}

export async function sendPortalMessage(
  client: ApiClient,
  message: PortalMessageRequest,
): Promise<void> {
  await client.post('/portal/messages', message);
}

export async function markRepliesSeen(client: ApiClient, messageIds: string[]): Promise<void> {
  await client.post('/portal/messages/seen', { messageIds });
}
