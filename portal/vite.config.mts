import { defineConfig, mergeConfig } from 'vite';
import { precompressFiles } from './precompress.mts';
import { createWebConfig } from './webBuild.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createWebConfig(mode), {
    plugins: [precompressFiles()],
    root: import.meta.dirname,
    base: '/portal/',
    cacheDir: '../.cache/vite-portal',
    build: { outDir: '../dist/portal', emptyOutDir: true, chunkSizeWarningLimit: 2500 },
  }),
);
