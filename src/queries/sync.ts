import type { UseQueryResult } from '@tanstack/react-query';
import type { AuditEvent } from '../domain/records';
import { AUDIT_TOPIC, countConflicts, readConflicts } from '../services/database/audit';
import { countUploads, readUploads, type Upload } from '../services/database/fileRows';
import {
  IS_UNACKNOWLEDGED,
  OUTBOX_TOPIC,
  countOutboxItems,
  IS_PENDING_WORK,
  readOutboxItems,
  type OutboxItem,
} from '../services/database/outbox';
import { redactAuditEntry } from '../services/formatting/audit';
import { SYNC_KEYS } from '../services/sync/context';
import { useRoles } from './practice';
import { useLocalState } from './records';
import { useLocalQuery } from './useLocalQuery';

const LIST_LIMIT = 50;

export interface SyncCounts {
  pendingCount: number;
  failedCount: number;
  conflictCount: number;
}

export interface SyncLists {
  pendingItems: OutboxItem[];
  failedItems: OutboxItem[];
  conflicts: AuditEvent[];
  uploads: Upload[];
  /** The part of `SyncCounts` that is files. */
  uploadCounts: Record<'pending' | 'failed', number>;
}

export function useSyncCounts(): SyncCounts {
  const query = useLocalQuery({
    key: ['syncCounts'],
    topics: [OUTBOX_TOPIC, AUDIT_TOPIC],
    read: async database => ({
      ...(await countOutboxItems(database)),
      conflictCount: await countConflicts(database),
    }),
  });
  return query.data ?? { pendingCount: 0, failedCount: 0, conflictCount: 0 };
}

/** The first entries of each list; `useSyncCounts` has the totals. */
export function useSyncLists(): UseQueryResult<SyncLists> {
  const roles = useRoles();
  return useLocalQuery({
    key: ['syncLists', roles],
    topics: [OUTBOX_TOPIC, AUDIT_TOPIC],
    read: async database => ({
      pendingItems: await readOutboxItems(
        database,
        `${IS_PENDING_WORK} ORDER BY sequence LIMIT ?`,
        [LIST_LIMIT],
      ),
      failedItems: await readOutboxItems(database, "state = 'failed' ORDER BY sequence LIMIT ?", [
        LIST_LIMIT,
      ]),
      conflicts: (await readConflicts(database, LIST_LIMIT)).map(event =>
        redactAuditEntry(event, roles),
      ),
      uploads: await readUploads(database, `${IS_UNACKNOWLEDGED} ORDER BY state, rowid LIMIT ?`, [
        LIST_LIMIT,
      ]),
      uploadCounts: await countUploads(database),
    }),
  });
}

/** The pending and failed commands that were queued for `path`, oldest first. */
export function useQueuedCommands(path: string): OutboxItem[] {
  const query = useLocalQuery({
    key: ['queuedCommands', path],
    topics: [OUTBOX_TOPIC],
    read: database =>
      readOutboxItems(database, `${IS_UNACKNOWLEDGED} AND collection = ? ORDER BY sequence`, [
        path,
      ]),
  });
  return query.data ?? [];
}

/** Null until the first pull has completed. */
export function useLastSyncAt(): string | null | undefined {
  return useLocalState<string>(SYNC_KEYS.lastSyncAt).data;
}
