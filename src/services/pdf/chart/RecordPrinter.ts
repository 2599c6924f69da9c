import { findRecord, listAddenda, type Amended, type Chart } from '../../../domain/chart';
import { findField, getCollection } from '../../../domain/collections/registry';
import type { CalendarDate } from '../../../domain/dates';
import { getExportValue, listExportFields } from '../../../domain/export/fields';
import type { Field } from '../../../domain/fields/definition';
import { flattenDocument } from '../../../domain/paths';
import type { Addendum, BaseRecord, CollectionName } from '../../../domain/records';
import type { Person } from '../../database/exportQueries';
import { NOT_RECORDED, joinParts, type Formatter } from '../../formatting/formatter';
import type { DocumentWriter, LabelledValue, TableCell } from '../DocumentWriter';

type PrintedRecord = BaseRecord & Partial<Amended<unknown>>;

export interface RecordColumn<Item> {
  /** The column shows this field under its label, unless `label` or `getCell` replace them. */
  path?: string;
  label?: string;
  weight?: number;
  align?: 'right';
  getCell?(record: Item): TableCell;
}

interface RecordOptions {
  /** Paths, or their first segments, that are printed elsewhere or not at all. */
  omittedPaths?: readonly string[];
  /** Printed before the fields. */
  leadingValues?: readonly LabelledValue[];
}

/** Prints records from their collections' field lists, with corrections, sign-offs and addenda. */
export class RecordPrinter {
  constructor(
    readonly writer: DocumentWriter,
    readonly formatter: Formatter,
    /** Holds the addenda and the records as they were signed. */
    readonly chart: Chart,
    readonly people: ReadonlyMap<string, Person>,
    readonly today: CalendarDate,
  ) {}

  withChart(chart: Chart): RecordPrinter {
    return new RecordPrinter(this.writer, this.formatter, chart, this.people, this.today);
  }

  getName(id: string | null | undefined): string {
    return this.people.get(id ?? '')?.name ?? this.formatter.t(id ? 'user.unknown' : 'user.system');
  }

  /** The value at `path` in words, or null when it is not recorded. */
  formatValue(collection: CollectionName, record: object, path: string): string | null {
    const field = findField(collection, path);
    return (field && this.listValues([field], record, true)[0]?.value) ?? null;
  }

  /** The recorded values. An unticked box is left out unless `keepsFalse`. */
  listValues(fields: readonly Field[], record: object, keepsFalse = false): LabelledValue[] {
    const { formatter } = this;
    const values = flattenDocument(record);
    const amendedPaths = (record as PrintedRecord).amendedPaths ?? [];
    return fields.flatMap(field => {
      const value = getExportValue(field, values);
      if (value === null || (value === false && !keepsFalse) || field.path.endsWith('.bpDia')) {
        return [];
      }
      const paths = [field.path, field.path.replace('bpSys', 'bpDia')];
      const item = field.path.endsWith('.bpSys')
        ? {
            label: formatter.t('vitals.bloodPressure'),
            value: formatter.formatBloodPressure(Number(value), values[paths[1]] as number | null),
          }
        : { label: formatter.t(field.labelKey), value: this.formatFieldValue(field, value) };
      return paths.some(path => amendedPaths.includes(path))
        ? { ...item, value: formatter.t('chartPdf.corrected', { value: item.value }) }
        : item;
    });
  }

  listRecordValues(
    collection: CollectionName,
    record: object,
    omittedPaths: readonly string[] = [],
  ): LabelledValue[] {
    const fields = listExportFields(collection).filter(
      ({ path }) => !omittedPaths.includes(path) && !omittedPaths.includes(path.split('.')[0]),
    );
    return this.listValues(fields, record);
  }

  /** "Pulse: 80 bpm · Edema: Mild". */
  joinValues(values: readonly LabelledValue[]): string {
    const { t } = this.formatter;
    return joinParts(
      ...values.map(({ label, value }) => t('format.labelledValue', { label, value })),
    );
  }

  writeRecord(
    collection: CollectionName,
    record: PrintedRecord,
    title: string,
    { omittedPaths, leadingValues = [] }: RecordOptions = {},
  ): void {
    this.writer.addSubheading(title);
    if (record.isEnteredInError) {
      this.writer.addParagraph(this.formatter.t('chartPdf.inError'), 'danger');
    }
    this.writer.addValues([
      ...leadingValues,
      ...this.listRecordValues(collection, record, omittedPaths),
    ]);
    this.writeAttestation(collection, record);
  }

  writeAttestation(collection: CollectionName, record: PrintedRecord): void {
    this.describeSignOff(collection, record).forEach(line =>
      this.writer.addParagraph(line, 'label'),
    );
    this.describeAddenda(collection, record).forEach(line => this.writer.addParagraph(line));
  }

  /** A row per record. The fields that no column shows follow it as a note, so none is lost. */
  writeTable<Item extends PrintedRecord>(
    collection: CollectionName,
    records: readonly Item[],
    columns: readonly RecordColumn<Item>[],
    options: {
      title?: string;
      omittedPaths?: readonly string[];
      getNotes?(record: Item): string[];
    },
  ): void {
    const { t } = this.formatter;
    if (records.length === 0) {
      return;
    }
    if (options.title) {
      this.writer.addSubheading(options.title);
    }
    const omittedPaths = [
      ...columns.flatMap(({ path }) => path ?? []),
      ...(options.omittedPaths ?? []),
    ];
    this.writer.addTable({
      columns: columns.map(({ path = '', label, weight, align }) => ({
        label: label ?? t(findField(collection, path)?.labelKey ?? 'record.name'),
        weight,
        align,
      })),
      rows: records.map(record => ({
        cells: columns.map(({ path = '', getCell }, index) => {
          const cell =
            getCell?.(record) ?? this.formatValue(collection, record, path) ?? NOT_RECORDED;
          return index === 0 && record.isEnteredInError ? this.markAsError(cell) : cell;
        }),
        notes: [
          this.joinValues(this.listRecordValues(collection, record, omittedPaths)),
          ...(options.getNotes?.(record) ?? []),
          ...this.describeSignOff(collection, record),
          ...this.describeAddenda(collection, record),
        ].filter(Boolean),
      })),
    });
  }

  describeAddenda(collection: CollectionName, record: BaseRecord): string[] {
    const original = flattenDocument(findRecord(this.chart, collection, record.id) ?? {});
    return listAddenda(this.chart, record.id).map(addendum =>
      this.describeAddendum(collection, addendum, original),
    );
  }

  private markAsError(cell: TableCell): TableCell {
    const text = typeof cell === 'string' ? cell : cell.text;
    return { text: `${text}\n${this.formatter.t('chartPdf.inErrorMark')}`, isFlagged: true };
  }

  private describeSignOff(collection: CollectionName, record: BaseRecord): string[] {
    const { formatter } = this;
    if (!getCollection(collection).isSignable) {
      return [];
    }
    return [
      record.signedOff && record.signedAt
        ? formatter.t('signOff.signedBy', {
            name: this.getName(record.signedBy),
            time: formatter.formatDateTime(record.signedAt),
          })
        : formatter.t('chartPdf.draft', { name: this.getName(record.createdBy) }),
    ];
  }

  private describeAddendum(
    collection: CollectionName,
    addendum: Addendum,
    original: Record<string, unknown>,
  ): string {
    const { t } = this.formatter;
    const changes = (addendum.changes ?? []).flatMap(change => {
      const field = findField(collection, change.field);
      return field
        ? t(addendum.kind === 'correction' ? 'chartPdf.correction' : 'format.labelledValue', {
            label: t(field.labelKey),
            value: this.formatFieldValue(field, change.value),
            original: this.formatFieldValue(field, original[change.field]),
          })
        : [];
    });
    return t('chartPdf.addendum', {
      kind: t(`addendum.fields.kindOptions.${addendum.kind}`),
      name: this.getName(addendum.createdBy),
      time: this.formatter.formatDateTime(addendum.createdAt),
      text: joinParts(
        ...changes,
        addendum.text,
        addendum.kind === 'conflict' && t('addendum.conflictExplanation'),
      ),
    });
  }

  private formatFieldValue(field: Field, value: unknown): string {
    return field.type === 'reference' && typeof value === 'string' && this.people.has(value)
      ? this.getName(value)
      : this.formatter.formatFieldValue(field, value);
  }
}

/** Bold with a mark, so that a flagged value also stands out on a monochrome copy. */
export function flagCell(text: string | null, isFlagged: boolean): TableCell {
  return isFlagged && text ? { text: `${text} !`, isFlagged } : (text ?? NOT_RECORDED);
}

/** Leaves out the values that are not recorded. */
export function listPresentValues(
  items: readonly (readonly [label: string, value: string | false | null | undefined])[],
): LabelledValue[] {
  return items.flatMap(([label, value]) => (value ? { label, value } : []));
}
