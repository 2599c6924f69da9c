import { BrowserPdfView } from '../../portal/services/BrowserPdfView';
import type { PdfViewServices } from '../../src/services/platform/pdfViewServices';

export function createPreviewPdfViewServices(): PdfViewServices {
  return { PdfView: BrowserPdfView };
}
