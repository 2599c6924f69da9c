import type { FormInputs } from '../../domain/fields/form';
import type { PathValues } from '../../domain/paths';
import type { SqlReader } from './Database';

/** An unsaved form, with the record as it was when the form opened. */
export interface FormDraft {
  recordId: string;
  isNew: boolean;
  baseVersion: number;
  baseValues: PathValues;
  /** The practice's units when `inputs` were typed. */
  units: 'us' | 'metric';
  inputs: FormInputs;
}

export interface DraftKey {
  userId: string;
  key: string;
}

export async function readFormDraft(
  reader: SqlReader,
  { userId, key }: DraftKey,
): Promise<FormDraft | null> {
  const [row] = await reader.query<{ content: string }>(
    'SELECT content FROM form_drafts WHERE user_id = ? AND key = ?',
    [userId, key],
  );
  return row ? JSON.parse(row.content) : null;
}

export async function writeFormDraft(
  writer: SqlReader,
  { userId, key }: DraftKey,
  draft: FormDraft,
): Promise<void> {
  await writer.query(
    'INSERT OR REPLACE INTO form_drafts (user_id, key, content) VALUES (?, ?, ?)',
    [userId, key, JSON.stringify(draft)],
  );
}

export async function removeFormDraft(writer: SqlReader, { userId, key }: DraftKey): Promise<void> {
  await writer.query('DELETE FROM form_drafts WHERE user_id = ? AND key = ?', [userId, key]);
}
