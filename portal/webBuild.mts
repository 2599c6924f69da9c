import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';
import { servePdfjsDecoders } from './pdfjsDecoders.mts';

/** Libraries ship their browser code in `.web.*` files. */
const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx'];
const RESOLVED_EXTENSIONS = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];

/** The Vite settings that run React Native components in a browser. */
export function createWebConfig(mode: string): UserConfig {
  return {
    plugins: [react(), servePdfjsDecoders()],
    define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: RESOLVED_EXTENSIONS,
    },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: RESOLVED_EXTENSIONS } } },
    worker: { format: 'es' },
  };
}
