import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '../types';

/** Relative to the platform's database directory. AppDelegate.swift excludes it from backups. */
const DATABASE_DIRECTORY = 'records';

export const nativeSql: SqlDriver = {
  async open(name, encryptionKey) {
    if (!isSQLCipher()) {
      throw new Error('op-sqlite was built without SQLCipher and would ignore encryptionKey');
    }
    // SQLCipher skips its slow key derivation for a key in raw hexadecimal form.
    const database = open({
      name,
      location: DATABASE_DIRECTORY,
      encryptionKey: `x'${encryptionKey}'`,
    });
    return {
      execute: async (sql, parameters) => (await database.execute(sql, [...parameters])).rows,
      close: () => database.closeAsync(),
    };
  },
};
