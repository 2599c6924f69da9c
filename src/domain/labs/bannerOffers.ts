import { findActiveEpisode, type Chart } from '../chart';
import { toCalendarDate } from '../dates';
import { buildUpdate, type RecordMutation } from '../mutations';
import type { Client } from '../records';
import { classifyTest, isOtherPersonSpecimen } from './analytes';
import { getResultTime, listCurrentResults } from './results';
import type { LabResult } from './types';

type BloodType = NonNullable<Client['bloodType']>;

/** A lab value that the safety banner lacks or contradicts. Staff decide whether it goes there. */
export interface BannerOffer {
  kind: 'bloodType' | 'gbs';
  value: BloodType | 'positive' | 'negative';
  /** The banner holds another value. */
  isConflict: boolean;
  result: LabResult;
  mutation: RecordMutation;
}

const BLOOD_TYPE_PATTERN =
  /^(?:(?:blood )?(?:group|type) )?(AB|A|B|O)?[\s,]*(?:rh\s*(?:\(d\)|d)?\s*)?(\+|-|pos(?:itive)?|neg(?:ative)?)?$/i;
const GBS_POSITIVE_PATTERN = /^(pos(itive)?|detected|isolated|present)\.?$/i;
const GBS_NEGATIVE_PATTERN = /^(neg(ative)?|not detected|not isolated|no growth|absent)\.?$/i;

function listFinalResults(results: readonly LabResult[]): LabResult[] {
  return results.filter(result => result.status !== 'preliminary');
}

/** Null unless `results` give exactly one group and one Rh, with nothing else in their values. */
function readBloodType(results: readonly LabResult[]): BloodType | null {
  const matches = results.map(result => BLOOD_TYPE_PATTERN.exec(result.value?.trim() ?? ''));
  const groups = new Set(matches.flatMap(match => match?.[1]?.toUpperCase() ?? []));
  const signs = new Set(
    matches.flatMap(match => (match?.[2] ? [/^[+p]/i.test(match[2]) ? '+' : '-'] : [])),
  );
  const isClear = matches.every(Boolean) && groups.size === 1 && signs.size === 1;
  return isClear ? ([...groups, ...signs].join('') as BloodType) : null;
}

function findBloodTypeOffer(chart: Chart): BannerOffer | null {
  const { client } = chart;
  const typings = listFinalResults(listCurrentResults(chart)).filter(
    result =>
      ['bloodType', 'rh'].includes(classifyTest(result) ?? '') &&
      !isOtherPersonSpecimen(`${result.panel} ${result.test}`, client),
  );
  const result = typings.at(-1);
  const value = readBloodType(typings.filter(other => other.reportId === result?.reportId));
  if (!result || !value || value === client.bloodType) {
    return null;
  }
  const mutation = buildUpdate('clients', client, { bloodType: value });
  return { kind: 'bloodType', value, isConflict: Boolean(client.bloodType), result, mutation };
}

/** One positive result counts for the whole pregnancy, so a negative one never replaces it. */
function findGbsOffer(chart: Chart, timezone: string): BannerOffer | null {
  const episode = findActiveEpisode(chart);
  if (!episode?.edd || episode.gbsStatus === 'positive') {
    return null;
  }
  const cultures = listFinalResults(listCurrentResults(chart, episode)).filter(
    result => classifyTest(result) === 'gbs',
  );
  const positive = cultures.filter(({ value }) => GBS_POSITIVE_PATTERN.test(value ?? '')).at(-1);
  const isNegative = cultures.every(({ value }) => GBS_NEGATIVE_PATTERN.test(value ?? ''));
  const result = positive ?? (isNegative ? cultures.at(-1) : undefined);
  if (!result) {
    return null;
  }
  const value = positive ? 'positive' : 'negative';
  const gbsCollectedOn = toCalendarDate(getResultTime(result), timezone);
  if (episode.gbsStatus === value && (episode.gbsCollectedOn ?? '') >= gbsCollectedOn) {
    return null;
  }
  const mutation = buildUpdate('episodes', episode, { gbsStatus: value, gbsCollectedOn });
  const isConflict = value === 'positive' && episode.gbsStatus === 'negative';
  return { kind: 'gbs', value, isConflict, result, mutation };
}

export function listBannerOffers(chart: Chart, timezone: string): BannerOffer[] {
  return [findBloodTypeOffer(chart), findGbsOffer(chart, timezone)].filter(offer => offer !== null);
}
