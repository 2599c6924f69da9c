import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { SqlDriver } from '../../src/services/platform/types';
import { checkSingleStatement } from './checkSingleStatement';

/** Stores files in `directory`. Without one, databases live in memory and survive a close. */
export function createNodeSqlDriver(directory?: string): SqlDriver {
  const memoryDatabases = new Map<string, DatabaseSync>();
  return {
    async open(name) {
      const database =
        memoryDatabases.get(name) ??
        new DatabaseSync(directory ? join(directory, name) : ':memory:');
      // op-sqlite's SQLCipher build keeps temporary data in memory.
      database.exec('PRAGMA temp_store = MEMORY');
      if (!directory) {
        memoryDatabases.set(name, database);
      }
      return {
        async execute(sql, parameters) {
          checkSingleStatement(sql);
          return database
            .prepare(sql)
            .all(...parameters)
            .map(row => ({ ...row }));
        },
        close: async () => (directory ? database.close() : undefined),
      };
    },
  };
}
