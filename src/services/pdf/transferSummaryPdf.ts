import { deriveChildClientId } from '../../domain/labor/ids';
import type { SqlReader } from '../database/Database';
import { readChart } from '../database/recordQueries';
import { buildBabySummary } from '../formatting/transferSummary/baby';
import { buildMotherSummary } from '../formatting/transferSummary/mother';
import type { SummaryContext, TransferSummary } from '../formatting/transferSummary/sections';
import type { PdfServices } from '../platform/fileServices';
import { describeSubject } from './describeSubject';
import { DocumentWriter, type DocumentOptions } from './DocumentWriter';

/** The lines and headings that fit a page in one column, with room for some lines to wrap. */
const MAX_SINGLE_COLUMN_ROWS = 42;

function writeSummary(
  writer: DocumentWriter,
  summary: TransferSummary,
  caveat: string | null,
): void {
  const rowCount = summary.sections.reduce((count, { lines }) => count + lines.length + 1, 0);
  writer.addTitle(summary.title);
  if (caveat) {
    writer.addParagraph(caveat, 'danger');
  }
  for (const section of summary.sections) {
    writer.addBand(section.title);
    writer.addValues(section.lines, { isSingleColumn: rowCount <= MAX_SINGLE_COLUMN_ROWS });
  }
}

/** `caveat` warns that the device was offline when the summary was made. */
export async function buildTransferSummaryPdf(
  services: Pick<PdfServices, 'loadPdfFont'>,
  options: DocumentOptions,
  summary: TransferSummary,
  caveat: string | null,
): Promise<Uint8Array> {
  const writer = await DocumentWriter.create(services, options);
  writeSummary(writer, summary, caveat);
  return writer.save();
}

/** The mother's summary, then each baby's, on pages that carry that person's name. */
export async function buildFamilyTransferPdf(
  {
    services,
    database,
    options,
  }: { services: PdfServices; database: SqlReader; options: DocumentOptions },
  context: SummaryContext,
  caveat: string | null,
): Promise<Uint8Array> {
  const writer = await DocumentWriter.create(services, options);
  writeSummary(writer, buildMotherSummary(context), caveat);
  for (const newborn of context.birth.newborns) {
    const childChart = await readChart(database, deriveChildClientId(newborn.id));
    const summary = buildBabySummary(context, newborn, childChart);
    writer.startSubject(describeSubject(context.formatter, summary.subject));
    writeSummary(writer, summary, caveat);
  }
  return writer.save();
}
