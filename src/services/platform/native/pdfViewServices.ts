import type { PdfViewServices } from '../pdfViewServices';
import { NativePdfView } from './NativePdfView';

export function createNativePdfViewServices(): PdfViewServices {
  return { PdfView: NativePdfView };
}
