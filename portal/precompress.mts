import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import type { Plugin } from 'vite';

/** The highest quality, 11, saves a further 8% and takes over twenty times as long. */
const OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes `<name>.br` beside each built file. The server sends it to a browser that accepts it. */
export function precompressFiles(): Plugin {
  return {
    name: 'precompress',
    async writeBundle({ dir = '' }, bundle) {
      await Promise.all(
        Object.values(bundle).map(async file => {
          const content = file.type === 'chunk' ? file.code : file.source;
          const compressed = await promisify(brotliCompress)(content, OPTIONS);
          await writeFile(join(dir, `${file.fileName}.br`), compressed);
        }),
      );
    },
  };
}
