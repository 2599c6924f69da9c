import { MINUTE_MS, toInstant } from '../../src/domain/dates';
import { buildBirthChart, type LaborChart } from '../../src/domain/labor/birthChart';
import type { Client, Episode } from '../../src/domain/records';
import { buildChart } from './buildChart';

const ORIGIN_MS = Date.parse('2027-03-10T08:00:00.000Z');

/** Minutes after 2027-03-10 08:00 UTC, which is also the default due date. */
export function atMinute(minute: number) {
  return toInstant(ORIGIN_MS + minute * MINUTE_MS);
}

/** A birth chart from partial records, which all belong to one episode and one labor. */
export function buildBirth(
  { labors = [{}], ...records }: NonNullable<Parameters<typeof buildChart>[0]> = {},
  episodeValues: Partial<Episode> = {},
  client: Partial<Client> = {},
): LaborChart {
  const episodeId = '11111111-1111-4111-8111-111111111111';
  const parents = { episodeId, laborId: 'labors-0', version: 1 };
  const lists = Object.entries({ labors, ...records }).map(([collection, list]) => [
    collection,
    list.map((record, index) => ({
      ...parents,
      createdAt: 'at' in record ? record.at : atMinute(0),
      ...(collection === 'newborns' && { birthOrder: index + 1 }),
      ...record,
    })),
  ]);
  const episodes = [{ id: episodeId, version: 1, edd: '2027-03-10', ...episodeValues }];
  const chart = buildChart({ ...Object.fromEntries(lists), episodes }, client);
  return buildBirthChart(chart, chart.records.episodes![0]) as LaborChart;
}
