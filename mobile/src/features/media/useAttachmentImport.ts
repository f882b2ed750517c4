import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { ImportOptions } from '@stopfolio/core/media/importAttachment';
import { importAttachments } from '@stopfolio/core/media/importAttachments';
import type { Attachment } from '@stopfolio/core/records/attachment';
import { useContext } from 'react';
import { TrackInputContext, usePendingInput } from '../../hooks/usePendingInput';
import { useServices } from '../../services/useServices';
import { showFileFailures } from './fileErrorMessages';

export interface AttachmentImport {
  isImporting: boolean;
  /**
   * Imports one file at a time. A refused file is reported to the user, and the rest go on. An
   * editor's Save waits for it.
   */
  importFiles: (
    files: IncomingFile[],
    onImported: (attachment: Attachment, file: IncomingFile) => unknown,
  ) => Promise<void>;
}

export function useAttachmentImport(options: ImportOptions): AttachmentImport {
  const { adapters } = useServices();
  const { hasPendingInput, trackInput } = usePendingInput();
  const trackEditorInput = useContext(TrackInputContext);

  const importFiles: AttachmentImport['importFiles'] = async (files, onImported) => {
    const failuresPromise = importAttachments(adapters, files, { ...options, onImported });
    showFileFailures(await trackEditorInput(trackInput(failuresPromise)));
  };

  return { importFiles, isImporting: hasPendingInput };
}
