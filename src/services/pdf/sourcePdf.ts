import { PDFDocument } from 'pdf-lib';

export type SourceProblem = 'protectedPdf' | 'damagedPdf';

/** Opens a stored PDF to copy its pages, or says why that is impossible. */
export async function loadSourcePdf(bytes: Uint8Array): Promise<PDFDocument | SourceProblem> {
  try {
    const document = await PDFDocument.load(bytes, {
      ignoreEncryption: true,
      updateMetadata: false,
    });
    if (document.isEncrypted) {
      return 'protectedPdf';
    }
    // Reading every page's size finds a broken page tree before any page is copied.
    return document.getPages().map(page => page.getSize()).length > 0 ? document : 'damagedPdf';
  } catch {
    return 'damagedPdf';
  }
}

/** A one-page PDF of a JPEG, which gives the picture the PDF viewer's zoom. */
export async function convertJpegToPdf(bytes: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const image = await document.embedJpg(new Uint8Array(bytes));
  const size = image.scaleToFit(792, 792);
  document.addPage([size.width, size.height]).drawImage(image, size);
  return document.save();
}
