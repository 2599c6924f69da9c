import { execFileSync } from 'node:child_process';

/** The text of each page as poppler's `pdftotext` reads it, with white space collapsed. */
export function readPdfPages(bytes: Uint8Array): string[] {
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes, maxBuffer: Infinity })
    .toString()
    .split('\f')
    .slice(0, -1)
    .map(page => page.replace(/\s+/g, ' ').trim());
}
