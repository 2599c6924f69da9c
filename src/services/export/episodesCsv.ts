import { listRecords } from '../../domain/chart';
import { findField } from '../../domain/collections/registry';
import { toCalendarDate } from '../../domain/dates';
import { calculateGestationalAge } from '../../domain/dating';
import { listExportFields } from '../../domain/export/fields';
import { calculateApgarTotal } from '../../domain/labor/apgar';
import { findOpenTransfer, type BirthChart } from '../../domain/labor/birthChart';
import { summarizeLabor, type LaborSummary } from '../../domain/labor/summary';
import { BABY_LETTERS, type Newborn } from '../../domain/labor/types';
import { flattenDocument, type PathValues } from '../../domain/paths';
import type { CollectionName } from '../../domain/records';
import type { DateRange } from '../../domain/reports/range';
import { processInChunks } from '../chunks';
import type { SqlReader } from '../database/Database';
import { readPeople } from '../database/exportQueries';
import { readReportEpisodes } from '../database/reportQueries';
import type { Formatter } from '../formatting/formatter';
import { formatCsvRows, type CsvCell } from './csv';
import { buildFieldColumn, formatCsvInstant, type CsvColumn, type CsvContext } from './csvColumns';

const NEWBORN_PATHS = [
  'birthAt',
  'outcome',
  'sex',
  'birthMode',
  'weightG',
  'resuscitation',
  'complications',
];

type Source =
  'clients' | 'episodes' | 'labors' | 'postpartumRecords' | 'transfers' | 'hospitalOutcomes';

interface EpisodeRow {
  birth: BirthChart;
  summary: LaborSummary;
  values: Record<Source, PathValues>;
}

function buildRow(birth: BirthChart): EpisodeRow {
  const summary = summarizeLabor(birth);
  const transfer = findOpenTransfer(birth.transfers);
  const hospitalOutcome = listRecords(birth.chart, 'hospitalOutcomes').find(
    outcome => outcome.transferId === transfer?.id,
  );
  return {
    birth,
    summary,
    values: {
      clients: flattenDocument(birth.chart.client),
      episodes: { ...birth.episode, status: birth.episode.status ?? 'active' },
      labors: { birthplace: summary.birthplace, attendantId: summary.attendantId },
      postpartumRecords: { ...birth.postpartumRecord },
      transfers: { ...transfer },
      hospitalOutcomes: { ...hospitalOutcome },
    },
  };
}

function buildFieldColumns(
  context: CsvContext,
  collection: CollectionName,
  paths: readonly string[],
  getValues: (row: EpisodeRow) => PathValues,
  prefix?: string,
): CsvColumn<EpisodeRow>[] {
  const { t } = context.formatter;
  return paths
    .flatMap(path => findField(collection, path) ?? [])
    .map(field => {
      const label = t(field.labelKey);
      const header = prefix ? t('format.labelledValue', { label: prefix, value: label }) : label;
      return buildFieldColumn(context, field, getValues, header);
    });
}

function buildBabyColumns(context: CsvContext, birthOrder: number): CsvColumn<EpisodeRow>[] {
  const { t, settings } = context.formatter;
  const prefix = t(`laborEntry.fields.babyOptions.${BABY_LETTERS[birthOrder - 1]}`);
  const findBaby = (row: EpisodeRow): Newborn | undefined =>
    row.birth.newborns.find(newborn => newborn.birthOrder === birthOrder);
  const define = (
    label: string,
    getCell: (baby: Newborn, row: EpisodeRow) => CsvCell,
  ): CsvColumn<EpisodeRow> => ({
    header: t('format.labelledValue', { label: prefix, value: label }),
    getCell(row) {
      const baby = findBaby(row);
      return baby && getCell(baby, row);
    },
  });
  const getValues = (row: EpisodeRow): PathValues => {
    const baby = findBaby(row);
    return baby ? { ...baby, outcome: baby.outcome ?? 'live' } : {};
  };
  return [
    ...buildFieldColumns(context, 'newborns', NEWBORN_PATHS, getValues, prefix),
    define(t('spreadsheet.columns.gestationDays'), (baby, { birth }) =>
      calculateGestationalAge(birth.episode.edd, toCalendarDate(baby.birthAt, settings.timezone)),
    ),
    ...([1, 5, 10] as const).map(minute =>
      define(t('spreadsheet.columns.apgar', { minute }), baby =>
        calculateApgarTotal(baby[`apgar${minute}`]),
      ),
    ),
    define(t('spreadsheet.columns.isTransferred'), (baby, { birth }) =>
      t(findOpenTransfer(birth.transfers, baby.id) ? 'common.yes' : 'common.no'),
    ),
  ];
}

function buildColumns(context: CsvContext, babyCount: number): CsvColumn<EpisodeRow>[] {
  const { t } = context.formatter;
  const define = (key: string, getCell: (row: EpisodeRow) => CsvCell): CsvColumn<EpisodeRow> => ({
    header: t(`spreadsheet.columns.${key}`),
    getCell,
  });
  const pick = (
    source: Source,
    paths: readonly string[],
    prefixKey?: string,
  ): CsvColumn<EpisodeRow>[] =>
    buildFieldColumns(context, source, paths, row => row.values[source], prefixKey && t(prefixKey));
  return [
    ...pick('clients', ['lastName', 'firstName', 'dob', 'bloodType']),
    ...pick(
      'episodes',
      listExportFields('episodes').map(field => field.path),
    ),
    ...pick('labors', ['birthplace', 'attendantId']),
    define('membranesRupturedAt', row =>
      formatCsvInstant(context, row.summary.membranesRupturedAt),
    ),
    ...(
      ['firstStageMinutes', 'secondStageMinutes', 'thirdStageMinutes', 'bloodLossMl'] as const
    ).map(key => define(key, row => row.summary[key])),
    ...pick('postpartumRecords', ['perineum', 'episiotomy', 'complications']),
    ...pick(
      'transfers',
      ['decidedAt', 'phase', 'urgency', 'reason', 'destination'],
      'transfer.name',
    ),
    ...pick('hospitalOutcomes', ['birthAt', 'birthMode', 'complications'], 'hospitalOutcome.name'),
    define('babyCount', row => row.birth.newborns.length),
    ...Array.from({ length: babyCount }, (_, index) => buildBabyColumns(context, index + 1)).flat(),
    define('episodeId', row => row.birth.episode.id),
    define('clientId', row => row.birth.chart.client.id),
  ];
}

/** One row for each episode of the report over `range`. Twins share a row. */
export async function buildEpisodesCsv(
  reader: SqlReader,
  formatter: Formatter,
  range: DateRange,
): Promise<{ chunks: string[]; rowCount: number }> {
  const births = await readReportEpisodes(reader, {
    ...range,
    timezone: formatter.settings.timezone,
  });
  const babyCount = births
    .flatMap(birth => birth.newborns)
    .reduce((count, newborn) => Math.max(count, newborn.birthOrder), 1);
  const columns = buildColumns({ formatter, people: await readPeople(reader, []) }, babyCount);
  const chunks = await processInChunks(births, chunk =>
    formatCsvRows(chunk.map(buildRow).map(row => columns.map(column => column.getCell(row)))),
  );
  return {
    chunks: [formatCsvRows([columns.map(column => column.header)]), ...chunks],
    rowCount: births.length,
  };
}
