import type { Problem, RecordRule } from '../fields/definition';

const NPI_PREFIX = '80840';
const TRANSLITERATIONS: Record<string, string> = {
  Æ: 'AE',
  Œ: 'OE',
  Ø: 'O',
  Đ: 'D',
  Ð: 'D',
  Ł: 'L',
  Þ: 'TH',
  '’': "'",
  '‘': "'",
  ʻ: "'",
  '–': '-',
};

/** Upper-case ASCII without X12 delimiters, as the server's `transliterate_text` writes it. */
export function transliterateText(text: string | null | undefined): string {
  return (text ?? '')
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Z0-9 !"&'()+,./;?=#-]/g, character => TRANSLITERATIONS[character] ?? ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** Drops the spaces and hyphens that people type into numbers, such as "12-3456789". */
export function normalizeIdentifier(text: string | null | undefined): string | undefined {
  return text?.replace(/[\s-]/g, '').toUpperCase() || undefined;
}

/** Ten digits without punctuation or the country code; other input is returned as its digits. */
export function normalizePhone(text: string | null | undefined): string | undefined {
  return text?.replace(/\D/g, '').replace(/^1(?=\d{10}$)/, '') || undefined;
}

/** Writes "z3400" as "Z34.00". */
export function normalizeDiagnosisCode(text: string): string {
  const code = text.replace(/[\s.]/g, '').toUpperCase();
  return code.length > 3 ? `${code.slice(0, 3)}.${code.slice(3)}` : code;
}

export function parseModifiers(text: string | null | undefined): string[] {
  return (text ?? '')
    .toUpperCase()
    .split(/[\s,;-]+/)
    .filter(Boolean);
}

/** The Luhn check over the card issuer prefix and the ten digits. */
function isValidNpi(npi: string): boolean {
  const sum = [...(NPI_PREFIX + npi)]
    .reverse()
    .map((digit, index) => Number(digit) * (index % 2 === 1 ? 2 : 1))
    .reduce((total, product) => total + (product > 9 ? product - 9 : product), 0);
  return /^\d{10}$/.test(npi) && sum % 10 === 0;
}

function createMatcher(pattern: RegExp): (value: string) => boolean {
  return value => pattern.test(value);
}

/** Checks of normalized values. The server's `FORMATS` has the same ones. */
export const FORMATS = {
  text: (value: string) => /[A-Z0-9]/.test(transliterateText(value)),
  city: (value: string) => /[A-Z]./.test(transliterateText(value)),
  npi: isValidNpi,
  taxId: createMatcher(/^\d{9}$/),
  taxonomy: createMatcher(/^\d{3}[0-9A-Z]{6}X$/),
  phone: createMatcher(/^\d{10}$/),
  state: createMatcher(/^[A-Z]{2}$/),
  zip: createMatcher(/^\d{5}(\d{4})?$/),
  zip9: createMatcher(/^\d{9}$/),
  identifier: createMatcher(/^[A-Za-z0-9][A-Za-z0-9 ./-]{0,48}[A-Za-z0-9]$/),
  procedure: createMatcher(/^[0-9A-Z]\d{3}[0-9A-Z]$/),
  modifier: createMatcher(/^[0-9A-Z]{2}$/),
  revenueCode: createMatcher(/^\d{4}$/),
  diagnosis: createMatcher(/^[A-Z]\d[0-9A-Z](\.[0-9A-Z]{1,4})?$/),
  interchangeId: createMatcher(/^[A-Za-z0-9._-]{2,15}$/),
  fileNamePattern: createMatcher(/^([\w.-]|\{date\})*\{number\}([\w.-]|\{date\})*$/),
};
export type FormatName = keyof typeof FORMATS;

export const MAX_MODIFIERS = 4;
const VERBATIM_FORMATS: readonly FormatName[] = ['identifier', 'interchangeId', 'fileNamePattern'];

function isTypedValueValid(format: FormatName, text: string): boolean {
  if (format === 'modifier') {
    const modifiers = parseModifiers(text);
    return modifiers.length <= MAX_MODIFIERS && modifiers.every(FORMATS.modifier);
  }
  const normalized = format === 'phone' ? normalizePhone(text) : normalizeIdentifier(text);
  return FORMATS[format](VERBATIM_FORMATS.includes(format) ? text : (normalized ?? ''));
}

/** A form rule that refuses a filled-in value that a claim would refuse. */
export function createFormatRule(formatsByPath: Record<string, FormatName>): RecordRule {
  return values => {
    const problems: Record<string, Problem> = {};
    for (const [path, format] of Object.entries(formatsByPath)) {
      const value = values[path];
      if (typeof value === 'string' && !isTypedValueValid(format, value)) {
        problems[path] = { messageKey: `billing.formats.${format}` };
      }
    }
    return problems;
  };
}
