import type { PdfViewServices } from '../pdfViewServices';

export function createNativePdfViewServices(): PdfViewServices {
  return {};
}
