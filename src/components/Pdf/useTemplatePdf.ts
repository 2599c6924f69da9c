import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePdfServices } from '../../contexts/PdfServicesContext';
import type { DocumentFont } from '../../services/pdf/fonts';
import type { TemplatePdf } from '../../services/pdf/templatePdf';

export interface LoadedTemplate {
  bytes: Uint8Array;
  pdf: TemplatePdf;
  font: DocumentFont;
}

/** Loads a template's file, and the PDF library and font with it on first use. */
export function useTemplatePdf(
  templateId: string,
  loadBytes: () => Promise<Uint8Array>,
): UseQueryResult<LoadedTemplate> {
  const services = usePdfServices();
  return useQuery({
    queryKey: ['templatePdf', templateId],
    async queryFn() {
      const [bytes, { openTemplatePdf }, font] = await Promise.all([
        loadBytes(),
        import('../../services/pdf/templatePdf'),
        import('../../services/pdf/signedPdf').then(module => module.loadMeasuringFont(services)),
      ]);
      return { bytes, pdf: await openTemplatePdf(bytes), font };
    },
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
