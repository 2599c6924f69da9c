import { listRecords, type Chart } from '../../../domain/chart';
import { isPdfContent } from '../../../domain/files';
import { describeError } from '../../formatting/errors';
import { joinParts } from '../../formatting/formatter';
import { loadSourcePdf } from '../sourcePdf';
import type { RecordPrinter } from './RecordPrinter';

export interface ChartFile {
  fileId: string;
  name: string;
}

export interface OmittedFile {
  name: string;
  /** In the user's words. */
  cause: string;
}

export function listDocumentFiles(chart: Chart): ChartFile[] {
  return [...listRecords(chart, 'signedDocuments'), ...listRecords(chart, 'attachments')].flatMap(
    ({ fileId, name }) => (fileId ? { fileId, name } : []),
  );
}

export function listLabFiles(chart: Chart): ChartFile[] {
  // The document of a result that was filed to the wrong patient shows that patient's values.
  const misfiledIds = listRecords(chart, 'labResults')
    .filter(result => result.status === 'wrongPatient')
    .map(result => result.reportId);
  return listRecords(chart, 'labReports')
    .filter(report => !misfiledIds.includes(report.id))
    .flatMap(report =>
      (report.documentFileIds ?? []).map(fileId => ({ fileId, name: report.title })),
    );
}

export function writeDocumentLists(printer: RecordPrinter): void {
  const { chart, formatter } = printer;
  const { t } = formatter;
  printer.writeTable(
    'signedDocuments',
    listRecords(chart, 'signedDocuments'),
    [
      { path: 'name', weight: 2.2 },
      { path: 'outcome' },
      { path: 'signerName', weight: 1.3 },
      { path: 'completedAt', weight: 1.4 },
    ],
    { title: t('spreadsheet.kinds.signedDocuments'), omittedPaths: ['source'] },
  );
  printer.writeTable(
    'attachments',
    listRecords(chart, 'attachments'),
    [
      { path: 'name', weight: 2 },
      { path: 'category', weight: 1.2 },
      {
        label: t('chartPdf.columns.added'),
        weight: 1.7,
        getCell: ({ createdAt, createdBy }) =>
          joinParts(formatter.formatDay(createdAt), printer.getName(createdBy)),
      },
    ],
    { title: t('attachment.listTitle') },
  );
}

/** Appends each file. One that cannot be appended is named in the PDF and in the result. */
export async function appendFiles(
  printer: RecordPrinter,
  files: readonly ChartFile[],
  readFile: (fileId: string) => Promise<Uint8Array>,
  onFileDone: () => Promise<void>,
): Promise<OmittedFile[]> {
  const { writer } = printer;
  const { t } = printer.formatter;

  /** Returns the cause of a failure, or null. */
  async function appendFile({ fileId, name }: ChartFile): Promise<string | null> {
    let bytes: Uint8Array;
    try {
      bytes = await readFile(fileId);
    } catch (error) {
      return describeError(t, error);
    }
    if (!isPdfContent(bytes)) {
      return writer.addImage(bytes, name).then(
        () => null,
        () => t('files.problems.unsupported'),
      );
    }
    const source = await loadSourcePdf(bytes);
    if (typeof source === 'string') {
      return t(`files.problems.${source}`);
    }
    await writer.appendPdf(source);
    return null;
  }

  const omittedFiles: OmittedFile[] = [];
  for (const file of files) {
    const cause = await appendFile(file);
    if (cause) {
      omittedFiles.push({ name: file.name, cause });
    }
    await onFileDone();
  }
  if (omittedFiles.length > 0) {
    writer.addHeading(t('chartPdf.omittedTitle'));
    omittedFiles.forEach(({ name }) => writer.addParagraph(name));
    writer.addParagraph(t('chartPdf.omittedMessage'), 'label');
  }
  return omittedFiles;
}
