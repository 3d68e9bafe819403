import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, normalizePath } from 'vite';

const here = path =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

// What the app imports, and the file that it is given in a browser.
const TWINS = {
  'react-native-web': 'reactNative.js',
  'react-native-linear-gradient': 'LinearGradient.jsx',
  'react-native-safe-area-context': 'safeArea.jsx',
  '@react-native-community/datetimepicker': 'DateTimePicker.jsx',
  '@react-navigation/native': 'navigation.jsx',
  './src/sync/createRuntime.js': 'createRuntime.js',
};

// Libraries, and the twins themselves, get the real thing.
const isAppCode = file =>
  file === here('../../App.jsx') || file.startsWith(here('../../src/'));

const twins = {
  name: 'footround-twins',
  enforce: 'pre',
  resolveId: (source, importer = '') =>
    TWINS[source] && isAppCode(importer)
      ? here(`twins/${TWINS[source]}`)
      : null,
};

const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig(({ command }) => {
  const define = { __DEV__: String(command === 'serve'), global: 'globalThis' };
  return {
    root: here('.'),
    cacheDir: here('../../.dev/vite'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [twins, react()],
    define,
    resolve: {
      extensions,
      alias: {
        'react-native': 'react-native-web',
        '@react-native/assets-registry/registry':
          'react-native-web/asset-registry',
      },
    },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    worker: { format: 'es' },
    // Not minified, so that an error names its function.
    build: {
      minify: false,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
    },
  };
});
