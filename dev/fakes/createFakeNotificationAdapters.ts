import type { NotificationAdapters } from '@stopfolio/mobile/src/adapters/NotificationAdapters';
import { FakeNotificationScheduler } from './FakeNotificationScheduler';

export function createFakeNotificationAdapters(): NotificationAdapters {
  return { notificationScheduler: new FakeNotificationScheduler() };
}
