import type { Chart } from '../chart';
import type { Instant } from '../dates';
import type { LabOrder } from '../labs/types';
import type { Client, RecordOf } from '../records';

export type StoredReminder = RecordOf<'reminders'>;
export type ReminderKind = NonNullable<StoredReminder['kind']>;

/**
 * A reminder that follows from a chart. It is computed and never stored, so it moves with the EDD
 * and two devices cannot create it twice. What staff do with it is stored under its derived id.
 */
export interface Suggestion {
  /** The record that it follows from. With `rule`, it gives the id. */
  sourceId: string;
  rule: string;
  kind: ReminderKind;
  dueAt: Instant;
  /** Under `reminder.rules`. Default: `rule`. */
  textKey?: string;
  textParameters?: Record<string, string | number>;
  isUrgent?: boolean;
  /** Only a review of this report completes it. */
  reportId?: string;
  /** Set while that report is in no chart. */
  reviewItemId?: string;
  order?: LabOrder;
}

export interface ScheduleContext {
  chart: Chart;
  timezone: string;
  now: Instant;
  /** Whether staff have marked the suggestion done. */
  isDone(sourceId: string, rule: string): boolean;
}

/** A row of the reminder list: a suggestion, a stored reminder, or both. */
export type ReminderItem = {
  id: string;
  kind: ReminderKind;
  dueAt: Instant;
  client: Client | null;
} & (
  | { suggestion: Suggestion; stored?: StoredReminder }
  | { suggestion?: undefined; stored: StoredReminder }
);
