import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { readServerAudit } from '../../dev/harness/faults';
import { buildCreate } from '../../src/domain/mutations';
import {
  CLIENT,
  editClient,
  editVisit,
  listAuditedValues,
  registerServer,
  syncAll,
} from './support';

const createScenario = registerServer(3);

/** Both devices write and sync after the backup; then the server is restored from it. */
async function createRestoredScenario() {
  const scenario = await createScenario();
  const { server, first, second, clientId, visitId } = scenario;
  await editClient(first, clientId, { phone: 'before backup' });
  await syncAll(first, second);
  const dumpPath = join(server.directory, 'backup.dump');
  await server.dumpDatabase(dumpPath);
  const newClient = buildCreate('clients', CLIENT);
  await editClient(first, clientId, { phone: 'after backup' });
  await second.write(newClient);
  await editVisit(second, visitId, { vitals: { pulse: 99 } });
  await syncAll(first, second);
  await server.restoreDatabase(dumpPath);
  return { ...scenario, newClientId: newClient.recordId };
}

test('after a restore every value that devices wrote is in the audit once', async () => {
  const { first, second } = await createRestoredScenario();

  await first.signIn('owner');
  await second.signIn('provider');
  await syncAll(first, second);

  assert.deepEqual(await listAuditedValues(first, 'phone'), ['before backup', 'after backup']);
  assert.deepEqual(await listAuditedValues(first, 'vitals.pulse'), [70, 99]);
  const localEvents = await first.database.query<{ id: string }>(
    'SELECT id FROM audit_events ORDER BY version',
  );
  assert.deepEqual(
    localEvents.map(event => event.id),
    (await readServerAudit(first)).map(event => event.id),
  );
});

test('a record stays visible, marked missing, until its creator resends it', async () => {
  const { first, second, newClientId } = await createRestoredScenario();

  await first.signIn('owner');
  await first.sync();
  const stateBeforeResend = (await first.getRecord('clients', newClientId)).syncState;
  await second.signIn('provider');
  await syncAll(second, first);

  assert.deepEqual(
    [stateBeforeResend, (await first.getRecord('clients', newClientId)).syncState],
    ['missing', 'synced'],
  );
});

test('a restore ends every session', async () => {
  const { first } = await createRestoredScenario();

  await assert.rejects(first.sync(), { code: 'unauthenticated' });
});
