import { dispatchIncomingFiles } from '@stopfolio/core/exchange/dispatchIncomingFiles';
import type { TaskScope } from '@stopfolio/core/foundation/async/TaskScope';
import { i18n } from '../../i18n/i18n';
import type { AppServices } from '../createServices';
import type { TaskHost } from './TaskHost';

/** An unreadable file is reported to the user, and is no failure of the task. */
export function startIncomingFileTask(
  scope: TaskScope,
  { adapters }: AppServices,
  host: TaskHost,
): void {
  const onError = (): void => host.showMessage(i18n.t('media:incoming.failed'));
  scope.addCleanup(
    adapters.subscribeToIncomingFiles({
      onFiles: (files, source) =>
        dispatchIncomingFiles(adapters, host.fileHandlers, files, source).catch(onError),
      onError,
    }),
  );
}
