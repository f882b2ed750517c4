import type { SqlDatabase } from '@stopfolio/core/foundation/adapters/SqlDatabase';
import type { PlatformAdapters } from '@stopfolio/mobile/src/adapters/PlatformAdapters';
import { createBrowserAudioPlayer } from './audio/createBrowserAudioPlayer';
import {
  browserClock,
  browserConnectivity,
  browserKeyValueStore,
  readBrowserProfile,
} from './base/browserDevice';
import { createBrowserAppCache } from './base/createBrowserAppCache';
import { createBrowserFileStore } from './base/createBrowserFileStore';
import { detectBrowser } from './base/detectBrowser';
import { deleteDirectory, TEMPORARY_DIRECTORY_NAME } from './base/privateFileSystem';
import { createBrowserBilling } from './billing/createBrowserBilling';
import { browserDisplayController } from './display/browserDisplayController';
import { browserDocumentDecoder } from './documents/browserDocumentDecoder';
import { browserMapRenderer } from './map/browserMapRenderer';
import {
  browserImageCapturer,
  browserImageProcessor,
  findPdfDefect,
  LazyPdfViewer,
  pickFiles,
} from './media/browserMedia';
import { observeIncomingFiles } from './media/observeIncomingFiles';
import { createBrowserNotificationScheduler } from './notification/createBrowserNotificationScheduler';
import { createBrowserTextRecognizer } from './recognition/createBrowserTextRecognizer';
import { browserFileSharer } from './sharing/browserFileSharer';
import { BrowserHtmlPreview } from './sharing/BrowserHtmlPreview';
import { browserPdfWriter } from './sharing/browserPdfWriter';

export function createBrowserAdapters(database: SqlDatabase): PlatformAdapters {
  return {
    database,
    mediaFiles: createBrowserFileStore('media'),
    snapshotFiles: createBrowserFileStore('snapshots'),
    keyValueStore: browserKeyValueStore,
    secretStore: browserKeyValueStore,
    loadCipher: async () => (await import('./cipher/browserCipher')).browserCipher,
    appCache: createBrowserAppCache(),
    requestPersistentStorage: () => navigator.storage.persist(),
    findEvictingBrowser: async () =>
      (await navigator.storage.persisted()) ? null : detectBrowser(),
    deleteTemporaryFiles: () => deleteDirectory(TEMPORARY_DIRECTORY_NAME),

    clock: browserClock,
    device: readBrowserProfile(),
    connectivity: browserConnectivity,
    clipboard: navigator.clipboard,
    openSystemSettings: null,

    imageCapturer: browserImageCapturer,
    imageProcessor: browserImageProcessor,
    textRecognizer: createBrowserTextRecognizer(),
    documentDecoder: browserDocumentDecoder,
    findPdfDefect,
    PdfViewer: LazyPdfViewer,

    subscribeToIncomingFiles: observeIncomingFiles(),
    pickFiles,
    fileSharer: browserFileSharer,
    pdfWriter: browserPdfWriter,
    HtmlPreview: BrowserHtmlPreview,

    audioPlayer: createBrowserAudioPlayer(),
    display: browserDisplayController,
    mapRenderer: browserMapRenderer,
    notificationScheduler: createBrowserNotificationScheduler(),
    widgetPublisher: null,
    createBilling: createBrowserBilling,
  };
}
