import type { ImportOptions, ParsedRow } from '../domain/clientImport/parseRow';
import {
  buildImportMutations,
  createRowPlanner,
  type KnownPerson,
  type PlannedRow,
} from '../domain/clientImport/plan';
import type { Table } from '../domain/clientImport/table';
import { processInChunks, type ProgressListener } from './chunks';
import type { Database, SqlReader } from './database/Database';
import { writeMutations, type WriteContext } from './database/localWrites';

/** Parses every row and compares it with the practice's clients. Writes nothing. */
export async function planImport(
  reader: SqlReader,
  table: Table,
  options: ImportOptions,
  onProgress: ProgressListener,
): Promise<PlannedRow[]> {
  const existingClients = await reader.query<KnownPerson>(
    `SELECT document ->> 'firstName' AS firstName, document ->> 'lastName' AS lastName,
       document ->> 'dob' AS dob FROM records WHERE collection = 'clients' AND is_deleted = 0`,
  );
  const planRow = createRowPlanner(existingClients, options);
  return (await processInChunks(table.rows, rows => rows.map(planRow), onProgress)).flat();
}

/** Writes all of `rows` in one transaction, so that a failure or a crash leaves none. */
export async function writeImport(
  database: Database,
  rows: readonly ParsedRow[],
  { datingReason, ...context }: WriteContext & { datingReason: string },
  onProgress: ProgressListener,
): Promise<void> {
  await database.transact(transaction =>
    processInChunks(
      rows,
      chunk => {
        const mutations = chunk.flatMap(row => buildImportMutations(row, datingReason));
        return writeMutations(transaction, mutations, context);
      },
      onProgress,
    ),
  );
}
