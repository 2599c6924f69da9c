import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNetworkError, readServerAudit } from '../../dev/harness/faults';
import { HeadlessDevice, PASS_THROUGH } from '../../dev/harness/HeadlessDevice';
import { waitUntil } from '../../dev/harness/processes';
import { createId } from '../../src/domain/ids';
import { buildCreate } from '../../src/domain/mutations';
import { readClientAudit } from '../../src/services/database/audit';
import { countOutboxItems } from '../../src/services/database/outbox';
import { countRecords } from '../../src/services/database/recordQueries';
import {
  CLIENT,
  buildVisit,
  editClient,
  interceptNextPush,
  registerServer,
  syncAll,
} from './support';

const createScenario = registerServer(14);
const EMPTY_OUTBOX = { pendingCount: 0, failedCount: 0 };

function buildClients(count: number) {
  return Array.from({ length: count }, () => buildCreate('clients', CLIENT));
}

function recordRequestPaths(device: HeadlessDevice) {
  const paths: unknown[] = [];
  device.intercept = (request, send) => {
    paths.push(request.url);
    return send();
  };
  return paths;
}

test('a device that pulls between concurrent commits receives every one', async () => {
  const { server, practice, second } = await createScenario();
  const writers = await Promise.all(
    [1, 2, 3, 4].map(() => HeadlessDevice.create(server, practice)),
  );
  let isWriting = true;
  const writing = Promise.all(
    writers.map(async (writer, index) => {
      for (let round = 0; round < 10; round++) {
        await writer.write(...buildClients(1 + index * 10));
        await writer.sync();
      }
    }),
  ).finally(() => (isWriting = false));

  while (isWriting) {
    await second.sync();
  }
  await writing;
  await second.sync();

  assert.equal(await countRecords(second.database, 'clients'), 641);
});

test('a batch resent after a lost response, also concurrently, writes one event', async () => {
  const { first } = await createScenario();
  const creation = buildCreate('clients', CLIENT);
  await first.write(creation);
  interceptNextPush(first, async (_, send) => {
    await Promise.all([send(), send()]);
    throw createNetworkError();
  });
  await assert.rejects(first.sync());

  await first.sync();

  const events = await readServerAudit(first);
  assert.equal(events.filter(event => event.recordId === creation.recordId).length, 1);
});

test('an edit made while a push is in flight uploads afterwards', async () => {
  const { first, second, clientId } = await createScenario();
  await editClient(first, clientId, { phone: 'first' });
  interceptNextPush(first, async (_, send) => {
    await editClient(first, clientId, { phone: 'second' });
    return send();
  });

  await syncAll(first, second);

  assert.equal((await second.getRecord('clients', clientId)).phone, 'second');
});

test('a change that arrives while a push response is delayed is applied', async () => {
  const { first, second, clientId } = await createScenario();
  await editClient(first, clientId, { phone: 'first' });
  interceptNextPush(first, async (_, send) => {
    const response = await send();
    await second.sync();
    await editClient(second, clientId, { phone: 'second' });
    await second.sync();
    return response;
  });

  await first.sync();

  assert.equal((await first.getRecord('clients', clientId)).phone, 'second');
});

test('a timed retry uploads an item when nothing else triggers a sync', async context => {
  const { first, clientId } = await createScenario();
  first.isSocketSilent = true;
  const scheduler = first.startScheduler();
  context.after(() => scheduler.stop());
  await new Promise(resolve =>
    scheduler.statusChanges.subscribe(status => status.isSyncing || resolve(status)),
  );
  interceptNextPush(first, () => Promise.reject(createNetworkError()));

  await editClient(first, clientId, { phone: 'retried' });

  await waitUntil(
    'the item uploads',
    async () => (await countOutboxItems(first.database)).pendingCount === 0,
    20_000,
  );
  assert.equal(first.intercept, PASS_THROUGH);
});

test("another device's change and its audit event arrive in one request", async () => {
  const { first, second, clientId } = await createScenario();
  await editClient(first, clientId, { phone: 'edited' });
  await first.sync();
  const paths = recordRequestPaths(second);

  await second.sync();

  const [entry] = await readClientAudit(second.database, { clientId, deviceId: '', limit: 1 });
  assert.equal(entry.changes[0].newValue, 'edited');
  assert.deepEqual(paths, ['/sync/pull']);
});

test("the notification of a device's own commit starts no second sync", async context => {
  const { first, clientId } = await createScenario();
  const scheduler = first.startScheduler();
  context.after(() => scheduler.stop());
  let isSyncing = true;
  scheduler.statusChanges.subscribe(status => (isSyncing = status.isSyncing));
  await waitUntil('the socket opens', async () => first.socketFrameCount === 1);
  await waitUntil('the first sync ends', async () => !isSyncing);
  const paths = recordRequestPaths(first);

  await editClient(first, clientId, { phone: 'edited' });

  await waitUntil('the commit is announced', async () => first.socketFrameCount === 2);
  await waitUntil('the sync ends', async () => !isSyncing);
  assert.deepEqual(paths, ['/sync/push', '/sync/pull']);
});

test('40 MB of queued items drain', async () => {
  const { first, clientId } = await createScenario();
  const fields = { notes: 'é'.repeat(50_000) };
  await first.write(
    ...Array.from({ length: 400 }, () =>
      buildCreate('visits', { ...buildVisit(clientId).payload, fields }),
    ),
  );

  await first.sync();

  assert.deepEqual(await countOutboxItems(first.database), EMPTY_OUTBOX);
});

test('one invalid item among 500 fails and 499 apply', async () => {
  const { first, second } = await createScenario();
  const mutations = buildClients(500);
  mutations[250].payload.dob = '2027-02-30';
  await first.write(...mutations);

  await syncAll(first, second);

  assert.deepEqual(await countOutboxItems(first.database), { pendingCount: 0, failedCount: 1 });
  assert.equal(await countRecords(second.database, 'clients'), 1 + 499);
});

test('a create and its edit both apply once the missing parent arrives', async () => {
  const { first, second } = await createScenario();
  const parentId = createId();
  const child = buildCreate('clients', { ...CLIENT, motherClientId: parentId });
  await first.write(child);
  await first.sync();
  await editClient(first, child.recordId, { phone: 'edited' });
  await first.sync();

  await second.write(buildCreate('clients', CLIENT, parentId));
  await syncAll(second, first);

  assert.equal((await second.getRecord('clients', child.recordId)).phone, 'edited');
  assert.deepEqual(await countOutboxItems(first.database), EMPTY_OUTBOX);
});

test('a first sync of 50,000 records resumes after a restart, one page at a time', async () => {
  const { server, practice, first } = await createScenario();
  for (let round = 0; round < 10; round++) {
    await first.write(...buildClients(5000));
  }
  await first.sync();
  const device = await HeadlessDevice.create(server, practice);
  const pageSizes: number[] = [];
  device.intercept = async (request, send) => {
    const response = await send();
    if (
      request.url === '/sync/pull' &&
      pageSizes.push(JSON.parse(response.data).changes.length) === 26
    ) {
      throw createNetworkError();
    }
    return response;
  };
  await assert.rejects(device.sync());

  await device.restart();
  await device.sync();

  assert.equal(await countRecords(device.database, 'clients'), 50_001);
  // Only the interrupted page is fetched twice.
  assert.equal(pageSizes.filter(size => size === 1000).length, 50 + 1);
});

test('a birth date is unchanged by an edit and two syncs', async () => {
  const { first, second, clientId } = await createScenario();
  await editClient(first, clientId, { dob: '1990-03-01' });
  await first.sync();

  await editClient(first, clientId, { phone: '555-0101' });
  await syncAll(first, second);

  assert.equal((await second.getRecord('clients', clientId)).dob, '1990-03-01');
});
