import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '../types';

export const nativeSql: SqlDriver = {
  async open(name, encryptionKey) {
    // SQLCipher skips its slow key derivation for a key in raw hexadecimal form.
    const database = open({ name, encryptionKey: `x'${encryptionKey}'` });
    return {
      execute: async (sql, parameters) => (await database.execute(sql, [...parameters])).rows,
      close: () => database.closeAsync(),
    };
  },
};
