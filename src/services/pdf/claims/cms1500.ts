import { listDiagnosisCodes, sumAmounts } from '../../../domain/billing/claimContent';
import { MAX_CLAIM_DIAGNOSES, MAX_LINE_DIAGNOSES } from '../../../domain/billing/claimProblems';
import type { ClaimContent, ClaimLine, ClaimPerson } from '../../../domain/billing/types';
import { formatCalendarDate, type CalendarDate } from '../../../domain/dates';
import { SERVICE_LINE_COUNT, buildCms1500Artwork, getColumnX, getLineY } from './cms1500Artwork';
import {
  FREQUENCY_CODES,
  fitText,
  formatCityLine,
  formatFormAmount,
  formatPersonName,
  splitPages,
  type ClaimLayout,
} from './shapes';

/** Line, column and text on the form's grid of 10 columns and 6 lines per inch. */
type Cell = [line: number, column: number, text: string | null | undefined, width?: number];

const PLAN_COLUMNS = { medicare: 1, medicaid: 8, tricare: 15, champva: 24, commercial: 31 };
const OTHER_PLAN_COLUMN = 45;
const RELATIONSHIP_COLUMNS = { self: 33, spouse: 38, child: 42, other: 47 };
const SIGNATURE_ON_FILE = 'SIGNATURE ON FILE';

function formatDate(date: CalendarDate | null | undefined, pattern = 'MM DD YYYY'): string {
  return date ? formatCalendarDate(date, pattern) : '';
}

function formatPhone(phone: string | null | undefined): string {
  return phone?.length === 10 ? `${phone.slice(0, 3)} ${phone.slice(3)}` : '';
}

function buildPersonCells(
  person: ClaimPerson,
  [first, state, phone]: [number, number, number],
): Cell[] {
  return [
    [10, first, fitText(formatPersonName(person), 28)],
    [12, first, fitText(person.address?.street, 28)],
    [14, first, fitText(person.address?.city, 23)],
    [14, state, fitText(person.address?.state, 2)],
    [16, first, fitText(person.address?.postalCode, 9)],
    [16, phone, formatPhone(person.phone)],
  ];
}

function buildBirthCells(
  person: ClaimPerson,
  line: number,
  [date, male, female]: [number, number, number],
): Cell[] {
  return [
    [line, date, formatDate(person.dob)],
    [line, male, person.sex === 'male' ? 'X' : ''],
    [line, female, person.sex === 'female' ? 'X' : ''],
  ];
}

function buildInsuranceCells(content: ClaimContent): Cell[] {
  const { payer, patient } = content;
  const subscriber = content.subscriber ?? patient;
  return [
    [2, 41, fitText(payer.name, 38)],
    [3, 41, fitText(payer.address?.street, 38)],
    [5, 41, fitText(formatCityLine(payer.address, 38), 38)],
    [8, payer.planType ? PLAN_COLUMNS[payer.planType] : OTHER_PLAN_COLUMN, 'X'],
    [8, 50, fitText(content.memberId, 50), 29],
    ...buildPersonCells(patient, [1, 26, 15]),
    ...buildBirthCells(patient, 10, [31, 42, 47]),
    ...buildPersonCells(subscriber, [50, 74, 65]),
    ...buildBirthCells(subscriber, 20, [53, 68, 75]),
    [12, RELATIONSHIP_COLUMNS[content.relationship], 'X'],
    [18, 50, fitText(content.groupNumber, 50), 29],
    ...[20, 22, 24].map((line): Cell => [line, 41, 'X']),
    [24, 50, fitText(payer.name, 29)],
    [26, 57, 'X'],
    [29, 7, SIGNATURE_ON_FILE],
    [29, 55, SIGNATURE_ON_FILE],
  ];
}

function buildClaimCells(content: ClaimContent, diagnosisCodes: string[]): Cell[] {
  const isOriginal = content.frequency === 'original';
  return [
    [32, 2, formatDate(content.lmp)],
    [32, 16, content.lmp && '484'],
    [36, 1, fitText(content.note, 48)],
    [36, 57, 'X'],
    [37, 42, '0'],
    ...diagnosisCodes.map((code, index): Cell => [
      38 + Math.floor(index / 4),
      3 + 13 * (index % 4),
      fitText(code.replace('.', ''), 7),
    ]),
    [38, 50, isOriginal ? '' : FREQUENCY_CODES[content.frequency]],
    [38, 62, isOriginal ? '' : fitText(content.originalClaimNumber, 50), 18],
    [40, 50, fitText(content.authorizationNumber, 50), 29],
  ];
}

function buildServiceCells(service: ClaimLine, line: number, diagnosisCodes: string[]): Cell[] {
  const date = formatDate(service.serviceDate, 'MM DD YY');
  const pointers = service.diagnosisCodes
    .map(code => diagnosisCodes.indexOf(code))
    .filter(index => index >= 0)
    .map(index => String.fromCharCode(65 + index));
  return [
    [line, 1, date],
    [line, 10, date],
    [line, 19, service.placeOfService],
    [line, 25, fitText(service.code, 6)],
    [line, 33, fitText(service.modifiers.join(' '), 11)],
    [line, 45, pointers.slice(0, MAX_LINE_DIAGNOSES).join('')],
    [line, 50, formatFormAmount(service.amountCents)],
    [line, 59, String(service.units)],
    [line, 68, fitText(service.provider?.npi, 10)],
  ];
}

function buildProviderCells(content: ClaimContent, date: CalendarDate): Cell[] {
  const { practice, patient, lines } = content;
  const homeCells: Cell[] = [
    [58, 23, 'PATIENT HOME'],
    [59, 23, fitText(patient.address?.street, 26)],
    [60, 23, fitText(formatCityLine(patient.address, 26), 26)],
  ];
  const provider = lines[0]?.provider;
  return [
    [56, 1, fitText(practice.taxId, 15)],
    [56, 19, 'X'],
    [56, 38, 'X'],
    [60, 1, fitText([provider?.firstName, provider?.lastName].join(' '), 21)],
    [61, 6, formatDate(date, 'MM DD YY')],
    ...(lines[0]?.placeOfService === '12' ? homeCells : []),
    [57, 66, formatPhone(practice.phone)],
    [58, 50, fitText(practice.name, 29)],
    [59, 50, fitText(practice.address?.street, 29)],
    [60, 50, fitText(formatCityLine(practice.address, 29), 29)],
    [61, 51, fitText(practice.npi, 10)],
    [61, 63, practice.taxonomy && fitText(`ZZ${practice.taxonomy}`, 12)],
  ];
}

/** Six service lines a page. Every page repeats the header; only the last has the total. */
export function layOutCms1500(
  content: ClaimContent,
  claimNumber: string,
  date: CalendarDate,
): ClaimLayout {
  const diagnosisCodes = listDiagnosisCodes(content.lines).slice(0, MAX_CLAIM_DIAGNOSES);
  const sharedCells: Cell[] = [
    ...buildInsuranceCells(content),
    ...buildClaimCells(content, diagnosisCodes),
    ...buildProviderCells(content, date),
    [56, 23, claimNumber],
  ];
  const pages = splitPages(content.lines, SERVICE_LINE_COUNT).map(
    (services, pageIndex, { length: pageCount }): Cell[] => [
      ...sharedCells,
      ...services.flatMap((service, index) =>
        buildServiceCells(service, 44 + 2 * index, diagnosisCodes),
      ),
      [6, 41, pageCount > 1 ? `PAGE ${pageIndex + 1} OF ${pageCount}` : ''],
      pageIndex === pageCount - 1
        ? [56, 52, formatFormAmount(sumAmounts(content.lines))]
        : [56, 52, 'CONTINUED'],
    ],
  );
  return {
    artwork: buildCms1500Artwork(),
    dataSize: 12,
    pages: pages.map(cells =>
      cells.flatMap(([line, column, text, width]) =>
        text ? { x: getColumnX(column), y: getLineY(line), text, width } : [],
      ),
    ),
  };
}
