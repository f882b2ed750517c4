export interface PdfViewerProps {
  uri: string;
  /** For a viewer that cannot open `uri`. Like the callbacks, it must keep its identity. */
  readBytes: () => Promise<Uint8Array | null>;
  onPageChange: (pageIndex: number, pageCount: number) => void;
  onError: () => void;
}
