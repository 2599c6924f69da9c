import {
  findInstants,
  formatCalendarDate,
  formatInstant,
  parseTypedDate,
  parseTypedTime,
} from '../dates';
import { convertGramsToPounds, convertPoundsToGrams, parseTypedNumber, roundTo } from '../units';
import type { Field, FieldContext, Problem } from './definition';

/**
 * What a control holds while it is edited. An array is the selection of a `multiChoice`,
 * `[date, time, zone abbreviation]` of a `dateTime`, or `[pounds, ounces]` of a US `babyWeight`.
 */
export type FieldInput = string | string[] | boolean;
export type ParseResult = { value: unknown; problem?: undefined } | { problem: Problem };

export const TYPED_DATE_PATTERN = 'MM/DD/YYYY';
const TYPED_NUMBER_PRECISION = 2;

export function formatDateTimeInput(instant: string, timezone: string): string[] {
  return [TYPED_DATE_PATTERN, 'HH:mm', 'z'].map(pattern =>
    formatInstant(instant, timezone, pattern),
  );
}

export function formatFieldInput(field: Field, value: unknown, context: FieldContext): FieldInput {
  switch (field.type) {
    case 'boolean':
      return value === true;
    case 'multiChoice':
      return Array.isArray(value) ? value : [];
    case 'dateTime':
      return typeof value === 'string'
        ? formatDateTimeInput(value, context.timezone)
        : ['', '', ''];
    case 'date':
      return typeof value === 'string' ? formatCalendarDate(value, TYPED_DATE_PATTERN) : '';
    case 'number': {
      if (typeof value !== 'number') {
        return '';
      }
      const unit = field.measure?.[context.units];
      return String(unit ? roundTo(unit.fromStored(value), TYPED_NUMBER_PRECISION) : value);
    }
    case 'money':
      return typeof value === 'number' ? (value / 100).toFixed(2) : '';
    case 'babyWeight':
      if (context.units === 'metric') {
        return String(value ?? '');
      }
      return typeof value === 'number'
        ? Object.values(convertGramsToPounds(value)).map(String)
        : ['', ''];
    default:
      return String(value ?? '');
  }
}

/** Converts `input` to its stored value without checking limits. A blank input is null. */
export function parseFieldInput(
  field: Field,
  input: FieldInput,
  context: FieldContext,
): ParseResult {
  if (typeof input === 'boolean') {
    return { value: input };
  }
  if (Array.isArray(input)) {
    if (field.type === 'multiChoice') {
      return { value: input.length > 0 ? input : null };
    }
    if (input.slice(0, 2).every(part => part.trim() === '')) {
      return { value: null };
    }
    return field.type === 'dateTime' ? parseDateTime(input, context) : parsePounds(input);
  }
  const text = field.type === 'password' ? input : removeUnstorableCharacters(input).trim();
  if (text === '') {
    return { value: null };
  }
  switch (field.type) {
    case 'number':
    case 'babyWeight': {
      const number = parseTypedNumber(text);
      const unit = field.type === 'number' ? field.measure?.[context.units] : undefined;
      return requireValue(unit && number !== null ? unit.toStored(number) : number, 'number');
    }
    case 'money':
      return requireValue(parseTypedCents(text), 'money');
    case 'date':
      return requireValue(parseTypedDate(text), 'date');
    case 'time':
      return requireValue(parseTypedTime(text), 'time');
    default:
      return { value: text };
  }
}

/** Reads "$1,200.5" as 120050. Fractions of a cent are refused. */
function parseTypedCents(text: string): number | null {
  const dollars = parseTypedNumber(text.replace(/[$\s]/g, ''));
  return dollars !== null && roundTo(dollars, 2) === dollars ? Math.round(dollars * 100) : null;
}

/** PostgreSQL cannot store NUL or a lone surrogate; neither is a visible character. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}

function requireValue(value: unknown, expectedType: string): ParseResult {
  return value === null ? { problem: { messageKey: `validation.${expectedType}` } } : { value };
}

function parsePounds(parts: string[]): ParseResult {
  const [pounds, ounces] = parts.map(part => parseTypedNumber(part.trim() || '0'));
  if (pounds === null || ounces === null) {
    return requireValue(null, 'number');
  }
  return requireValue(
    ounces >= 0 && ounces < 16 ? convertPoundsToGrams(pounds, ounces) : null,
    'ounces',
  );
}

function parseDateTime(
  [dateText, timeText, zone]: string[],
  { timezone }: FieldContext,
): ParseResult {
  const date = parseTypedDate(dateText);
  const time = parseTypedTime(timeText);
  if (!date || !time) {
    return requireValue(null, date ? 'time' : 'date');
  }
  const instants = findInstants(date, time, timezone);
  if (instants.length < 2) {
    return requireValue(instants[0] ?? null, 'skippedTime');
  }
  const instant = instants.find(candidate => formatInstant(candidate, timezone, 'z') === zone);
  return requireValue(instant ?? null, 'repeatedTime');
}
