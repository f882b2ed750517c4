import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SyncTask } from '../features/account/SyncTask';
import { ReminderTask } from '../features/documents/ReminderTask';
import { MapCaptureTask } from '../features/maps/MapCaptureTask';
import { IncomingFileTask } from '../features/sharing/IncomingFileTask';
import { EntitlementTask } from '../features/pro/EntitlementTask';
import { RatesTask } from '../features/rates/RatesTask';
import { RecognitionTask } from '../features/receipts/RecognitionTask';
import { CleanupTask } from '../features/trash/CleanupTask';
import { WidgetTask } from '../features/widgets/WidgetTask';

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
