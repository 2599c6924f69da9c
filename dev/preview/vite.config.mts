import { defineConfig, mergeConfig } from 'vite';
import { createWebConfig } from '../../portal/webBuild.mts';

export default defineConfig(({ mode }) =>
  mergeConfig(createWebConfig(mode), {
    root: import.meta.dirname,
    cacheDir: '../../.cache/vite-preview',
    server: { port: 5173, strictPort: true },
    optimizeDeps: { exclude: ['@sqlite.org/sqlite-wasm'] },
    build: {
      outDir: '../../dist/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: { input: ['index.html', 'app.html'] },
    },
  }),
);
