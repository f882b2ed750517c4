import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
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
