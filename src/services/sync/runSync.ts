import type { SyncContext } from './context';
import { pullAuditEvents, pullRecords } from './pull';
import { pushOutbox } from './push';

export interface SyncResult {
  clockSkewMs: number;
  hasMore: boolean;
}

/**
 * A failed push ends the sync without a pull: the server may have applied the items, and
 * reapplying them over a pulled record could hide a later change by another device.
 */
export async function runSync(
  context: SyncContext,
  onProgress?: (recordCount: number) => void,
): Promise<SyncResult> {
  await pushOutbox(context);
  const { clockSkewMs } = await pullRecords(context, onProgress);
  return { clockSkewMs, hasMore: await pullAuditEvents(context) };
}
