// PENDING(media)
import type { NotificationAdapters } from '@stopfolio/mobile/src/adapters/NotificationAdapters';

export function createBrowserNotificationAdapters(): NotificationAdapters {
  return {};
}
