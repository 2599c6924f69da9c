import { addDays, countDaysBetween } from '../dates';
import { TERM_DAYS } from '../dating';
import { buildCreate, type RecordMutation } from '../mutations';
import { getFullName } from '../names';
import type { Client } from '../records';
import { isLikelyDuplicate, normalizeText } from '../search';
import { parseRow, type ImportOptions, type ParsedRow } from './parseRow';
import type { TableRow } from './table';

/** Two due dates that are closer than this belong to one pregnancy. */
const MIN_DAYS_BETWEEN_PREGNANCIES = 90;

export type KnownPerson = Pick<Client, 'firstName' | 'lastName' | 'dob'> & {
  /** Set for an earlier row of the file, and absent for a client of the practice. */
  row?: ParsedRow;
};

export interface PlannedRow extends ParsedRow {
  duplicateOf?: { name: string; rowNumber?: number; isMerged: boolean };
}

function isSamePerson(first: KnownPerson, second: KnownPerson): boolean {
  const hasSameFirstName =
    normalizeText(first.firstName ?? '') === normalizeText(second.firstName ?? '');
  return hasSameFirstName && Boolean(first.dob) && first.dob === second.dob;
}

/**
 * Other systems export a row per pregnancy or allergy. Adds to `target` those that only `row`
 * has, and returns whether there were any.
 */
function mergeRow(target: ParsedRow, row: ParsedRow): boolean {
  const substances = target.allergies.map(({ substance }) => normalizeText(substance));
  const allergies = row.allergies.filter(
    ({ substance }) => !substances.includes(normalizeText(substance)),
  );
  const episodes = row.episodes.filter(episode =>
    target.episodes.every(
      other =>
        Math.abs(countDaysBetween(other.edd, episode.edd)) >= MIN_DAYS_BETWEEN_PREGNANCIES &&
        (other.status === 'closed' || episode.status === 'closed'),
    ),
  );
  target.allergies.push(...allergies);
  target.episodes.push(...episodes);
  if (allergies.length > 0) {
    target.client.hasNoKnownAllergies = undefined;
  }
  if (episodes.length > 0) {
    target.client.type = row.client.type;
  }
  return allergies.length + episodes.length > 0;
}

/** Returns a function to call for each row in order. It remembers the rows that it has accepted. */
export function createRowPlanner(
  existingClients: readonly KnownPerson[],
  options: ImportOptions,
): (row: TableRow) => PlannedRow {
  // A likely duplicate shares the last name and either the birth date or the first name.
  const peopleByKey = new Map<string, KnownPerson[]>();

  function listCandidateGroups({ firstName, lastName, dob }: KnownPerson): KnownPerson[][] {
    const prefix = normalizeText(lastName);
    return [normalizeText(firstName ?? ''), ...(dob ? [dob] : [])].map(suffix => {
      const group = peopleByKey.get(`${prefix}/${suffix}`) ?? [];
      peopleByKey.set(`${prefix}/${suffix}`, group);
      return group;
    });
  }

  for (const client of existingClients) {
    listCandidateGroups(client).forEach(group => group.push(client));
  }
  return tableRow => {
    const row = parseRow(tableRow, options);
    if (row.problems.length > 0) {
      return row;
    }
    const { firstName, lastName, dob } = row.client;
    const person = { firstName, lastName, dob, row };
    const groups = listCandidateGroups(person);
    const match = groups
      .flat()
      .find(other => (!dob || !other.dob || dob === other.dob) && isLikelyDuplicate(other, person));
    if (match) {
      const isMerged = !!match.row && isSamePerson(match, person) && mergeRow(match.row, row);
      const name = getFullName(match);
      return { ...row, duplicateOf: { name, rowNumber: match.row?.rowNumber, isMerged } };
    }
    groups.forEach(group => group.push(person));
    return row;
  };
}

/** `datingReason` is stored with a due date that does not follow from the LMP. */
export function buildImportMutations(row: ParsedRow, datingReason: string): RecordMutation[] {
  const clientCreation = buildCreate('clients', row.client);
  const clientId = clientCreation.recordId;
  const mutations = [
    clientCreation,
    ...row.allergies.map(allergy =>
      buildCreate('allergies', { ...allergy, clientId, source: 'staff' }),
    ),
  ];
  for (const episode of row.episodes) {
    const { edd, lmp } = episode;
    const dating =
      lmp && addDays(lmp, TERM_DAYS) === edd
        ? ({ datingMethod: 'lmp' } as const)
        : ({ datingMethod: 'manual', datingReason } as const);
    mutations.push(buildCreate('episodes', { ...episode, ...dating, clientId }));
  }
  return mutations;
}
