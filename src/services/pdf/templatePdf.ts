import { PDFDocument, ParseSpeeds } from 'pdf-lib';
import type { Size } from '../../domain/paperwork/boxes';
import { flattenAnnotations } from './flattenAnnotations';
import { getPageGeometry } from './pageGeometry';

export interface TemplatePdf {
  pageSizes: Size[];
  /** A PDF of that page alone. Repeated calls resolve to the same array. */
  extractPage(pageIndex: number): Promise<Uint8Array>;
}

export class EncryptedPdfError extends Error {
  override name = 'EncryptedPdfError';
}

export const SAVE_OPTIONS = { updateFieldAppearances: false, objectsPerTick: 2000 };

/** The template as it is both shown and signed: without form fields or annotations of its own. */
export async function loadFlattenedPdf(bytes: Uint8Array): Promise<PDFDocument> {
  const document = await PDFDocument.load(bytes, {
    ignoreEncryption: true,
    parseSpeed: ParseSpeeds.Fast,
    updateMetadata: false,
  });
  if (document.isEncrypted) {
    throw new EncryptedPdfError('PDF has an Encrypt dictionary');
  }
  flattenAnnotations(document);
  return document;
}

export async function openTemplatePdf(bytes: Uint8Array): Promise<TemplatePdf> {
  const document = await loadFlattenedPdf(bytes);
  const pages = new Map<number, Promise<Uint8Array>>();

  async function copyPage(pageIndex: number): Promise<Uint8Array> {
    const copy = await PDFDocument.create();
    copy.addPage((await copy.copyPages(document, [pageIndex]))[0]);
    return copy.save({ ...SAVE_OPTIONS, useObjectStreams: false });
  }

  return {
    pageSizes: document.getPages().map(page => getPageGeometry(page).size),
    extractPage(pageIndex) {
      const page = pages.get(pageIndex) ?? copyPage(pageIndex);
      pages.set(pageIndex, page);
      return page;
    },
  };
}
