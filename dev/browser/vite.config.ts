import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {workletsPlugin} from './workletsPlugin.ts';

const fromHere = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their browser side as `.web.*` files. The app has none.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];

export default defineConfig(({mode}) => {
  const worklets = workletsPlugin(fromHere('../build/worklets'));
  return {
    root: fromHere('.'),
    cacheDir: fromHere('../build/vite'),
    plugins: [worklets, react({exclude: /\/(node_modules|dev\/build)\//})],
    define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
    resolve: {extensions, alias: [{find: /^react-native$/, replacement: 'react-native-web'}]},
    optimizeDeps: {
      include: ['react-native-svg', 'react/jsx-runtime', '@zxing/library'],
      rolldownOptions: {resolve: {extensions}, plugins: [worklets]},
    },
    build: {
      chunkSizeWarningLimit: 5000,
      reportCompressedSize: false,
      rolldownOptions: {checks: {bundlerTimings: false}},
    },
  };
});
