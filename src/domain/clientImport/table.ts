import Papa from 'papaparse';
import type { Problem } from '../fields/definition';
import { removeUnstorableCharacters } from '../fields/input';
import { matchHeading } from './columns';
import { splitDate } from './dates';

export const MAX_IMPORT_ROWS = 20_000;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_CHARACTER_COUNT = 100_000;
/** Anything but printable ASCII, a space that is not between words, or a leading quote or `=`. */
const NEEDS_CLEANING = /[^ -~]|^[ "'=]| {2}| $/;

export interface TableRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  /** Empty strings when the file has no header row. */
  headings: string[];
  rows: TableRow[];
}

export type TableResult = { table: Table; problem?: undefined } | { problem: Problem };

/** Names the column that a heading stands for, if it is a known one. */
export type HeadingMatcher = (heading: string) => string | null | undefined;

interface Layout {
  delimiter: string;
  headerIndex: number;
  recognizedCount: number;
  filledCount: number;
}

function refuseFile(cause: string, parameters?: Problem['parameters']): TableResult {
  return { problem: { messageKey: `clientImport.refusals.${cause}`, parameters } };
}

function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Also undoes what exports add to keep a cell as text: `="0123"` and `'+1 555`. */
function cleanCell(cell: string): string {
  if (!NEEDS_CLEANING.test(cell)) {
    return cell;
  }
  return removeUnstorableCharacters(cell)
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '')
    .normalize('NFC');
}

/** The header is the first row with the most known headings, or else with the most filled cells. */
function findLayout(text: string, recognizeHeading: HeadingMatcher): Layout {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_CHARACTER_COUNT), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, headerIndex) => ({
      delimiter,
      headerIndex,
      recognizedCount: new Set(cells.map(cell => recognizeHeading(cell)).filter(Boolean)).size,
      filledCount: cells.filter(cell => cell.trim() !== '').length,
    })),
  );
  return candidates.sort(
    (first, second) =>
      second.recognizedCount - first.recognizedCount ||
      (first.recognizedCount > 1 ? first.headerIndex - second.headerIndex : 0) ||
      second.filledCount - first.filledCount,
  )[0];
}

/** Reads a CSV file with any common delimiter, skipping title rows, empty rows and repeated headers. */
export function readTable(
  bytes: Uint8Array,
  recognizeHeading: HeadingMatcher = matchHeading,
): TableResult {
  const text = decodeText(bytes)?.replace(/\r\n?/g, '\n');
  if (text === undefined || text.includes('\0')) {
    return refuseFile('notUtf8');
  }
  if (text.trim() === '') {
    return refuseFile('noRows');
  }
  const { delimiter, headerIndex, recognizedCount } = findLayout(text, recognizeHeading);
  // People type a space after the delimiter, which would hide the quote that follows from papaparse.
  const { data, errors } = Papa.parse<string[]>(
    text.replace(new RegExp(`([${delimiter}]) +(?="[^"\\n]*" *([${delimiter}]|$))`, 'gm'), '$1'),
    { delimiter, newline: '\n' },
  );
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    return refuseFile('brokenQuote', { row: (quoteError.row ?? 0) + 1 });
  }
  const allRows = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cleanCell) }))
    .filter(row => row.cells.some(Boolean));
  const firstCells = (data[headerIndex] ?? []).map(cleanCell);
  const hasHeader = recognizedCount > 1 || !firstCells.some(isDataCell);
  const headerText = firstCells.join();
  const rows = hasHeader
    ? allRows.filter(row => row.rowNumber > headerIndex + 1 && row.cells.join() !== headerText)
    : allRows;
  if (rows.length === 0) {
    return refuseFile('noRows');
  }
  if (rows.length > MAX_IMPORT_ROWS) {
    return refuseFile('tooManyRows', { total: rows.length, limit: MAX_IMPORT_ROWS });
  }
  return { table: { headings: hasHeader ? firstCells : firstCells.map(() => ''), rows } };
}

function isDataCell(cell: string): boolean {
  return splitDate(cell) !== null || /@|\d{3}[- .]\d{4}/.test(cell);
}
