import type { UseQueryResult } from '@tanstack/react-query';
import { useRegionalSettings } from '../contexts/RegionalContext';
import { useServices } from '../contexts/ServicesContext';
import { toInstant } from '../domain/dates';
import { groupByDueDate, type DueGroup } from '../domain/reminders/items';
import type { ReminderItem } from '../domain/reminders/types';
import { useToday } from '../hooks/useNow';
import {
  REMINDER_TOPICS,
  readDoneReminders,
  readOpenReminders,
} from '../services/database/reminderQueries';
import { useLocalQuery } from './useLocalQuery';

export type ReminderGroups = Record<DueGroup, ReminderItem[]>;

/** The whole practice's open reminders. Every caller shares one read. */
export function useOpenReminders(): UseQueryResult<ReminderGroups> {
  const { clock } = useServices();
  const { timezone } = useRegionalSettings();
  const today = useToday();
  return useLocalQuery({
    key: ['openReminders', today, timezone],
    topics: REMINDER_TOPICS,
    async read(database) {
      const items = await readOpenReminders(database, toInstant(clock.now()), timezone);
      return groupByDueDate(items, today, timezone);
    },
    keepsPreviousData: true,
  });
}

export function useDueReminderCount(): number {
  const groups = useOpenReminders().data;
  return groups ? groups.overdue.length + groups.today.length : 0;
}

export function useDoneReminders(limit: number): UseQueryResult<ReminderItem[]> {
  return useLocalQuery({
    key: ['doneReminders', limit],
    topics: ['reminders', 'clients'],
    read: database => readDoneReminders(database, limit),
    keepsPreviousData: true,
  });
}
