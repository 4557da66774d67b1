import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/backoffice/',
  plugins: [react()],
  // react-admin and MUI load once and stay cached. Only the chart is worth a chunk of its own.
  build: {chunkSizeWarningLimit: 1500},
  // The built pages share the API's origin, so Vite passes every other path on to it.
  server: {
    proxy: {
      '^/(?!backoffice/)': {target: process.env.VITE_API_URL ?? 'http://localhost:3000', ws: true},
    },
  },
});
