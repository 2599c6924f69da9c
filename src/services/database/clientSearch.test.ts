import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { buildCreate } from '../../domain/mutations';
import { findDuplicateClients, readClientList } from './clientQueries';

async function createDeviceWithClients() {
  const device = await createTestDevice();
  await device.write(
    buildCreate('clients', { type: 'prenatal', firstName: 'Sofía', lastName: 'Sánchez' }),
    buildCreate('clients', { type: 'prenatal', firstName: 'Maeve', lastName: "O'Brien" }),
    buildCreate('clients', { type: 'primary', lastName: 'Pike', phone: '(206) 555-1234' }),
    buildCreate('clients', {
      type: 'prenatal',
      firstName: 'María',
      lastName: 'López',
      dob: '1990-03-01',
    }),
  );
  return device;
}

test.each([
  ['sanchez', ['Sánchez']],
  ['obrien', ["O'Brien"]],
  ['5551234', ['Pike']],
  ['3/1/1990', ['López']],
  ['sanchez maeve', []],
  ['p*e', []],
  ['p?ke', []],
  ['[p]ike', []],
])('searching for %s finds %j', async (query, expectedNames) => {
  const { database } = await createDeviceWithClients();

  const entries = await readClientList(database, {
    query,
    filter: 'all',
    today: '2027-01-11',
    limit: 50,
  });

  expect(entries.map(entry => entry.client.lastName)).toEqual(expectedNames);
});

test.each([
  ['1990-03-01', 1],
  ['1985-07-09', 0],
])('Maria Lopez born %s has %d duplicates', async (dob, expectedCount) => {
  const { database } = await createDeviceWithClients();

  const duplicates = await findDuplicateClients(database, {
    firstName: 'Maria',
    lastName: 'Lopez',
    dob,
  });

  expect(duplicates).toHaveLength(expectedCount);
});
