import path from 'node:path';
import { defineConfig } from 'vite';
import { createPdfRendererPlugin } from './pdfRendererPlugin.js';

// The libraries ship their browser builds as .web.js files, and some ship JSX in .js files.
const extensions = ['.web.js', '.web.mjs', '.js', '.mjs', '.jsx', '.json'];
const moduleTypes = { '.js': 'jsx' };
const projectDirectory = path.join(import.meta.dirname, '../..');

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(projectDirectory, 'node_modules/.vite'),
  logLevel: 'warn',
  plugins: [createPdfRendererPlugin()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: path.join(projectDirectory, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
}));
