import type { PdfViewServices } from '../../src/services/platform/pdfViewServices';

export function createInMemoryPdfViewServices(): PdfViewServices {
  return { PdfView: () => null };
}
