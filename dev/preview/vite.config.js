import path from 'node:path';
import {defineConfig, transformWithOxc} from 'vite';
import aliases from '../../aliases.js';
import {WEB_PAGES_DIRECTORY} from '../../scripts/webPages.js';

const PREVIEW_DIRECTORY = import.meta.dirname;
const PROJECT_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..');

// Libraries keep their browser code in `.web.js` files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

/** React Native code has JSX in `.js` files, which Vite parses as plain JavaScript. */
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.js$/, exclude: /node_modules/}},
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
};

export default defineConfig(({mode}) => ({
  root: PREVIEW_DIRECTORY,
  appType: 'mpa',
  logLevel: 'warn',
  cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
  publicDir: WEB_PAGES_DIRECTORY,
  plugins: [jsxPlugin],
  define: {__DEV__: String(mode === 'development'), global: 'globalThis'},
  resolve: {
    alias: {...aliases, 'react-native': 'react-native-web'},
    extensions,
  },
  optimizeDeps: {
    // Rescans at every start: a dependency discovered later reloads the page.
    force: true,
    include: ['react/jsx-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
  },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(page =>
        path.join(PREVIEW_DIRECTORY, page),
      ),
      moduleTypes: {'.js': 'jsx'},
      // react-native-web's 'use client' matters only to server rendering.
      checks: {moduleLevelDirective: false},
    },
  },
}));
