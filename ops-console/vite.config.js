import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    // The server's Content-Security-Policy refuses a font in a data URL.
    assetsInlineLimit: 0,
    // React stays cached across releases.
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: 'react', test: /node_modules.react-dom/ }] } },
    },
  },
  server: {
    // The server's CSRF check compares `Origin` with `Host`, so the proxy keeps both.
    proxy: { '/staff/': { target: process.env.API_URL, changeOrigin: false } },
  },
  test: { environment: 'jsdom', setupFiles: './test-support/setUp.js', testTimeout: 60_000 },
});
