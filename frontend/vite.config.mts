import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { CONTENT_SECURITY_POLICY } from '../core/src/api/webSecurityHeaders.ts';
import { createOfflineAppPlugins } from './vite/offlineApp.mts';
import { createReactNativeWebPlugins } from './vite/reactNativeWeb.mts';
import { createRecognitionModelsPlugin } from './vite/recognitionModels.mts';
import { createStartupChunkPlugin } from './vite/startupChunk.mts';

/** Repeats the server's policy in the page, so that it holds behind a proxy that drops headers. */
const contentSecurityPolicyPlugin: Plugin = {
  name: 'content-security-policy',
  transformIndexHtml: () => [
    {
      tag: 'meta',
      attrs: { 'http-equiv': 'Content-Security-Policy', content: CONTENT_SECURITY_POLICY },
    },
  ],
};

export default defineConfig({
  plugins: [
    createReactNativeWebPlugins(),
    react(),
    createRecognitionModelsPlugin(),
    createStartupChunkPlugin(),
    contentSecurityPolicyPlugin,
    createOfflineAppPlugins(),
  ],
  // The privacy audit reads each bundle's packages from its source map.
  build: {
    sourcemap: 'hidden',
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
  worker: { rolldownOptions: { checks: { bundlerTimings: false } } },
  logLevel: 'warn',
});
