import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

/** No source names a host, so the page cannot reach the network. */
const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob: data:",
  'connect-src data:',
  'img-src blob: data:',
  'font-src data:',
].join('; ');

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** Replaces the script with one self-contained page, as JSON that Metro can bundle. */
const inlinePagePlugin: Plugin = {
  name: 'inline-page',
  enforce: 'post',
  generateBundle: {
    order: 'post',
    handler(_options, bundle) {
      for (const [fileName, output] of Object.entries(bundle)) {
        if (output.type === 'chunk') {
          const script = output.code.replace(/<(?=\/?script|!--)/gi, '\\x3c');
          const html = `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${POLICY}"><script type="module">${script}</script>`;
          delete bundle[fileName];
          this.emitFile({
            type: 'asset',
            fileName: 'decoderPage.generated.json',
            source: JSON.stringify({ html }),
          });
        }
      }
    },
  },
};

/** Builds the page of the phones' document decoder. `mobile/metro.config.js` runs it. */
export default defineConfig({
  plugins: [inlinePagePlugin],
  publicDir: false,
  logLevel: 'error',
  build: {
    outDir: resolvePath('../../mobile/platform/documents'),
    emptyOutDir: false,
    assetsInlineLimit: Infinity,
    modulePreload: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: resolvePath('../src/decoder-page/main.ts'),
      output: { codeSplitting: false },
    },
  },
});
