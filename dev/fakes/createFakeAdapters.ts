import { COMPLETE_APP_CACHE } from '@stopfolio/core/foundation/adapters/AppCache';
import { createTextFile } from '@stopfolio/core/exchange/outgoingFiles';
import type { PlatformAdapters } from '@stopfolio/mobile/src/adapters/PlatformAdapters';
import { createInMemoryDatabase } from '../testing/InMemoryDatabase';
import { createFakeBilling } from './createFakeBilling';
import { FakeClock } from './FakeClock';
import { FakeFileSharer } from './FakeFileSharer';
import { createFakeImageCapturer, createFakeImageProcessor } from './fakeMedia';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';
import { FakeWidgetPublisher } from './FakeWidgetPublisher';
import { InMemoryFileStore } from './InMemoryFileStore';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

/** An offline British phone with real SQLite, for component tests. */
export async function createFakeAdapters(
  overrides: Partial<PlatformAdapters> = {},
): Promise<PlatformAdapters> {
  let clipboardText = '';
  const fileSharer = new FakeFileSharer();
  const adapters: PlatformAdapters = {
    database: await createInMemoryDatabase(),
    mediaFiles: new InMemoryFileStore(),
    snapshotFiles: new InMemoryFileStore(),
    keyValueStore: new InMemoryKeyValueStore(),
    secretStore: new InMemoryKeyValueStore(),
    clock: new FakeClock(),
    device: {
      locale: 'en-GB',
      countryCode: 'GB',
      defaultServerOrigin: null,
      canChangeServer: true,
    },
    connectivity: { isOnline: () => false, subscribeToChanges: () => () => {} },
    clipboard: {
      readText: async () => clipboardText,
      writeText: async text => {
        clipboardText = text;
      },
    },
    loadCipher: async () => (await import('./nodeCipher')).cheapCipher,
    appCache: COMPLETE_APP_CACHE,
    requestPersistentStorage: async () => true,
    deleteTemporaryFiles: async () => {},
    createBilling: () => createFakeBilling(adapters),
    openSystemSettings: async () => {},
    imageCapturer: createFakeImageCapturer(),
    imageProcessor: createFakeImageProcessor(),
    textRecognizer: { recognizeText: async () => [] },
    documentDecoder: {
      decodePdf: async () => ({ pages: [] }),
      renderPdf: async () => [],
      decodeBarcodes: async () => [],
    },
    PdfViewer: () => null,
    subscribeToIncomingFiles: () => () => {},
    pickFiles: null,
    fileSharer,
    // A PDF is recorded as the HTML that it would be printed from.
    pdfWriter: {
      exportPdf: ({ fileName, html }) =>
        fileSharer.shareFile(createTextFile(fileName, 'text/html', html)),
    },
    HtmlPreview: () => null,
    audioPlayer: { playClip: async () => {}, stopClip: () => {} },
    display: { controlsBrightness: true, keepScreenBright: () => () => {} },
    mapRenderer: null,
    notificationScheduler: new FakeNotificationScheduler(),
    widgetPublisher: new FakeWidgetPublisher(),
    ...overrides,
  };
  return adapters;
}
