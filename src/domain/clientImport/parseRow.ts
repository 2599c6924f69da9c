import { addDays, countDaysBetween, type CalendarDate } from '../dates';
import { MAX_GESTATION_DAYS, TERM_DAYS } from '../dating';
import type { Field, FieldContext } from '../fields/definition';
import { MAX_SHORT_TEXT_LENGTH, checkFieldValue } from '../fields/validation';
import type { Client, PatchOf } from '../records';
import type { ColumnMapping, DateColumn, ImportColumn } from './columns';
import type { DateOrders } from './dateOrders';
import { parseImportedDate } from './dates';
import type { TableRow } from './table';
import {
  SEXES,
  TYPES,
  isBlank,
  isSelfPay,
  parseAllergies,
  parseBloodType,
  splitFullName,
  type ImportedAllergy,
} from './values';

const NEWBORN_MAX_AGE_DAYS = 365;
/** Keeps a mistyped two-digit year in this century, where it is reported as too late. */
const DATING_YEAR_MARGIN_DAYS = 20 * 365;
const EMAIL_FIELD: Field = { type: 'email', path: 'email', labelKey: 'client.fields.email' };
const SUMMARY_ROW = /^(#|(grand |sub)?total\b|end of )|\d{4}|:/i;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;

export interface ImportOptions extends FieldContext {
  mapping: ColumnMapping;
  dateOrders: DateOrders;
  today: CalendarDate;
}

export interface RowProblem {
  /** A key under `clientImport.problems`. */
  cause: string;
  column?: ImportColumn;
  value?: string;
}

export interface ImportedEpisode {
  edd: CalendarDate;
  lmp?: CalendarDate;
  status: 'active' | 'closed';
}

export interface ParsedRow {
  rowNumber: number;
  client: PatchOf<'clients'> & { lastName: string };
  /** One at most, until later rows of the same client are merged in. */
  episodes: ImportedEpisode[];
  allergies: ImportedAllergy[];
  /** A row with any problem is not imported. */
  problems: RowProblem[];
}

/** Reads the cells of one row by column, and collects what is wrong with them. */
class RowReader {
  readonly problems: RowProblem[] = [];

  constructor(
    private readonly cells: readonly string[],
    readonly options: ImportOptions,
  ) {}

  report(cause: string, column: ImportColumn, value = this.getCell(column)): undefined {
    this.problems.push({ cause, column, value });
  }

  /** The cell as it is. "Null" and "Na" are names. */
  getCell(column: ImportColumn): string {
    return this.cells[this.options.mapping.indexOf(column)]?.replace(/ ?\n ?/g, ' ') ?? '';
  }

  listCells(column: ImportColumn): string[] {
    return this.cells.filter((_, index) => this.options.mapping[index] === column);
  }

  checkLength(column: ImportColumn, text: string): string | undefined {
    return text.length > MAX_SHORT_TEXT_LENGTH
      ? this.report('tooLong', column, text)
      : text || undefined;
  }

  readText(column: ImportColumn): string | undefined {
    const text = this.getCell(column);
    return isBlank(text) ? undefined : this.checkLength(column, text);
  }

  /** For an identifier that a spreadsheet may have treated as a number. */
  readDigits(column: ImportColumn): string | undefined {
    const text = this.readText(column)?.replace(/^(\d+)\.0$/, '$1');
    return text && SCIENTIFIC_NOTATION.test(text) ? this.report('rounded', column) : text;
  }

  /** Reports the problem named after `column` when `parse` finds no value in a filled cell. */
  readValue<Value>(
    column: ImportColumn,
    parse: (text: string) => Value | null | undefined,
    cause: string = column,
  ): Value | undefined {
    const text = this.readText(column);
    return text === undefined ? undefined : (parse(text) ?? this.report(cause, column));
  }

  readDate(column: DateColumn, latestDate: CalendarDate): CalendarDate | undefined {
    const pivot = column === 'dob' ? latestDate : addDays(latestDate, DATING_YEAR_MARGIN_DAYS);
    const order = this.options.dateOrders[column];
    const date = this.readValue(column, text => parseImportedDate(text, order, pivot), 'date');
    return date && date > latestDate
      ? this.report(column === 'edd' ? 'tooFarAhead' : 'future', column)
      : date;
  }
}

function readName(reader: RowReader): { firstName?: string; lastName: string } {
  const fullName = splitFullName(reader.getCell('fullName'));
  const hasLastName = reader.getCell('lastName') !== '';
  const lastName = hasLastName ? reader.getCell('lastName') : fullName.lastName;
  // Beside a last name, a column headed "Name" holds either the first name or both.
  const otherName = reader.getCell('fullName').replace(lastName, '');
  const firstName =
    reader.getCell('firstName') ||
    (hasLastName ? otherName.replace(/^[ ,]+|[ ,]+$/g, '') : fullName.firstName);
  const name = `${firstName} ${lastName}`.trim();
  if (SUMMARY_ROW.test(name)) {
    reader.report('notAName', 'fullName', name);
  } else if (!/\p{L}/u.test(lastName)) {
    reader.problems.push({ cause: 'noLastName' });
  }
  return {
    firstName: reader.checkLength('firstName', firstName),
    lastName: reader.checkLength('lastName', lastName) ?? '',
  };
}

function readEpisode(reader: RowReader): ImportedEpisode | undefined {
  const { today } = reader.options;
  const lmp = reader.readDate('lmp', today);
  const edd = reader.readDate('edd', addDays(today, TERM_DAYS)) ?? (lmp && addDays(lmp, TERM_DAYS));
  if (!edd) {
    return undefined;
  }
  if (lmp && edd <= lmp) {
    return reader.report('beforeLmp', 'edd');
  }
  const isOver = TERM_DAYS + countDaysBetween(edd, today) > MAX_GESTATION_DAYS;
  return { edd, lmp, status: isOver ? 'closed' : 'active' };
}

function readBloodType(reader: RowReader): Client['bloodType'] {
  const rh = reader.readText('rh') ?? '';
  const bloodType = reader.readValue(
    'bloodType',
    text => parseBloodType(text) ?? parseBloodType(text + rh),
  );
  // An Rh factor that cannot be stored, or that contradicts the blood type, must not vanish.
  const isRhStored = bloodType && parseBloodType(bloodType.slice(0, -1) + rh) === bloodType;
  return rh && !isRhStored ? reader.report('rh', 'rh') : bloodType;
}

function readInsurance(reader: RowReader): Pick<Client, 'payer' | 'insurerName' | 'memberId'> {
  const insurerName = reader.readText('insurerName');
  const memberId = reader.readDigits('memberId');
  if (insurerName && isSelfPay(insurerName)) {
    return { payer: 'self', memberId };
  }
  return { payer: insurerName || memberId ? 'insurance' : undefined, insurerName, memberId };
}

export function parseRow({ rowNumber, cells }: TableRow, options: ImportOptions): ParsedRow {
  const reader = new RowReader(cells, options);
  // A delimiter inside an unquoted cell shifts every later value into the wrong column.
  if (cells.slice(options.mapping.length).some(Boolean)) {
    reader.problems.push({ cause: 'extraCells' });
  }
  const name = readName(reader);
  const dob = reader.readDate('dob', options.today);
  const episode = readEpisode(reader);
  const { allergies, hasNoKnownAllergies } = parseAllergies(reader.listCells('allergies'));
  allergies.flatMap(Object.values).forEach(text => reader.checkLength('allergies', text));
  const street = [reader.readText('street'), reader.readText('street2')].filter(Boolean).join(', ');
  const isNewborn = dob && countDaysBetween(dob, options.today) <= NEWBORN_MAX_AGE_DAYS;
  const typeWithoutEpisode = isNewborn ? 'newborn' : 'primary';
  const client: ParsedRow['client'] = {
    type:
      reader.readValue('type', text => TYPES.get(text.toLowerCase())) ??
      (episode ? 'prenatal' : typeWithoutEpisode),
    ...name,
    preferredName: reader.readText('preferredName'),
    pronouns: reader.readText('pronouns'),
    dob,
    sex: reader.readValue('sex', text => SEXES.get(text.toLowerCase())),
    phone: reader.readDigits('phone'),
    email: reader.readValue('email', text =>
      checkFieldValue(EMAIL_FIELD, text, options) ? null : text,
    ),
    address: {
      street: reader.checkLength('street', street),
      city: reader.readText('city'),
      state: reader.readText('state'),
      postalCode: reader.readDigits('postalCode'),
    },
    emergencyContactName: reader.readText('emergencyContactName'),
    emergencyContactPhone: reader.readDigits('emergencyContactPhone'),
    bloodType: readBloodType(reader),
    hasNoKnownAllergies: hasNoKnownAllergies || undefined,
    ...readInsurance(reader),
  };
  const episodes = episode ? [episode] : [];
  return { rowNumber, client, episodes, allergies, problems: reader.problems };
}
