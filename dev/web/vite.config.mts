import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { API_PATH_PATTERN } from '../../core/src/api/requestPurposes.ts';
import { WEB_SECURITY_HEADERS } from '../../core/src/api/webSecurityHeaders.ts';
import { createReactNativeWebPlugins } from '../../frontend/vite/reactNativeWeb.mts';
import { createRecognitionModelsPlugin } from '../../frontend/vite/recognitionModels.mts';

const SERVER_ORIGIN = process.env.DEV_SERVER_ORIGIN ?? 'http://127.0.0.1:3001';
// Hot reloading needs an inline script, which the production policy forbids.
const { 'Content-Security-Policy': _productionPolicy, ...headers } = WEB_SECURITY_HEADERS;

export default defineConfig({
  root: import.meta.dirname,
  publicDir: '../../frontend/public',
  plugins: [createReactNativeWebPlugins(), react(), createRecognitionModelsPlugin()],
  clearScreen: false,
  // Workers are not reachable by the dependency scan, and a late discovery reloads the page.
  optimizeDeps: { entries: ['index.html', '../../frontend/src/**/*.worker.ts'] },
  server: {
    host: '127.0.0.1',
    port: 3000,
    strictPort: true,
    headers,
    proxy: { [API_PATH_PATTERN.source]: SERVER_ORIGIN, '^/dev/': SERVER_ORIGIN },
  },
});
