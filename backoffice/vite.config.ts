import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/backoffice/',
  plugins: [react()],
  build: {chunkSizeWarningLimit: 1200},
  // The built pages share the API's origin, so Vite passes every other path on to it.
  server: {
    proxy: {
      '^/(?!backoffice/)': {target: process.env.VITE_API_URL ?? 'http://localhost:3000', ws: true},
    },
  },
});
