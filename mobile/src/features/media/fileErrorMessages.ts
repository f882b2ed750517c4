import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { FileFailure } from '@stopfolio/core/media/importAttachments';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { createErrorMessages } from '../../i18n/createErrorMessages';
import { i18n } from '../../i18n/i18n';

const MAX_SHOWN_ERROR_COUNT = 3;

export function describeFileError({ name }: Pick<IncomingFile, 'name'>, error: unknown): string {
  const message = createErrorMessages('media').describeError(error);
  return name ? i18n.t('media:fileError', { name, message }) : message;
}

export function showFileFailures(failures: FileFailure[]): void {
  const messages = failures.map(({ file, error }) => describeFileError(file, error));
  const hiddenCount = messages.splice(MAX_SHOWN_ERROR_COUNT).length;
  if (hiddenCount > 0) {
    messages.push(i18n.t('media:moreFileErrors', { count: hiddenCount }));
  }
  if (messages.length > 0) {
    showSnackbar({ text: messages.join('\n') });
  }
}
