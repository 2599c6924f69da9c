import type { SqlReader, Transaction } from './Database';

export const LOCAL_STATE_TOPIC = 'localState';

/** Reads a value that belongs to this device's copy of the practice and never syncs. */
export async function readLocalState<Value>(reader: SqlReader, key: string): Promise<Value | null> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM local_state WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

export async function writeLocalState(
  transaction: Transaction,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction.query('INSERT OR REPLACE INTO local_state (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
  transaction.markChanged(`${LOCAL_STATE_TOPIC}:${key}`);
}
