import { addDays } from '../dates';
import { TERM_DAYS } from '../dating';
import { buildCreate, type RecordMutation } from '../mutations';
import { getFullName } from '../names';
import type { Client } from '../records';
import { isLikelyDuplicate, normalizeText } from '../search';
import { parseRow, type ImportOptions, type ParsedRow } from './parseRow';
import type { TableRow } from './table';

export type KnownPerson = Pick<Client, 'firstName' | 'lastName' | 'dob'> & {
  /** Set for an earlier row of the file, and absent for a client of the practice. */
  rowNumber?: number;
};

export interface PlannedRow extends ParsedRow {
  duplicateOf?: { name: string; rowNumber?: number };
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
    const person = { firstName, lastName, dob, rowNumber: row.rowNumber };
    const groups = listCandidateGroups(person);
    const match = groups
      .flat()
      .find(other => (!dob || !other.dob || dob === other.dob) && isLikelyDuplicate(other, person));
    if (match) {
      return { ...row, duplicateOf: { name: getFullName(match), rowNumber: match.rowNumber } };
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
  if (row.episode) {
    const { edd, lmp } = row.episode;
    const dating =
      lmp && addDays(lmp, TERM_DAYS) === edd
        ? ({ datingMethod: 'lmp' } as const)
        : ({ datingMethod: 'manual', datingReason } as const);
    mutations.push(buildCreate('episodes', { ...row.episode, ...dating, clientId }));
  }
  return mutations;
}
