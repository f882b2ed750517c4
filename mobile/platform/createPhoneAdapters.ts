import type { PlatformAdapters } from '../src/adapters/PlatformAdapters';
import { createPhoneAudioAdapters } from './audio/createPhoneAudioAdapters';
import { createPhoneBaseAdapters } from './base/createPhoneBaseAdapters';
import { createPhoneMapAdapters } from './map/createPhoneMapAdapters';
import { createPhoneMediaAdapters } from './media/createPhoneMediaAdapters';
import { createPhoneNotificationAdapters } from './notification/createPhoneNotificationAdapters';
import { createPhoneRecognitionAdapters } from './recognition/createPhoneRecognitionAdapters';
import { createPhoneSharingAdapters } from './sharing/createPhoneSharingAdapters';
import { createPhoneWidgetAdapters } from './widget/createPhoneWidgetAdapters';
import { createPhoneBilling } from './billing/createPhoneBilling';

export function createPhoneAdapters(): PlatformAdapters {
  return {
    ...createPhoneAudioAdapters(),
    ...createPhoneBaseAdapters(),
    ...createPhoneMapAdapters(),
    ...createPhoneMediaAdapters(),
    ...createPhoneNotificationAdapters(),
    ...createPhoneRecognitionAdapters(),
    ...createPhoneSharingAdapters(),
    ...createPhoneWidgetAdapters(),
    createBilling: createPhoneBilling,
  };
}
