import { MAX_TEMPLATE_PAGES } from '../../domain/paperwork/boxes';
import { i18n } from '../../locales/i18n';
import { ApiError, type ApiClient } from '../api/client';
import { decryptTemplate } from '../api/templates';
import { FileError, checkFileSize } from '../files/errors';
import { UserFacingError } from '../formatting/errors';
import { EncryptedPdfError, openTemplatePdf } from './templatePdf';

/** Viewers accept the header and the end marker within this distance of the file's ends. */
const MARKER_RANGE = 1024;
/** Leaves room under the file limit for the font and the values that signing adds. */
const MAX_TEMPLATE_BYTES = 24 * 1024 * 1024;

export interface ImportedTemplate {
  bytes: Uint8Array;
  pageCount: number;
}

function createProblem(problem: string, parameters?: Record<string, number>): UserFacingError {
  return new UserFacingError(i18n.t(`template.problems.${problem}`, { ...parameters }));
}

function includesMarker(bytes: Uint8Array, marker: string): boolean {
  return String.fromCharCode(...bytes).includes(marker);
}

async function readTemplate(bytes: Uint8Array): Promise<ImportedTemplate> {
  const pdf = await openTemplatePdf(bytes);
  const pageCount = pdf.pageSizes.length;
  if (pageCount > MAX_TEMPLATE_PAGES) {
    throw createProblem('tooManyPages', { pageCount, limit: MAX_TEMPLATE_PAGES });
  }
  if (pageCount === 0 || !pdf.pageSizes.every(({ width, height }) => width > 0 && height > 0)) {
    throw new FileError('damagedPdf');
  }
  return { bytes, pageCount };
}

function explainFailure(error: unknown): unknown {
  if (!(error instanceof ApiError)) {
    return error instanceof UserFacingError ? error : new FileError('damagedPdf');
  }
  if (error.status === null) {
    return createProblem('needsConnection');
  }
  if (error.code === 'password_required') {
    return createProblem('needsPassword');
  }
  return error.code === 'file_unreadable' ? new FileError('damagedPdf') : error;
}

/** Checks a picked file. The server decrypts one that only an owner password protects. */
export async function importTemplate(api: ApiClient, bytes: Uint8Array): Promise<ImportedTemplate> {
  checkFileSize(bytes.length, MAX_TEMPLATE_BYTES);
  if (!includesMarker(bytes.subarray(0, MARKER_RANGE), '%PDF-')) {
    throw createProblem('notPdf');
  }
  // pdf-lib opens a truncated file, with whatever pages and content it finds.
  if (!includesMarker(bytes.subarray(-MARKER_RANGE), '%%EOF')) {
    throw new FileError('damagedPdf');
  }
  try {
    return await readTemplate(bytes).catch(async error => {
      if (!(error instanceof EncryptedPdfError)) {
        throw error;
      }
      const decrypted = await decryptTemplate(api, bytes);
      checkFileSize(decrypted.length, MAX_TEMPLATE_BYTES);
      return readTemplate(decrypted);
    });
  } catch (error) {
    throw explainFailure(error);
  }
}
