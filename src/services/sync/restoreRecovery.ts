import type { Transaction } from '../database/Database';
import { AUDIT_TOPIC } from '../database/audit';
import { requeueUploadedFiles } from '../database/fileRows';
import { readLocalState, writeLocalState } from '../database/localState';
import { CREATE_AUDIT_TABLE } from '../database/migrations';
import { OUTBOX_TOPIC } from '../database/outbox';
import { CHART_COLLECTIONS } from '../database/recordQueries';
import { SYNC_KEYS } from './context';

/** Prepares to resend everything to a server that was restored from a backup, and to pull from 0. */
export async function beginRestoreRecovery(transaction: Transaction): Promise<void> {
  const statements = [
    'INSERT INTO archived_audit_events (id, document) SELECT id, document FROM audit_events',
    'DROP TABLE audit_events',
    ...CREATE_AUDIT_TABLE,
    // The server derives these again from the resent items.
    "DELETE FROM records WHERE collection = 'addenda' AND document ->> 'kind' = 'conflict'",
    "UPDATE records SET sync_state = 'unconfirmed', server_document = document WHERE sync_state = 'synced'",
    "UPDATE outbox SET state = 'pending', acknowledged_at = NULL WHERE state = 'acknowledged'",
  ];
  for (const statement of statements) {
    await transaction.query(statement);
  }
  await requeueUploadedFiles(transaction);
  for (const key of [SYNC_KEYS.checkpoint, SYNC_KEYS.recordCursor, SYNC_KEYS.auditCursor]) {
    await writeLocalState(transaction, key, null);
  }
  await writeLocalState(transaction, SYNC_KEYS.isRecovering, true);
  transaction.markChanged(AUDIT_TOPIC, OUTBOX_TOPIC, 'addenda');
}

/** After the pull from 0: marks the records that it did not return. */
export async function finishRestoreRecovery(transaction: Transaction): Promise<void> {
  await transaction.query(
    "UPDATE records SET sync_state = 'missing' WHERE sync_state = 'unconfirmed'",
  );
  await writeLocalState(transaction, SYNC_KEYS.isRecovering, false);
  transaction.markChanged(...CHART_COLLECTIONS);
}

/**
 * A command's response has no checkpoint, so a restore that loses one sent since the last pull
 * causes no mismatch. A restore ends every session, and a replay is harmless, so a 401 resends it.
 */
export async function requeueUnconfirmedCommands(transaction: Transaction): Promise<void> {
  await transaction.query(
    `UPDATE outbox SET state = 'pending', acknowledged_at = NULL
     WHERE state = 'acknowledged' AND op = 'command' AND acknowledged_at > ?`,
    [(await readLocalState<string>(transaction, SYNC_KEYS.lastSyncAt)) ?? ''],
  );
  transaction.markChanged(OUTBOX_TOPIC);
}
