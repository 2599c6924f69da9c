import { listRecords } from '../chart';
import { addDays, countDaysBetween, toCalendarDate, type CalendarDate } from '../dates';
import { TERM_DAYS } from '../dating';
import { classifyTest, type Analyte } from '../labs/analytes';
import { getResultTime, isCurrentResult } from '../labs/results';
import type { OrderableTest } from '../labs/types';
import type { Episode } from '../records';
import { fitToWindow, getDateAtGestation, getDueTime, listCountedVisits } from './timing';
import type { ScheduleContext, Suggestion } from './types';

/** Every 4 weeks to 28, every 2 to 36, then weekly. */
const VISIT_WEEKS = [8, 12, 16, 20, 24, 28, 30, 32, 34, 36, 37, 38, 39, 40, 41, 42, 43];
export const LAST_GESTATION_WEEK = 43;

interface TestWindow {
  rule: string;
  firstWeek: number;
  /** The window ends on the sixth day of this week. */
  lastWeek: number;
  /** An order or result from this week onward completes it. */
  countsFromWeek: number;
  tests: readonly OrderableTest[];
  analytes: readonly Analyte[];
}

const TEST_WINDOWS: readonly TestWindow[] = [
  {
    rule: 'initialLabs',
    firstWeek: 0,
    lastWeek: LAST_GESTATION_WEEK,
    countsFromWeek: 0,
    tests: ['prenatalPanel'],
    analytes: ['hepatitisB'],
  },
  { rule: 'anatomyScan', firstWeek: 18, lastWeek: 22, countsFromWeek: 17, tests: [], analytes: [] },
  {
    rule: 'glucoseScreen',
    firstWeek: 24,
    lastWeek: 28,
    countsFromWeek: 23,
    tests: ['glucoseScreen', 'glucoseTolerance'],
    analytes: ['glucose'],
  },
  {
    rule: 'gbsCulture',
    firstWeek: 36,
    lastWeek: 37,
    countsFromWeek: 35,
    tests: ['gbsCulture'],
    analytes: ['gbs'],
  },
];

/** Its random glucose is no screen for gestational diabetes. */
const METABOLIC_PANEL_PATTERN = /metabolic|\b[bc]mp\b/i;

/** The analytes whose results the schedule reads. */
export const SCHEDULE_ANALYTES = TEST_WINDOWS.flatMap(window => window.analytes);

type DatedEpisode = Episode & { edd: CalendarDate };

function isWindowCompleted(
  { chart, timezone }: ScheduleContext,
  episode: DatedEpisode,
  window: TestWindow,
): boolean {
  const since = getDateAtGestation(episode.edd, window.countsFromWeek);
  const isRecent = (instant: string): boolean => toCalendarDate(instant, timezone) >= since;
  if (window.rule === 'anatomyScan') {
    return listRecords(chart, 'attachments').some(
      attachment => attachment.category === 'ultrasound' && isRecent(attachment.createdAt),
    );
  }
  const isOrdered = listRecords(chart, 'labOrders').some(
    order =>
      order.status !== 'cancelled' &&
      order.tests?.some(test => window.tests.includes(test)) &&
      isRecent(order.orderedAt),
  );
  const isResulted = listRecords(chart, 'labResults').some(
    result =>
      isCurrentResult(result) &&
      !METABOLIC_PANEL_PATTERN.test(result.panel ?? '') &&
      window.analytes.some(analyte => classifyTest(result) === analyte) &&
      isRecent(getResultTime(result)),
  );
  return isOrdered || isResulted || (window.rule === 'gbsCulture' && Boolean(episode.gbsStatus));
}

function suggestTests(context: ScheduleContext, episode: DatedEpisode): Suggestion[] {
  const { timezone } = context;
  return TEST_WINDOWS.flatMap(window => {
    if (context.isDone(episode.id, window.rule) || isWindowCompleted(context, episode, window)) {
      return [];
    }
    const dueAt = fitToWindow(
      getDueTime(getDateAtGestation(episode.edd, window.firstWeek), timezone),
      getDueTime(getDateAtGestation(episode.edd, window.lastWeek, 6), timezone),
      episode.createdAt,
      timezone,
    );
    return dueAt ? [{ sourceId: episode.id, rule: window.rule, kind: 'lab', dueAt }] : [];
  });
}

/** A visit stands for the scheduled one nearest to it, so this lists those after that one. */
function listVisitDatesAfter(edd: CalendarDate, date: CalendarDate): CalendarDate[] {
  const gestationWeeks = (TERM_DAYS - countDaysBetween(date, edd)) / 7;
  return VISIT_WEEKS.filter((week, index) => {
    const previousWeek = VISIT_WEEKS[index - 1] ?? week - 4;
    return gestationWeeks < (previousWeek + week) / 2;
  }).map(week => getDateAtGestation(edd, week));
}

function suggestNextVisit(context: ScheduleContext, episode: DatedEpisode): Suggestion[] {
  const { chart, timezone } = context;
  const enteredOn = toCalendarDate(episode.createdAt, timezone);
  const lastVisit = listCountedVisits(chart)
    .filter(visit => visit.episodeId === episode.id && visit.kind === 'prenatal')
    .at(-1);
  const plannedDate = lastVisit?.fields?.nextVisitOn;
  const lastDate = lastVisit ? toCalendarDate(lastVisit.date, timezone) : addDays(enteredOn, -28);
  const dates = [
    ...(plannedDate ? [plannedDate] : []),
    ...listVisitDatesAfter(episode.edd, plannedDate ?? lastDate),
  ].filter(date => date >= enteredOn);
  const sourceId = lastVisit?.id ?? episode.id;
  const index = dates.findIndex((_, candidate) => !context.isDone(sourceId, `visit:${candidate}`));
  if (index < 0) {
    return [];
  }
  const weeks = Math.floor((TERM_DAYS - countDaysBetween(dates[index], episode.edd)) / 7);
  return [
    {
      sourceId,
      rule: `visit:${index}`,
      kind: 'visit',
      dueAt: getDueTime(dates[index], timezone),
      textKey: 'prenatalVisit',
      textParameters: { weeks },
    },
  ];
}

/** For a pregnancy that has no outcome. */
export function suggestPrenatalCare(context: ScheduleContext, episode: Episode): Suggestion[] {
  const { edd } = episode;
  return edd
    ? [
        ...suggestNextVisit(context, { ...episode, edd }),
        ...suggestTests(context, { ...episode, edd }),
      ]
    : [];
}
