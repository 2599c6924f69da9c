import { findField } from '../../domain/collections/registry';
import type { AuditEvent } from '../../domain/records';
import type { Formatter } from './formatter';

type AuditChange = AuditEvent['changes'][number];

/** "Phone changed from … to …", or null for a path that users do not see, such as an id. */
export function describeChange(
  formatter: Formatter,
  collection: string,
  change: AuditChange,
): string | null {
  const { t } = formatter;
  if (change.field === 'deletedAt') {
    return change.applied ? null : t('audit.deleteNotApplied');
  }
  const field = findField(collection, change.field);
  if (!field) {
    return null;
  }
  const parameters = {
    field: t(field.labelKey),
    oldValue: formatter.formatFieldValue(field, change.oldValue),
    newValue: formatter.formatFieldValue(field, change.newValue),
  };
  if (!change.applied) {
    return t('audit.notApplied', parameters);
  }
  if (change.oldValue == null) {
    return t('audit.set', parameters);
  }
  return t(change.newValue == null ? 'audit.cleared' : 'audit.changed', parameters);
}
