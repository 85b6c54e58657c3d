import path from 'node:path';

import { defineConfig } from 'vite';

const GENERATED_DIRECTORY = path.resolve(import.meta.dirname, '../../generated');
// Libraries ship their own `.web` files, and some publish JSX in `.js` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: path.join(GENERATED_DIRECTORY, 'charts'),
  cacheDir: path.join(GENERATED_DIRECTORY, 'vite-cache'),
  // A missing chart must be a 404, not the index page.
  appType: 'mpa',
  logLevel: 'error',
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: path.join(GENERATED_DIRECTORY, 'preview'),
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  server: { host: '127.0.0.1', strictPort: true },
}));
