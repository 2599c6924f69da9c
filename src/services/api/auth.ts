import type { Schemas } from '../../domain/records';
import type { ApiClient } from './client';

const SIGN_IN_TIMEOUT_MS = 15_000;

export async function logIn(
  client: ApiClient,
  request: Schemas['LoginRequest'],
): Promise<Schemas['LoginResponse']> {
  return (await client.post('/auth/login', request, { timeout: SIGN_IN_TIMEOUT_MS })).data;
}

export async function selectPractice(
  client: ApiClient,
  practiceId: string,
): Promise<Schemas['SelectPracticeResponse']> {
  return (await client.post('/auth/practice', { practiceId }, { timeout: SIGN_IN_TIMEOUT_MS }))
    .data;
}

export async function logOut(client: ApiClient): Promise<void> {
  await client.post('/auth/logout');
}

export async function changePassword(
  client: ApiClient,
  request: Schemas['ChangePasswordRequest'],
): Promise<void> {
  await client.post('/auth/password', request, { timeout: SIGN_IN_TIMEOUT_MS });
}

export async function requestPasswordReset(client: ApiClient, email: string): Promise<void> {
  await client.post('/auth/forgot-password', { email }, { timeout: SIGN_IN_TIMEOUT_MS });
}
