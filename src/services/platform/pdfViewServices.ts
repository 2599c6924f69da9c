import type { ComponentType } from 'react';

export interface PdfViewProps {
  /** Keep the array's identity stable: a new one loads the document again. */
  bytes: Uint8Array;
  /** Fits the first page to the view and ignores touches. Otherwise all pages scroll and zoom. */
  isSinglePage?: boolean;
  onError(error: unknown): void;
}

export interface PdfViewServices {
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
