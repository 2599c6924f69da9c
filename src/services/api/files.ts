import { MINUTE_MS } from '../../domain/dates';
import { copyToArrayBuffer, type NewFile } from '../../domain/files';
import type { Schemas } from '../../domain/records';
import type { ApiClient } from './client';

/** Allows 25 MB at about 250 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 15 * MINUTE_MS;

export async function uploadFile(
  client: ApiClient,
  { id, bytes, contentType, clientId }: Omit<NewFile, 'name'>,
): Promise<Schemas['FileResponseBody']> {
  const response = await client.put(`/files/${id}`, copyToArrayBuffer(bytes), {
    params: { clientId },
    headers: { 'Content-Type': contentType },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}

export async function downloadFile(client: ApiClient, fileId: string): Promise<Uint8Array> {
  const response = await client.get<ArrayBuffer>(`/files/${fileId}`, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
