import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { parseCsv } from '../../../dev/testing/parseCsv';
import { SPREADSHEET_GROUPS } from '../../domain/export/spreadsheetKinds';
import { createId } from '../../domain/ids';
import { buildCreate, buildDelete } from '../../domain/mutations';
import { i18n } from '../../locales/i18n';
import { Formatter } from '../formatting/formatter';
import { buildCsvFile, formatCsvRows } from './csv';
import { buildEpisodesCsv } from './episodesCsv';
import { buildRecordsCsv } from './recordsCsv';

const formatter = new Formatter(i18n.t, { timezone: 'America/New_York', units: 'us' });
const parseChunks = chunks => parseCsv(buildCsvFile('Test', chunks).bytes);

async function createPractice() {
  const device = await createTestDevice();
  const { store } = device.server;
  const client = { type: 'prenatal', firstName: 'Linh', lastName: 'Nguyễn', dob: '1994-03-04' };
  return {
    device,
    store,
    clientId: store.save('clients', client),
    async exportRecords(collection) {
      await device.sync();
      return parseChunks(await buildRecordsCsv(device.database, formatter, collection));
    },
    async exportEpisodes() {
      await device.sync();
      const range = { from: '2025-01-01', to: '2025-12-31' };
      return parseChunks((await buildEpisodesCsv(device.database, formatter, range)).chunks);
    },
  };
}

describe('CSV', () => {
  test('is UTF-8 with a byte order mark and CRLF', () => {
    const { bytes } = buildCsvFile('Test', [formatCsvRows([['é'], ['b']])]);
    expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9, 13, 10, 98, 13, 10]);
  });

  test.each(['=1+1', '+1 555', '-2', '@name', '=A1\nsecond line', ' =1', '\tx'])(
    'keeps %j as text',
    text => {
      expect(parseChunks([formatCsvRows([['Note'], [text]])])).toEqual([{ Note: `'${text}` }]);
    },
  );

  test('keeps a negative number a number', () => {
    expect(formatCsvRows([[-2]])).toBe('-2\r\n');
  });

  test('names the file without characters that a file system refuses', () => {
    expect(buildCsvFile('../A/B: "C"?', []).name).toBe('A B C.csv');
  });
});

describe('episodes', () => {
  test('has a row for each episode whose outcome date, or else due date, is in the range', async () => {
    const { store, clientId, exportEpisodes } = await createPractice();
    for (const episode of [
      { edd: '2025-01-02', outcome: 'delivered', outcomeDate: '2024-12-31' },
      { edd: '2024-12-28', outcome: 'delivered', outcomeDate: '2025-01-01' },
      { edd: '2025-12-31' },
      { edd: '2026-01-01' },
    ]) {
      store.save('episodes', { clientId, ...episode });
    }
    expect((await exportEpisodes()).map(row => row['Due date'])).toEqual([
      '2024-12-28',
      '2025-12-31',
    ]);
  });

  test('puts twins in one row', async () => {
    const { store, clientId, exportEpisodes } = await createPractice();
    const episodeId = store.save('episodes', { clientId, edd: '2025-06-08' });
    const baby = { clientId, episodeId, birthAt: '2025-06-02T02:30:00.000Z' };
    const apgar5 = { color: 1, heartRate: 2, reflex: 2, tone: 2, breathing: 2 };
    store.save('newborns', { ...baby, birthOrder: 1, apgar5 });
    store.save('newborns', { ...baby, birthOrder: 2 });
    expect(await exportEpisodes()).toMatchObject([
      {
        'Last name': 'Nguyễn',
        'Babies born': '2',
        'Baby A: APGAR at 5 min': '9',
        'Baby B: APGAR at 5 min': '',
        'Baby B: Gestation (days)': '273',
      },
    ]);
  });
});

describe('records', () => {
  const VISIT = { kind: 'prenatal', date: '2025-06-02T02:30:00.000Z' };

  test("shows a visit in the practice's units and time zone", async () => {
    const { store, clientId, exportRecords } = await createPractice();
    store.save('visits', { ...VISIT, clientId, vitals: { tempC: 38 } });
    const [row] = await exportRecords('visits');
    expect(row).toMatchObject({ Client: 'Linh Nguyễn', 'Temperature (°F)': '100.4' });
    expect(Object.values(row)).toContain('2025-06-01 22:30');
  });

  test('applies corrections and marks them', async () => {
    const { store, clientId, exportRecords } = await createPractice();
    const recordId = store.save('visits', { ...VISIT, clientId, vitals: { pulse: 180 } });
    const changes = [{ field: 'vitals.pulse', value: 80 }];
    store.save('addenda', { recordType: 'visits', recordId, kind: 'correction', changes });
    expect(await exportRecords('visits')).toMatchObject([
      { 'Pulse (bpm)': '80', 'Corrected by addendum': 'Yes' },
    ]);
  });

  test('names the client of an addendum', async () => {
    const { store, clientId, exportRecords } = await createPractice();
    const recordId = store.save('visits', { ...VISIT, clientId });
    store.save('addenda', { recordType: 'visits', recordId, kind: 'note', text: 'Called' });
    expect(await exportRecords('addenda')).toMatchObject([{ Client: 'Linh Nguyễn' }]);
  });

  test('shows money in dollars', async () => {
    const { store, clientId, exportRecords } = await createPractice();
    store.save('payments', { clientId, kind: 'payment', amountCents: 12050, at: VISIT.date });
    expect(await exportRecords('payments')).toMatchObject([{ 'Amount ($)': '120.5' }]);
  });

  test('leaves out deleted records', async () => {
    const { device, clientId, exportRecords } = await createPractice();
    const id = createId();
    await device.write(buildCreate('visits', { ...VISIT, clientId }, id));
    await device.write(buildDelete('visits', { id, version: 0 }));
    expect(await exportRecords('visits')).toEqual([]);
  });

  test('exports more than one page of records', async () => {
    const { store, clientId, exportRecords } = await createPractice();
    Array.from({ length: 501 }, () => store.save('visits', { ...VISIT, clientId }));
    expect(new Set((await exportRecords('visits')).map(row => row['Record ID'])).size).toBe(501);
  });

  test.each(Object.values(SPREADSHEET_GROUPS).flat())('%s has distinct headers', async name => {
    const { database } = await createTestDevice();
    const [header] = await buildRecordsCsv(database, formatter, name);
    const [headers] = require('papaparse').parse(header).data;
    expect(headers.filter((text, index) => headers.indexOf(text) !== index)).toEqual([]);
  });
});
