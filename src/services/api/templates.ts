import { PDF_TYPE, copyToArrayBuffer } from '../../domain/files';
import type { Schemas } from '../../domain/records';
import type { ApiClient } from './client';
import { TRANSFER_TIMEOUT_MS, downloadFile } from './files';

/** Resolves to an unencrypted copy of a PDF that opens without a password. */
export async function decryptTemplate(client: ApiClient, bytes: Uint8Array): Promise<Uint8Array> {
  const response = await client.post<Schemas['FileResponseBody']>(
    '/templates/decrypt',
    copyToArrayBuffer(bytes),
    { headers: { 'Content-Type': PDF_TYPE }, timeout: TRANSFER_TIMEOUT_MS },
  );
  return downloadFile(client, response.data.id);
}
