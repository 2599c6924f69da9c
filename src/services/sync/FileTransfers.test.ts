import { FakeApi, FakeRefusal } from '../../../dev/fakes/FakeApi';
import { addFileRoutes } from '../../../dev/fakes/fileRoutes';
import { createInMemoryFileServices } from '../../../dev/fakes/fileServices';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { DAY_MS } from '../../domain/dates';
import { MAX_FILE_BYTES, buildNewFile } from '../../domain/files';
import { createId } from '../../domain/ids';
import { buildCommand, buildCreate } from '../../domain/mutations';
import { eraseReplica } from '../database/eraseReplica';
import {
  discardUpload,
  readUploadContent,
  readUploads,
  requeueUploadedFiles,
  retryUpload,
} from '../database/fileRows';
import { countOutboxItems } from '../database/outbox';
import { FileStore } from '../files/FileStore';
import { FileTransfers } from './FileTransfers';

const BYTES = new Uint8Array([1, 2, 3]);

async function createFileDevice() {
  const server = new FakeApi();
  const serverFiles = addFileRoutes(server);
  const device = await createTestDevice(server);
  const { fileStorage, calculateSha256 } = createInMemoryFileServices();
  const directory = await fileStorage.open('files', 'key');
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  const context = { ...device, clock, directory, calculateSha256 };
  const store = new FileStore(context);
  const createTransfers = () => new FileTransfers(context, store, { report: console.error });
  const transfers = createTransfers();
  return {
    ...context,
    serverFiles,
    store,
    transfer: () => transfers.requestTransfers(),
    transferAfterRestart: () => createTransfers().requestTransfers(),
    listUploads: () => readUploads(device.database, 'true ORDER BY rowid'),
    async saveFile(bytes = BYTES, alsoWrite = async () => undefined) {
      const file = buildNewFile({ name: 'Scan', contentType: 'application/pdf', bytes }, null);
      await store.saveFiles([file], alsoWrite);
      return file.id;
    },
    /** Stores an attachment as another device would. Its client has an episode with `status`. */
    addRemoteAttachment(status) {
      const clientId = server.store.save('clients', { type: 'prenatal', lastName: 'Brandt' });
      const fileId = createId();
      server.store.save('episodes', { clientId, status });
      server.store.save('attachments', { clientId, fileId, name: 'Scan' });
      serverFiles.set(fileId, BYTES);
      return fileId;
    },
  };
}

function refuseUpload(server, fileId, status, code) {
  server.addRoute(`PUT /files/${fileId}`, () => {
    throw new FakeRefusal(status, code);
  });
}

describe('uploads', () => {
  test('a file saved offline is uploaded after a restart', async () => {
    const device = await createFileDevice();
    device.server.setNetworkMode('offline');
    const fileId = await device.saveFile();
    await device.transfer();
    device.server.setNetworkMode('online');
    await device.transferAfterRestart();
    expect(device.serverFiles.get(fileId)).toEqual(BYTES);
  });

  test('a file that a power cut removed from the directory is still uploaded', async () => {
    const device = await createFileDevice();
    const fileId = await device.saveFile();
    await device.directory.remove(fileId);
    await device.transferAfterRestart();
    expect(device.serverFiles.get(fileId)).toEqual(BYTES);
  });

  test('a file that a power cut removed from the directory opens offline after its upload', async () => {
    const device = await createFileDevice();
    const fileId = await device.saveFile();
    await device.directory.remove(fileId);
    await device.transferAfterRestart();
    device.server.setNetworkMode('offline');
    expect(await device.store.readFile(fileId)).toEqual(BYTES);
  });

  test('the database drops its copy of an uploaded file', async () => {
    const device = await createFileDevice();
    const fileId = await device.saveFile();
    await device.transfer();
    expect(await readUploadContent(device.database, fileId)).toBeNull();
  });

  test('a pending upload counts as unsynced work', async () => {
    const device = await createFileDevice();
    await device.saveFile();
    expect(await countOutboxItems(device.database)).toEqual({ pendingCount: 1, failedCount: 0 });
  });

  test('nothing is queued or kept when the record cannot be written', async () => {
    const device = await createFileDevice();
    await expect(device.saveFile(BYTES, () => Promise.reject(new Error('full')))).rejects.toThrow();
    await device.transfer();
    expect([await device.listUploads(), await device.directory.list()]).toEqual([[], []]);
  });

  test('an oversized file is refused with the limit', async () => {
    const device = await createFileDevice();
    await expect(device.saveFile(new Uint8Array(MAX_FILE_BYTES + 1))).rejects.toThrow(
      'This file is 25.1 MB. The limit is 25 MB.',
    );
  });

  test.each([
    [409, 'file_conflict', 'failed'],
    [507, 'storage_full', 'pending'],
  ])('status %i with %s leaves the upload %s and blocks no other', async (status, code, state) => {
    const device = await createFileDevice();
    refuseUpload(device.server, await device.saveFile(), status, code);
    await device.saveFile();
    await device.transfer();
    expect(await device.listUploads()).toMatchObject([
      { state, errorCode: code },
      { state: 'uploaded' },
    ]);
  });

  test('a failed upload is sent again on retry', async () => {
    const device = await createFileDevice();
    const fileId = await device.saveFile();
    refuseUpload(device.server, fileId, 403, 'forbidden');
    await device.transfer();
    const serverFiles = addFileRoutes(device.server);
    await device.database.transact(transaction => retryUpload(transaction, fileId));
    await device.transfer();
    expect(serverFiles.has(fileId)).toBe(true);
  });

  test('an upload stays pending when the response names other content', async () => {
    const device = await createFileDevice();
    device.server.addRoute('PUT /files/{id}', () => ({ sha256: 'other' }));
    await device.saveFile();
    await device.transfer();
    expect(await device.listUploads()).toMatchObject([{ state: 'pending' }]);
  });

  test('uploaded files are sent again after a server restore', async () => {
    const device = await createFileDevice();
    const fileId = await device.saveFile();
    await device.transfer();
    device.serverFiles.clear();
    await device.database.transact(requeueUploadedFiles);
    await device.transfer();
    expect(device.serverFiles.get(fileId)).toEqual(BYTES);
  });

  test('erasing the replica keeps only the files that the server lacks', async () => {
    const device = await createFileDevice();
    await device.saveFile();
    await device.transfer();
    const pendingId = await device.saveFile();
    await eraseReplica(device.database);
    await device.store.removeUntrackedContent();
    expect(await device.directory.list()).toEqual([pendingId]);
  });
});

describe('a command with a file', () => {
  async function queueCommand() {
    const device = await createFileDevice();
    const handleCommand = jest.fn(() => null);
    device.server.addRoute('POST /messages', handleCommand);
    const fileId = await device.saveFile();
    await device.write(
      buildCommand({ path: '/messages', labelKey: '', body: {}, fileIds: [fileId] }),
    );
    return { device, fileId, handleCommand };
  }

  test('is sent only after the upload', async () => {
    const { device, handleCommand } = await queueCommand();
    await device.sync();
    expect(handleCommand).not.toHaveBeenCalled();
    await device.transfer();
    await device.sync();
    expect(handleCommand).toHaveBeenCalledTimes(1);
  });

  test('does not delay later records', async () => {
    const { device } = await queueCommand();
    await device.write(buildCreate('clients', { type: 'primary', lastName: 'Pike' }));
    await device.sync();
    expect(device.server.store.listRecords('clients')).toHaveLength(1);
  });

  test('is discarded with its upload', async () => {
    const { device, fileId, handleCommand } = await queueCommand();
    await device.database.transact(transaction => discardUpload(transaction, fileId));
    await device.sync();
    expect(handleCommand).not.toHaveBeenCalled();
  });
});

describe('downloads', () => {
  test('only the files of active clients are downloaded', async () => {
    const device = await createFileDevice();
    const activeFileId = device.addRemoteAttachment('active');
    device.addRemoteAttachment('closed');
    device.clock.offsetMs = 100 * DAY_MS;
    await device.sync();
    await device.transfer();
    expect(await device.directory.list()).toEqual([activeFileId]);
  });

  test('a file that the server did not have yet is requested again later', async () => {
    const device = await createFileDevice();
    const fileId = device.addRemoteAttachment('active');
    device.serverFiles.clear();
    await device.sync();
    await device.transfer();
    device.serverFiles.set(fileId, BYTES);
    device.clock.offsetMs = 30_000;
    await device.transfer();
    expect(await device.directory.list()).toEqual([fileId]);
  });

  test('a file that was opened once also opens offline', async () => {
    const device = await createFileDevice();
    const fileId = device.addRemoteAttachment('closed');
    await device.store.readFile(fileId);
    device.server.setNetworkMode('offline');
    expect(await device.store.readFile(fileId)).toEqual(BYTES);
  });

  test.each([
    ['offline', 'notDownloaded'],
    ['online', 'notUploaded'],
  ])('reading an absent file while %s fails with %s', async (mode, problem) => {
    const device = await createFileDevice();
    device.server.setNetworkMode(mode);
    await expect(device.store.readFile(createId())).rejects.toMatchObject({ problem });
  });

  test('after 90 days only pending uploads and the files of active clients remain', async () => {
    const device = await createFileDevice();
    const activeFileId = device.addRemoteAttachment('active');
    device.addRemoteAttachment('closed');
    await device.sync();
    await device.transfer();
    const pendingId = await device.saveFile();
    device.clock.offsetMs = 100 * DAY_MS;
    await device.store.removeExpiredFiles();
    expect(await device.directory.list()).toEqual([activeFileId, pendingId]);
  });
});
