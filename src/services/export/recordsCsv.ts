import { applyAddenda, type Amended } from '../../domain/chart';
import { getCollection } from '../../domain/collections/registry';
import { listExportFields } from '../../domain/export/fields';
import { PRACTICE_WIDE_COLLECTIONS } from '../../domain/export/spreadsheetKinds';
import { APGAR_MINUTES, calculateApgarTotal } from '../../domain/labor/apgar';
import type { Newborn } from '../../domain/labor/types';
import { flattenDocument, type PathValues } from '../../domain/paths';
import type { BaseRecord, CollectionName } from '../../domain/records';
import type { SqlReader } from '../database/Database';
import {
  readAddendaByRecord,
  readPeople,
  readRecordIds,
  readRecordsByIds,
} from '../database/exportQueries';
import type { Formatter } from '../formatting/formatter';
import { formatCsvRows } from './csv';
import { buildFieldColumn, formatCsvInstant, type CsvColumn, type CsvContext } from './csvColumns';
import { yieldToInterface } from './yieldToInterface';

const PAGE_SIZE = 250;
/** The ids by which a spreadsheet joins one export to another. */
const PARENT_KEYS: Partial<Record<CollectionName, readonly string[]>> = {
  visits: ['episodeId'],
  careNotes: ['episodeId'],
  labors: ['episodeId'],
  laborEntries: ['episodeId'],
  postpartumRecords: ['episodeId'],
  newborns: ['episodeId'],
  transfers: ['episodeId'],
  hospitalOutcomes: ['episodeId'],
  newbornChecklistItems: ['newbornId'],
  visitDoses: ['visitId'],
  labResults: ['reportId'],
  payments: ['claimId'],
  addenda: ['recordId'],
};

interface RecordRow {
  record: Amended<BaseRecord>;
  values: PathValues;
  clientId: string | null;
}

function buildColumns(
  context: CsvContext,
  collection: CollectionName,
  hasAddenda: boolean,
): CsvColumn<RecordRow>[] {
  const { formatter, people } = context;
  const { t } = formatter;
  const yes = t('common.yes');
  const define = (key: string, getCell: CsvColumn<RecordRow>['getCell']): CsvColumn<RecordRow> => ({
    header: t(`spreadsheet.columns.${key}`),
    getCell,
  });
  const getPerson = (id: string | null | undefined): ReturnType<typeof people.get> =>
    people.get(id ?? '');
  const isChild = collection !== 'clients' && !PRACTICE_WIDE_COLLECTIONS.includes(collection);
  const groups = [
    isChild && [
      define('client', row => getPerson(row.clientId)?.name),
      define('clientDob', row => getPerson(row.clientId)?.dob),
    ],
    listExportFields(collection).map(field =>
      buildFieldColumn<RecordRow>(context, field, row => row.values),
    ),
    collection === 'newborns' &&
      APGAR_MINUTES.map(minute => ({
        header: t('spreadsheet.columns.apgar', { minute }),
        getCell: ({ record }: RecordRow) =>
          calculateApgarTotal((record as Amended<Newborn>)[`apgar${minute}`]),
      })),
    [
      define('createdAt', row => formatCsvInstant(context, row.record.createdAt)),
      define('createdBy', row => getPerson(row.record.createdBy)?.name),
    ],
    getCollection(collection).isSignable && [
      define('signedAt', row => formatCsvInstant(context, row.record.signedAt)),
      define('signedBy', row => getPerson(row.record.signedBy)?.name),
    ],
    (hasAddenda || getCollection(collection).isSignable) && [
      define('isCorrected', row => (row.record.amendedPaths.length > 0 ? yes : null)),
      define('isEnteredInError', row => (row.record.isEnteredInError ? yes : null)),
    ],
    [define('id', row => row.record.id)],
    isChild && [define('clientId', row => row.clientId)],
    PARENT_KEYS[collection]?.map(key => define(key, row => row.values[key] as string | null)),
  ];
  return groups.flatMap(columns => columns || []);
}

/** Every live record of `collection` with its corrections applied, as chunks of CSV. */
export async function buildRecordsCsv(
  reader: SqlReader,
  formatter: Formatter,
  collection: CollectionName,
  onProgress: (fraction: number) => void = () => undefined,
): Promise<string[]> {
  const context = { formatter, people: await readPeople(reader) };
  const addenda = await readAddendaByRecord(reader, collection);
  // Paging over a fixed list of ids neither repeats nor skips a record that a sync moves meanwhile.
  const ids = await readRecordIds(reader, collection);
  const columns = buildColumns(context, collection, addenda.size > 0);
  const chunks = [formatCsvRows([columns.map(column => column.header)])];
  for (let offset = 0; offset < ids.length; offset += PAGE_SIZE) {
    onProgress(offset / ids.length);
    const page = await readRecordsByIds(reader, collection, ids.slice(offset, offset + PAGE_SIZE));
    const rows = page.map(({ document, client_id: clientId }) => {
      const stored: BaseRecord = JSON.parse(document);
      const record = applyAddenda(stored, addenda.get(stored.id) ?? []);
      const row = { record, values: flattenDocument(record), clientId };
      return columns.map(column => column.getCell(row));
    });
    chunks.push(formatCsvRows(rows));
    await yieldToInterface();
  }
  return chunks;
}
