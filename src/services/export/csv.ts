import Papa from 'papaparse';
import { CSV_TYPE, buildFileName, type NamedFile } from '../../domain/files';

/** A number stays a number in the spreadsheet; a string stays text. */
export type CsvCell = string | number | null | undefined;

/** Excel reads a file without it in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** papaparse's default pattern misses a formula that has a line break or leading white space. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

/** Complete lines of CSV. A string that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsvRows(rows: readonly (readonly CsvCell[])[]): string {
  return rows.length === 0
    ? ''
    : Papa.unparse(rows as CsvCell[][], { newline: LINE_END, escapeFormulae: FORMULA_START }) +
        LINE_END;
}

/** `chunks` come from `formatCsvRows`, the header row first. */
export function buildCsvFile(title: string, chunks: readonly string[]): NamedFile {
  return {
    name: buildFileName(title, 'csv'),
    contentType: CSV_TYPE,
    bytes: new TextEncoder().encode(BYTE_ORDER_MARK + chunks.join('')),
  };
}
