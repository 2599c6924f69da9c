import { toInstant } from '../../src/domain/dates';
import type { Mutation } from '../../src/domain/mutations';
import { createApiClient } from '../../src/services/api/client';
import { writeMutations } from '../../src/services/database/localWrites';
import { openDatabase } from '../../src/services/database/openDatabase';
import { runSync } from '../../src/services/sync/runSync';
import { FakeApi } from '../fakes/FakeApi';
import { createNodeSqlDriver } from '../fakes/nodeSql';

/** The app's database and sync code without screens or a scheduler. */
export async function createTestDevice(server = new FakeApi()) {
  const database = await openDatabase(createNodeSqlDriver(), 'test.db', 'key');
  const context = {
    database,
    api: createApiClient(server, 'https://pinard.example.com', 'token'),
    clock: { now: Date.now },
  };
  return {
    ...context,
    server,
    sync: () => runSync(context),
    write: (...mutations: Mutation[]) =>
      database.transact(transaction =>
        writeMutations(transaction, mutations, {
          authorId: server.owner.id,
          createdAt: toInstant(Date.now()),
        }),
      ),
  };
}
