import type { Schemas } from '../../domain/records';
import type { ApiClient } from './client';

export type SftpConnectionName = 'labs' | 'claims';
export type SftpConnection = Schemas['SftpConnection'];

export async function fetchSftpConnection(
  client: ApiClient,
  name: SftpConnectionName,
): Promise<SftpConnection> {
  return (await client.get(`/gateways/sftp/${name}`)).data;
}

export async function saveSftpConnection(
  client: ApiClient,
  name: SftpConnectionName,
  settings: Schemas['SftpSettings'],
): Promise<SftpConnection> {
  return (await client.put(`/gateways/sftp/${name}`, settings)).data;
}

export async function checkSftpConnection(
  client: ApiClient,
  name: SftpConnectionName,
): Promise<SftpConnection> {
  return (await client.post(`/gateways/sftp/${name}/check`)).data;
}

export async function deleteSftpConnection(
  client: ApiClient,
  name: SftpConnectionName,
): Promise<void> {
  await client.delete(`/gateways/sftp/${name}`);
}

export async function fetchHostKeyFingerprint(
  client: ApiClient,
  address: Schemas['ServerAddress'],
): Promise<string> {
  return (await client.post<Schemas['HostKeyResponse']>('/gateways/host-key', address)).data
    .fingerprint;
}
