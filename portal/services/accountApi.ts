import type { Schemas } from '../../src/domain/records';
import { createApiClient, type ApiClient } from '../../src/services/api/client';
import { networkTransport } from '../../src/services/platform/networkTransport';

export type SessionDetails = Schemas['PortalSessionDetails'];

export const SERVER_URL = location.origin;

export function createPortalApi(token?: string): ApiClient {
  return createApiClient(networkTransport, SERVER_URL, token);
}

const anonymousApi = createPortalApi();

export async function logIn(request: Schemas['PortalLoginRequest']): Promise<SessionDetails[]> {
  return (await anonymousApi.post<Schemas['PortalLoginResponse']>('/portal/login', request)).data
    .sessions;
}

export async function logOut(api: ApiClient): Promise<void> {
  await api.post('/portal/logout');
}

export async function inspectLink(token: string): Promise<Schemas['PortalLinkDetails']> {
  return (await anonymousApi.post('/portal/link', { token })).data;
}

export async function setPassword(
  request: Schemas['PortalPasswordRequest'],
): Promise<SessionDetails> {
  return (await anonymousApi.post('/portal/password', request)).data;
}

export async function requestPasswordReset(email: string): Promise<void> {
  await anonymousApi.post('/portal/password-reset', { email });
}
