import { FakeApi } from '../../../dev/fakes/FakeApi';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { readClientList, readClientStatistics, type ClientFilter } from './clientQueries';

const TODAY = '2027-01-11';

async function createDatabase() {
  const api = new FakeApi();
  const { store } = api;
  store.save('clients', { type: 'prenatal', lastName: 'Adler' });
  store.save('clients', { type: 'prenatal', lastName: 'Baker', isInactive: true });
  for (const [lastName, status] of [
    ['Young', 'active'],
    ['Cruz', 'transferred'],
  ] as const) {
    const clientId = store.save('clients', { type: 'prenatal', lastName });
    store.save('labors', {
      clientId,
      episodeId: store.save('episodes', { clientId, status }),
      status: 'active',
    });
  }
  const device = await createTestDevice(api);
  await device.sync();
  return device.database;
}

test.each<[ClientFilter, string[]]>([
  ['all', ['Young', 'Adler', 'Cruz']],
  ['inLabor', ['Young']],
  ['inactive', ['Baker']],
])('filter=%s lists %j, with those in labor first', async (filter, expected) => {
  const entries = await readClientList(await createDatabase(), {
    query: '',
    filter,
    today: TODAY,
    limit: 50,
  });

  expect(entries.map(({ client }) => client.lastName)).toEqual(expected);
});

test('does not count the open labor of a transferred episode', async () => {
  expect((await readClientStatistics(await createDatabase(), TODAY)).inLaborCount).toBe(1);
});
