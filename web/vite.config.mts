import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {themes} from '../stylesheets/theme.ts';
import {worklets} from './worklets.mts';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const MEBIBYTE = 2 ** 20;

const offlineStart = VitePWA({
  // A new version waits until the app is closed, so it never replaces the
  // files under a running one.
  registerType: 'prompt',
  injectRegister: 'script-defer',
  manifest: {
    name: 'Dive Log Social',
    short_name: 'Dive Log',
    theme_color: themes.light.colors.brand,
    background_color: themes.light.colors.brand,
    icons: [{src: '/icon.svg', sizes: 'any', type: 'image/svg+xml'}],
  },
  workbox: {
    clientsClaim: true,
    globPatterns: [
      'index.html',
      'icon.svg',
      'assets/*.{js,css}',
      'assets/canvaskit*.wasm',
    ],
    // Text recognition is large, and fetched only by those who scan a card.
    globIgnores: ['assets/tesseract-core*', 'assets/worker.min*'],
    maximumFileSizeToCacheInBytes: 10 * MEBIBYTE,
    navigateFallbackDenylist: [/^\/(api|health|socket\.io)\b/],
  },
});

export default defineConfig({
  root: import.meta.dirname,
  plugins: [worklets(), react(), offlineStart],
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: [...EXTENSIONS.map(each => `.web${each}`), ...EXTENSIONS],
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    // Several React Native packages publish JSX in .js files.
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
});
