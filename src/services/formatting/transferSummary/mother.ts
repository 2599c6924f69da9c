import { assessBloodLoss } from '../../../domain/alerts/labor';
import { listRecords } from '../../../domain/chart';
import { countMinutesBetween, toCalendarDate } from '../../../domain/dates';
import { calculateGestationalAge } from '../../../domain/dating';
import { calculateGtpal, formatGtpal } from '../../../domain/gtpal';
import { countBabies, findOpenTransfer, hasUnbornBaby } from '../../../domain/labor/birthChart';
import { STAGES } from '../../../domain/labor/stages';
import { summarizeLabor } from '../../../domain/labor/summary';
import { listHeartTones, listNextDoses, listUnbornBabies } from '../../../domain/labor/timers';
import type { EntryKind } from '../../../domain/labor/types';
import { getFullName } from '../../../domain/names';
import { listRiskFlags } from '../../../domain/riskFlags';
import { joinParts } from '../formatter';
import { formatBloodLoss, formatRecordValue } from '../labor';
import {
  buildEmergencySection,
  buildEntryLines,
  buildLabSection,
  buildLine,
  buildSection,
  buildTransferSection,
  formatMoment,
  type SummaryContext,
  type SummaryLine,
  type SummarySection,
  type TransferSummary,
} from './sections';
import { buildLatestVisitLine, buildVisitDoseLines, listValidVisits } from './visits';

const LATEST_READING_COUNT = 3;
const LABELS = 'transfer.summary.labels';
const ANTIBIOTIC_PATTERN = /cillin|\bpcn\b|\bpen ?g\b|cefazolin|ancef|clindamycin|vancomycin/i;

/** The result with its collection date, and the antibiotics that were given in labor. */
export function buildGbsLines({ formatter, birth }: SummaryContext): SummaryLine[] {
  const { episode, entries } = birth;
  const doses = entries
    .filter(entry => !entry.baby && ANTIBIOTIC_PATTERN.test(entry.details?.drug ?? ''))
    .map(entry => `${entry.details?.drug} ${formatMoment(formatter, entry.at)}`);
  const isPositive = episode.gbsStatus === 'positive';
  const result = joinParts(
    formatRecordValue(formatter, 'episodes', episode, 'gbsStatus'),
    episode.gbsStatus && episode.gbsCollectedOn && formatter.formatDate(episode.gbsCollectedOn),
  );
  return [
    buildLine(formatter, 'episode.fields.gbsStatus', result, isPositive),
    ...(isPositive || doses.length > 0
      ? [buildLine(formatter, `${LABELS}.antibiotics`, joinParts(...doses), doses.length === 0)]
      : []),
  ];
}

export function buildBloodTypeLine(
  { formatter, birth }: SummaryContext,
  labelKey: string,
): SummaryLine {
  const { client } = birth.chart;
  const bloodType = formatRecordValue(formatter, 'clients', client, 'bloodType');
  return buildLine(formatter, labelKey, bloodType, client.bloodType?.endsWith('-'));
}

export function buildMembranesLine({ formatter, birth, now }: SummaryContext): SummaryLine {
  const { t } = formatter;
  const { membranesRupturedAt, fluid } = summarizeLabor(birth);
  const end = hasUnbornBaby(birth) ? now : birth.newborns[birth.newborns.length - 1].birthAt;
  const value =
    membranesRupturedAt &&
    joinParts(
      formatMoment(formatter, membranesRupturedAt),
      fluid && t(`laborEntry.fields.fluidOptions.${fluid}`),
      t(hasUnbornBaby(birth) ? 'transfer.summary.ago' : 'transfer.summary.beforeBirth', {
        duration: formatter.formatDuration(
          Math.max(0, countMinutesBetween(membranesRupturedAt, end)),
        ),
      }),
    );
  const isFlagged = fluid !== null && fluid !== 'clear';
  return buildLine(formatter, 'laborEntry.fields.kindOptions.membranes', value, isFlagged);
}

/** At the first birth, or else now. */
export function formatSummaryGestation({ formatter, birth, now }: SummaryContext): string | null {
  const date = toCalendarDate(birth.newborns[0]?.birthAt ?? now, formatter.settings.timezone);
  const dayCount = calculateGestationalAge(birth.episode.edd, date);
  return dayCount === null ? null : formatter.formatGestation(dayCount);
}

function buildIdentitySection(context: SummaryContext): SummarySection[] {
  const { formatter, birth } = context;
  const { t } = formatter;
  const { chart, episode } = birth;
  const { client } = chart;
  const gtpal = calculateGtpal(chart, formatter.settings.timezone);
  const allergies = listRecords(chart, 'allergies').map(({ substance, reaction }) =>
    reaction ? `${substance} (${reaction})` : substance,
  );
  const noAllergies = client.hasNoKnownAllergies ? t('allergy.confirmNone') : null;
  const contact = joinParts(client.emergencyContactName, client.emergencyContactPhone);
  return buildSection(formatter, 'mother', [
    buildLine(formatter, `${LABELS}.name`, getFullName(client)),
    buildLine(formatter, 'client.fields.dob', client.dob && formatter.formatDate(client.dob)),
    buildLine(
      formatter,
      `${LABELS}.allergies`,
      allergies.join(', ') || noAllergies,
      allergies.length > 0,
    ),
    buildBloodTypeLine(context, 'client.fields.bloodType'),
    buildLine(formatter, `${LABELS}.gtpal`, gtpal && formatGtpal(gtpal)),
    buildLine(
      formatter,
      'episode.fields.edd',
      joinParts(episode.edd && formatter.formatDate(episode.edd), formatSummaryGestation(context)),
    ),
    countBabies(birth) > 1 &&
      buildLine(formatter, 'episode.fields.fetusCount', String(countBabies(birth)), true),
    ...buildGbsLines(context),
    contact ? buildLine(formatter, `${LABELS}.contact`, contact) : null,
  ]);
}

function buildHistorySection({ formatter, birth, now }: SummaryContext): SummarySection[] {
  const { t, settings } = formatter;
  const { chart, episode } = birth;
  const today = toCalendarDate(now, settings.timezone);
  const risks = joinParts(
    ...listRiskFlags(chart, episode, today, settings.timezone).map(flag => t(`riskFlags.${flag}`)),
    episode.riskNote,
  );
  const [history] = listRecords(chart, 'healthHistories');
  const medications = listRecords(chart, 'medications')
    .filter(medication => !medication.isStopped)
    .map(({ name, dose }) => [name, dose].filter(Boolean).join(' '));
  const formatAnswer = (name: string): string | null =>
    formatRecordValue(formatter, 'healthHistories', history, `answers.${name}`);
  const surgeries = formatAnswer('surgeries');
  return buildSection(formatter, 'history', [
    risks ? buildLine(formatter, `${LABELS}.risks`, risks, true) : null,
    buildLine(formatter, `${LABELS}.conditions`, formatAnswer('medicalConditions')),
    surgeries ? buildLine(formatter, `${LABELS}.surgeries`, surgeries) : null,
    buildLine(formatter, `${LABELS}.regularMedications`, medications.join(', ')),
  ]);
}

function buildLaborSection(context: SummaryContext): SummarySection[] {
  const { formatter, birth } = context;
  if (!birth.labor || birth.labor.status === 'stopped') {
    return [];
  }
  const { bloodLossMl, stageTimes } = summarizeLabor(birth);
  const formatValues = (...paths: string[]): string =>
    joinParts(
      ...paths.map(path =>
        formatRecordValue(formatter, 'postpartumRecords', birth.postpartumRecord, path),
      ),
    );
  const optionalLines = [
    ['postpartumRecord.fields.placentaCondition', formatValues('placentaCondition')],
    ['postpartumRecord.sections.perineum', formatValues('perineum', 'otherTearSites', 'repair')],
    ['postpartumRecord.fields.episiotomy', formatValues('episiotomy')],
    ['postpartumRecord.fields.complications', formatValues('complications')],
  ].filter(([, value]) => value !== '');
  return buildSection(formatter, 'labor', [
    ...STAGES.map(stage => {
      const at = stageTimes[stage];
      return at
        ? buildLine(formatter, `labor.stageReached.${stage}`, formatMoment(formatter, at))
        : null;
    }),
    buildMembranesLine(context),
    (bloodLossMl !== null || stageTimes.birth !== undefined) &&
      buildLine(
        formatter,
        'labor.totalBloodLoss',
        bloodLossMl === null ? null : formatBloodLoss(formatter, bloodLossMl),
        assessBloodLoss(bloodLossMl).length > 0,
      ),
    ...optionalLines.map(([labelKey, value]) => buildLine(formatter, labelKey, value)),
  ]);
}

export function buildMotherSummary(context: SummaryContext): TransferSummary {
  const { formatter, birth } = context;
  const { chart, episode } = birth;
  const entries = birth.labor?.status === 'stopped' ? [] : birth.entries;
  const listLatest = (kind: EntryKind, count: number) =>
    entries.filter(entry => entry.kind === kind).slice(-count);
  const doses = entries.filter(entry => entry.kind === 'medication' && !entry.baby);
  const visits = listValidVisits(chart).filter(visit => visit.episodeId === episode.id);
  const readings = [
    ...listLatest('exam', 1),
    ...listLatest('contractions', 1),
    ...listUnbornBabies(birth).flatMap(baby =>
      listHeartTones(entries, baby).slice(-LATEST_READING_COUNT),
    ),
    ...listLatest('vitals', LATEST_READING_COUNT),
    ...entries.filter(entry => entry.event === 'cordProlapse' || entry.event === 'seizure'),
  ];
  return {
    title: formatter.t('transfer.summary.motherTitle'),
    subject: chart.client,
    sections: [
      ...buildTransferSection(formatter, findOpenTransfer(birth.transfers)),
      ...buildIdentitySection(context),
      ...buildEmergencySection(context, null, ['hemorrhage', 'shoulderDystocia']),
      ...buildLaborSection(context),
      ...buildSection(formatter, 'readings', [
        ...buildEntryLines(context, readings),
        buildLatestVisitLine(formatter, visits, listLatest('vitals', 1)[0]?.at),
      ]),
      ...buildSection(formatter, 'medications', [
        ...buildVisitDoseLines(formatter, chart, visits),
        ...buildEntryLines(context, doses),
        ...(hasUnbornBaby(birth) ? listNextDoses(doses) : []).map(({ entry, at }) =>
          buildLine(
            formatter,
            'labor.nextDose',
            joinParts(entry.details?.drug, formatMoment(formatter, at)),
          ),
        ),
      ]),
      ...buildHistorySection(context),
      ...buildLabSection(formatter, chart, episode),
    ],
  };
}
