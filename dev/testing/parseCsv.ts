import Papa from 'papaparse';

/** The rows of an exported spreadsheet, by header. */
export function parseCsv(bytes: Uint8Array): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(Buffer.from(bytes).toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
}
