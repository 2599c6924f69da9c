import { isEpisodeActive, listRecords, type Chart } from '../chart';
import { toCalendarDate, type CalendarDate, type Instant } from '../dates';
import { findPregnancyEndDate } from '../episodes';
import { deriveId } from '../ids';
import { buildCreate, buildUpdate, type RecordMutation } from '../mutations';
import type { DocumentTemplate } from '../paperwork/outstanding';
import type { PatchOf } from '../records';
import { suggestDocumentFollowUp, suggestLabFollowUp } from './followUp';
import { suggestPostpartumCare } from './postpartum';
import { suggestPrenatalCare } from './prenatal';
import { suggestRhImmuneGlobulin } from './rhImmuneGlobulin';
import type { ReminderItem, ScheduleContext, StoredReminder, Suggestion } from './types';

export const DUE_GROUPS = ['overdue', 'today', 'upcoming'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

export interface ScheduleOptions {
  timezone: string;
  now: Instant;
  templates: readonly DocumentTemplate[];
}

function listSuggestions(
  context: ScheduleContext,
  templates: ScheduleOptions['templates'],
): Suggestion[] {
  const { chart, timezone } = context;
  const episodes = listRecords(chart, 'episodes');
  const safetySuggestions = [
    ...episodes.flatMap(episode => suggestRhImmuneGlobulin(context, episode)),
    ...suggestLabFollowUp(context),
  ];
  if (chart.client.isInactive) {
    return safetySuggestions;
  }
  const careSuggestions = episodes.flatMap(episode =>
    isEpisodeActive(episode) && !findPregnancyEndDate(chart, episode, timezone)
      ? suggestPrenatalCare(context, episode)
      : suggestPostpartumCare(context, episode),
  );
  return [...safetySuggestions, ...careSuggestions, ...suggestDocumentFollowUp(context, templates)];
}

/** The chart's open suggestions, with what staff stored for them. `chart` includes `reminders`. */
export function listSuggestedItems(
  chart: Chart,
  { templates, ...options }: ScheduleOptions,
): ReminderItem[] {
  const findStored = (sourceId: string, rule: string): StoredReminder | undefined =>
    listRecords(chart, 'reminders').find(item => item.sourceId === sourceId && item.rule === rule);
  const isDone = (sourceId: string, rule: string): boolean =>
    Boolean(findStored(sourceId, rule)?.done);
  return listSuggestions({ ...options, chart, isDone }, templates)
    .filter(({ sourceId, rule }) => !isDone(sourceId, rule))
    .map(suggestion => {
      const stored = findStored(suggestion.sourceId, suggestion.rule);
      return {
        id: stored?.id ?? deriveId(suggestion.sourceId, `reminder:${suggestion.rule}`),
        kind: suggestion.kind,
        dueAt: stored?.isRescheduled ? stored.dueAt : suggestion.dueAt,
        client: chart.client,
        suggestion,
        stored,
      };
    });
}

export function toStoredItem(stored: StoredReminder, client: ReminderItem['client']): ReminderItem {
  return { id: stored.id, kind: stored.kind ?? 'other', dueAt: stored.dueAt, client, stored };
}

/** A critical lab result, or Rh immune globulin that has a deadline of hours. */
export function isUrgent(item: ReminderItem): boolean {
  return item.suggestion
    ? Boolean(item.suggestion.isUrgent)
    : item.kind === 'rhImmuneGlobulin' && !item.stored.rule;
}

/** Each group is in order of due time. */
export function groupByDueDate(
  items: readonly ReminderItem[],
  today: CalendarDate,
  timezone: string,
): Record<DueGroup, ReminderItem[]> {
  const groups: Record<DueGroup, ReminderItem[]> = { overdue: [], today: [], upcoming: [] };
  const sorted = [...items].sort((first, second) => first.dueAt.localeCompare(second.dueAt));
  for (const item of sorted) {
    const date = toCalendarDate(item.dueAt, timezone);
    const laterGroup = date === today ? 'today' : 'upcoming';
    groups[date < today ? 'overdue' : laterGroup].push(item);
  }
  return groups;
}

/** The values with which a suggestion is first stored. */
export function buildSuggestionValues(item: ReminderItem, text: string): PatchOf<'reminders'> {
  return {
    clientId: item.client?.id,
    kind: item.kind,
    text,
    dueAt: item.dueAt,
    sourceId: item.suggestion?.sourceId,
    rule: item.suggestion?.rule,
  };
}

export function buildCompletion(
  item: ReminderItem,
  text: string,
  doneAt: Instant,
  resolution?: StoredReminder['resolution'],
): RecordMutation {
  const completion = { done: true, doneAt, resolution };
  return item.stored
    ? buildUpdate('reminders', item.stored, completion)
    : buildCreate('reminders', { ...buildSuggestionValues(item, text), ...completion }, item.id);
}

export function buildReopening(reminder: Pick<StoredReminder, 'id' | 'version'>): RecordMutation {
  return buildUpdate('reminders', reminder, { done: false, doneAt: null, resolution: null });
}
