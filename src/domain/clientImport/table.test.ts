import * as fc from 'fast-check';
import Papa from 'papaparse';
import { readTable } from './table';

const HEADINGS = ['First name', 'Last name', 'Notes'];
const FRAGMENTS = [...HEADINGS, ',', ';', '\t', '"', '""', '\n', '\r\n', ' ', '=', '1/2/90', 'é'];

const encodeText = (text: string) => new TextEncoder().encode(text);

test('any bytes give a table or a stated problem', () => {
  const csvLikeBytes = fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 60 })
    .map(fragments => encodeText(fragments.join('')));

  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), csvLikeBytes), bytes => {
      const result = readTable(bytes);

      expect(result.problem?.messageKey ?? 'table').toMatch(/^(clientImport\.refusals\.|table$)/);
    }),
    { numRuns: 1000 },
  );
});

test('written cells are read back unchanged with any delimiter and line ending', () => {
  const cell = fc
    .array(fc.constantFrom('x', 'é', ',', ';', '|', '"', '\n'), { maxLength: 8 })
    .map(characters => `a${characters.join('')}z`);

  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell, cell), { minLength: 1, maxLength: 10 }),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n'),
      (rows, delimiter, newline) => {
        const result = readTable(
          encodeText(Papa.unparse([HEADINGS, ...rows], { delimiter, newline })),
        );

        expect(result).toMatchObject({ table: { rows: rows.map(cells => ({ cells })) } });
      },
    ),
    { numRuns: 500 },
  );
});
