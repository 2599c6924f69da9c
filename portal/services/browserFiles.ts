import boldFontUrl from 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf?url';
import regularFontUrl from 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf?url';
import { copyToArrayBuffer, type NamedFile } from '../../src/domain/files';
import { ApiError } from '../../src/services/api/client';
import type { PdfServices } from '../../src/services/platform/fileServices';

const FONT_URLS = { regular: regularFontUrl, bold: boldFontUrl };
const OBJECT_URL_LIFETIME_MS = 60_000;

export const browserPdfServices: PdfServices = {
  async loadPdfFont(name) {
    const response = await fetch(FONT_URLS[name]).catch(() => null);
    if (!response?.ok) {
      throw new ApiError('unreachable');
    }
    return new Uint8Array(await response.arrayBuffer());
  },
  async calculateSha256(bytes) {
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', copyToArrayBuffer(bytes)));
    return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
  },
};

export function startBrowserDownload({ name, contentType, bytes }: NamedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([copyToArrayBuffer(bytes)], { type: contentType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
