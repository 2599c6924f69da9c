import {
  COLUMN_WIDTH,
  LINE_HEIGHT,
  buildLabel,
  buildRule,
  buildUpright,
  type Shape,
} from './shapes';

const LEFT = 20;
const MIDDLE = 227.5;
const INSURED = 371.5;
const RIGHT = 591;
const SERVICE_TOP = 528;
const SERVICE_HEIGHT = 24;
export const SERVICE_LINE_COUNT = 6;

export function getColumnX(column: number): number {
  return 22 + COLUMN_WIDTH * (column - 1);
}

export function getLineY(line: number): number {
  return 20 + LINE_HEIGHT * line;
}

/** Left edge, right edge, top, height and caption of each item. */
const ITEMS: [number, number, number, number, string][] = [
  [LEFT, INSURED, 96, 24, '1.'],
  [INSURED, RIGHT, 96, 24, "1a. INSURED'S I.D. NUMBER"],
  [LEFT, MIDDLE, 120, 24, "2. PATIENT'S NAME (Last Name, First Name, Middle Initial)"],
  [MIDDLE, INSURED, 120, 24, "3. PATIENT'S BIRTH DATE"],
  [INSURED, RIGHT, 120, 24, "4. INSURED'S NAME (Last Name, First Name, Middle Initial)"],
  [LEFT, MIDDLE, 144, 24, "5. PATIENT'S ADDRESS (No., Street)"],
  [MIDDLE, INSURED, 144, 24, '6. PATIENT RELATIONSHIP TO INSURED'],
  [INSURED, RIGHT, 144, 24, "7. INSURED'S ADDRESS (No., Street)"],
  [LEFT, 200, 168, 24, 'CITY'],
  [200, MIDDLE, 168, 24, 'STATE'],
  [MIDDLE, INSURED, 168, 48, '8. RESERVED FOR NUCC USE'],
  [INSURED, 543, 168, 24, 'CITY'],
  [543, RIGHT, 168, 24, 'STATE'],
  [LEFT, 113, 192, 24, 'ZIP CODE'],
  [113, MIDDLE, 192, 24, 'TELEPHONE (Include Area Code)'],
  [INSURED, 465, 192, 24, 'ZIP CODE'],
  [465, RIGHT, 192, 24, 'TELEPHONE (Include Area Code)'],
  [LEFT, MIDDLE, 216, 24, "9. OTHER INSURED'S NAME (Last Name, First Name, Middle Initial)"],
  [MIDDLE, INSURED, 216, 96, "10. IS PATIENT'S CONDITION RELATED TO:"],
  [INSURED, RIGHT, 216, 24, "11. INSURED'S POLICY GROUP OR FECA NUMBER"],
  [LEFT, MIDDLE, 240, 24, "a. OTHER INSURED'S POLICY OR GROUP NUMBER"],
  [INSURED, RIGHT, 240, 24, "a. INSURED'S DATE OF BIRTH"],
  [LEFT, MIDDLE, 264, 24, 'b. RESERVED FOR NUCC USE'],
  [INSURED, RIGHT, 264, 24, 'b. OTHER CLAIM ID (Designated by NUCC)'],
  [LEFT, MIDDLE, 288, 24, 'c. RESERVED FOR NUCC USE'],
  [INSURED, RIGHT, 288, 24, 'c. INSURANCE PLAN NAME OR PROGRAM NAME'],
  [LEFT, MIDDLE, 312, 24, 'd. INSURANCE PLAN NAME OR PROGRAM NAME'],
  [MIDDLE, INSURED, 312, 24, '10d. CLAIM CODES (Designated by NUCC)'],
  [INSURED, RIGHT, 312, 24, 'd. IS THERE ANOTHER HEALTH BENEFIT PLAN?'],
  [
    LEFT,
    INSURED,
    336,
    48,
    "12. PATIENT'S OR AUTHORIZED PERSON'S SIGNATURE  I authorize the release of any medical or other information necessary\nto process this claim. I also request payment of government benefits either to myself or to the party who accepts assignment\nbelow.",
  ],
  [
    INSURED,
    RIGHT,
    336,
    48,
    "13. INSURED'S OR AUTHORIZED PERSON'S SIGNATURE  I authorize\npayment of medical benefits to the undersigned physician or supplier for\nservices described below.",
  ],
  [LEFT, 213, 384, 24, '14. DATE OF CURRENT ILLNESS, INJURY, or PREGNANCY (LMP)'],
  [213, INSURED, 384, 24, '15. OTHER DATE'],
  [INSURED, RIGHT, 384, 24, '16. DATES PATIENT UNABLE TO WORK IN CURRENT OCCUPATION'],
  [LEFT, 213, 408, 24, '17. NAME OF REFERRING PROVIDER OR OTHER SOURCE'],
  [213, 229, 408, 12, '17a.'],
  [213, 229, 420, 12, '17b.'],
  [229, 245, 408, 12, ''],
  [229, 245, 420, 12, 'NPI'],
  [INSURED, RIGHT, 408, 24, '18. HOSPITALIZATION DATES RELATED TO CURRENT SERVICES'],
  [LEFT, INSURED, 432, 24, '19. ADDITIONAL CLAIM INFORMATION (Designated by NUCC)'],
  [INSURED, RIGHT, 432, 24, '20. OUTSIDE LAB?'],
  [
    LEFT,
    INSURED,
    456,
    48,
    '21. DIAGNOSIS OR NATURE OF ILLNESS OR INJURY  Relate A-L to service line below (24E)',
  ],
  [INSURED, RIGHT, 456, 24, '22. RESUBMISSION CODE'],
  [INSURED, RIGHT, 480, 24, '23. PRIOR AUTHORIZATION NUMBER'],
  [LEFT, 147, 504, 168, '24. A.          DATE(S) OF SERVICE'],
  [147, 171, 504, 168, 'B.\nPLACE\nOF SVC'],
  [171, 192, 504, 168, 'C.\n\nEMG'],
  [
    192,
    335,
    504,
    168,
    'D. PROCEDURES, SERVICES, OR SUPPLIES\n          (Explain Unusual Circumstances)',
  ],
  [335, INSURED, 504, 168, 'E.\nDIAGNOSIS\nPOINTER'],
  [INSURED, 436, 504, 168, 'F.\n\n$ CHARGES'],
  [436, 465, 504, 168, 'G.\nDAYS OR\nUNITS'],
  [465, 480, 504, 168, 'H.'],
  [480, 501, 504, 168, 'I.\nID.\nQUAL.'],
  [501, RIGHT, 504, 168, 'J.\nRENDERING\nPROVIDER ID. #'],
  [LEFT, 177, 672, 24, '25. FEDERAL TAX I.D. NUMBER'],
  [177, 282, 672, 24, "26. PATIENT'S ACCOUNT NO."],
  [282, INSURED, 672, 24, '27. ACCEPT ASSIGNMENT?'],
  [INSURED, 453, 672, 24, '28. TOTAL CHARGE'],
  [453, 521, 672, 24, '29. AMOUNT PAID'],
  [521, RIGHT, 672, 24, '30. Rsvd for NUCC Use'],
  [
    LEFT,
    177,
    696,
    61,
    '31. SIGNATURE OF PHYSICIAN OR SUPPLIER\nINCLUDING DEGREES OR CREDENTIALS\n(I certify that the statements on the reverse\napply to this bill and are made a part thereof.)',
  ],
  [177, INSURED, 696, 47, '32. SERVICE FACILITY LOCATION INFORMATION'],
  [INSURED, RIGHT, 696, 47, '33. BILLING PROVIDER INFO & PH #'],
  [177, 260, 743, 14, 'a.'],
  [260, INSURED, 743, 14, 'b.'],
  [INSURED, 455, 743, 14, 'a.'],
  [455, RIGHT, 743, 14, 'b.'],
];

/** Line, column, and the caption with its distance from the box's left edge. */
const CHECK_BOXES: [number, number, string, number][] = [
  [8, 1, '(Medicare#)', 13],
  [8, 8, '(Medicaid#)', 13],
  [8, 15, '(ID#/DoD#)', 13],
  [8, 24, '(Member ID#)', 13],
  [8, 31, '(ID#)', 13],
  [8, 39, '(ID#)', 13],
  [8, 45, '(ID#)', 13],
  [10, 42, 'M', -7],
  [10, 47, 'F', -6],
  [20, 68, 'M', -7],
  [20, 75, 'F', -6],
  [12, 33, 'Self', -12],
  [12, 38, 'Spouse', -21],
  [12, 42, 'Child', -15],
  [12, 47, 'Other', -16],
  [20, 35, 'YES', 13],
  [20, 41, 'NO', 13],
  [22, 35, 'YES', 13],
  [22, 41, 'NO', 13],
  [24, 35, 'YES', 13],
  [24, 41, 'NO', 13],
  [26, 52, 'YES', 13],
  [26, 57, 'NO', 13],
  [36, 52, 'YES', 13],
  [36, 57, 'NO', 13],
  [56, 17, '', 0],
  [56, 19, '', 0],
  [56, 38, 'YES', 13],
  [56, 43, 'NO', 13],
];

const CAPTIONS: [number, number, string][] = [
  [33, 103, 'MEDICARE'],
  [84, 103, 'MEDICAID'],
  [134, 103, 'TRICARE'],
  [199, 103, 'CHAMPVA'],
  [249, 103, 'GROUP\nHEALTH PLAN'],
  [307, 103, 'FECA\nBLK LUNG'],
  [350, 103, 'OTHER'],
  [508, 103, '(For Program in Item 1)'],
  [331, 127, 'SEX'],
  [526, 247, 'SEX'],
  [230, 247, 'a. EMPLOYMENT? (Current or Previous)'],
  [230, 271, 'b. AUTO ACCIDENT?'],
  [328, 273, 'PLACE (State)'],
  [230, 295, 'c. OTHER ACCIDENT?'],
  [462, 332, 'If yes, complete items 9, 9a, and 9d.'],
  [32, 380, 'SIGNED'],
  [255, 380, 'DATE'],
  [388, 380, 'SIGNED'],
  [108, 404, 'QUAL.'],
  [216, 402, 'QUAL.'],
  [381, 404, 'FROM'],
  [492, 404, 'TO'],
  [381, 428, 'FROM'],
  [492, 428, 'TO'],
  [491, 439, '$ CHARGES'],
  [290, 466, 'ICD Ind.'],
  [466, 463, 'ORIGINAL REF. NO.'],
  [44, 518, 'From'],
  [109, 518, 'To'],
  [200, 526, 'CPT/HCPCS'],
  [276, 526, 'MODIFIER'],
  [134, 679, 'SSN'],
  [150, 679, 'EIN'],
  [377, 692, '$'],
  [455, 692, '$'],
  [23, 754, 'SIGNED'],
  [131, 754, 'DATE'],
  [43, 91, 'PICA'],
  [552, 91, 'PICA'],
];

/** Line and first column of each MM DD YY field. */
const DATE_FIELDS = [
  [10, 31],
  [20, 53],
  [32, 2],
  [32, 37],
  [32, 54],
  [32, 68],
  [34, 54],
  [34, 68],
];
const SERVICE_DIVIDERS = [39, 60, 83, 104, 126, 244, 270, 291, 313, 417];

function buildDateCaptions(column: number, y: number): Shape[] {
  return ['MM', 'DD', 'YY'].map((text, index) =>
    buildLabel(getColumnX(column + 3 * index) + 3, y, text, 4.5),
  );
}

function buildServiceRow(index: number): Shape[] {
  const top = SERVICE_TOP + index * SERVICE_HEIGHT;
  return [
    buildRule(LEFT, top, RIGHT - LEFT),
    buildRule(480, top + 12, RIGHT - 480, 'dashed'),
    buildLabel(11, top + 16, String(index + 1), 13),
    buildLabel(485, top + 21, 'NPI'),
    ...SERVICE_DIVIDERS.map(x => buildUpright(x, top + 12, 12, 'dashed')),
  ];
}

function buildDiagnosisBlank(index: number): Shape[] {
  const x = getColumnX(3 + 13 * (index % 4)) - 2;
  const y = getLineY(38 + Math.floor(index / 4)) + 2;
  const letter = String.fromCharCode(65 + index);
  return [buildLabel(x - 9, y, `${letter}.`), buildUpright(x, y - 6, 6), buildRule(x, y, 54)];
}

/** The CMS-1500 (02/12), without the QR code that identifies preprinted stock. */
export function buildCms1500Artwork(): Shape[] {
  const rowIndexes = Array.from({ length: SERVICE_LINE_COUNT }, (_, index) => index);
  const shades = [
    ...rowIndexes.map(index => [LEFT, SERVICE_TOP + index * SERVICE_HEIGHT, RIGHT - LEFT, 12]),
    [213, 408, INSURED - 213, 12],
    [260, 743, INSURED - 260, 14],
    [455, 743, RIGHT - 455, 14],
  ];
  return [
    ...shades.map(([x, y, width, height]): Shape => ({ type: 'shade', x, y, width, height })),
    buildLabel(LEFT, 67, 'HEALTH INSURANCE CLAIM FORM', 11.5, 'bold'),
    buildLabel(LEFT, 79, 'APPROVED BY NATIONAL UNIFORM CLAIM COMMITTEE (NUCC) 02/12', 6),
    ...[20, 27, 34, 570, 577, 584].map((x): Shape => ({
      type: 'box',
      x,
      y: 86,
      width: 7,
      height: 10,
    })),
    ...ITEMS.flatMap(([left, right, y, height, caption]): Shape[] => [
      { type: 'box', x: left, y, width: right - left, height },
      buildLabel(left + 2.5, y + 7, caption),
    ]),
    ...CHECK_BOXES.flatMap(([line, column, caption, offset]): Shape[] => {
      const [x, y] = [getColumnX(column) - 1.6, getLineY(line)];
      return [
        { type: 'box', x, y: y - 8.7, width: 10.4, height: 10.4 },
        buildLabel(x + offset, y - 1, caption),
      ];
    }),
    ...CAPTIONS.map(([x, y, text]) => buildLabel(x, y, text)),
    ...DATE_FIELDS.flatMap(([line, column]) => [
      ...buildDateCaptions(column, getLineY(line) - 8.5),
      ...[2.5, 5.5].map(offset =>
        buildUpright(getColumnX(column + offset), getLineY(line) - 8, 12, 'dashed'),
      ),
    ]),
    ...[1, 10].flatMap(column => buildDateCaptions(column, 526)),
    ...[
      [117, 213],
      [476.5, 213],
      [484, 705],
    ].flatMap(([x, y]) => [buildLabel(x, y, '(', 11), buildLabel(x + 29, y, ')', 11)]),
    ...[
      [56, 196],
      [272, 90],
      [412, 175],
    ].map(([x, width]) => buildRule(x, 381, width)),
    ...[
      [315, 457],
      [329, 457],
      [455, 468],
      [455, 444],
      [431, 684],
      [505, 684],
    ].map(([x, y]) => buildUpright(x, y, 12, 'dashed')),
    ...Array.from({ length: 12 }, (_, index) => buildDiagnosisBlank(index)).flat(),
    ...rowIndexes.flatMap(buildServiceRow),
    ...[96, 384, 757].map(y => buildRule(LEFT, y, RIGHT - LEFT, 'thick')),
    buildLabel(600, 79, 'CARRIER', 8, 'vertical'),
    buildLabel(600, 318, 'PATIENT AND INSURED INFORMATION', 8, 'vertical'),
    buildLabel(600, 656, 'PHYSICIAN OR SUPPLIER INFORMATION', 8, 'vertical'),
    buildLabel(LEFT, 767, 'NUCC Instruction Manual available at: www.nucc.org', 7.5),
    buildLabel(250, 767, 'PLEASE PRINT OR TYPE', 7.5, 'bold'),
    buildLabel(413, 767, 'APPROVED OMB-0938-1197 FORM 1500 (02-12)', 7.5),
  ];
}
