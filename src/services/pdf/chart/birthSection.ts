import { assessApgarTotal } from '../../../domain/alerts/newborn';
import { listAmendedRecords, listRecords, type Amended } from '../../../domain/chart';
import { NEWBORN_EXAM_SECTION } from '../../../domain/collections/labor/newborns';
import { toCalendarDate } from '../../../domain/dates';
import { calculateGestationalAge } from '../../../domain/dating';
import {
  APGAR_MINUTES,
  APGAR_SIGNS,
  calculateApgarTotal,
  isApgarStarted,
} from '../../../domain/labor/apgar';
import {
  buildBirthChart,
  compareByTime,
  listEpisodeRecords,
  type BirthChart,
} from '../../../domain/labor/birthChart';
import { STAGES } from '../../../domain/labor/stages';
import { summarizeLabor } from '../../../domain/labor/summary';
import {
  buildTimeline,
  listCriticalEvents,
  type TimelineItem,
} from '../../../domain/labor/timeline';
import { getBabyLetter, type AmendedEntry, type Newborn } from '../../../domain/labor/types';
import { flattenDocument } from '../../../domain/paths';
import { describeEpisode } from '../../formatting/episodes';
import { NOT_RECORDED, joinParts } from '../../formatting/formatter';
import { formatBloodLoss, formatNewbornName } from '../../formatting/labor';
import type { LabelledValue } from '../DocumentWriter';
import { writeTimeline } from './laborTimeline';
import { flagCell, listPresentValues, type RecordPrinter } from './RecordPrinter';

const APGAR_PATHS = APGAR_MINUTES.map(minute => `apgar${minute}`);

/** Stage times and lengths, membranes and total blood loss. */
function listLaborValues(printer: RecordPrinter, birth: BirthChart): LabelledValue[] {
  const { formatter } = printer;
  const { t } = formatter;
  const summary = summarizeLabor({ ...birth, newborns: birth.attendedNewborns });
  const formatTime = (at?: string | null): string | null =>
    at ? formatter.formatDateTime(at) : null;
  const formatLength = (minutes: number | null): string | false =>
    minutes !== null && formatter.formatDuration(minutes);
  return listPresentValues([
    ...STAGES.map(
      stage => [t(`chartPdf.stages.${stage}`), formatTime(summary.stageTimes[stage])] as const,
    ),
    [t('chartPdf.membranesRuptured'), formatTime(summary.membranesRupturedAt)],
    [
      t('chartPdf.fluid'),
      printer.formatValue('laborEntries', { details: { fluid: summary.fluid } }, 'details.fluid'),
    ],
    [t('chartPdf.firstStage'), formatLength(summary.firstStageMinutes)],
    [t('chartPdf.secondStage'), formatLength(summary.secondStageMinutes)],
    [t('chartPdf.thirdStage'), formatLength(summary.thirdStageMinutes)],
    [
      t('chartPdf.bloodLoss'),
      summary.bloodLossMl !== null && formatBloodLoss(formatter, summary.bloodLossMl),
    ],
  ]);
}

function writeApgarTable(printer: RecordPrinter, newborn: Newborn): void {
  const { t } = printer.formatter;
  const minutes = APGAR_MINUTES.filter(minute => isApgarStarted(newborn[`apgar${minute}`]));
  if (minutes.length === 0) {
    return;
  }
  printer.writer.addTable({
    columns: ['apgar', ...APGAR_SIGNS, 'total'].map(key => ({ label: t(`chartPdf.apgar.${key}`) })),
    rows: minutes.map(minute => {
      const score = newborn[`apgar${minute}`];
      const total = calculateApgarTotal(score);
      const absence = t(score?.isNotObserved ? 'apgar.unobserved' : 'apgar.incomplete');
      return {
        cells: [
          printer.formatter.formatDuration(minute),
          ...APGAR_SIGNS.map(sign => String(score?.[sign] ?? NOT_RECORDED)),
          flagCell(String(total ?? absence), assessApgarTotal('', total).length > 0),
        ],
      };
    }),
  });
}

function listGestationAtBirth(
  { formatter }: RecordPrinter,
  { episode }: BirthChart,
  newborn: Newborn,
): LabelledValue[] {
  const birthDate = toCalendarDate(newborn.birthAt, formatter.settings.timezone);
  const days = calculateGestationalAge(episode.edd, birthDate);
  return listPresentValues([
    [formatter.t('chartPdf.gestationAtBirth'), days !== null && formatter.formatGestation(days)],
  ]);
}

/** The exam in two lines: what is abnormal, and what is normal. */
function listExamValues(printer: RecordPrinter, newborn: Newborn): LabelledValue[] {
  const { t } = printer.formatter;
  const values = flattenDocument(newborn);
  const listSystems = (result: string): string =>
    NEWBORN_EXAM_SECTION.fields
      .filter(field => field.type === 'choice' && values[field.path] === result)
      .map(field => t(field.labelKey))
      .join(', ');
  return [
    { label: t('chartPdf.examAbnormal'), value: listSystems('abnormal'), isFlagged: true },
    { label: t('chartPdf.examFindings'), value: newborn.exam?.findings ?? '' },
    { label: t('chartPdf.examNormal'), value: listSystems('normal') },
  ].filter(item => item.value);
}

function writeChecklist(printer: RecordPrinter, newborn: Newborn, name: string): void {
  printer.writeTable(
    'newbornChecklistItems',
    listRecords(printer.chart, 'newbornChecklistItems').filter(
      item => item.newbornId === newborn.id,
    ),
    [{ path: 'item', weight: 2 }, { path: 'status' }, { path: 'at' }],
    { title: joinParts(printer.formatter.t('chartPdf.checklist'), name) },
  );
}

function writeNewborn(printer: RecordPrinter, birth: BirthChart, newborn: Amended<Newborn>): void {
  const { writer, formatter } = printer;
  const name = formatNewbornName(formatter, birth, newborn);
  writer.addSubheading(joinParts(formatter.t('newborn.name'), name));
  if (newborn.isEnteredInError) {
    writer.addParagraph(formatter.t('chartPdf.inError'), 'danger');
  }
  writer.addValues([
    ...listGestationAtBirth(printer, birth, newborn),
    ...printer.listRecordValues('newborns', newborn, [...APGAR_PATHS, 'exam', 'childClientId']),
    ...listExamValues(printer, newborn),
  ]);
  writeApgarTable(printer, newborn);
  printer.writeAttestation('newborns', newborn);
  writeChecklist(printer, newborn, name);
}

function writeTransfers(printer: RecordPrinter, birth: BirthChart, newbornId?: string): void {
  const { chart, formatter } = printer;
  const transfers = listEpisodeRecords(chart, 'transfers', birth.episode.id).filter(
    transfer => !newbornId || transfer.newbornId === newbornId,
  );
  for (const transfer of transfers) {
    const baby = birth.newborns.find(({ id }) => id === transfer.newbornId);
    const title = joinParts(
      formatter.t('transfer.name'),
      baby && formatNewbornName(formatter, birth, baby),
      transfer.cancelledAt && formatter.t('chartPdf.cancelled'),
    );
    printer.writeRecord('transfers', transfer, title);
    listAmendedRecords(chart, 'hospitalOutcomes')
      .filter(outcome => outcome.transferId === transfer.id)
      .forEach(outcome =>
        printer.writeRecord('hospitalOutcomes', outcome, formatter.t('hospitalOutcome.name')),
      );
  }
}

export function writeBirths(printer: RecordPrinter): void {
  const { chart, formatter } = printer;
  for (const episode of listRecords(chart, 'episodes')) {
    for (const labor of listEpisodeRecords(chart, 'labors', episode.id)) {
      const attempt = buildBirthChart(chart, episode, labor.id);
      const title = joinParts(formatter.t('labor.name'), describeEpisode(formatter, episode));
      printer.writeRecord('labors', labor, title, {
        leadingValues: listLaborValues(printer, attempt),
      });
      writeTimeline(printer, attempt, buildTimeline({ ...attempt, labor }).reverse());
    }
    for (const record of listEpisodeRecords(chart, 'postpartumRecords', episode.id)) {
      printer.writeRecord('postpartumRecords', record, formatter.t('postpartumRecord.name'));
    }
    const birth = buildBirthChart(chart, episode);
    for (const newborn of listEpisodeRecords(chart, 'newborns', episode.id)) {
      writeNewborn(printer, birth, newborn);
    }
    writeTransfers(printer, birth);
  }
}

/** A baby's own part of the mother's chart, which `printer` holds, and nothing else of hers. */
export function writeOwnBirth(
  printer: RecordPrinter,
  birth: BirthChart,
  newborn: Amended<Newborn>,
): void {
  writeNewborn(printer, birth, newborn);
  const items: TimelineItem[] = [
    ...listBabyEntries(birth, newborn).map(record => ({
      type: 'entry' as const,
      record,
      at: record.at,
    })),
    ...listCriticalEvents(birth)
      .filter(event => event.birthOrder === newborn.birthOrder)
      .map(record => ({ type: 'criticalEvent' as const, record, at: record.at })),
  ];
  writeTimeline(printer, birth, items.sort(compareByTime));
  writeTransfers(printer, birth, newborn.id);
}

/** The vitals, medications and resuscitation of one baby after its birth. */
function listBabyEntries(birth: BirthChart, newborn: Newborn): AmendedEntry[] {
  return birth.entries.filter(
    entry => isBabyEntry(entry) && (entry.baby ?? 'A') === getBabyLetter(newborn),
  );
}

function isBabyEntry(entry: AmendedEntry): boolean {
  return (
    entry.kind === 'babyVitals' ||
    (entry.kind === 'medication' && entry.baby != null) ||
    entry.details?.emergency === 'resuscitation'
  );
}
