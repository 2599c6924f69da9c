import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { isInQuietHours } from '../../domain/messaging/quietHours';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePractice } from '../../queries/practice';
import { useOpenReminders } from '../../queries/reminders';
import { ROUTES, useAppNavigation } from '../../routes/types';
import type { ScheduledNotification } from '../../services/platform/notificationServices';

const ID_PREFIX = 'reminders:';

/** Schedules one notification per due time, which stretches the system's limit over weeks. */
export function ReminderNotifications(): null {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useServices();
  const { permission } = useNotificationPermission();
  const { timezone, quietStart, quietEnd } = usePractice();
  const groups = useOpenReminders().data;
  // As a string, so that the schedule is replaced only when a due time changes.
  const dueTimes =
    groups &&
    [...groups.today, ...groups.upcoming]
      .map(item => item.dueAt)
      .sort()
      .join();

  useEffect(() => {
    if (dueTimes === undefined || permission !== 'granted') {
      return;
    }
    const counts = new Map<string, number>();
    for (const dueAt of dueTimes.split(',').filter(Boolean)) {
      counts.set(dueAt, (counts.get(dueAt) ?? 0) + 1);
    }
    const schedule = [...counts].map(([at, count]): ScheduledNotification => ({
      id: ID_PREFIX + at,
      at,
      channel: isInQuietHours(at, { timezone, quietStart, quietEnd }) ? 'silent' : 'reminders',
      title: t('reminders.notificationTitle', { count }),
      body: t('reminders.notificationBody'),
    }));
    notifications.replaceSchedule(schedule).catch(crashReporter.report);
  }, [crashReporter, dueTimes, notifications, permission, quietEnd, quietStart, t, timezone]);
  return null;
}

/** Opens the reminder list when its notification is tapped. */
export function ReminderNotificationLink(): null {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      notifications.subscribeToPresses(id => {
        if (id.startsWith(ID_PREFIX)) {
          navigation.navigate(ROUTES.tabs, { screen: ROUTES.reminders }, { pop: true });
        }
      }),
    [navigation, notifications],
  );
  return null;
}
