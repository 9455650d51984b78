import path from 'node:path';
import { defineConfig } from 'vite';
import { workletsPlugin } from './server/workletsPlugin.mts';

const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  logLevel: 'error',
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  server: {
    warmup: { clientFiles: ['./startPhone.tsx'] },
    forwardConsole: false,
  },
  // Only the browser tests use a build. Unminified code keeps their stack traces readable.
  build: {
    outDir: path.resolve('build/preview'),
    emptyOutDir: true,
    target: 'esnext',
    minify: false,
    reportCompressedSize: false,
  },
}));
