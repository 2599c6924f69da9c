import { BLOOD_TYPES } from '../collections/clients';
import type { Client } from '../records';

const BLANK = /^(|n\/?a|#n\/a|null|nan|unk(nown)?|tbd|not (known|recorded|asked)|[-–—?.]+)$/i;
const NO_ALLERGIES =
  /^(nk[dfm]?a|no|nil|none|denies|none (known|reported)|no (known( drug)? )?allergies)$/i;
const SURNAME_PARTICLE = /^(da|de|del|della|der|di|dos|du|la|las|le|los|st\.?|van|von|al|bin)$/i;
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

export const SEXES = new Map<string, NonNullable<Client['sex']>>([
  ['f', 'female'],
  ['female', 'female'],
  ['woman', 'female'],
  ['m', 'male'],
  ['male', 'male'],
  ['man', 'male'],
  ['intersex', 'intersex'],
  ['u', 'unknown'],
]);

export const TYPES = new Map<string, Client['type']>([
  ['prenatal', 'prenatal'],
  ['maternity', 'prenatal'],
  ['pregnant', 'prenatal'],
  ['postpartum', 'prenatal'],
  ['ob', 'prenatal'],
  ['newborn', 'newborn'],
  ['baby', 'newborn'],
  ['infant', 'newborn'],
  ['primary', 'primary'],
  ['primary care', 'primary'],
  ['gyn', 'primary'],
]);

/** Whether `text` is empty or a placeholder such as "N/A". */
export function isBlank(text: string): boolean {
  return BLANK.test(text);
}

export function isSelfPay(insurerName: string): boolean {
  return /^(self|self[- ]?pay|cash|private pay|uninsured|none|no)$/i.test(insurerName);
}

/** Reads "Last, First" and "First Last". A particle such as "de la" starts the last name. */
export function splitFullName(name: string): { firstName: string; lastName: string } {
  const [beforeComma, ...afterComma] = name.split(/ ?, ?/);
  if (afterComma.length > 0 && !NAME_SUFFIX.test(afterComma.join(' '))) {
    return { firstName: afterComma.join(' '), lastName: beforeComma };
  }
  const words = name.replace(',', '').split(' ');
  let start = words.length - 1;
  if (start > 1 && NAME_SUFFIX.test(words[start])) {
    start -= 1;
  }
  while (start > 1 && SURNAME_PARTICLE.test(words[start - 1])) {
    start -= 1;
  }
  return { firstName: words.slice(0, start).join(' '), lastName: words.slice(start).join(' ') };
}

/** Reads "O+", "0 pos", "A Rh(D) negative" and the like. Null without both group and Rh. */
export function parseBloodType(text: string): NonNullable<Client['bloodType']> | null {
  const spelling = text
    .toUpperCase()
    .replace(/TYPE|RH ?\(?D?|[\s(),/]/g, '')
    .replace(/^0/, 'O')
    .replace(/-?(POS(ITIVE)?|\+(VE)?)$/, '+')
    .replace(/(-?NEG(ATIVE)?|[-–−](VE)?)$/, '-');
  return BLOOD_TYPES.find(type => type === spelling) ?? null;
}

export interface ImportedAllergy {
  substance: string;
  reaction?: string;
}

/** Reads lists such as "Penicillin (hives, swelling), latex". A blank cell says nothing. */
export function parseAllergies(cells: readonly string[]): {
  allergies: ImportedAllergy[];
  hasNoKnownAllergies: boolean;
} {
  const entries = cells
    .flatMap(cell => cell.split(/[;,|\n](?![^()]*\))/))
    .map(entry => entry.replace(/\s+/g, ' ').trim())
    .filter(entry => !isBlank(entry));
  const allergies = [...new Set(entries)]
    .filter(entry => !NO_ALLERGIES.test(entry.replace(/\./g, '')))
    .map((entry): ImportedAllergy => {
      const match = /^([^()]*[^() ]) ?\(([^()]+)\)$/.exec(entry);
      return match ? { substance: match[1], reaction: match[2] } : { substance: entry };
    });
  return { allergies, hasNoKnownAllergies: entries.length > 0 && allergies.length === 0 };
}
