import { FakeApi } from '../../../dev/fakes/FakeApi';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import SHARED from '../../../test-cases/outcomes.json';
import { deriveChildClientId } from '../../domain/labor/ids';
import { buildCreate, buildDelete, type Mutation } from '../../domain/mutations';
import { readRecord } from './recordQueries';
import { saveMutations } from './saveMutations';

const BIRTH_AT = '2027-03-10T08:05:00.000Z';

async function createLaborDevice(episode = {}, labor = {}) {
  const server = new FakeApi();
  const [practice] = server.store.listRecords('practices');
  server.store.save('practices', { timezone: SHARED.timezone }, practice.id);
  const clientId = server.store.save('clients', { type: 'prenatal', lastName: 'Brandt' });
  const episodeId = server.store.save('episodes', { clientId, status: 'active', ...episode });
  const laborId = server.store.save('labors', { clientId, episodeId, status: 'active', ...labor });
  const device = await createTestDevice(server);
  await device.sync();

  function write(mutation: Mutation) {
    const context = { authorId: server.owner.id, createdAt: new Date().toISOString() };
    return device.database.transact(transaction => saveMutations(transaction, [mutation], context));
  }
  return {
    database: device.database,
    write,
    async create(collection, { addendum = undefined, ...values }) {
      const creation = buildCreate(collection, { clientId, episodeId, ...values });
      const { recordId } = creation;
      await write(creation);
      if (addendum) {
        await write(buildCreate('addenda', { recordType: collection, recordId, ...addendum }));
      }
      return recordId;
    },
    async readOutcome() {
      const { status, outcomeDate } = await readRecord(device.database, 'episodes', episodeId);
      const { status: laborStatus } = await readRecord(device.database, 'labors', laborId);
      return { status, outcomeDate: outcomeDate ?? null, laborStatus };
    },
  };
}

test.each(SHARED.cases)('$name', async ({ episode, labor, transfers, newborns, expected }) => {
  const device = await createLaborDevice(episode, labor);

  for (const transfer of transfers ?? []) {
    await device.create('transfers', { phase: 'intrapartum', ...transfer });
  }
  for (const [index, newborn] of (newborns ?? []).entries()) {
    await device.create('newborns', { birthOrder: index + 1, ...newborn });
  }

  expect(await device.readOutcome()).toEqual(expected);
});

test('returns to labor when the birth is deleted', async () => {
  const device = await createLaborDevice();
  const id = await device.create('newborns', { birthOrder: 1, birthAt: BIRTH_AT });

  await device.write(buildDelete('newborns', { id, version: 0 }));

  expect(await device.readOutcome()).toEqual({
    status: 'active',
    outcomeDate: null,
    laborStatus: 'active',
  });
});

test('keeps the delivery when the baby transfers', async () => {
  const device = await createLaborDevice();
  const newbornId = await device.create('newborns', { birthOrder: 1, birthAt: BIRTH_AT });

  await device.create('transfers', { newbornId, phase: 'newborn', decidedAt: BIRTH_AT });

  expect(await device.readOutcome()).toMatchObject({ status: 'delivered' });
});

test('moves the date of birth of the baby with a corrected time of birth', async () => {
  const device = await createLaborDevice();
  const recordId = await device.create('newborns', { birthOrder: 1, birthAt: BIRTH_AT });
  const childId = deriveChildClientId(recordId);
  await device.write(buildCreate('clients', { type: 'newborn', dob: '2027-03-10' }, childId));
  const changes = [{ field: 'birthAt', value: '2027-03-10T07:55:00.000Z' }];

  await device.write(
    buildCreate('addenda', { recordType: 'newborns', recordId, kind: 'correction', changes }),
  );

  expect(await readRecord(device.database, 'clients', childId)).toMatchObject({
    dob: '2027-03-09',
  });
});
