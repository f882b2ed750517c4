import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { MediaDependencies } from '@stopfolio/core/media/importAttachment';
import type { ComponentType } from 'react';

export type CameraState =
  | { status: 'denied' | 'unavailable' }
  | { status: 'ready'; hasTorch: boolean; takePhoto: () => Promise<IncomingFile> };

export interface CameraViewProps {
  isTorchOn: boolean;
  /** Must keep its identity between renders. */
  onStateChange: (state: CameraState) => void;
}

export interface SystemScanner {
  /** True where Google Play services runs the scanner. */
  needsConsent: boolean;
  /** Resolves to cropped pages, or to none when the user cancels. Rejects when it cannot run. */
  scanPages(): Promise<IncomingFile[]>;
}

/** A picker resolves to no files when the user cancels. */
export interface ImageCapturer {
  /** A live preview. Mounting it asks for the camera permission. */
  CameraView: ComponentType<CameraViewProps>;
  pickImages(options: { allowsMultiple: boolean }): Promise<IncomingFile[]>;
  /** Null on phones, where a PDF arrives through the system's file open. */
  pickPdfs: (() => Promise<IncomingFile[]>) | null;
  systemScanner: SystemScanner | null;
}

export interface PdfViewerProps {
  uri: string;
  /** For a viewer that cannot open `uri`. Like the callbacks, it must keep its identity. */
  readBytes: () => Promise<Uint8Array | null>;
  onPageChange: (pageIndex: number, pageCount: number) => void;
  onError: () => void;
}

export interface IncomingFileListener {
  /** `system` is the operating system's file open; `page` is a drop or a paste. */
  onFiles: (files: IncomingFile[], source: 'system' | 'page') => void;
  onError: () => void;
}

export interface MediaAdapters extends Omit<MediaDependencies, 'mediaFiles'> {
  imageCapturer: ImageCapturer;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Also reports the file that started the app. Returns the function that unsubscribes. */
  subscribeToIncomingFiles(listener: IncomingFileListener): () => void;
  /** Opens the app's permissions. Null in a browser, where a page cannot. */
  openSystemSettings: (() => Promise<void>) | null;
}
