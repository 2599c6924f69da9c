import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/services/platform/types';

export interface SqlRequest {
  name: string;
  /** Null closes the database. */
  sql: string | null;
  parameters: SqlValue[];
}

export type SqlResponse = { rows: unknown[] } | { error: string };

const MAX_FILE_COUNT = 24;
const databases = new Map<string, Database>();
const poolPromise = Promise.all([initializeSqlite(), acquirePoolLock()]).then(([sqlite]) =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: MAX_FILE_COUNT }),
);

/** After a reload the previous worker can still have the files open. Its lock ends when it does. */
function acquirePoolLock(): Promise<void> {
  return new Promise(resolve => {
    navigator.locks.request('sqlitePool', () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}

async function runRequest({ name, sql, parameters }: SqlRequest): Promise<unknown[]> {
  const pool = await poolPromise;
  const database = databases.get(name) ?? new pool.OpfsSAHPoolDb(`/${name}`);
  databases.set(name, database);
  if (sql === null) {
    databases.delete(name);
    database.close();
    return [];
  }
  return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
}

self.onmessage = ({ data, ports: [port] }: MessageEvent<SqlRequest>) => {
  runRequest(data).then(
    rows => port.postMessage({ rows }),
    error => port.postMessage({ error: String(error) }),
  );
};
