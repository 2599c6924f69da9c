import { deriveId } from '../../domain/ids';
import type { Schemas } from '../../domain/records';
import { logIn, selectPractice } from '../api/auth';
import { ApiError, createApiClient } from '../api/client';
import type { CoreServices } from '../platform/types';
import { getWorkspaceId, loadOrCreateSecret, type Profile } from './profiles';

const MAX_DEVICE_LABEL_LENGTH = 100;

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

/** A checked password, before a practice is selected. */
export type Login = Schemas['LoginResponse'] & Omit<Credentials, 'password'>;

export interface SignedInProfile {
  profile: Profile;
  token: string;
}

/** Assumes HTTPS when the address has no scheme. Null when it is no address. */
export function normalizeServerUrl(text: string): string | null {
  const match = /^(https?:\/\/)?([^\s/?#@]+)(\/[^\s?#]*)?$/i.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, scheme = 'https://', host, path = ''] = match;
  return (scheme + host).toLowerCase() + path.replace(/\/+$/, '');
}

export async function checkCredentials(
  services: CoreServices,
  { serverUrl, email, password }: Credentials,
): Promise<Login> {
  const response = await logIn(createApiClient(services.transport, serverUrl), {
    email,
    password,
    deviceKey: await loadOrCreateSecret(services, 'deviceKey'),
    deviceLabel: (await services.deviceIdentity.getLabel()).slice(0, MAX_DEVICE_LABEL_LENGTH),
  });
  if (!Array.isArray(response.practices)) {
    throw new ApiError('unexpected_response');
  }
  return { ...response, serverUrl, email };
}

export async function enterPractice(
  services: CoreServices,
  login: Login,
  practice: Schemas['PracticeSummary'],
): Promise<SignedInProfile> {
  const { serverUrl, email } = login;
  const { token, ...identity } = await selectPractice(
    createApiClient(services.transport, serverUrl, login.token),
    practice.id,
  );
  const workspaceId = getWorkspaceId({ serverUrl, practiceId: practice.id });
  return {
    token,
    profile: {
      ...identity,
      id: deriveId(workspaceId, identity.userId),
      serverUrl,
      email,
      practiceId: practice.id,
      practiceName: practice.name,
      roles: practice.roles,
      signedInAt: services.clock.now(),
    },
  };
}
