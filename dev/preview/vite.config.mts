import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
/** `.web` comes first for the libraries' own browser files. The app has none. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
];

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // The scan misses the worker's imports, and finding one later would reload the page.
    exclude: ['onnxruntime-web'],
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      // react-native-toast-message publishes JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
    },
  },
});
