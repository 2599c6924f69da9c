import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { findField } from '../../domain/collections/registry';
import type { Addendum } from '../../domain/records';
import { useUserName } from '../../queries/practice';
import { useRecords } from '../../queries/records';
import { joinParts } from '../../services/formatting/formatter';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { DividedList } from '../common/ListRow';
import { Text } from '../common/Text';
import { SyncStateChip } from './RecordStatus';

const TONES = {
  note: 'primary',
  correction: 'primary',
  conflict: 'warning',
  enteredInError: 'danger',
} as const;

export function AddendumList({
  collection,
  recordId,
}: {
  collection: string;
  recordId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const addenda = useRecords('addenda', { parentId: recordId }).data?.filter(
    addendum => addendum.recordType === collection,
  );
  if (!addenda?.length) {
    return null;
  }
  return (
    <Card title={t('addendum.listTitle')} gap="none">
      <DividedList>
        {addenda.map(addendum => (
          <AddendumRow key={addendum.id} addendum={addendum} />
        ))}
      </DividedList>
    </Card>
  );
}

function AddendumRow({ addendum }: { addendum: Addendum }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const authorName = useUserName(addendum.createdBy);
  return (
    <Column gap="xs" paddingY="sm">
      <Row gap="sm" wrap>
        <Chip
          label={t(`addendum.fields.kindOptions.${addendum.kind}`)}
          tone={TONES[addendum.kind]}
        />
        <Text variant="label" color="textSecondary">
          {joinParts(authorName, formatter.formatDateTime(addendum.createdAt))}
        </Text>
        <SyncStateChip syncState={addendum.syncState} />
      </Row>
      {addendum.kind === 'conflict' && (
        <Text color="textSecondary">{t('addendum.conflictExplanation')}</Text>
      )}
      {addendum.changes?.map(change => {
        const field = findField(addendum.recordType, change.field);
        return (
          field && (
            <Text key={change.field} variant="bodyStrong">
              {t('format.labelledValue', {
                label: t(field.labelKey),
                value: formatter.formatFieldValue(field, change.value),
              })}
            </Text>
          )
        );
      })}
      {addendum.text ? <Text selectable>{addendum.text}</Text> : null}
    </Column>
  );
}
