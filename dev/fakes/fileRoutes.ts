import { copyToArrayBuffer } from '../../src/domain/files';
import type { Schemas } from '../../src/domain/records';
import { FakeRefusal, type FakeApi } from './FakeApi';
import { nodePdfServices } from './fileServices';

/** Adds the file endpoints to `api`. Returns the server's files by id. */
export function addFileRoutes(api: FakeApi): Map<string, Uint8Array> {
  const files = new Map<string, Uint8Array>();
  const getFileId = (path: string): string => path.split('/')[2];
  api.addRoute<ArrayBuffer>(
    'PUT /files/{id}',
    async ({ path, body }): Promise<Schemas['FileResponseBody']> => {
      const bytes = new Uint8Array(body);
      files.set(getFileId(path), bytes);
      const sha256 = await nodePdfServices.calculateSha256(bytes);
      return { id: getFileId(path), sha256, sizeBytes: bytes.length };
    },
  );
  api.addRoute('GET /files/{id}', ({ path }) => {
    const bytes = files.get(getFileId(path));
    if (!bytes) {
      throw new FakeRefusal(404, 'not_found');
    }
    return copyToArrayBuffer(bytes);
  });
  return files;
}
