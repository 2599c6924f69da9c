import {
  COLUMN_WIDTH,
  LINE_HEIGHT,
  buildLabel,
  buildRule,
  buildUpright,
  type Shape,
} from './shapes';

export const FIRST_SERVICE_ROW = 17;
export const SERVICE_ROW_COUNT = 22;
const COLUMN_COUNT = 82;
const CAPTION_SIZE = 4.5;

export function getColumnX(column: number): number {
  return 16 + (COLUMN_WIDTH - 0.13) * column;
}

export function getRowY(row: number): number {
  return 16 + (LINE_HEIGHT - 0.1) * row;
}

/** A caption with its width in columns. */
type Locator = [caption: string, width: number];

function buildFrame(
  type: 'box' | 'shade',
  row: number,
  column: number,
  width: number,
  rowCount = 1,
): Shape {
  const [x, y] = [getColumnX(column), getRowY(row)];
  return { type, x, y, width: getColumnX(column + width) - x, height: getRowY(row + rowCount) - y };
}

/** Boxes side by side from `column`, each with its caption at the top left. */
function buildBoxes(row: number, column: number, locators: Locator[], rowCount = 1): Shape[] {
  let nextColumn = column;
  return locators.flatMap(([caption, width]) => {
    const start = nextColumn;
    nextColumn += width;
    return [
      buildFrame('box', row, start, width, rowCount),
      buildLabel(getColumnX(start) + 1.5, getRowY(row) + 5.3, caption, CAPTION_SIZE),
    ];
  });
}

/** A shaded row of captions above `rowCount` rows of data. */
function buildTable(row: number, column: number, locators: Locator[], rowCount: number): Shape[] {
  const totalWidth = locators.reduce((total, [, width]) => total + width, 0);
  const shadedRows = Array.from(
    { length: Math.floor(rowCount / 2) + 1 },
    (_, index) => row + 2 * index,
  );
  return [
    ...shadedRows.map(shadedRow => buildFrame('shade', shadedRow, column, totalWidth)),
    ...buildBoxes(row, column, locators),
    ...buildBoxes(
      row + 1,
      column,
      locators.map(([, width]) => ['', width]),
      rowCount,
    ),
  ];
}

function buildSeries(captions: Iterable<string | number>, width: number, suffix = ''): Locator[] {
  return [...captions].map(caption => [`${caption}${suffix}`, width]);
}

function buildHeader(): Shape[] {
  return [
    ...buildBoxes(
      0,
      0,
      [
        ['1', 25],
        ['2', 25],
      ],
      4,
    ),
    ...buildBoxes(0, 50, [
      ['3a PAT.\nCNTL #', 3],
      ['', 24],
    ]),
    ...buildBoxes(1, 50, [
      ['b. MED.\nREC. #', 3],
      ['', 24],
    ]),
    ...buildTable(0, 77, [['4 TYPE\nOF BILL', 5]], 1),
    ...buildTable(
      2,
      50,
      [
        ['5 FED. TAX NO.', 10],
        ['6 STATEMENT COVERS PERIOD\nFROM                            THROUGH', 14],
        ['7', 8],
      ],
      1,
    ),
    ...buildBoxes(4, 0, [
      ['8 PATIENT NAME', 10],
      ['a', 20],
      ['9 PATIENT ADDRESS', 10],
      ['a', 42],
    ]),
    ...buildBoxes(5, 0, [
      ['b', 30],
      ['b', 33],
      ['c', 4],
      ['d', 11],
      ['e', 4],
    ]),
    ...buildTable(
      6,
      0,
      [
        ['10 BIRTHDATE', 9],
        ['11 SEX', 3],
        ['ADMISSION\n12 DATE', 6],
        ['13 HR', 3],
        ['14 TYPE', 3],
        ['15 SRC', 3],
        ['16 DHR', 3],
        ['17 STAT', 3],
        ...buildSeries([18, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28], 3, '\nCOND.'),
        ['29 ACDT\nSTATE', 4],
        ['30', 12],
      ],
      1,
    ),
    ...buildTable(
      8,
      0,
      [
        ...buildSeries([31, 32, 33, 34], 10, '  OCCURRENCE\nCODE          DATE'),
        ...buildSeries(
          [35, 36],
          17,
          '  OCCURRENCE SPAN\nCODE          FROM                    THROUGH',
        ),
        ['37', 8],
      ],
      2,
    ),
    ...buildBoxes(11, 0, [['38', 43]], 5),
    ...buildTable(
      11,
      43,
      buildSeries([39, 40, 41], 13, '  VALUE CODES\nCODE                 AMOUNT'),
      4,
    ),
  ];
}

function buildServices(): Shape[] {
  const totalRow = FIRST_SERVICE_ROW + SERVICE_ROW_COUNT;
  const textY = getRowY(totalRow) + 9;
  return [
    ...buildTable(
      16,
      0,
      [
        ['42 REV. CD.', 5],
        ['43 DESCRIPTION', 25],
        ['44 HCPCS / RATE / HIPPS CODE', 15],
        ['45 SERV. DATE', 7],
        ['46 SERV. UNITS', 8],
        ['47 TOTAL CHARGES', 10],
        ['48 NON-COVERED CHARGES', 10],
        ['49', 2],
      ],
      SERVICE_ROW_COUNT,
    ),
    ...buildBoxes(
      totalRow,
      0,
      [5, 25, 15, 7, 8, 10, 10, 2].map(width => ['', width]),
    ),
    ...[67.6, 77.6].map(column =>
      buildUpright(
        getColumnX(column),
        getRowY(FIRST_SERVICE_ROW),
        getRowY(totalRow + 1) - getRowY(FIRST_SERVICE_ROW),
        'dashed',
      ),
    ),
    ...Array.from({ length: SERVICE_ROW_COUNT + 1 }, (_, index) =>
      buildLabel(9, getRowY(FIRST_SERVICE_ROW + index) + 8, String(index + 1), CAPTION_SIZE),
    ),
    buildLabel(getColumnX(6), textY, 'PAGE', 8, 'bold'),
    buildLabel(getColumnX(14), textY, 'OF', 8, 'bold'),
    buildLabel(getColumnX(33), textY, 'CREATION DATE', 8, 'bold'),
    buildLabel(getColumnX(53), textY, 'TOTALS', 8, 'bold'),
  ];
}

function buildInsurance(): Shape[] {
  return [
    ...buildTable(
      40,
      0,
      [
        ['50 PAYER NAME', 23],
        ['51 HEALTH PLAN ID', 15],
        ['52 REL.\nINFO', 3],
        ['53 ASG.\nBEN.', 3],
        ['54 PRIOR PAYMENTS', 10],
        ['55 EST. AMOUNT DUE', 11],
      ],
      3,
    ),
    ...buildBoxes(40, 65, [
      ['56 NPI', 3],
      ['', 14],
    ]),
    ...buildBoxes(
      41,
      65,
      [
        ['57\nOTHER\nPRV ID', 3],
        ['', 14],
      ],
      3,
    ),
    ...buildTable(
      44,
      0,
      [
        ["58 INSURED'S NAME", 26],
        ['59 P.REL', 3],
        ["60 INSURED'S UNIQUE ID", 20],
        ['61 GROUP NAME', 15],
        ['62 INSURANCE GROUP NO.', 18],
      ],
      3,
    ),
    ...buildTable(
      48,
      0,
      [
        ['63 TREATMENT AUTHORIZATION CODES', 31],
        ['64 DOCUMENT CONTROL NUMBER', 26],
        ['65 EMPLOYER NAME', 25],
      ],
      3,
    ),
    ...[41, 45, 49].flatMap(row =>
      [...'ABC'].map((letter, index) =>
        buildLabel(10, getRowY(row + index) + 8, letter, CAPTION_SIZE),
      ),
    ),
  ];
}

function buildClinical(): Shape[] {
  const procedure = '\nCODE                    DATE';
  return [
    ...buildBoxes(52, 0, [['66\nDX', 2]], 2),
    ...buildBoxes(52, 2, buildSeries([67, ...'ABCDEFGH'], 8)),
    ...buildBoxes(53, 2, buildSeries('IJKLMNOPQ', 8)),
    ...buildBoxes(52, 74, [['68', 8]], 2),
    ...buildBoxes(54, 0, [
      ['69 ADMIT\nDX', 4],
      ['', 7],
      ['70 PATIENT\nREASON DX', 5],
      ...buildSeries('abc', 7),
      ['71 PPS\nCODE', 4],
      ['', 5],
      ['72\nECI', 2],
      ...buildSeries('abc', 8),
      ['73', 10],
    ]),
    ...buildTable(
      55,
      0,
      [
        [`74 PRINCIPAL PROCEDURE${procedure}`, 15],
        ...buildSeries('ab', 15, `. OTHER PROCEDURE${procedure}`),
      ],
      1,
    ),
    ...buildTable(57, 0, buildSeries('cde', 15, `. OTHER PROCEDURE${procedure}`), 1),
    ...buildBoxes(55, 45, [['75', 5]], 4),
    ...['76 ATTENDING', '77 OPERATING', '78 OTHER', '79 OTHER'].flatMap((caption, index) => [
      ...buildBoxes(55 + 2 * index, 50, [
        [caption, 7],
        ['NPI', 13],
        ['QUAL', 4],
        ['', 8],
      ]),
      ...buildBoxes(56 + 2 * index, 50, [
        ['LAST', 18],
        ['FIRST', 14],
      ]),
    ]),
    ...buildBoxes(59, 0, [['80 REMARKS', 24]], 4),
    ...['81CC\na', 'b', 'c', 'd'].flatMap((caption, index) =>
      buildBoxes(59 + index, 24, [
        [caption, 2],
        ['', 3],
        ['', 10],
        ['', 11],
      ]),
    ),
  ];
}

/** The UB-04's form locators in their standard arrangement. It does not align with printed stock. */
export function buildUb04Artwork(): Shape[] {
  const width = getColumnX(COLUMN_COUNT) - getColumnX(0);
  return [
    ...buildHeader(),
    ...buildServices(),
    ...buildInsurance(),
    ...buildClinical(),
    ...[0, 16, 40, 52, 63].map(row => buildRule(getColumnX(0), getRowY(row), width, 'thick')),
    buildLabel(getColumnX(0), getRowY(63) + 8, 'UB-04 CMS-1450'),
  ];
}
