import { COMPLETE_APP_CACHE } from '@stopfolio/core/foundation/adapters/AppCache';
import { Linking } from 'react-native';
import type { PlatformAdapters } from '../src/adapters/PlatformAdapters';
import { createPhoneAudioPlayer } from './audio/createPhoneAudioPlayer';
import { createPhoneConnectivity } from './base/createPhoneConnectivity';
import { createPhoneDatabase } from './base/createPhoneDatabase';
import { createPhoneSecretStore } from './base/createPhoneSecretStore';
import { phoneBinaryTransport } from './base/phoneBinaryTransport';
import {
  createPhoneKeyValueStore,
  phoneClipboard,
  phoneClock,
  readPhoneProfile,
} from './base/phoneDevice';
import { deleteTemporaryFiles, phoneMediaFiles, phoneSnapshotFiles } from './base/phoneFiles';
import { createPhoneBilling } from './billing/createPhoneBilling';
import { createPhoneDisplayController } from './display/createPhoneDisplayController';
import { phoneDocumentDecoder } from './documents/phoneDocumentDecoder';
import { createPhoneMapRenderer } from './map/createPhoneMapRenderer';
import { observeOpenedFiles } from './media/observeOpenedFiles';
import { createPhoneImageCapturer, LazyPdfViewer, phoneImageProcessor } from './media/phoneMedia';
import { createPhoneNotificationScheduler } from './notification/createPhoneNotificationScheduler';
import { phoneTextRecognizer } from './recognition/phoneTextRecognizer';
import { phoneFileSharer } from './sharing/phoneFileSharer';
import { PhoneHtmlPreview } from './sharing/PhoneHtmlPreview';
import { phonePdfWriter } from './sharing/phonePdfWriter';
import { createPhoneWidgetPublisher } from './widget/createPhoneWidgetPublisher';

export function createPhoneAdapters(): PlatformAdapters {
  const device = readPhoneProfile();
  return {
    database: createPhoneDatabase(),
    mediaFiles: phoneMediaFiles,
    snapshotFiles: phoneSnapshotFiles,
    keyValueStore: createPhoneKeyValueStore(),
    secretStore: createPhoneSecretStore(),
    loadCipher: async () => (await import('./cipher/phoneCipher')).phoneCipher,
    appCache: COMPLETE_APP_CACHE,
    requestPersistentStorage: async () => true,
    deleteTemporaryFiles,

    clock: phoneClock,
    device,
    connectivity: createPhoneConnectivity(device.defaultServerOrigin),
    binaryTransport: phoneBinaryTransport,
    clipboard: phoneClipboard,
    openSystemSettings: () => Linking.openSettings(),

    imageCapturer: createPhoneImageCapturer(),
    imageProcessor: phoneImageProcessor,
    textRecognizer: phoneTextRecognizer,
    documentDecoder: phoneDocumentDecoder,
    loadTextDecoding: () => import('./polyfills/installTextDecoding'),
    PdfViewer: LazyPdfViewer,

    subscribeToIncomingFiles: observeOpenedFiles(),
    pickFiles: null,
    fileSharer: phoneFileSharer,
    pdfWriter: phonePdfWriter,
    HtmlPreview: PhoneHtmlPreview,

    audioPlayer: createPhoneAudioPlayer(),
    display: createPhoneDisplayController(),
    mapRenderer: createPhoneMapRenderer(),
    notificationScheduler: createPhoneNotificationScheduler(),
    widgetPublisher: createPhoneWidgetPublisher(),
    createBilling: createPhoneBilling,
  };
}
