import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { BandHeader } from '../../components/common/Headers';
import { BoundedColumn, Column } from '../../components/common/Layout';
import { PAGE_SIZE, PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState, QueryState } from '../../components/common/States';
import { StatisticsCard } from '../../components/common/StatisticsCard';
import { Text } from '../../components/common/Text';
import { NotificationPermissionNotice } from '../../components/Messaging/NotificationPermissionNotice';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { DUE_GROUPS } from '../../domain/reminders/items';
import { useDoneReminders, useOpenReminders } from '../../queries/reminders';
import { SIZE, SPACING } from '../../styles/theme';
import { useIsShortWindow } from '../../styles/useLayoutClass';
import { GROUP_TONES, ReminderRow } from './components/ReminderRow';
import { useReminderActions, type ReminderActions } from './components/useReminderActions';
import { listDueRows, type ReminderListRow } from './dueRows';

const VIEWS = ['due', 'upcoming', 'done'] as const;

type ListView = (typeof VIEWS)[number];

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOpenReminders();
  const actions = useReminderActions();
  const [view, setView] = useState<ListView>('due');
  const isShort = useIsShortWindow();
  const addButton = (
    <Button
      label={t('reminders.add')}
      icon={Plus}
      variant="onBand"
      onPress={() => actions.add(null)}
    />
  );
  const header = (
    <BandHeader title={t('reminders.title')} actions={addButton}>
      {!isShort && (
        <BoundedColumn $maxWidth={SIZE.formWidth - 2 * SPACING.md}>
          <StatisticsCard
            statistics={DUE_GROUPS.map(group => {
              const count = query.data?.[group].length ?? 0;
              return {
                label: t(`reminders.groups.${group}`),
                value: count,
                color: count > 0 ? GROUP_TONES[group] : 'primary',
                onPress: () => setView(group === 'upcoming' ? 'upcoming' : 'due'),
              };
            })}
          />
        </BoundedColumn>
      )}
    </BandHeader>
  );
  return (
    <Screen header={header}>
      <BoundedColumn $maxWidth={SIZE.formWidth} style={styles.content}>
        <Column paddingX="md" gap="sm">
          <SyncStrip />
          <NotificationPermissionNotice message={t('reminders.permissionDenied')} />
          <SegmentedControl
            label={t('reminders.show')}
            options={VIEWS.map(value => ({ value, label: t(`reminders.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Column>
        {view === 'done' ? (
          <DoneList actions={actions} />
        ) : (
          <QueryState query={query}>
            {groups => (
              <OpenList
                key={view}
                view={view}
                actions={actions}
                rows={
                  view === 'due'
                    ? listDueRows(groups)
                    : groups.upcoming.map(item => ({ item, group: 'upcoming' }))
                }
              />
            )}
          </QueryState>
        )}
        <Column paddingX="md">{actions.undoNotice}</Column>
      </BoundedColumn>
      {actions.sheet}
    </Screen>
  );
}

function OpenList({ rows, ...props }: Omit<ListProps, 'limit' | 'onLimitChange'>): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <ReminderList {...props} rows={rows.slice(0, limit)} limit={limit} onLimitChange={setLimit} />
  );
}

function DoneList({ actions }: { actions: ReminderActions }): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <QueryState query={useDoneReminders(limit)}>
      {items => (
        <ReminderList
          view="done"
          actions={actions}
          rows={items.map(item => ({ item }))}
          limit={limit}
          onLimitChange={setLimit}
        />
      )}
    </QueryState>
  );
}

interface ListProps {
  view: ListView;
  rows: readonly ReminderListRow[];
  actions: ReminderActions;
  limit: number;
  onLimitChange(limit: number): void;
}

function ReminderList({ view, rows, actions, limit, onLimitChange }: ListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      items={rows}
      getKey={row => row.item.id}
      limit={limit}
      onLimitChange={onLimitChange}
      renderItem={({ item, group, headingKey }) => (
        <Column gap="sm">
          {headingKey !== undefined && (
            <Text variant="heading" role="heading">
              {t(headingKey)}
            </Text>
          )}
          <Card paddingX="sm" paddingY="none">
            <ReminderRow item={item} group={group} actions={actions} showsClient />
          </Card>
        </Column>
      )}
      empty={
        <EmptyState
          icon={view === 'upcoming' ? BellRing : CircleCheck}
          title={t(`reminders.empty.${view}Title`)}
          message={t(`reminders.empty.${view}Message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingTop: SPACING.sm } });
