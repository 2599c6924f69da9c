import { lazy, Suspense, type ReactElement } from 'react';
import type { PdfViewProps, PdfViewServices } from '../pdfViewServices';

const LazyPdfView = lazy(async () => ({
  default: (await import('./NativePdfView')).NativePdfView,
}));

function PdfView(props: PdfViewProps): ReactElement {
  return (
    <Suspense>
      <LazyPdfView {...props} />
    </Suspense>
  );
}

export function createNativePdfViewServices(): PdfViewServices {
  return { PdfView };
}
