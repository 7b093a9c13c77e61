import { defineConfig } from 'vite';

/** Libraries ship their own `.web.js` files. The app's source has none. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../.dev-data/vite',
  clearScreen: false,
  define: {
    global: 'globalThis',
    __HAS_WEBSOCKET__: String(process.env.PREVIEW_WEBSOCKET !== 'off'),
    __DEV__: String(mode === 'development'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    entries: ['index.html', 'phone.html'],
    rolldownOptions: { resolve: { extensions } },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: `${import.meta.dirname}/phone.html` },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api': {
        target: process.env.PORCHNOTE_API_URL,
        ws: true,
        rewrite: (path: string) => path.replace(/^\/api/, ''),
      },
    },
  },
}));
