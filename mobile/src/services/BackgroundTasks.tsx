import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SyncTask } from '../screens/account/SyncTask';
import { ReminderTask } from '../screens/documents/ReminderTask';
import { MapCaptureTask } from '../screens/maps/MapCaptureTask';
import { IncomingFileTask } from '../screens/media/IncomingFileTask';
import { EntitlementTask } from '../screens/pro/EntitlementTask';
import { RatesTask } from '../screens/rates/RatesTask';
import { RecognitionTask } from '../screens/receipts/RecognitionTask';
import { CleanupTask } from '../screens/trash/CleanupTask';
import { WidgetTask } from '../screens/widgets/WidgetTask';

const TASKS = [
  IncomingFileTask,
  SyncTask,
  EntitlementTask,
  RatesTask,
  ReminderTask,
  WidgetTask,
  MapCaptureTask,
  RecognitionTask,
  CleanupTask,
];

/** Work that runs while the app is open. A task that fails never takes a screen down. */
export function BackgroundTasks(): ReactNode {
  return TASKS.map((Task, index) => (
    <ErrorBoundary key={index} fallback={null}>
      <Task />
    </ErrorBoundary>
  ));
}
