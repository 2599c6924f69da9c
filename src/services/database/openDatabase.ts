import type { SqlDriver } from '../platform/types';
import { Database } from './Database';
import { migrateDatabase } from './migrations';
import { rebuildOutdatedIndexes } from './recordRows';

const PAGE_CACHE_KIB = 8192;

export async function openDatabase(
  driver: SqlDriver,
  name: string,
  encryptionKey: string,
): Promise<Database> {
  const database = new Database(await driver.open(name, encryptionKey));
  try {
    await database.query('PRAGMA journal_mode = WAL');
    // FULL makes a commit survive power loss; the WAL default of some builds does not.
    await database.query('PRAGMA synchronous = FULL');
    await database.query('PRAGMA fullfsync = ON');
    await database.query(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    await migrateDatabase(database);
    await database.transact(rebuildOutdatedIndexes);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
