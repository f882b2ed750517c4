/** Decoders for scanned pages and bar codes, and the two standard fonts that systems lack. */
export const DATA_URLS = import.meta.glob<string>(
  [
    '../../../../../node_modules/pdfjs-dist/wasm/{jbig2,openjpeg}.wasm',
    '../../../../../node_modules/pdfjs-dist/standard_fonts/Foxit{Symbol,Dingbats}.pfb',
  ],
  { query: '?url&inline', import: 'default', eager: true, exhaustive: true },
);
