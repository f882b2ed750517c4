import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { Attachment } from '@stopfolio/core/records/attachment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { useServices } from '../../services/useServices';

const MAX_SHOWN_ERROR_COUNT = 3;

export interface AttachmentImport {
  isImporting: boolean;
  /** Imports one file at a time. A refused file is reported to the user, and the rest go on. */
  importFiles: (
    files: IncomingFile[],
    onImported: (attachment: Attachment) => unknown,
  ) => Promise<void>;
}

export function useFileErrorMessage(): (file: IncomingFile, error: unknown) => string {
  const { t } = useTranslation('media');
  const { describeError } = useErrorMessages('media');
  return ({ name }, error) =>
    name ? t('fileError', { name, message: describeError(error) }) : describeError(error);
}

export function useAttachmentImport(options: { allowsPdf: boolean }): AttachmentImport {
  const { t } = useTranslation('media');
  const { adapters } = useServices();
  const describeFileError = useFileErrorMessage();
  const [activeCount, setActiveCount] = useState(0);

  const importFiles: AttachmentImport['importFiles'] = async (files, onImported) => {
    const errorMessages: string[] = [];
    setActiveCount(count => count + 1);
    for (const file of files) {
      try {
        const { importAttachment } = await import('@stopfolio/core/media/importAttachment');
        await onImported(await importAttachment(adapters, file, options));
      } catch (error) {
        errorMessages.push(describeFileError(file, error));
      }
    }
    setActiveCount(count => count - 1);
    const hiddenCount = errorMessages.splice(MAX_SHOWN_ERROR_COUNT).length;
    if (hiddenCount > 0) {
      errorMessages.push(t('moreFileErrors', { count: hiddenCount }));
    }
    if (errorMessages.length > 0) {
      showSnackbar({ text: errorMessages.join('\n') });
    }
  };

  return { importFiles, isImporting: activeCount > 0 };
}
