import { isUrgent, type DueGroup } from '../../domain/reminders/items';
import type { ReminderItem } from '../../domain/reminders/types';
import type { ReminderGroups } from '../../queries/reminders';

export interface ReminderListRow {
  item: ReminderItem;
  group?: DueGroup;
  /** Set on the first row of a section. */
  headingKey?: string;
}

/** Urgent reminders come first, so that older overdue ones never push them out of view. */
export function listDueRows(groups: ReminderGroups): ReminderListRow[] {
  const rows = (['overdue', 'today'] as const).flatMap(group =>
    groups[group].map(item => ({ item, group })),
  );
  return (['urgent', 'overdue', 'today'] as const).flatMap(section =>
    rows
      .filter(({ item, group }) => (isUrgent(item) ? 'urgent' : group) === section)
      .map((row, index) => ({
        ...row,
        headingKey: index === 0 ? `reminders.groups.${section}` : undefined,
      })),
  );
}
