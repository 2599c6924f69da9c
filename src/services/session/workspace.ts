import { toInstant } from '../../domain/dates';
import type { Mutation } from '../../domain/mutations';
import { createApiClient, type ApiClient } from '../api/client';
import type { Database, Transaction } from '../database/Database';
import { writeMutations } from '../database/localWrites';
import { openDatabase } from '../database/openDatabase';
import { pruneAcknowledgedItems } from '../database/outboxResults';
import type { CoreServices } from '../platform/types';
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
  close(): Promise<void>;
}

export async function openWorkspace(services: CoreServices, profile: Profile): Promise<Workspace> {
  const { clock } = services;
  const { serverUrl } = profile;
  const token = await loadToken(services.secureStorage, profile);
  const database = await openDatabase(
    services.sql,
    `practice-${getWorkspaceId(profile)}.db`,
    await loadOrCreateSecret(services, 'databaseKey'),
  );
  await database.transact(transaction => pruneAcknowledgedItems(transaction, clock.now()));
  const api = createApiClient(services.transport, serverUrl, token);
  const requests = new AbortController();
  api.defaults.signal = requests.signal;
  const scheduler = new SyncScheduler({
    context: { database, api, clock },
    services,
    serverUrl,
    token,
  });
  return {
    profile,
    database,
    api,
    scheduler,
    write: (mutations, alsoWrite) =>
      database.transact(async transaction => {
        await writeMutations(transaction, mutations, {
          authorId: profile.userId,
          createdAt: toInstant(clock.now()),
        });
        await alsoWrite?.(transaction);
      }),
    async close() {
      const stopped = scheduler.stop();
      // Without this, switching user on a poor connection would wait for a request's timeout.
      requests.abort();
      await stopped;
      await database.close();
    },
  };
}
