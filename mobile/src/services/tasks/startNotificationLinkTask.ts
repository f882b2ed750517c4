import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import type { AppServices } from '../createServices';
import type { TaskHost } from './TaskHost';

/** Opens the screen of a pressed notification. */
export function startNotificationLinkTask(
  scope: TaskScope,
  { adapters }: AppServices,
  host: TaskHost,
): void {
  scope.subscribeTo<[path: string]>(
    listener => adapters.notificationScheduler.subscribeToPresses(listener),
    host.openPath,
  );
}
