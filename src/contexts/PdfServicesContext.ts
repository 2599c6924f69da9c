import type { PdfServices } from '../services/platform/fileServices';
import type { PdfViewServices } from '../services/platform/pdfViewServices';
import { createRequiredContext } from './createRequiredContext';

/** What showing and signing a template needs, in the staff app and in the portal. */
export const [PdfServicesContext, usePdfServices] = createRequiredContext<
  PdfViewServices & Pick<PdfServices, 'loadPdfFont'>
>('PdfServicesContext');
