import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { useAuditName } from '../../queries/audit';
import { useDeviceLabel, useUserName } from '../../queries/practice';
import type { AuditEntry } from '../../services/database/audit';
import { describeAuditAction, getAuditSubjectId } from '../../services/formatting/audit';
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
  const subjectName = useAuditName(showsClient ? getAuditSubjectId(entry) : null);
  const attribution = joinParts(
    useUserName(entry.userId),
    useDeviceLabel(entry.deviceId),
    formatter.formatDateTime(entry.at),
  );
  const lines = showsChanges
    ? entry.changes.flatMap(change => describeChange(formatter, entry.recordType, change) ?? [])
    : [];
  return (
    <Column gap="xs">
      <Row gap="sm" wrap justify="space-between">
        <Text variant="bodyStrong">
          {joinParts(title ?? describeAuditAction(t, entry), subjectName)}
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
