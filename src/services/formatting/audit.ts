import type { TFunction } from 'i18next';
import { canReadCollection, findCollection } from '../../domain/collections/registry';
import type { Role } from '../../domain/records';
import type { AuditEntry } from '../database/audit';

const ACCESS_ACTIONS = ['print', 'email', 'export'];

/** "Visit edited", or "Printed: Transfer summary". */
export function describeAuditAction(t: TFunction, entry: AuditEntry): string {
  const record = t(findCollection(entry.recordType)?.labelKey ?? 'record.name');
  const label = t([`audit.actions.${entry.action}`, 'audit.actions.update'], { record });
  const subject = ACCESS_ACTIONS.includes(entry.action) && entry.changes[0]?.newValue;
  return subject ? t('format.labelledValue', { label, value: subject }) : label;
}

/** The client, or the other user or device, that `entry` concerns. */
export function getAuditSubjectId(entry: AuditEntry): string | null {
  const isAdministration =
    ['users', 'devices'].includes(entry.recordType) && entry.recordId !== entry.userId;
  return isAdministration ? entry.recordId : entry.clientId;
}

/** Keeps who wrote the record and when. The changed paths go too, since they imply the answers. */
export function redactAuditEntry<Entry extends AuditEntry>(
  entry: Entry,
  roles: readonly Role[],
): Entry {
  return canReadCollection(entry.recordType, roles) ? entry : { ...entry, changes: [] };
}
