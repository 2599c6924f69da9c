import { isDeepStrictEqual } from 'node:util';
import { flattenDocument, isSameValue } from '../../src/domain/paths';
import type { AuditEvent } from '../../src/domain/records';
import { readOutboxItems } from '../../src/services/database/outbox';
import { readServerAudit } from '../harness/faults';
import type { HeadlessDevice } from '../harness/HeadlessDevice';
import type { Ledger } from './operations';

export interface Violations {
  lostValueCount: number;
  divergedRecordCount: number;
  duplicateRecordCount: number;
}

type Documents = Map<string, Record<string, unknown>>;

async function readDocuments({ database }: HeadlessDevice): Promise<Documents> {
  const rows = await database.query<{ id: string; collection: string; document: string }>(
    "SELECT id, collection, document FROM records WHERE collection != 'devices'",
  );
  return new Map(
    rows.map(row => [row.id, { ...JSON.parse(row.document), collection: row.collection }]),
  );
}

function countDifferences(expected: Documents, actual: Documents): number {
  return [...new Set([...expected.keys(), ...actual.keys()])].filter(
    id => !isDeepStrictEqual(expected.get(id), actual.get(id)),
  ).length;
}

/** A signed record must still hold exactly what its sign-off sent. */
async function countChangedSignedRecords(
  devices: HeadlessDevice[],
  events: AuditEvent[],
  documents: Documents,
): Promise<number> {
  const signOffIds = new Set(
    events.filter(event => event.action === 'signOff').map(event => event.id),
  );
  const items = await Promise.all(
    devices.map(({ database }) => readOutboxItems(database, "payload ->> 'signedOff'")),
  );
  return items
    .flat()
    .filter(item => signOffIds.has(item.id))
    .filter(item => {
      const signed = flattenDocument(item.payload);
      const current = flattenDocument(documents.get(item.recordId) ?? {});
      const paths = [
        ...Object.keys(signed),
        ...Object.keys(current).filter(path => path.includes('.')),
        'deletedAt',
      ];
      return paths.some(path => !isSameValue(signed[path], current[path]));
    }).length;
}

/** One outbox item gives one event on its record, and a creation gives one record. */
function countDuplicates(ledger: Ledger, events: AuditEvent[], documents: Documents): number {
  const itemKeys = events
    .filter(event => event.sequence > 0 && event.action !== 'restore')
    .map(event => `${event.deviceId}/${event.sequence}`);
  const createdIds = new Set([...ledger.clientIds, ...ledger.visits.map(visit => visit.id)]);
  const unexpected = [...documents].filter(
    ([id, { collection }]) =>
      (collection === 'clients' || collection === 'visits') && !createdIds.has(id),
  );
  return itemKeys.length - new Set(itemKeys).size + unexpected.length;
}

/** `reference` is a new device that has only pulled, so it holds the server's state. */
export async function findViolations(
  ledger: Ledger,
  devices: HeadlessDevice[],
  reference: HeadlessDevice,
): Promise<Violations> {
  const events = await readServerAudit(reference);
  const serverDocuments = await readDocuments(reference);
  const auditedValues = new Set(
    events.flatMap(event => event.changes.map(change => change.newValue)),
  );
  let divergedRecordCount = await countChangedSignedRecords(devices, events, serverDocuments);
  for (const device of devices) {
    divergedRecordCount += countDifferences(serverDocuments, await readDocuments(device));
  }
  return {
    lostValueCount: ledger.savedValues.filter(value => !auditedValues.has(value)).length,
    divergedRecordCount,
    duplicateRecordCount: countDuplicates(ledger, events, serverDocuments),
  };
}
