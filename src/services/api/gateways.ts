import type { Schemas } from '../../domain/records';
import type { ApiClient } from './client';

export type SftpConnectionName = 'labs' | 'claims';
export type ConnectionStatus = Pick<Schemas['SftpConnection'], 'checkedAt' | 'failure'>;

/** A stored connection, without its secrets. `options` is absent until it is set up. */
export type Connection<Options> = ConnectionStatus & { options?: Options | null };

export async function fetchConnection<Options>(
  client: ApiClient,
  path: string,
): Promise<Connection<Options>> {
  return (await client.get(path)).data;
}

export async function saveConnection<Options>(
  client: ApiClient,
  path: string,
  settings: Options,
): Promise<Connection<Options>> {
  return (await client.put(path, settings)).data;
}

export async function checkConnection<Options>(
  client: ApiClient,
  path: string,
): Promise<Connection<Options>> {
  return (await client.post(`${path}/check`)).data;
}

export async function deleteConnection(client: ApiClient, path: string): Promise<void> {
  await client.delete(path);
}

export async function fetchHostKeyFingerprint(
  client: ApiClient,
  address: Schemas['ServerAddress'],
): Promise<string> {
  return (await client.post<Schemas['HostKeyResponse']>('/gateways/host-key', address)).data
    .fingerprint;
}
