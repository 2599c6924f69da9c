import type { ApiClient } from '../api/client';
import type { Database } from '../database/Database';
import type { Clock } from '../platform/types';

export interface SyncContext {
  database: Database;
  api: ApiClient;
  clock: Clock;
}

/** Keys in the `local_state` table. */
export const SYNC_KEYS = {
  checkpoint: 'checkpoint',
  recordCursor: 'recordCursor',
  auditCursor: 'auditCursor',
  isRecovering: 'isRecovering',
  /** Null until the first pull has completed. */
  lastSyncAt: 'lastSyncAt',
} as const;
