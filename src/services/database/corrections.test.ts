import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { buildCreate, buildUpdate, type Mutation } from '../../domain/mutations';
import { countOutboxItems } from './outbox';
import { readRecord } from './recordQueries';
import { saveMutations } from './saveMutations';

const REFUSED_PHONE = '0';
const PHONE = '(360) 555-0177';

async function createRefusingDevice() {
  const device = await createTestDevice();
  const { server, database } = device;
  server.rejectItem = ({ payload, isNew, recordId }) => {
    if (!isNew && !server.store.listRecords('clients').some(({ id }) => id === recordId)) {
      return { code: 'missing_reference', message: '' };
    }
    return payload.phone === REFUSED_PHONE
      ? { code: 'invalid_value', field: 'phone', message: '' }
      : undefined;
  };
  async function saveAndSync(mutation: Mutation) {
    const context = { authorId: server.owner.id, createdAt: new Date().toISOString() };
    await database.transact(transaction => saveMutations(transaction, [mutation], context));
    await device.sync();
  }
  return {
    database,
    server,
    async createClient(values) {
      const creation = buildCreate('clients', { type: 'primary', lastName: 'Pike', ...values });
      await saveAndSync(creation);
      return creation.recordId;
    },
    editClient: async (id, patch) =>
      saveAndSync(buildUpdate('clients', await readRecord(database, 'clients', id), patch)),
  };
}

test('correcting a refused creation creates the whole record', async () => {
  const device = await createRefusingDevice();
  const id = await device.createClient({ phone: REFUSED_PHONE });

  await device.editClient(id, { phone: PHONE });

  expect(device.server.store.listRecords('clients')).toMatchObject([
    { lastName: 'Pike', phone: PHONE },
  ]);
  expect(await countOutboxItems(device.database)).toEqual({ pendingCount: 0, failedCount: 0 });
});

test('correcting a refused creation keeps the edits made since', async () => {
  const device = await createRefusingDevice();
  const id = await device.createClient({ phone: REFUSED_PHONE });
  await device.editClient(id, { firstName: 'Ada', lastName: 'Brandt' });

  await device.editClient(id, { phone: PHONE });

  expect(device.server.store.listRecords('clients')).toMatchObject([
    { firstName: 'Ada', lastName: 'Brandt' },
  ]);
});

test('correcting a refused edit sends its other values', async () => {
  const device = await createRefusingDevice();
  const id = await device.createClient({});
  await device.editClient(id, { firstName: 'Ada', phone: REFUSED_PHONE });

  await device.editClient(id, { phone: PHONE });

  expect(device.server.store.listRecords('clients')).toMatchObject([
    { firstName: 'Ada', phone: PHONE },
  ]);
});

test('an edit of another field applies and leaves the refused edit failed', async () => {
  const device = await createRefusingDevice();
  const id = await device.createClient({});
  await device.editClient(id, { phone: REFUSED_PHONE });

  await device.editClient(id, { firstName: 'Ada' });

  expect(device.server.store.listRecords('clients')).toMatchObject([{ firstName: 'Ada' }]);
  expect(await countOutboxItems(device.database)).toEqual({ pendingCount: 0, failedCount: 1 });
});
