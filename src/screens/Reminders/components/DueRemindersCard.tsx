import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DividedList } from '../../../components/common/ListRow';
import { useOpenReminders } from '../../../queries/reminders';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { listDueRows } from '../dueRows';
import { ReminderRow } from './ReminderRow';
import { useReminderActions } from './useReminderActions';

const MAX_ROW_COUNT = 6;

/** The practice's most pressing reminders, beside the client list until a client is chosen. */
export function DueRemindersCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groups = useOpenReminders().data;
  const actions = useReminderActions();
  const rows = groups ? listDueRows(groups) : [];
  const showAllButton = rows.length > MAX_ROW_COUNT && (
    <Button
      label={t('reminders.showAllDue', { total: rows.length })}
      variant="text"
      onPress={() => navigation.navigate(ROUTES.tabs, { screen: ROUTES.reminders })}
    />
  );
  return (
    <>
      {rows.length > 0 && (
        <Card title={t('reminders.dueTitle')} action={showAllButton} gap="none">
          <DividedList>
            {rows.slice(0, MAX_ROW_COUNT).map(({ item, group }) => (
              <ReminderRow key={item.id} item={item} group={group} actions={actions} showsClient />
            ))}
          </DividedList>
        </Card>
      )}
      {actions.undoNotice}
      {actions.sheet}
    </>
  );
}
