import type { Schemas } from '../../domain/records';
import type { ApiClient } from './client';

export type Invitation = Schemas['Invitation'];
export type StaffDevice = Schemas['StaffDevice'];

export async function fetchInvitations(client: ApiClient): Promise<Invitation[]> {
  return (await client.get('/staff/invitations')).data;
}

export async function sendInvitation(
  client: ApiClient,
  request: Schemas['InvitationRequest'],
): Promise<void> {
  await client.post('/staff/invitations', request);
}

export async function cancelInvitation(client: ApiClient, invitationId: string): Promise<void> {
  await client.delete(`/staff/invitations/${invitationId}`);
}

export async function updateMember(
  client: ApiClient,
  userId: string,
  patch: Schemas['MemberPatch'],
): Promise<void> {
  await client.patch(`/staff/members/${userId}`, patch);
}

export async function fetchDevices(client: ApiClient): Promise<StaffDevice[]> {
  return (await client.get('/staff/devices')).data;
}

export async function renameDevice(
  client: ApiClient,
  deviceId: string,
  label: string,
): Promise<void> {
  await client.patch(`/staff/devices/${deviceId}`, { label });
}

export async function revokeDevice(client: ApiClient, deviceId: string): Promise<void> {
  await client.post(`/staff/devices/${deviceId}/revoke`);
}

export async function fetchMailQueue(client: ApiClient): Promise<Schemas['MailQueueSummary']> {
  return (await client.get('/mail/queue')).data;
}

export async function releaseHeldMail(client: ApiClient): Promise<void> {
  await client.post('/mail/release');
}
