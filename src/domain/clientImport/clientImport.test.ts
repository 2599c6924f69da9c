import { assignColumn, matchColumns, matchHeading } from './columns';
import { listDateQuestions, resolveDateOrders, type DateOrders } from './dateOrders';
import { parseImportedDate } from './dates';
import { buildImportMutations, createRowPlanner, type KnownPerson } from './plan';
import { MAX_IMPORT_ROWS, readTable } from './table';
import { parseAllergies, parseBloodType, splitFullName } from './values';

const TODAY = '2025-06-01';
const CLEAN_FILE = [
  'First name,Last name,Birth date,Due date,Allergies,Blood type,Insurer,Member ID',
  'María,López,1990-03-21,2025-10-08,"Penicillin (hives), latex",O-,Aetna,00451',
  'Jon,Pike,1985-02-10,,NKDA,,,',
].join('\n');

function loadTable(text: string) {
  const result = readTable(new TextEncoder().encode(text));
  if (result.problem) {
    throw new Error(result.problem.messageKey);
  }
  return result.table;
}

function resolveOrders(text: string, answers: DateOrders = {}) {
  const table = loadTable(text);
  return resolveDateOrders(listDateQuestions(table, matchColumns(table.headings)), answers);
}

function planRows(text: string, existingClients: KnownPerson[] = []) {
  const table = loadTable(text);
  return table.rows.map(
    createRowPlanner(existingClients, {
      mapping: matchColumns(table.headings),
      dateOrders: resolveOrders(text),
      today: TODAY,
      now: `${TODAY}T12:00:00.000Z`,
      timezone: 'UTC',
      units: 'us',
    }),
  );
}

function planRecords(text: string) {
  return planRows(text).map(row => ({ ...row, rowNumber: undefined }));
}

describe('files', () => {
  test('reads demographics, the episode, allergies, blood type and insurance', () => {
    expect(planRows(CLEAN_FILE)[0]).toEqual({
      rowNumber: 2,
      client: {
        type: 'prenatal',
        firstName: 'María',
        lastName: 'López',
        dob: '1990-03-21',
        address: {},
        bloodType: 'O-',
        payer: 'insurance',
        insurerName: 'Aetna',
        memberId: '00451',
      },
      episodes: [{ edd: '2025-10-08', status: 'active' }],
      allergies: [{ substance: 'Penicillin', reaction: 'hives' }, { substance: 'latex' }],
      problems: [],
    });
  });

  test.each([
    ['semicolons', CLEAN_FILE.replace(/,(?! )/g, ';')],
    ['tabs', CLEAN_FILE.replace(/,(?! )/g, '\t')],
    ['spaces after commas', CLEAN_FILE.replace(/,(?! )/g, ', ')],
    ['a BOM and CRLF', `\ufeff${CLEAN_FILE.replace(/\n/g, '\r\n')}\r\n`],
    ['upper-case headings', CLEAN_FILE.replace(/.*/, header => header.toUpperCase())],
    ['a title above the header', `Riverbend clients, June\n\n${CLEAN_FILE}`],
    ['empty rows', CLEAN_FILE.replace(/\n/g, '\n,,,,,,,\n\n')],
    ['a repeated header', `${CLEAN_FILE}\n${CLEAN_FILE.split('\n')[0]}`],
    ['month-first dates', CLEAN_FILE.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1')],
    ['day-first dates', CLEAN_FILE.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
    ['decomposed accents', CLEAN_FILE.normalize('NFD')],
    ['an identifier kept as text', CLEAN_FILE.replace('00451', '="00451"')],
  ])('a file with %s equals the clean one', (_, text) => {
    expect(planRecords(text)).toEqual(planRecords(CLEAN_FILE));
  });

  test('keeps the first client of a file without a header', () => {
    expect(loadTable('Ada,Lane,1990-03-21\nJon,Pike,1985-02-10').rows).toHaveLength(2);
  });

  test.each([
    ['notUtf8', Buffer.from('Last name\nLópez', 'latin1')],
    ['noRows', Buffer.from('First name,Last name\n')],
    ['brokenQuote', Buffer.from('First name,Last name\n"Ada,Lane\nJon,Pike')],
    ['tooManyRows', Buffer.from(`Last name${'\nLane'.repeat(MAX_IMPORT_ROWS + 1)}`)],
  ])('refuses a file with the cause %s', (cause, bytes) => {
    expect(readTable(bytes).problem?.messageKey).toBe(`clientImport.refusals.${cause}`);
  });
});

describe('columns', () => {
  test.each([
    ['Patient D.O.B. (mm/dd/yyyy)', 'dob'],
    ['Client’s surname', 'lastName'],
    ['Name (first)', 'firstName'],
    ['Food allergies', 'allergies'],
    ['Policy #', 'memberId'],
    ['Cell number', 'phone'],
    ['Client #', null],
    ['Partner phone', null],
  ])('matches %s to %s', (heading, expected) => {
    expect(matchHeading(heading)).toBe(expected);
  });

  test('assigning a column takes it from the previous one', () => {
    expect(assignColumn(['phone', null], 1, 'phone')).toEqual([null, 'phone']);
  });

  test('collects allergies from several columns', () => {
    const [row] = planRows('Name,Drug allergies,Other allergies\nAda Lane,NKDA,Latex');

    expect([row.allergies, row.client.hasNoKnownAllergies]).toEqual([
      [{ substance: 'Latex' }],
      undefined,
    ]);
  });
});

describe('dates', () => {
  test.each([
    '1990-03-21',
    '1990/3/21',
    '19900321',
    '3/21/90',
    '21-Mar-90',
    '21MAR1990',
    'March 21st, 1990',
    'Wednesday, March 21, 1990',
    '1990-03-21T00:00:00',
    '3/21/1990 12:00 AM',
    '32953',
  ])('reads %s', text => {
    expect(parseImportedDate(text, 'monthFirst', TODAY)).toBe('1990-03-21');
  });

  test.each(['2025-02-30', '21/3/1990', 'March 1990', '1990', '0190-03-21'])('refuses %s', text => {
    expect(parseImportedDate(text, 'monthFirst', TODAY)).toBeNull();
  });

  test('leaves the order open when every date reads both ways', () => {
    expect(resolveOrders('Name,DOB\nAda Lane,01/02/1990')).toEqual({});
  });

  test('leaves the order open when the dates of a column disagree', () => {
    expect(resolveOrders('Name,DOB\nAda Lane,13/02/1990\nJo Pike,02/13/1990')).toEqual({});
  });

  test('applies one answer to every open column', () => {
    const orders = resolveOrders('Name,DOB,EDD\nAda Lane,01/02/1990,03/04/2025', {
      dob: 'dayFirst',
    });

    expect(orders).toEqual({ dob: 'dayFirst', edd: 'dayFirst' });
  });
});

describe('values', () => {
  test.each([
    ['Lane, Ada Mae', 'Ada Mae', 'Lane'],
    ['Ada Mae Lane', 'Ada Mae', 'Lane'],
    ['Ana de la Cruz', 'Ana', 'de la Cruz'],
    ['Jon Pike, Jr.', 'Jon', 'Pike Jr.'],
    ['Van Nguyen', 'Van', 'Nguyen'],
  ])('splits the name %s', (name, firstName, lastName) => {
    expect(splitFullName(name)).toEqual({ firstName, lastName });
  });

  test.each([
    ['0 neg', 'O-'],
    ['AB Rh(D) positive', 'AB+'],
    ['a-pos', 'A+'],
    ['B–', 'B-'],
    ['A', null],
  ])('reads the blood type %s', (text, expected) => {
    expect(parseBloodType(text)).toBe(expected);
  });

  test.each(['', 'N/A', 'unknown'])('does not read "%s" as no known allergies', text => {
    expect(parseAllergies([text])).toEqual({ allergies: [], hasNoKnownAllergies: false });
  });

  test('keeps a last name that resembles a placeholder', () => {
    expect(planRows('First name,Last name\nJo,Null')[0].client.lastName).toBe('Null');
  });
});

describe('rows', () => {
  test.each([
    ['noLastName', 'First name,Last name\nAda,'],
    ['notAName', 'Name,DOB\nTotal: 3 clients,'],
    ['extraCells', 'Name,Street,City\nAda Lane,1 Elm St, Apt 4,Lacey'],
    ['date', 'Name,DOB\nAda Lane,1990-02-30'],
    ['future', 'Name,LMP\nAda Lane,2025-06-02'],
    ['tooFarAhead', 'Name,EDD\nAda Lane,2035-01-01'],
    ['beforeLmp', 'Name,EDD,LMP\nAda Lane,2025-01-01,2025-02-01'],
    ['email', 'Name,Email\nAda Lane,ada@'],
    ['rounded', 'Name,Member ID\nAda Lane,1.23E+11'],
    ['rh', 'Name,Blood type,Rh\nAda Lane,O+,neg'],
    ['tooLong', `Name,Allergies\nAda Lane,${'x'.repeat(201)}`],
  ])('reports the problem %s', (cause, text) => {
    expect(planRows(text)[0].problems.map(problem => problem.cause)).toEqual([cause]);
  });

  test('an LMP opens an episode that is due 280 days later', () => {
    const [row] = planRows('Name,LMP\nAda Lane,2025-01-01');

    expect(buildImportMutations(row, 'Imported')[1].payload).toMatchObject({
      datingMethod: 'lmp',
      edd: '2025-10-08',
      status: 'active',
    });
  });

  test('a due date that differs from the LMP is kept', () => {
    const [row] = planRows('Name,LMP,EDD\nAda Lane,2025-01-01,2025-10-20');

    expect(buildImportMutations(row, 'Imported')[1].payload).toMatchObject({
      datingMethod: 'manual',
      edd: '2025-10-20',
    });
  });

  test('a pregnancy that ended long ago is closed', () => {
    expect(planRows('Name,EDD\nAda Lane,2021-05-05')[0].episodes[0].status).toBe('closed');
  });

  test('marks a duplicate of an existing client', () => {
    const rows = planRows(CLEAN_FILE, [{ firstName: 'Maria', lastName: 'LOPEZ', dob: null }]);

    expect(rows.map(row => row.duplicateOf?.name)).toEqual(['Maria LOPEZ', undefined]);
  });

  test('adds the pregnancy and allergies of a later row to the same client', () => {
    const [row] = planRows(
      'Name,DOB,EDD,Allergies\nJo Lee,1990-01-01,2021-05-05,NKA\nJo Lee,1990-01-01,2025-10-08,Latex',
    );

    expect(row).toMatchObject({
      client: { hasNoKnownAllergies: undefined },
      episodes: [{ status: 'closed' }, { status: 'active' }],
      allergies: [{ substance: 'Latex' }],
    });
  });

  test('does not give one twin the allergies of the other', () => {
    const [row] = planRows('Name,DOB,Allergies\nJo Lee,2025-01-01,\nAl Lee,2025-01-01,Latex');

    expect(row.allergies).toEqual([]);
  });

  test('marks a repeated row but not a namesake with another birth date', () => {
    const rows = planRows('Name,DOB\nJo Lee,1990-01-01\nJo Lee,1991-01-01\nJo Lee,1990-01-01');

    expect(rows.map(row => row.duplicateOf?.rowNumber)).toEqual([undefined, undefined, 2]);
  });
});
