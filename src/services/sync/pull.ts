import { toInstant } from '../../domain/dates';
import type { Schemas, StoredDocument } from '../../domain/records';
import { fetchAuditEvents, fetchChanges } from '../api/sync';
import { storeAuditEvents } from '../database/audit';
import type { Transaction } from '../database/Database';
import { readLocalState, writeLocalState } from '../database/localState';
import { projectRecords } from '../database/projection';
import { SYNC_KEYS, type SyncContext } from './context';

/** A long audit history loads over several syncs, so that new writes are not held behind it. */
const MAX_AUDIT_PAGES_PER_SYNC = 5;

export interface PullResult {
  /** The device's clock minus the server's. */
  clockSkewMs: number;
  /** The practice's version that the records have reached. */
  version: number;
  /** Whether the audit events up to `version` came with the records. */
  isAuditCurrent: boolean;
}

/** axios sends a request in a later task, which would otherwise wait for the page's processing. */
function waitForRequestDispatch(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export async function pullRecords(
  { database, api, clock }: SyncContext,
  onProgress: (recordCount: number) => void = () => undefined,
): Promise<PullResult> {
  let nextPage = fetchChanges(api, {
    since: (await readLocalState<number>(database, SYNC_KEYS.recordCursor)) ?? 0,
    checkpoint: await readLocalState<string>(database, SYNC_KEYS.checkpoint),
    // Absent on a first sync, which shows the records before it loads their history.
    auditSince: (await readLocalState<number>(database, SYNC_KEYS.auditCursor)) ?? undefined,
  });
  let recordCount = 0;
  for (;;) {
    const page = await nextPage;
    const receivedAtMs = clock.now();
    if (page.hasMore) {
      // The next page travels while this one is stored. Its failure is thrown when it is awaited.
      nextPage = fetchChanges(api, { since: page.cursor, checkpoint: page.checkpoint });
      nextPage.catch(() => undefined);
      await waitForRequestDispatch();
    }
    // Commit the page and the cursor in one transaction so an interrupted pull resumes.
    await database.transact(async transaction => {
      await projectRecords(
        transaction,
        page.changes.map(({ collection, record }) => ({
          collection,
          recordId: record.id,
          serverDocument: record as StoredDocument,
        })),
      );
      await writeLocalState(transaction, SYNC_KEYS.recordCursor, page.cursor);
      await writeLocalState(transaction, SYNC_KEYS.checkpoint, page.checkpoint);
      if (page.audit) {
        await storeAuditPage(transaction, page.audit);
      }
      if (!page.hasMore) {
        await writeLocalState(transaction, SYNC_KEYS.lastSyncAt, toInstant(receivedAtMs));
      }
    });
    recordCount += page.changes.length;
    onProgress(recordCount);
    if (!page.hasMore) {
      const clockSkewMs = receivedAtMs - Date.parse(page.serverTime);
      return { clockSkewMs, version: page.cursor, isAuditCurrent: Boolean(page.audit) };
    }
  }
}

async function storeAuditPage(
  transaction: Transaction,
  page: Schemas['AuditResponse'],
): Promise<void> {
  if (page.events.length > 0) {
    await storeAuditEvents(transaction, page.events);
    await writeLocalState(transaction, SYNC_KEYS.auditCursor, page.cursor);
    // The page can hold events that are newer than the checkpoint of the last pull.
    await writeLocalState(transaction, SYNC_KEYS.checkpoint, page.checkpoint);
  }
}

/** Returns whether more events remain. */
export async function pullAuditEvents({ database, api }: SyncContext): Promise<boolean> {
  let since = (await readLocalState<number>(database, SYNC_KEYS.auditCursor)) ?? 0;
  for (let pageIndex = 0; pageIndex < MAX_AUDIT_PAGES_PER_SYNC; pageIndex++) {
    const page = await fetchAuditEvents(api, since);
    await database.transact(transaction => storeAuditPage(transaction, page));
    if (!page.hasMore) {
      return false;
    }
    since = page.cursor;
  }
  return true;
}
