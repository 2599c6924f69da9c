import { listDiagnosisCodes, sumAmounts } from '../../../domain/billing/claimContent';
import type { ClaimContent, ClaimLine } from '../../../domain/billing/types';
import { formatCalendarDate, type CalendarDate } from '../../../domain/dates';
import {
  FREQUENCY_CODES,
  fitText,
  formatCityLine,
  formatFormAmount,
  formatPersonName,
  splitPages,
  type ClaimLayout,
} from './shapes';
import {
  FIRST_SERVICE_ROW,
  SERVICE_ROW_COUNT,
  buildUb04Artwork,
  getColumnX,
  getRowY,
} from './ub04Artwork';

type Cell = [row: number, column: number, text: string | null | undefined, width?: number];

const RELATIONSHIP_CODES = { self: '18', spouse: '01', child: '19', other: 'G8' };
const SEX_CODES: Record<string, string> = { female: 'F', male: 'M' };
const TOTAL_ROW = FIRST_SERVICE_ROW + SERVICE_ROW_COUNT;
const AMOUNT_COLUMN = 62.6;
const DIAGNOSES_PER_ROW = 9;

function formatDate(date: CalendarDate | null | undefined, pattern = 'MMDDYY'): string {
  return date ? formatCalendarDate(date, pattern) : '';
}

function formatHour(hour: number | null | undefined): string {
  return hour == null ? '' : String(hour).padStart(2, '0');
}

function buildHeaderCells(content: ClaimContent, claimNumber: string): Cell[] {
  const { practice, patient, payer } = content;
  const dates = content.lines.flatMap(line => line.serviceDate ?? []).sort();
  // Priority and origin: newborn, born inside the facility; or elective, from home.
  const [priority, origin] = patient.dob === dates[0] ? ['4', '5'] : ['3', '1'];
  return [
    [0, 1, fitText(practice.name, 28)],
    [1, 1, fitText(practice.address?.street, 28)],
    [2, 1, fitText(formatCityLine(practice.address, 28), 28)],
    [3, 1, fitText(practice.phone, 28)],
    [0, 53, claimNumber],
    [1, 77, `084${FREQUENCY_CODES[content.frequency]}`],
    [3, 50, fitText(practice.taxId, 11)],
    [3, 60, formatDate(dates[0])],
    [3, 67, formatDate(dates.at(-1))],
    [4, 41, fitText(patient.address?.street, 46)],
    [5, 1, fitText(formatPersonName(patient), 33)],
    [5, 31, fitText(patient.address?.city, 36)],
    [5, 64, fitText(patient.address?.state, 2)],
    [5, 68, fitText(patient.address?.postalCode, 9)],
    [7, 0, formatDate(patient.dob, 'MMDDYYYY')],
    [7, 9, SEX_CODES[patient.sex ?? ''] ?? 'U'],
    [7, 12, content.admissionHour == null ? '' : formatDate(dates[0])],
    [7, 18, formatHour(content.admissionHour)],
    [7, 21, priority],
    [7, 24, origin],
    [7, 27, formatHour(content.dischargeHour)],
    [7, 30, content.dischargeStatus === 'hospital' ? '02' : '01'],
    [12, 1, fitText(payer.name, 48)],
    [13, 1, fitText(payer.address?.street, 48)],
    [14, 1, fitText(formatCityLine(payer.address, 48), 48)],
  ];
}

function buildServiceCells(line: ClaimLine, row: number): Cell[] {
  return [
    [row, 0, fitText(line.revenueCode, 4)],
    [row, 5, fitText(line.description, 28)],
    [row, 30, fitText([line.code, ...line.modifiers].join(' '), 17)],
    [row, 45, formatDate(line.serviceDate)],
    [row, 55, String(line.units)],
    [row, AMOUNT_COLUMN, formatFormAmount(line.amountCents)],
  ];
}

function buildFooterCells(content: ClaimContent): Cell[] {
  const { payer, practice } = content;
  const provider = content.lines[0]?.provider;
  const remarks = fitText(content.note, 81).match(/.{1,27}/g) ?? [];
  return [
    [40, 68, fitText(practice.npi, 10)],
    [41, 0, fitText(payer.name, 26)],
    [41, 23, fitText(payer.payerCode, 17)],
    [41, 38, 'Y'],
    [41, 41, 'Y'],
    [45, 0, fitText(formatPersonName(content.subscriber ?? content.patient), 30)],
    [45, 26, RELATIONSHIP_CODES[content.relationship]],
    [45, 29, fitText(content.memberId, 50), 23],
    [45, 64, fitText(content.groupNumber, 50), 20],
    [49, 0, fitText(content.authorizationNumber, 50), 35],
    [49, 31, content.frequency === 'original' ? '' : fitText(content.originalClaimNumber, 50), 30],
    [53, 0, '0'],
    ...listDiagnosisCodes(content.lines)
      .slice(0, 2 * DIAGNOSES_PER_ROW)
      .map((code, index): Cell => [
        52 + Math.floor(index / DIAGNOSES_PER_ROW),
        3 + 8 * (index % DIAGNOSES_PER_ROW),
        fitText(code.replace('.', ''), 7),
      ]),
    [55, 59, fitText(provider?.npi, 10)],
    [56, 52, fitText(provider?.lastName, 18)],
    [56, 70, fitText(provider?.firstName, 13)],
    [59, 26, 'B3'],
    [59, 29, fitText(practice.taxonomy, 10)],
    ...remarks.map((text, index): Cell => [60 + index, 0, text]),
  ];
}

/** 22 service lines a page. Line 23 numbers the page, and on the last page has the total. */
export function layOutUb04(
  content: ClaimContent,
  claimNumber: string,
  date: CalendarDate,
): ClaimLayout {
  const sharedCells = [...buildHeaderCells(content, claimNumber), ...buildFooterCells(content)];
  const totalCells: Cell[] = [
    [TOTAL_ROW, 0, '0001'],
    [TOTAL_ROW, AMOUNT_COLUMN, formatFormAmount(sumAmounts(content.lines))],
  ];
  const pages = splitPages(content.lines, SERVICE_ROW_COUNT).map(
    (lines, pageIndex, { length: pageCount }): Cell[] => [
      ...sharedCells,
      ...lines.flatMap((line, index) => buildServiceCells(line, FIRST_SERVICE_ROW + index)),
      [TOTAL_ROW, 10.5, String(pageIndex + 1)],
      [TOTAL_ROW, 16.5, String(pageCount)],
      [TOTAL_ROW, 45, formatDate(date)],
      ...(pageIndex === pageCount - 1 ? totalCells : []),
    ],
  );
  return {
    artwork: buildUb04Artwork(),
    dataSize: 10,
    pages: pages.map(cells =>
      cells.flatMap(([row, column, text, width]) =>
        text ? { x: getColumnX(column) + 2.5, y: getRowY(row) + 9.3, text, width } : [],
      ),
    ),
  };
}
