import type { AppCache } from '@stopfolio/core/foundation/adapters/AppCache';
import type { AudioPlayer } from '@stopfolio/core/foundation/adapters/AudioPlayer';
import type { Billing, Entitlement } from '@stopfolio/core/foundation/adapters/Billing';
import type { BinaryTransport } from '@stopfolio/core/foundation/adapters/BinaryTransport';
import type { CipherLoader } from '@stopfolio/core/foundation/adapters/Cipher';
import type { Clock } from '@stopfolio/core/foundation/adapters/Clock';
import type { Connectivity } from '@stopfolio/core/foundation/adapters/Connectivity';
import type { DeviceProfile } from '@stopfolio/core/foundation/adapters/DeviceProfile';
import type { DisplayController } from '@stopfolio/core/foundation/adapters/DisplayController';
import type { DocumentDecoder } from '@stopfolio/core/foundation/adapters/DocumentDecoder';
import type { FileSharer } from '@stopfolio/core/foundation/adapters/FileSharer';
import type { FileStore } from '@stopfolio/core/foundation/adapters/FileStore';
import type { ImageProcessor } from '@stopfolio/core/foundation/adapters/ImageProcessor';
import type {
  IncomingFile,
  IncomingFileListener,
} from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { KeyValueStore, SecretStore } from '@stopfolio/core/foundation/adapters/KeyValueStore';
import type { NotificationScheduler } from '@stopfolio/core/foundation/adapters/NotificationScheduler';
import type { PdfInspector } from '@stopfolio/core/foundation/adapters/PdfInspector';
import type { PdfWriter } from '@stopfolio/core/foundation/adapters/PdfWriter';
import type { SqlDatabase } from '@stopfolio/core/foundation/adapters/SqlDatabase';
import type { TextClipboard } from '@stopfolio/core/foundation/adapters/TextClipboard';
import type { TextRecognizer } from '@stopfolio/core/foundation/adapters/TextRecognizer';
import type { WidgetPublisher } from '@stopfolio/core/foundation/adapters/WidgetPublisher';
import type { ComponentType } from 'react';
import type { HtmlPreviewProps } from './HtmlPreview';
import type { ImageCapturer } from './ImageCapturer';
import type { MapRenderer } from './MapRenderer';
import type { PdfViewerProps } from './PdfViewer';

export type BrowserKind = 'chromium' | 'firefox' | 'safari' | 'mobileSafari';

/** Everything that differs between a phone and a browser. An entry point passes it to `App`. */
export interface PlatformAdapters {
  database: SqlDatabase;
  /** The user's photos, scans and PDFs: synced, exported and backed up. */
  mediaFiles: FileStore;
  /** Map snapshots: kept for offline use, but never synced, exported or backed up. */
  snapshotFiles: FileStore;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  loadCipher: CipherLoader;
  appCache: AppCache;
  /** Asks the system never to evict the app's data. Firefox settles it only when the user answers. */
  requestPersistentStorage(): Promise<boolean>;
  /** Resolves to the browser's kind while it may evict the app's data. Absent on phones. */
  findEvictingBrowser?(): Promise<BrowserKind | null>;
  /** Removes what pickers, scanners and exports left in the app's temporary directories. */
  deleteTemporaryFiles(): Promise<void>;

  clock: Clock;
  device: DeviceProfile;
  connectivity: Connectivity;
  /** Absent in a browser, where an `ArrayBuffer` is the fast form. */
  binaryTransport?: BinaryTransport;
  clipboard: TextClipboard;
  /** Opens the app's permissions. Null in a browser, where a page cannot. */
  openSystemSettings: (() => Promise<void>) | null;

  imageCapturer: ImageCapturer;
  imageProcessor: ImageProcessor;
  textRecognizer: TextRecognizer;
  documentDecoder: DocumentDecoder;
  /** Installs `TextDecoder` and a `Blob` of bytes. Absent in a browser, which has both. */
  loadTextDecoding?(): Promise<unknown>;
  /** Absent on phones, whose PDF engine exists only as a view. */
  findPdfDefect?: PdfInspector;
  PdfViewer: ComponentType<PdfViewerProps>;

  /** Also reports the file that started the app. Returns the function that unsubscribes. */
  subscribeToIncomingFiles(listener: IncomingFileListener): () => void;
  /**
   * Resolves to no files when the user cancels. Null on phones, where files arrive only by the
   * system's file open.
   */
  pickFiles: ((options: { allowsMultiple: boolean }) => Promise<IncomingFile[]>) | null;
  fileSharer: FileSharer;
  pdfWriter: PdfWriter;
  /** Shows a print document. It runs no script and follows no link. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;

  audioPlayer: AudioPlayer;
  display: DisplayController;
  /** Null where only the outline map can be drawn: on Android without a Maps key. */
  mapRenderer: MapRenderer | null;
  notificationScheduler: NotificationScheduler;
  /** Null in a browser, which has neither widgets nor a lock screen. */
  widgetPublisher: WidgetPublisher | null;
  /** A browser has no store, so its `Billing` reads the entitlement of the signed-in account. */
  createBilling(fetchAccountEntitlement: () => Promise<Entitlement>): Billing;
}
