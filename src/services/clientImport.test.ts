import { createTestDevice } from '../../dev/testing/createTestDevice';
import type { ParsedRow } from '../domain/clientImport/parseRow';
import { writeImport } from './clientImport';
import { countOutboxItems } from './database/outbox';
import { countRecords } from './database/recordQueries';

const ROWS = Array.from({ length: 600 }, (_, index): ParsedRow => ({
  rowNumber: index + 2,
  client: { type: 'primary', lastName: `Client ${index}` },
  episodes: [],
  allergies: [],
  problems: [],
}));
const CONTEXT = { authorId: 'author', createdAt: '2025-06-01T12:00:00.000Z', datingReason: '' };

test('writes every row and reports progress', async () => {
  const { database } = await createTestDevice();
  const fractions: number[] = [];

  await writeImport(database, ROWS, CONTEXT, fraction => fractions.push(fraction));

  expect([await countRecords(database, 'clients'), fractions]).toEqual([600, [0, 500 / 600]]);
});

test('a failure after the first chunk writes nothing', async () => {
  const { database } = await createTestDevice();
  await database.query(
    `CREATE TRIGGER fill_disk BEFORE INSERT ON records WHEN new.sort_key LIKE 'client 599%'
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );

  await expect(writeImport(database, ROWS, CONTEXT, jest.fn())).rejects.toThrow('disk is full');

  expect(await countRecords(database, 'clients')).toBe(0);
  expect((await countOutboxItems(database)).pendingCount).toBe(0);
});
