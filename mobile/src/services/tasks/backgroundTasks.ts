import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import type { AppServices } from '../createServices';
import type { TaskName } from '../taskNames';
import { startCleanupTask } from './startCleanupTask';
import { startEntitlementTask } from './startEntitlementTask';
import { startIncomingFileTask } from './startIncomingFileTask';
import { startMapCaptureTask } from './startMapCaptureTask';
import { startNotificationLinkTask } from './startNotificationLinkTask';
import { startRatesTask } from './startRatesTask';
import { startRecognitionTask } from './startRecognitionTask';
import { startReminderTask } from './startReminderTask';
import { startSyncTask } from './startSyncTask';
import { startWidgetTask } from './startWidgetTask';
import type { TaskHost } from './TaskHost';

type BackgroundTask = (scope: TaskScope, services: AppServices, host: TaskHost) => unknown;

export const BACKGROUND_TASKS: Record<TaskName, BackgroundTask> = {
  incomingFiles: startIncomingFileTask,
  notificationLinks: startNotificationLinkTask,
  sync: startSyncTask,
  entitlement: startEntitlementTask,
  rates: startRatesTask,
  reminders: startReminderTask,
  widgets: startWidgetTask,
  mapCapture: startMapCaptureTask,
  recognition: startRecognitionTask,
  cleanup: startCleanupTask,
};
