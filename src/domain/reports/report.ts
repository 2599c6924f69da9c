import { APGAR, LABOR } from '../alerts/birthThresholds';
import { PREGNANCY } from '../alerts/thresholds';
import { toCalendarDate, type CalendarDate } from '../dates';
import { calculateGestationalAge } from '../dating';
import { calculateApgarTotal } from '../labor/apgar';
import { findOpenTransfer, type BirthChart } from '../labor/birthChart';
import { summarizeLabor } from '../labor/summary';
import type { Newborn } from '../labor/types';
import { isInRange, listPeriods, type DateRange } from './range';

export const UNRECORDED = 'unrecorded';

/** A count of episodes or babies, with the episodes behind it. */
interface Figure {
  /** `<breakdown>.<category>`, or the name of a total. */
  key: string;
  count: number;
  episodeIds: string[];
}

export interface Breakdown {
  name: string;
  /** The denominator of each figure's share. */
  total: number;
  figures: Figure[];
}

export interface Report {
  episodes: readonly BirthChart[];
  totals: Record<'clientsDelivered' | 'births' | 'transferred' | 'concluded', Figure>;
  /** Transferred ÷ (delivered + transferred); null when that denominator is 0. */
  transferRate: number | null;
  birthsByPeriod: Breakdown;
  transfers: Breakdown[];
  outcomes: Breakdown[];
}

/** One counted episode or baby. */
interface Counted {
  birth: BirthChart;
}
type Baby = Counted & { newborn: Newborn; date: CalendarDate };

/** Categories by their lower bound, in ascending order. */
type Bins = Record<string, number>;
const BLOOD_LOSS_BINS: Bins = {
  normal: 0,
  high: LABOR.highBloodLossMl,
  hemorrhage: LABOR.hemorrhageMl,
};
const APGAR_BINS: Bins = { veryLow: 0, low: APGAR.veryLowTotal, normal: APGAR.lowTotal };
const BIRTH_WEIGHT_BINS: Bins = { low: 0, normal: 2500, high: 4000, veryHigh: 4500 };
const GESTATION_BINS: Bins = {
  preterm: 0,
  earlyTerm: PREGNANCY.termFromDays,
  fullTerm: 39 * 7,
  lateTerm: 41 * 7,
  postterm: PREGNANCY.posttermFromDays,
};

function buildFigure(key: string, items: readonly Counted[]): Figure {
  return { key, count: items.length, episodeIds: items.map(({ birth }) => birth.episode.id) };
}

/** Items without a category form a last figure, so that the figures add up to the total. */
function buildBreakdown<Item extends Counted>(
  name: string,
  items: readonly Item[],
  categories: readonly string[],
  getCategory: (item: Item) => string | null | undefined,
): Breakdown {
  const groups = new Map<string, Item[]>(categories.map(category => [category, []]));
  const unrecorded: Item[] = [];
  for (const item of items) {
    (groups.get(getCategory(item) ?? '') ?? unrecorded).push(item);
  }
  if (unrecorded.length > 0) {
    groups.set(UNRECORDED, unrecorded);
  }
  const figures = [...groups].map(([category, group]) => buildFigure(`${name}.${category}`, group));
  return { name, total: items.length, figures };
}

function buildBinnedBreakdown<Item extends Counted>(
  name: string,
  items: readonly Item[],
  bins: Bins,
  getValue: (item: Item) => number | null | undefined,
): Breakdown {
  const categories = Object.keys(bins);
  return buildBreakdown(name, items, categories, item => {
    const value = getValue(item);
    return value == null ? null : categories.filter(category => value >= bins[category]).at(-1);
  });
}

function buildTransferBreakdowns(transferred: Counted[], liveBorn: Baby[]): Breakdown[] {
  const findTransfer = ({ birth }: Counted): ReturnType<typeof findOpenTransfer> =>
    findOpenTransfer(birth.transfers);
  const attended = liveBorn.filter(({ newborn }) => !newborn.isAttendedElsewhere);
  return [
    buildBreakdown(
      'phase',
      transferred,
      ['antepartum', 'intrapartum', 'postpartum'],
      item => findTransfer(item)?.phase,
    ),
    buildBreakdown(
      'urgency',
      transferred,
      ['nonUrgent', 'urgent', 'emergency'],
      item => findTransfer(item)?.urgency,
    ),
    buildBreakdown('newbornTransfer', attended, ['transferred', 'stayed'], ({ birth, newborn }) =>
      findOpenTransfer(birth.transfers, newborn.id) ? 'transferred' : 'stayed',
    ),
  ];
}

function buildMaternalBreakdowns(delivered: Counted[]): Breakdown[] {
  const items = delivered.map(({ birth }) => ({ birth, ...summarizeLabor(birth) }));
  return [
    buildBreakdown(
      'perineum',
      items,
      ['intact', 'first', 'second', 'third', 'fourth'],
      ({ perineum }) => (perineum?.startsWith('third') ? 'third' : perineum),
    ),
    buildBreakdown(
      'episiotomy',
      items,
      ['none', 'midline', 'mediolateral'],
      item => item.episiotomy,
    ),
    buildBinnedBreakdown('bloodLoss', items, BLOOD_LOSS_BINS, item => item.bloodLossMl),
  ];
}

function buildBirthBreakdowns(babies: Baby[], liveBorn: Baby[]): Breakdown[] {
  return [
    buildBreakdown(
      'birthOutcome',
      babies,
      ['live', 'stillbirth', 'neonatalDeath'],
      ({ newborn }) => newborn.outcome ?? 'live',
    ),
    buildBreakdown(
      'birthplace',
      babies,
      ['home', 'birthCenter', 'hospital', 'enRoute', 'other'],
      ({ birth, newborn }) =>
        newborn.isAttendedElsewhere ? 'hospital' : summarizeLabor(birth).birthplace,
    ),
    buildBreakdown(
      'birthMode',
      babies,
      ['vaginal', 'water', 'vaginalBreech', 'vacuum', 'forceps', 'cesarean'],
      ({ newborn }) => newborn.birthMode,
    ),
    buildBinnedBreakdown('gestation', babies, GESTATION_BINS, ({ birth, date }) =>
      calculateGestationalAge(birth.episode.edd, date),
    ),
    buildBinnedBreakdown(
      'birthWeight',
      babies,
      BIRTH_WEIGHT_BINS,
      ({ newborn }) => newborn.weightG,
    ),
    buildBinnedBreakdown('apgar', liveBorn, APGAR_BINS, ({ newborn }) =>
      calculateApgarTotal(newborn.apgar5),
    ),
  ];
}

/** Episodes count by their outcome date, and babies by their date of birth in `timezone`. */
export function buildReport(
  births: readonly BirthChart[],
  range: DateRange,
  timezone: string,
): Report {
  const everyBaby = births.flatMap(birth =>
    birth.newborns.map(newborn => ({
      birth,
      newborn,
      date: toCalendarDate(newborn.birthAt, timezone),
    })),
  );
  const babies = everyBaby.filter(({ date }) => isInRange(date, range));
  const liveBorn = babies.filter(({ newborn }) => newborn.outcome !== 'stillbirth');
  const ended = births
    .filter(({ episode }) => isInRange(episode.outcomeDate, range))
    .map(birth => ({ birth }));
  const listByOutcome = (outcome: string): Counted[] =>
    ended.filter(({ birth }) => birth.episode.outcome === outcome);
  const transferred = listByOutcome('transferred');
  const concluded = [...listByOutcome('delivered'), ...transferred];
  // Only the first attended baby counts, so twins born across midnight deliver one client.
  const delivered = [
    ...babies.filter(({ birth, newborn }) => newborn === birth.attendedNewborns[0]),
    ...listByOutcome('delivered').filter(({ birth }) => birth.newborns.length === 0),
  ];
  const periods = listPeriods(range);
  return {
    episodes: births,
    totals: {
      clientsDelivered: buildFigure('clientsDelivered', delivered),
      births: buildFigure('births', babies),
      transferred: buildFigure('transferred', transferred),
      concluded: buildFigure('concluded', concluded),
    },
    transferRate: concluded.length > 0 ? transferred.length / concluded.length : null,
    birthsByPeriod: buildBreakdown('period', babies, periods, ({ date }) =>
      date.slice(0, periods[0].length),
    ),
    transfers: [
      buildBreakdown(
        'episodeOutcome',
        ended,
        ['delivered', 'transferred', 'loss', 'leftCare'],
        ({ birth }) => birth.episode.outcome,
      ),
      ...buildTransferBreakdowns(transferred, liveBorn),
    ],
    outcomes: [...buildBirthBreakdowns(babies, liveBorn), ...buildMaternalBreakdowns(delivered)],
  };
}

/** Each episode behind the figure once, in the order of `report.episodes`. */
export function listFigureEpisodes(report: Report, key: string): BirthChart[] {
  const breakdowns = [report.birthsByPeriod, ...report.transfers, ...report.outcomes];
  const figures = [
    ...Object.values(report.totals),
    ...breakdowns.flatMap(breakdown => breakdown.figures),
  ];
  const episodeIds = new Set(figures.find(figure => figure.key === key)?.episodeIds);
  return report.episodes.filter(({ episode }) => episodeIds.has(episode.id));
}
