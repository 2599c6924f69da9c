import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/common/Button';
import { Chip } from '../../../components/common/Chip';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useFormatter } from '../../../contexts/RegionalContext';
import { formatInstant } from '../../../domain/dates';
import { getFullName } from '../../../domain/names';
import { isUrgent, type DueGroup } from '../../../domain/reminders/items';
import { DEFAULT_DUE_TIME } from '../../../domain/reminders/timing';
import type { ReminderItem } from '../../../domain/reminders/types';
import { joinParts } from '../../../services/formatting/formatter';
import { describeReminder } from '../../../services/formatting/reminders';
import { RADIUS } from '../../../styles/theme';
import type { ReminderActions } from './useReminderActions';

export const GROUP_TONES = { overdue: 'danger', today: 'warning', upcoming: 'primary' } as const;

interface Props {
  item: ReminderItem;
  /** Absent for a reminder that is done. */
  group?: DueGroup;
  actions: ReminderActions;
  showsClient?: boolean;
}

export function ReminderRow({ item, group, actions, showsClient }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { client, stored, suggestion } = item;
  const text = describeReminder(t, item);
  const label = joinParts(text, showsClient && client && getFullName(client));
  const tone = group ? GROUP_TONES[group] : 'success';
  const shownAt = stored?.doneAt ?? item.dueAt;
  const time = formatter.formatTime(shownAt);
  const details = joinParts(
    showsClient && client && getFullName(client),
    !showsClient && group === 'overdue' && t('reminders.groups.overdue'),
    group && time !== DEFAULT_DUE_TIME && time,
    stored?.resolution && t(`reminder.fields.resolutionOptions.${stored.resolution}`),
    stored && stored.syncState !== 'synced' && t(`record.${stored.syncState}`),
  );
  return (
    <Row gap="xs">
      <Touchable onPress={() => actions.open(item)} style={styles.main}>
        <Row gap="md" paddingY="sm">
          <Column background={`${tone}Subtle`} align="center" padding="xs" style={styles.date}>
            <Text variant="caption" color={tone}>
              {formatInstant(shownAt, formatter.settings.timezone, 'MMM')}
            </Text>
            <Text variant="heading" color={tone}>
              {formatInstant(shownAt, formatter.settings.timezone, 'D')}
            </Text>
          </Column>
          <Column grow align="flex-start">
            <Text variant="button">{text}</Text>
            <Row gap="sm" wrap>
              {details !== '' && (
                <Text variant="label" color="textSecondary">
                  {details}
                </Text>
              )}
              {group && isUrgent(item) && (
                <Chip label={t('reminders.groups.urgent')} tone="danger" icon={TriangleAlert} />
              )}
            </Row>
          </Column>
        </Row>
      </Touchable>
      {suggestion?.reportId ? (
        <IconButton
          icon={ChevronRight}
          label={t('reminders.openNamed', { label })}
          onPress={() => actions.open(item)}
        />
      ) : (
        <IconButton
          icon={group ? Circle : CircleCheck}
          color={group ? 'textSecondary' : 'success'}
          label={t(group ? 'reminders.markDoneNamed' : 'reminders.reopenNamed', { label })}
          onPress={() => actions.toggle(item)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  date: { minWidth: 48, borderRadius: RADIUS.control },
});
