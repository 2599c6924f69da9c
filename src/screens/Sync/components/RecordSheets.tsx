import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AllergyWarning } from '../../../components/Chart/AllergyWarning';
import type { FormDecorations } from '../../../components/Form/FormSections';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import type { RecordFormOptions } from '../../../components/Record/useRecordForm';
import { useFormatter } from '../../../contexts/RegionalContext';
import { findRecord } from '../../../domain/chart';
import { getCollection } from '../../../domain/collections/registry';
import type { Field } from '../../../domain/fields/definition';
import { buildBirthChart } from '../../../domain/labor/birthChart';
import { getFullName } from '../../../domain/names';
import type { PathValues } from '../../../domain/paths';
import type { CollectionName, RecordOf } from '../../../domain/records';
import { toStoredItem } from '../../../domain/reminders/items';
import { useChart, useRecord } from '../../../queries/records';
import type { Formatter } from '../../../services/formatting/formatter';
import { EntrySheet } from '../../Labor/components/EntrySheet';
import { ReminderSheet } from '../../Reminders/components/ReminderSheet';

export interface SheetProps<Name extends CollectionName> {
  collection: Name;
  record: RecordOf<Name>;
  onClose(): void;
}

interface FieldsProps
  extends
    Pick<RecordFormOptions, 'deriveValues' | 'isReadOnly'>,
    Pick<FormDecorations, 'renderSectionFooter'> {
  collection: CollectionName;
  record: { id: string; clientId?: string | null };
  /** Default: every field of the collection. */
  fields?: readonly Field[];
  onClose(): void;
}

export function FieldsSheet({ record, fields, ...props }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const definition = getCollection(props.collection);
  const client = useRecord('clients', record.clientId).data;
  return (
    <RecordFormSheet
      {...props}
      recordId={record.id}
      title={t(definition.labelKey)}
      subtitle={client ? getFullName(client) : undefined}
      sections={[{ fields: fields ?? definition.fields }]}
    />
  );
}

export function DrugSheet({
  getDrugName,
  ...props
}: FieldsProps & {
  record: { clientId: string };
  getDrugName(formatter: Formatter, values: PathValues): string;
}): ReactElement {
  const formatter = useFormatter();
  const chart = useChart(props.record.clientId).data;
  return (
    <FieldsSheet
      {...props}
      renderSectionFooter={(_, values) =>
        chart && <AllergyWarning chart={chart} drugName={getDrugName(formatter, values)} />
      }
    />
  );
}

export function LaborEntrySheet({
  record,
  onClose,
}: SheetProps<'laborEntries'>): ReactElement | null {
  const chart = useChart(record.clientId).data;
  const episode = chart && findRecord(chart, 'episodes', record.episodeId);
  const birth = chart && episode && buildBirthChart(chart, episode, record.laborId);
  return birth?.labor ? (
    <EntrySheet
      birth={{ ...birth, labor: birth.labor }}
      entryId={record.id}
      values={record}
      onClose={onClose}
    />
  ) : null;
}

export function StoredReminderSheet({
  record,
  onClose,
}: SheetProps<'reminders'>): ReactElement | null {
  const client = useRecord('clients', record.clientId).data;
  return client === undefined ? null : (
    <ReminderSheet item={toStoredItem(record, client)} client={client} onClose={onClose} />
  );
}
