import { FakeRefusal } from '../../../dev/fakes/FakeApi';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { buildAccessEvent } from '../../domain/accessEvents';
import { buildCreate, buildUpdate } from '../../domain/mutations';
import { eraseReplica } from './eraseReplica';
import { countOutboxItems, readOutboxItems } from './outbox';
import { discardItems, findDependentItems } from './outboxResults';
import { readRecord, readRecords } from './recordQueries';

const CLIENT = { type: 'prenatal', lastName: 'Lane' } as const;
const INVALID = { code: 'invalid_value', message: '' } as const;

async function createDeviceWithSyncedClient() {
  const device = await createTestDevice();
  const clientId = device.server.store.save('clients', { ...CLIENT, phone: 'original' });
  await device.sync();
  return { ...device, client: (await readRecord(device.database, 'clients', clientId))! };
}

test('a failed transaction stores neither record nor outbox item', async () => {
  const { database, write } = await createTestDevice();
  await database.query(
    "CREATE TRIGGER refuse BEFORE INSERT ON outbox BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
  );

  await expect(write(buildCreate('clients', CLIENT))).rejects.toThrow('disk is full');

  expect(await readRecords(database, 'clients')).toEqual([]);
});

test('a queued access event is not counted as pending', async () => {
  const { database, write } = await createTestDevice();

  await write(buildAccessEvent({ action: 'export' }));

  expect((await countOutboxItems(database)).pendingCount).toBe(0);
});

test.each([
  [503, { pendingCount: 1, failedCount: 0 }],
  [429, { pendingCount: 1, failedCount: 0 }],
  [401, { pendingCount: 1, failedCount: 0 }],
  [403, { pendingCount: 0, failedCount: 1 }],
])('status %d leaves the outbox at %j', async (status, expectedCounts) => {
  const { database, server, sync, write } = await createTestDevice();
  await write(buildCreate('clients', CLIENT));
  server.refusal = new FakeRefusal(status, 'forbidden');

  await expect(sync()).rejects.toMatchObject({ status });

  expect(await countOutboxItems(database)).toEqual(expectedCounts);
});

test('a failed edit stays visible over a pulled record', async () => {
  const { database, server, sync, write, client } = await createDeviceWithSyncedClient();
  server.rejectItem = () => INVALID;
  await write(buildUpdate('clients', client, { phone: 'local' }));
  server.store.save('clients', { email: 'remote@example.com' }, client.id);

  await sync();

  expect(await readRecord(database, 'clients', client.id)).toMatchObject({
    phone: 'local',
    email: 'remote@example.com',
    syncState: 'failed',
  });
});

test('discarding a failed edit restores the server copy', async () => {
  const { database, server, sync, write, client } = await createDeviceWithSyncedClient();
  server.rejectItem = () => INVALID;
  await write(buildUpdate('clients', client, { phone: 'local' }));
  await sync();

  await database.transact(async transaction =>
    discardItems(transaction, await readOutboxItems(transaction, "state = 'failed'")),
  );

  expect(await readRecord(database, 'clients', client.id)).toEqual(client);
});

test('the children of an unsynced create are its dependents', async () => {
  const { database, write } = await createTestDevice();
  const client = buildCreate('clients', CLIENT);
  const episode = buildCreate('episodes', { clientId: client.recordId });
  await write(client, buildCreate('clients', CLIENT), episode);
  const [item] = await readOutboxItems(database, 'sequence = 1');

  const dependents = await database.transact(transaction => findDependentItems(transaction, item));

  expect(dependents.map(dependent => dependent.recordId)).toEqual([episode.recordId]);
});

test('erasing the replica keeps unsynced items', async () => {
  const { database, write, client } = await createDeviceWithSyncedClient();
  await write(buildUpdate('clients', client, { phone: 'local' }));

  await eraseReplica(database);

  expect(await readRecords(database, 'clients')).toEqual([]);
  expect(await readOutboxItems(database, 'true')).toMatchObject([
    { payload: { phone: 'local' }, state: 'pending' },
  ]);
});

test('stores a record of an unknown collection untouched', async () => {
  const { database, server, sync } = await createTestDevice();
  server.store.save('futureThings' as never, { color: 'teal' } as never);

  await sync();

  expect(await readRecords(database, 'futureThings' as never)).toMatchObject([{ color: 'teal' }]);
});

test.each(['DELETE FROM audit_events', "UPDATE audit_events SET status = ''"])(
  'refuses %s',
  async statement => {
    const { database } = await createDeviceWithSyncedClient();

    await expect(database.query(statement)).rejects.toThrow('append-only');
  },
);
