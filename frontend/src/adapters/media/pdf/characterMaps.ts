/** Needed by Chinese, Japanese and Korean PDFs that do not embed their fonts. */
export const DATA_URLS = import.meta.glob<string>(
  '../../../../../node_modules/pdfjs-dist/cmaps/*.bcmap',
  {
    query: '?url&inline',
    import: 'default',
    eager: true,
    exhaustive: true,
  },
);
