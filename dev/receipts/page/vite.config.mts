import { defineConfig } from 'vite';

import { createRecognitionModelsPlugin } from '../../../frontend/vite/recognitionModels.mts';

export default defineConfig({
  plugins: [createRecognitionModelsPlugin()],
  logLevel: 'error',
  build: { reportCompressedSize: false },
  preview: { host: '127.0.0.1', port: 0 },
});
