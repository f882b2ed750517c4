import type { PlatformAdapters } from '@stopfolio/mobile/src/adapters/PlatformAdapters';
import { createBrowserAudioAdapters } from './audio/createBrowserAudioAdapters';
import { createBrowserBaseAdapters } from './base/createBrowserBaseAdapters';
import { createBrowserMapAdapters } from './map/createBrowserMapAdapters';
import { createBrowserMediaAdapters } from './media/createBrowserMediaAdapters';
import { createBrowserNotificationAdapters } from './notification/createBrowserNotificationAdapters';
import { createBrowserRecognitionAdapters } from './recognition/createBrowserRecognitionAdapters';
import { createBrowserSharingAdapters } from './sharing/createBrowserSharingAdapters';
import { createBrowserWidgetAdapters } from './widget/createBrowserWidgetAdapters';
import { createBrowserBilling } from './billing/createBrowserBilling';

export function createBrowserAdapters(): PlatformAdapters {
  return {
    ...createBrowserAudioAdapters(),
    ...createBrowserBaseAdapters(),
    ...createBrowserMapAdapters(),
    ...createBrowserMediaAdapters(),
    ...createBrowserNotificationAdapters(),
    ...createBrowserRecognitionAdapters(),
    ...createBrowserSharingAdapters(),
    ...createBrowserWidgetAdapters(),
    createBilling: createBrowserBilling,
  };
}
