import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Icon, type IconComponent } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { FindingChip } from '../../../components/Record/FindingChip';
import type { Finding } from '../../../domain/alerts/finding';
import type { TimelineItem } from '../../../domain/labor/timeline';
import { getInitials } from '../../../domain/names';
import { joinParts } from '../../../services/formatting/formatter';

export interface TimelineContent {
  icon: IconComponent;
  title: string;
  detail: string;
  isUrgent?: boolean;
  findings?: readonly Finding[];
  warnings?: readonly string[];
  onPress(): void;
}

interface Props extends TimelineContent {
  record: TimelineItem['record'];
  time: string;
  authorName?: string;
  /** When a late entry was made. */
  lateEntryTime?: string;
}

export function TimelineRow({
  record,
  time,
  icon,
  title,
  detail,
  isUrgent,
  findings = [],
  warnings = [],
  authorName,
  lateEntryTime,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isEnteredInError, syncState } = record;
  const remarks = joinParts(
    lateEntryTime && t('labor.lateEntry', { time: lateEntryTime }),
    record.amendedPaths.length > 0 && t('record.amended'),
    isEnteredInError && t('addendum.fields.kindOptions.enteredInError'),
  );
  const hint = joinParts(authorName, syncState === 'pending' && t('record.pending'));
  return (
    <Touchable accessibilityHint={hint} onPress={onPress}>
      <Row gap="md" paddingY="sm">
        <Text variant="label" color="textSecondary" style={styles.fixed}>
          {time}
        </Text>
        <Icon icon={icon} color={isUrgent ? 'danger' : 'primary'} size={20} />
        <Column grow gap="xs" align="flex-start">
          <Text isStruckThrough={isEnteredInError}>
            <Text
              variant="bodyStrong"
              color={isUrgent ? 'danger' : 'text'}
              isStruckThrough={isEnteredInError}
            >
              {title}
            </Text>
            {detail ? ` · ${detail}` : ''}
          </Text>
          {findings.map(finding => (
            <FindingChip key={finding.path} finding={finding} />
          ))}
          {warnings.map(warning => (
            <Chip key={warning} label={warning} tone="warning" />
          ))}
          {syncState === 'failed' && <Chip label={t('record.failed')} tone="danger" />}
          {remarks !== '' && (
            <Text variant="caption" color="textSecondary">
              {remarks}
            </Text>
          )}
        </Column>
        {syncState === 'pending' && <Icon icon={CloudUpload} color="warning" size={16} />}
        <Text variant="caption" color="textSecondary" style={styles.fixed}>
          {authorName && getInitials(authorName)}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ fixed: { flexShrink: 0 } });
