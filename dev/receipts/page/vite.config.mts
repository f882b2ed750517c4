import { defineConfig } from 'vite';

import { recognitionModelsPlugin } from '../../../frontend/vite/recognitionModels.mts';

export default defineConfig({
  plugins: [recognitionModelsPlugin],
  logLevel: 'error',
  build: { reportCompressedSize: false },
  preview: { host: '127.0.0.1', port: 0 },
});
