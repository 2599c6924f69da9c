import { formatWallTime } from '../../domain/dates';
import { getExportValue } from '../../domain/export/fields';
import type { Field } from '../../domain/fields/definition';
import type { PathValues } from '../../domain/paths';
import { roundTo } from '../../domain/units';
import type { Person } from '../database/exportQueries';
import type { Formatter } from '../formatting/formatter';
import type { CsvCell } from './csv';

export interface CsvContext {
  formatter: Formatter;
  people: ReadonlyMap<string, Person>;
}

export interface CsvColumn<Row> {
  header: string;
  getCell(row: Row): CsvCell;
}

/** In the practice's time zone, in a form that a spreadsheet reads as a date in any locale. */
export function formatCsvInstant({ formatter }: CsvContext, instant: unknown): CsvCell {
  return typeof instant === 'string'
    ? formatWallTime(instant, formatter.settings.timezone).slice(0, 'YYYY-MM-DD HH:mm'.length)
    : null;
}

function getUnitSymbol({ formatter }: CsvContext, field: Field): string | undefined {
  if (field.type === 'number') {
    return field.measure?.[formatter.settings.units].symbol;
  }
  return ({ babyWeight: 'g', money: '$' } as Partial<Record<Field['type'], string>>)[field.type];
}

function createConverter(context: CsvContext, field: Field): (value: unknown) => CsvCell {
  const { formatter, people } = context;
  switch (field.type) {
    case 'number': {
      const unit = field.measure?.[formatter.settings.units];
      // One more place than on screen, where a baby's weight would lose its ounces.
      return value =>
        unit ? roundTo(unit.fromStored(Number(value)), unit.precision + 1) : Number(value);
    }
    case 'babyWeight':
      return Number;
    case 'money':
      return cents => Number(cents) / 100;
    case 'dateTime':
      return value => formatCsvInstant(context, value);
    case 'reference':
      return id => people.get(String(id))?.name;
    case 'choice':
    case 'multiChoice':
    case 'boolean': {
      // Translating a label takes longer than the rest of its row.
      const labels = new Map<string, string>();
      return value => {
        const label = labels.get(String(value)) ?? formatter.formatFieldValue(field, value);
        labels.set(String(value), label);
        return label;
      };
    }
    default:
      return String;
  }
}

/** A measurement is a plain number in the practice's units, with the unit in the header. */
export function buildFieldColumn<Row>(
  context: CsvContext,
  field: Field,
  getValues: (row: Row) => PathValues,
  label: string = context.formatter.t(field.labelKey),
): CsvColumn<Row> {
  const symbol = getUnitSymbol(context, field);
  const convertValue = createConverter(context, field);
  return {
    header: symbol ? `${label} (${symbol})` : label,
    getCell(row) {
      const value = getExportValue(field, getValues(row));
      return value === null ? null : convertValue(value);
    },
  };
}
