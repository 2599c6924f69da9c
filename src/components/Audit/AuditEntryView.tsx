import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { findCollection } from '../../domain/collections/registry';
import { getFullName } from '../../domain/names';
import { useDeviceLabel, useUserName } from '../../queries/practice';
import { useRecord } from '../../queries/records';
import type { AuditEntry } from '../../services/database/audit';
import { describeChange } from '../../services/formatting/changes';
import { joinParts } from '../../services/formatting/formatter';
import { Chip } from '../common/Chip';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

const STATUS_TONES = {
  conflict: 'warning',
  pending: 'warning',
  failed: 'danger',
  discarded: 'primary',
} as const;

interface Props {
  entry: AuditEntry;
  /** Replaces the title that the action and collection give. */
  title?: string;
  /** Names the client, for lists that span the practice. */
  showsClient?: boolean;
  showsChanges?: boolean;
  children?: ReactNode;
}

export function AuditEntryView({
  entry,
  title,
  showsClient,
  showsChanges = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const client = useRecord('clients', showsClient ? entry.clientId : null).data;
  const attribution = joinParts(
    useUserName(entry.userId),
    useDeviceLabel(entry.deviceId),
    formatter.formatDateTime(entry.at),
  );
  const record = t(findCollection(entry.recordType)?.labelKey ?? 'record.name');
  const lines = showsChanges
    ? entry.changes.flatMap(change => describeChange(formatter, entry.recordType, change) ?? [])
    : [];
  return (
    <Column gap="xs">
      <Row gap="sm" wrap justify="space-between">
        <Text variant="bodyStrong">
          {joinParts(
            title ?? t([`audit.actions.${entry.action}`, 'audit.actions.update'], { record }),
            client && getFullName(client),
          )}
        </Text>
        {entry.status !== 'applied' && (
          <Chip label={t(`audit.statuses.${entry.status}`)} tone={STATUS_TONES[entry.status]} />
        )}
      </Row>
      <Text variant="label" color="textSecondary">
        {attribution}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} variant="label" selectable>
          {line}
        </Text>
      ))}
      {children}
    </Column>
  );
}
