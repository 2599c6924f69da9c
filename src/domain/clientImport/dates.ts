import { addDays, type CalendarDate } from '../dates';

export type DateOrder = 'monthFirst' | 'dayFirst';

interface DateParts {
  year: string;
  /** The month and the day; when `needsOrder` is set, in the order of the text. */
  numbers: [number, number];
  needsOrder?: boolean;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MIN_YEAR = 1900;
const SPREADSHEET_EPOCH = '1899-12-30';
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME_OF_DAY = /(t|,? )\d{1,2}:\d{2}.*$/;

function getMonthNumber(name: string): number {
  return name.length < 3 ? 0 : MONTH_NAMES.findIndex(month => month.startsWith(name)) + 1;
}

/** Finds the year, month and day in any common spelling. It does not check that the date exists. */
export function splitDate(text: string): DateParts | null {
  const date = text.toLowerCase().replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  if (/^\d{5}$/.test(date)) {
    // A spreadsheet's day number, from a cell that lost its date format.
    return splitDate(addDays(SPREADSHEET_EPOCH, Number(date)));
  }
  const compact =
    /^((?:19|20)\d\d)([01]\d)(\d\d)$/.exec(date) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(date);
  const tokens =
    compact?.slice(1) ??
    date
      .replace(/(\d)(st|nd|rd|th)\b/, '$1')
      .replace(/^(\d+)([a-z]+)(\d+)$/, '$1 $2 $3')
      .split(/[\s,./-]+/)
      .filter(token => token !== '' && token !== 'of');
  if (tokens.length !== 3) {
    return null;
  }
  const isYearFirst = /^\d{4}$/.test(tokens[0]);
  const [year, first, second] = isYearFirst ? tokens : [tokens[2], tokens[0], tokens[1]];
  const [isFirstNumber, isSecondNumber] = [first, second].map(token => /^\d\d?$/.test(token));
  if (!/^(\d\d){1,2}$/.test(year) || !(isFirstNumber || isSecondNumber)) {
    return null;
  }
  if (isFirstNumber && isSecondNumber) {
    const needsOrder = !isYearFirst && Number(first) !== Number(second);
    return { year, numbers: [Number(first), Number(second)], needsOrder };
  }
  const [monthName, day] = isFirstNumber ? [second, first] : [first, second];
  const month = getMonthNumber(monthName);
  return month ? { year, numbers: [month, Number(day)] } : null;
}

/** A two-digit year takes the latest century that keeps the date at or before `latestDate`. */
export function parseImportedDate(
  text: string,
  order: DateOrder | undefined,
  latestDate: CalendarDate,
): CalendarDate | null {
  const parts = splitDate(text);
  if (!parts || (parts.needsOrder && !order)) {
    return null;
  }
  const [first, second] = parts.numbers.map(number => String(number).padStart(2, '0'));
  const monthAndDay =
    parts.needsOrder && order === 'dayFirst' ? `${second}-${first}` : `${first}-${second}`;
  let date = `${parts.year}-${monthAndDay}`;
  if (parts.year.length === 2) {
    date = `20${date}` <= latestDate ? `20${date}` : `19${date}`;
  }
  const exists = !Number.isNaN(Date.parse(date)) && addDays(date, 0) === date;
  return exists && Number(date.slice(0, 4)) >= MIN_YEAR ? date : null;
}

export interface OrderEvidence {
  /** A date whose meaning depends on the order, preferably one that both orders can read. */
  example: string;
  /** The orders that some date demands, because one of its numbers exceeds 12. */
  impliedOrders: DateOrder[];
}

/** Null when no text in `texts` depends on the order of day and month. */
export function findOrderEvidence(texts: readonly string[]): OrderEvidence | null {
  const impliedOrders = new Set<DateOrder>();
  let example: string | undefined;
  let ambiguousExample: string | undefined;
  for (const text of new Set(texts)) {
    const parts = splitDate(text);
    if (parts?.needsOrder) {
      const [first, second] = parts.numbers;
      example ??= text;
      if (first <= 12 && second <= 12) {
        ambiguousExample ??= text;
      } else if (first <= 12 || second <= 12) {
        impliedOrders.add(first <= 12 ? 'monthFirst' : 'dayFirst');
      }
    }
  }
  return example
    ? { example: ambiguousExample ?? example, impliedOrders: [...impliedOrders] }
    : null;
}
