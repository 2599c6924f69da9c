import { parseTypedDate } from './dates';
import type { Client } from './records';

type SearchableClient = Pick<Client, 'firstName' | 'lastName' | 'preferredName' | 'phone' | 'dob'>;

const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  ı: 'i',
};

/** Removes case, accents and punctuation, so that "obrien" matches "O'Brien". */
export function normalizeText(text: string): string {
  if (/^[A-Za-z]*$/.test(text)) {
    return text.toLowerCase();
  }
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘ʻ`".,()+/\\%_-]/g, '')
    .replace(/[đłøßæı]/g, letter => LETTERS_WITHOUT_DECOMPOSITION[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Rewrites `YYYY-MM-DD` as `MMDDYYYY`, which a partly typed date is a prefix of. */
function buildDateToken(date: string): string {
  return date.slice(5, 7) + date.slice(8, 10) + date.slice(0, 4);
}

export function buildClientSearchText(client: SearchableClient): string {
  const names = [client.firstName, client.lastName, client.preferredName].join(' ');
  const phoneDigits = client.phone?.replace(/\D/g, '');
  return [normalizeText(names), phoneDigits, client.dob && buildDateToken(client.dob)]
    .filter(Boolean)
    .join(' ');
}

/** The substrings that a matching record's search text must all contain. */
export function parseSearchTerms(query: string): string[] {
  const date = /\d\D/.test(query.trim()) ? parseTypedDate(query) : null;
  return date ? [buildDateToken(date)] : normalizeText(query).split(' ').filter(Boolean);
}

/** Same name, unless the birth dates differ; or same last name and birth date. */
export function isLikelyDuplicate(first: SearchableClient, second: SearchableClient): boolean {
  if (normalizeText(first.lastName) !== normalizeText(second.lastName)) {
    return false;
  }
  if (first.dob && second.dob) {
    return first.dob === second.dob;
  }
  return normalizeText(first.firstName ?? '') === normalizeText(second.firstName ?? '');
}
