import {
  NOT_OBTAINABLE_FIELDS,
  READING_FIELDS,
} from '../../domain/collections/history/criticalEvents';
import { flattenDocument } from '../../domain/paths';
import type { RecordOf } from '../../domain/records';
import { joinParts, type Formatter } from './formatter';

/** "Pulse not obtainable · Temperature 92.3 °F". */
export function describeCriticalEvent(
  formatter: Formatter,
  event: RecordOf<'criticalEvents'>,
): string {
  const { t } = formatter;
  const values = flattenDocument(event);
  const { bpSys, bpDia } = event.readings ?? {};
  return joinParts(
    ...NOT_OBTAINABLE_FIELDS.filter(({ path }) => values[path]).map(field => t(field.labelKey)),
    bpSys != null && `${t('vitals.bloodPressure')} ${formatter.formatBloodPressure(bpSys, bpDia)}`,
    ...READING_FIELDS.filter(
      ({ path }) => values[path] != null && !path.startsWith('readings.bp'),
    ).map(field => `${t(field.labelKey)} ${formatter.formatFieldValue(field, values[field.path])}`),
  );
}
