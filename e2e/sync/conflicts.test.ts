import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readServerAudit } from '../../dev/harness/faults';
import { DAY_MS } from '../../src/domain/dates';
import { deriveId } from '../../src/domain/ids';
import { buildCreate, buildDelete, buildSignOff } from '../../src/domain/mutations';
import { readOutboxItems } from '../../src/services/database/outbox';
import { retryItems } from '../../src/services/database/outboxResults';
import { readRecord, readRecords } from '../../src/services/database/recordQueries';
import {
  CLIENT,
  buildVisit,
  editClient,
  editVisit,
  interceptNextPush,
  listAuditedValues,
  registerServer,
  syncAll,
} from './support';

const createScenario = registerServer(14);

test('retrying a rejected edit does not revert its correction', async () => {
  const { first, clientId } = await createScenario();
  await editClient(first, clientId, { phone: 'rejected' });
  interceptNextPush(first, (request, send) => {
    request.data = request.data.replace('"phone"', '"unknownField"');
    return send();
  });
  await first.sync();
  await editClient(first, clientId, { phone: 'corrected' });
  await first.sync();

  await first.database.transact(async transaction =>
    retryItems(transaction, await readOutboxItems(transaction, "state = 'failed'")),
  );
  await first.sync();

  assert.equal((await first.getRecord('clients', clientId)).phone, 'corrected');
  assert.deepEqual(await listAuditedValues(first, 'phone'), ['corrected', 'rejected']);
});

for (const isFirstEarlier of [true, false]) {
  test(`a visit charted offline keeps its deleted client (isFirstEarlier=${isFirstEarlier})`, async () => {
    const { first, second } = await createScenario();
    const client = buildCreate('clients', CLIENT);
    await first.write(client);
    await syncAll(first, second);
    await first.write(buildDelete('clients', await first.getRecord('clients', client.recordId)));
    await second.write(buildVisit(client.recordId));

    await (isFirstEarlier ? syncAll(first, second) : syncAll(second, first));

    assert.equal((await first.getRecord('clients', client.recordId)).deletedAt, null);
    assert.equal(
      (await readRecords(first.database, 'visits', { clientId: client.recordId })).length,
      1,
    );
  });

  test(`an offline edit leaves a record deleted and is audited (isFirstEarlier=${isFirstEarlier})`, async () => {
    const { first, second, visitId } = await createScenario();
    await first.write(buildDelete('visits', await first.getRecord('visits', visitId)));
    await editVisit(second, visitId, { vitals: { pulse: 99 } });

    await (isFirstEarlier ? syncAll(first, second) : syncAll(second, first));

    assert.equal(await readRecord(second.database, 'visits', visitId), null);
    assert.deepEqual(await listAuditedValues(first, 'vitals.pulse'), [70, 99]);
  });

  test(`an offline edit of a signed record becomes an addendum (isFirstEarlier=${isFirstEarlier})`, async () => {
    const { first, second, visitId } = await createScenario();
    await first.write(buildSignOff('visits', await first.getRecord('visits', visitId)));
    await editVisit(second, visitId, { vitals: { pulse: 99 } });

    await (isFirstEarlier ? syncAll(first, second) : syncAll(second, first));

    const addenda = await readRecords(second.database, 'addenda');
    assert.equal((await second.getRecord('visits', visitId)).vitals?.pulse, 70);
    assert.deepEqual(
      addenda.map(addendum => addendum.changes),
      [[{ field: 'vitals.pulse', value: 99 }]],
    );
  });
}

test('a synced record that is deleted stays deleted', async () => {
  const { first, second, visitId } = await createScenario();

  await first.write(buildDelete('visits', await first.getRecord('visits', visitId)));
  await syncAll(first, second);

  assert.deepEqual(
    [await readRecords(first.database, 'visits'), await readRecords(second.database, 'visits')],
    [[], []],
  );
});

test('a correction wins over an edit from a clock that is a year ahead', async () => {
  const { first, second, clientId } = await createScenario();
  first.clockSkewMs = 365 * DAY_MS;
  await editClient(first, clientId, { phone: 'future' });
  await syncAll(first, second);

  await editClient(second, clientId, { phone: 'corrected' });
  await syncAll(second, first);

  assert.equal((await first.getRecord('clients', clientId)).phone, 'corrected');
});

test('concurrent systolic and diastolic edits never combine', async () => {
  const { first, second, visitId } = await createScenario();
  await editVisit(first, visitId, { vitals: { bpSys: 150 } });
  await editVisit(second, visitId, { vitals: { bpDia: 70 } });

  await syncAll(first, second);

  assert.deepEqual((await first.getRecord('visits', visitId)).vitals, {
    bpSys: 120,
    bpDia: 70,
    pulse: 70,
  });
});

test('a deleted newborn that is recorded again has only the new values', async () => {
  const { first, second, clientId } = await createScenario();
  const episode = buildCreate('episodes', { clientId });
  const newbornId = deriveId(episode.recordId, 'newborn:1');
  const birth = {
    clientId,
    episodeId: episode.recordId,
    birthOrder: 1,
    birthAt: '2027-01-04T17:00:00.000Z',
  };
  await first.write(episode, buildCreate('newborns', { ...birth, weightG: 3400 }, newbornId));
  await first.sync();
  await first.write(buildDelete('newborns', await first.getRecord('newborns', newbornId)));
  await first.sync();

  await first.write(buildCreate('newborns', { ...birth, sex: 'female' }, newbornId));
  await syncAll(first, second);

  const { sex, weightG } = await second.getRecord('newborns', newbornId);
  assert.deepEqual({ sex, weightG }, { sex: 'female', weightG: null });
});

test('queued edits keep their author when another user syncs them', async () => {
  const { first, clientId } = await createScenario();
  const authorId = first.userId;
  await editClient(first, clientId, { phone: 'queued' });

  await first.signIn('provider');
  await first.sync();

  const { userId, submittedBy } = (await readServerAudit(first)).at(-1)!;
  assert.deepEqual({ userId, submittedBy }, { userId: authorId, submittedBy: first.userId });
});
