import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../../components/Chart/AddButton';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { DividedList } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import type { SlotProps } from '../../../contexts/AreasContext';
import { listRecords } from '../../../domain/chart';
import { DUE_GROUPS } from '../../../domain/reminders/items';
import { useOpenReminders } from '../../../queries/reminders';
import { ReminderRow } from './ReminderRow';
import { useReminderActions } from './useReminderActions';

const PAGE_ROW_COUNT = 20;

/** The client's open reminders, under her latest pregnancy. */
export function ClientRemindersCard({
  chart,
  episode,
}: SlotProps['episodeSections']): ReactElement | null {
  const { t } = useTranslation();
  const groups = useOpenReminders().data;
  const actions = useReminderActions();
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  if (!groups || listRecords(chart, 'episodes').at(-1)?.id !== episode.id) {
    return null;
  }
  const rows = DUE_GROUPS.flatMap(group =>
    groups[group]
      .filter(item => item.client?.id === chart.client.id)
      .map(item => <ReminderRow key={item.id} item={item} group={group} actions={actions} />),
  );
  return (
    <Card
      title={t('reminders.title')}
      action={<AddButton label={t('reminders.add')} onPress={() => actions.add(chart.client)} />}
      gap="none"
    >
      <DividedList>{rows.slice(0, rowLimit)}</DividedList>
      {rows.length > rowLimit && (
        <Button
          label={t('reminders.showMore', { total: rows.length - rowLimit })}
          variant="text"
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
      {rows.length === 0 && <Text color="textSecondary">{t('reminders.noneForClient')}</Text>}
      {actions.undoNotice}
      {actions.sheet}
    </Card>
  );
}
