import type { Chart } from '../../../domain/chart';
import { toCalendarDate, type Instant } from '../../../domain/dates';
import type { SqlReader } from '../../database/Database';
import { readPeople } from '../../database/exportQueries';
import type { Formatter } from '../../formatting/formatter';
import type { PdfServices } from '../../platform/fileServices';
import { DocumentWriter, type DocumentOptions } from '../DocumentWriter';
import { RecordPrinter } from './RecordPrinter';

export interface PrintContext {
  services: PdfServices;
  database: SqlReader;
  formatter: Formatter;
  options: DocumentOptions;
  now: Instant;
  readFile(fileId: string): Promise<Uint8Array>;
}

export async function createPrinter(context: PrintContext, chart: Chart): Promise<RecordPrinter> {
  const { services, database, formatter, options, now } = context;
  const { id, motherClientId } = chart.client;
  return new RecordPrinter(
    await DocumentWriter.create(services, options),
    formatter,
    chart,
    await readPeople(database, [id, motherClientId ?? id]),
    toCalendarDate(now, formatter.settings.timezone),
  );
}
