import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import type { RecordForm } from '../../../components/Record/useRecordForm';
import { ClientPickerSheet } from '../../../components/Review/ClientPickerSheet';
import { useRegionalSettings } from '../../../contexts/RegionalContext';
import { REMINDER_SECTIONS } from '../../../domain/collections/reminders';
import { addDays } from '../../../domain/dates';
import { getFullName } from '../../../domain/names';
import type { PathValues } from '../../../domain/paths';
import type { Client } from '../../../domain/records';
import { buildSuggestionValues } from '../../../domain/reminders/items';
import { getDueTime } from '../../../domain/reminders/timing';
import type { ReminderItem, ReminderKind } from '../../../domain/reminders/types';
import { useToday } from '../../../hooks/useNow';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { describeReminder } from '../../../services/formatting/reminders';

const QUICK_DAY_COUNTS = [1, 7, 14, 28];
const TAB_BY_KIND: Partial<Record<ReminderKind, string>> = { lab: 'labs', document: 'documents' };

interface Props {
  /** Omit it for a new reminder. */
  item?: ReminderItem;
  client: Client | null;
  onClose(): void;
}

export function ReminderSheet({ item, client: openedClient, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timezone } = useRegionalSettings();
  const today = useToday();
  const [client, setClient] = useState(openedClient);
  const [isPicking, setIsPicking] = useState(false);
  const isScheduled = Boolean(item?.suggestion ?? item?.stored.rule);
  const defaults = item
    ? buildSuggestionValues(item, describeReminder(t, item))
    : { clientId: openedClient?.id, dueAt: getDueTime(addDays(today, 1), timezone) };

  function deriveValues(values: PathValues): PathValues {
    if (!isScheduled) {
      return { clientId: client?.id ?? null };
    }
    return values.dueAt === (item?.stored ?? item)?.dueAt ? {} : { isRescheduled: true };
  }

  async function openChart(form: RecordForm, clientId: string): Promise<void> {
    if (await form.confirmDiscard()) {
      onClose();
      navigation.navigate(ROUTES.clientRecord, {
        clientId,
        tab: TAB_BY_KIND[item?.kind ?? 'other'],
      });
    }
  }

  function renderClient(form: RecordForm): ReactElement {
    if (item && client) {
      return (
        <ListRow
          icon={User}
          title={getFullName(client)}
          subtitle={t('reminders.openChart')}
          onPress={() => openChart(form, client.id)}
        />
      );
    }
    return (
      <ListRow
        icon={User}
        title={client ? getFullName(client) : t('reminders.chooseClient')}
        subtitle={t(client ? 'reminders.changeClient' : 'reminders.clientOptional')}
        onPress={() => setIsPicking(true)}
      />
    );
  }

  return (
    <RecordFormSheet
      collection="reminders"
      recordId={item?.id}
      defaults={defaults}
      title={t(item ? 'reminder.name' : 'reminders.add')}
      sections={REMINDER_SECTIONS}
      autoFocus={!item}
      deriveValues={deriveValues}
      saveLabel={t('reminders.save')}
      deleteLabel={isScheduled ? undefined : t('common.delete')}
      renderSectionFooter={(section, _, form) =>
        section === REMINDER_SECTIONS[0] && (
          <Row wrap justify="space-between">
            {QUICK_DAY_COUNTS.map(dayCount => (
              <Button
                key={dayCount}
                label={t(`reminders.quickDates.${dayCount}`)}
                variant="text"
                onPress={() =>
                  form.setValues({ dueAt: getDueTime(addDays(today, dayCount), timezone) })
                }
              />
            ))}
          </Row>
        )
      }
      renderExtra={form => (
        <>
          {item?.suggestion && !item.stored?.isRescheduled && (
            <Text variant="label" color="textSecondary">
              {t('reminders.followsSchedule')}
            </Text>
          )}
          {renderClient(form)}
          {isPicking && (
            <ClientPickerSheet
              title={t('reminders.chooseClient')}
              skipsConfirmation
              onPick={setClient}
              onClose={() => setIsPicking(false)}
            />
          )}
        </>
      )}
      onClose={onClose}
    />
  );
}
