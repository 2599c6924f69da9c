import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Plugin } from 'vite';

/** pdf.js fetches these by name, for scans in JBIG2, CCITT or JPEG 2000 and for ICC colors. */
const DECODER_NAMES = ['jbig2.wasm', 'openjpeg.wasm', 'qcms_bg.wasm'];

function readDecoder(name: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(`pdfjs-dist/wasm/${name}`));
}

/** Serves the decoders under `pdfjs/`, where `BrowserPdfView` tells pdf.js to look. */
export function servePdfjsDecoders(): Plugin {
  return {
    name: 'pdfjs-decoders',
    generateBundle() {
      for (const name of DECODER_NAMES) {
        this.emitFile({ type: 'asset', fileName: `pdfjs/${name}`, source: readDecoder(name) });
      }
    },
    configureServer(server) {
      for (const name of DECODER_NAMES) {
        server.middlewares.use(`/pdfjs/${name}`, (_, response) => response.end(readDecoder(name)));
      }
    },
  };
}
