import { toInstant } from '../../domain/dates';
import type { NewFile } from '../../domain/files';
import type { Mutation } from '../../domain/mutations';
import { createApiClient, type ApiClient } from '../api/client';
import type { Database, Transaction } from '../database/Database';
import { eraseReplica } from '../database/eraseReplica';
import { openDatabase } from '../database/openDatabase';
import { pruneAcknowledgedItems } from '../database/outboxResults';
import { saveMutations } from '../database/saveMutations';
import { FileStore } from '../files/FileStore';
import type { FileServices } from '../platform/fileServices';
import type { CoreServices } from '../platform/types';
import { FileTransfers } from '../sync/FileTransfers';
import { SyncScheduler } from '../sync/SyncScheduler';
import { getWorkspaceId, loadOrCreateSecret, loadToken, type Profile } from './profiles';

/** An unlocked profile with its practice's database and sync. */
export interface Workspace {
  profile: Profile;
  database: Database;
  api: ApiClient;
  scheduler: SyncScheduler;
  /** Commits `mutations`, and the work of `alsoWrite`, in one durable transaction. */
  write(
    mutations: readonly Mutation[],
    alsoWrite?: (transaction: Transaction) => Promise<void>,
  ): Promise<void>;
  /** Stores `files` and queues their upload, in one transaction with `mutations`. */
  writeWithFiles(
    files: readonly NewFile[],
    mutations: readonly Mutation[],
    alsoWrite?: (transaction: Transaction) => Promise<void>,
  ): Promise<void>;
  /** Reads the local copy, or else downloads one. A `FileError` says why neither is available. */
  readFile(fileId: string): Promise<Uint8Array>;
  /** Erases the records and files that the server has, and keeps those it has not received. */
  erase(): Promise<void>;
  close(): Promise<void>;
}

export async function openWorkspace(
  services: CoreServices & FileServices,
  profile: Profile,
): Promise<Workspace> {
  const { clock, calculateSha256 } = services;
  const { serverUrl } = profile;
  const token = await loadToken(services.secureStorage, profile);
  const storageName = `practice-${getWorkspaceId(profile)}`;
  const encryptionKey = await loadOrCreateSecret(services, 'databaseKey');
  const directory = await services.fileStorage.open(`${storageName}-files`, encryptionKey);
  const database = await openDatabase(services.sql, `${storageName}.db`, encryptionKey);
  await database.transact(transaction => pruneAcknowledgedItems(transaction, clock.now()));
  const api = createApiClient(services.transport, serverUrl, token);
  const requests = new AbortController();
  api.defaults.signal = requests.signal;
  const context = { database, api, clock, directory, calculateSha256 };
  const fileStore = new FileStore(context);
  const transfers = new FileTransfers(context, fileStore, services.crashReporter);
  const scheduler = new SyncScheduler({
    context,
    services,
    serverUrl,
    token,
    onSynced: () => transfers.requestTransfers(),
  });

  const buildWrite =
    (mutations: readonly Mutation[], alsoWrite?: (transaction: Transaction) => Promise<void>) =>
    async (transaction: Transaction): Promise<void> => {
      await saveMutations(transaction, mutations, {
        authorId: profile.userId,
        createdAt: toInstant(clock.now()),
      });
      await alsoWrite?.(transaction);
    };

  async function stopRequests(): Promise<void> {
    const stopped = Promise.all([scheduler.stop(), transfers.stop()]);
    // Without this, switching user on a poor connection would wait for a request's timeout.
    requests.abort();
    await stopped;
  }

  return {
    profile,
    database,
    api,
    scheduler,
    write: (mutations, alsoWrite) => database.transact(buildWrite(mutations, alsoWrite)),
    writeWithFiles: (files, mutations, alsoWrite) =>
      fileStore.saveFiles(files, buildWrite(mutations, alsoWrite)),
    readFile: fileId => fileStore.readFile(fileId),
    async erase() {
      await stopRequests();
      await eraseReplica(database);
      await fileStore.removeUntrackedContent();
    },
    async close() {
      await stopRequests();
      await database.close();
    },
  };
}
