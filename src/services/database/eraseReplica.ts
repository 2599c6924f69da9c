import type { Database } from './Database';
import { CREATE_AUDIT_TABLE } from './migrations';
import { IS_UNACKNOWLEDGED } from './outbox';

/** Erases everything that the server has, and keeps the work that it has not received. */
export async function eraseReplica(database: Database): Promise<void> {
  await database.transact(async transaction => {
    const statements = [
      'DELETE FROM records',
      'DELETE FROM form_drafts',
      'DELETE FROM local_state',
      'DELETE FROM archived_audit_events',
      'DELETE FROM dismissed_conflicts',
      `DELETE FROM outbox WHERE NOT ${IS_UNACKNOWLEDGED}`,
      `DELETE FROM files WHERE NOT ${IS_UNACKNOWLEDGED}`,
      "UPDATE outbox SET previous_values = '{}'",
      'DROP TABLE audit_events',
      ...CREATE_AUDIT_TABLE,
    ];
    for (const statement of statements) {
      await transaction.query(statement);
    }
  });
  // Freed pages and the write-ahead log still hold the erased rows.
  await database.query('VACUUM');
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
