// PENDING(media)
import type { NotificationAdapters } from '../../src/adapters/NotificationAdapters';

export function createPhoneNotificationAdapters(): NotificationAdapters {
  return {};
}
