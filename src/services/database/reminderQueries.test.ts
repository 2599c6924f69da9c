import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { DAY_MS, addDays, toInstant } from '../../domain/dates';
import { createId } from '../../domain/ids';
import { buildCreate, buildUpdate } from '../../domain/mutations';
import { buildCompletion } from '../../domain/reminders/items';
import { readOpenReminders } from './reminderQueries';

type Device = Awaited<ReturnType<typeof createTestDevice>>;

const NOW = toInstant(Date.now());
const TODAY = NOW.slice(0, 10);
const NEXT_YEAR = toInstant(Date.now() + 365 * DAY_MS);

async function createDeviceWithBirth() {
  const device = await createTestDevice();
  const clientId = createId();
  await device.write(
    buildCreate('clients', { type: 'prenatal', lastName: 'Brandt', bloodType: 'O-' }, clientId),
    buildCreate('episodes', {
      clientId,
      edd: addDays(TODAY, 3),
      status: 'delivered',
      outcome: 'delivered',
      outcomeDate: TODAY,
    }),
  );
  await device.sync();
  return device;
}

async function listRules(device: Device, now: string) {
  const items = await readOpenReminders(device.database, now, 'UTC');
  return items.map(item => item.suggestion?.rule);
}

async function resolveRhReminder(device: Device) {
  const items = await readOpenReminders(device.database, NOW, 'UTC');
  const item = items.find(({ kind }) => kind === 'rhImmuneGlobulin')!;
  await device.write(buildCompletion(item, 'Rh immune globulin', NOW, 'declined'));
}

test('an unresolved Rh immune globulin reminder is still listed a year later', async () => {
  const device = await createDeviceWithBirth();

  expect(await listRules(device, NEXT_YEAR)).toEqual(['rhAfterBirth']);
});

test('a resolved Rh immune globulin reminder is not listed', async () => {
  const device = await createDeviceWithBirth();

  await resolveRhReminder(device);

  expect(await listRules(device, NOW)).not.toContain('rhAfterBirth');
});

test('two devices that complete one suggestion store one reminder', async () => {
  const first = await createDeviceWithBirth();
  const second = await createTestDevice(first.server);
  await second.sync();

  await resolveRhReminder(first);
  await resolveRhReminder(second);
  await first.sync();
  await second.sync();

  expect(first.server.store.listRecords('reminders')).toHaveLength(1);
});

test('a critical result in the review inbox is an urgent reminder', async () => {
  const device = await createTestDevice();
  const { store } = device.server;
  const sourceId = store.save('labReports', { title: 'CBC', severity: 'critical', revision: 1 });
  const reviewItemId = store.save('reviewItems', { kind: 'labResult', status: 'open', sourceId });
  await device.sync();

  const items = await readOpenReminders(device.database, NOW, 'UTC');

  expect(items).toMatchObject([{ suggestion: { isUrgent: true, reviewItemId } }]);
});

test('a later read reflects a change to the chart', async () => {
  const device = await createDeviceWithBirth();
  const [client] = device.server.store.listRecords('clients');
  await listRules(device, NOW);

  await device.write(buildUpdate('clients', client, { bloodType: 'O+' }));

  expect(await listRules(device, NOW)).not.toContain('rhAfterBirth');
});
