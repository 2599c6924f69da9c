import { ApiError } from '../api/client';
import { readLocalState } from '../database/localState';
import { SYNC_KEYS, type SyncContext } from './context';
import { pullAuditEvents, pullRecords, type PullResult } from './pull';
import { pushOutbox } from './push';
import {
  beginRestoreRecovery,
  finishRestoreRecovery,
  requeueUnconfirmedCommands,
} from './restoreRecovery';

export interface SyncResult extends Pick<PullResult, 'clockSkewMs' | 'version'> {
  hasMore: boolean;
}

type ProgressListener = (recordCount: number) => void;

export async function runSync(
  context: SyncContext,
  onProgress?: ProgressListener,
): Promise<SyncResult> {
  try {
    return await pushAndPull(context, onProgress);
  } catch (error) {
    if (error instanceof ApiError && error.code === 'checkpoint_mismatch') {
      await context.database.transact(beginRestoreRecovery);
      return pushAndPull(context, onProgress);
    }
    if (error instanceof ApiError && error.status === 401) {
      await context.database.transact(requeueUnconfirmedCommands);
    }
    throw error;
  }
}

/**
 * A failed push ends the sync without a pull: the server may have applied the items, and
 * reapplying them over a pulled record could hide a later change by another device.
 */
async function pushAndPull(
  context: SyncContext,
  onProgress?: ProgressListener,
): Promise<SyncResult> {
  await pushOutbox(context);
  const { clockSkewMs, version, isAuditCurrent } = await pullRecords(context, onProgress);
  if (await readLocalState<boolean>(context.database, SYNC_KEYS.isRecovering)) {
    await context.database.transact(finishRestoreRecovery);
  }
  return { clockSkewMs, version, hasMore: !isAuditCurrent && (await pullAuditEvents(context)) };
}
