import type { TransferSummary } from '../formatting/transferSummary/sections';
import type { PdfServices } from '../platform/fileServices';
import { DocumentWriter, type DocumentOptions } from './DocumentWriter';

/** `caveat` warns that the device was offline when the summary was made. */
export async function buildTransferSummaryPdf(
  services: Pick<PdfServices, 'loadPdfFont'>,
  options: DocumentOptions,
  summary: TransferSummary,
  caveat: string | null,
): Promise<Uint8Array> {
  const writer = await DocumentWriter.create(services, options);
  writer.addTitle(summary.title);
  if (caveat) {
    writer.addParagraph(caveat, 'danger');
  }
  for (const section of summary.sections) {
    writer.addSubheading(section.title);
    writer.addValues(section.lines);
  }
  return writer.save();
}
