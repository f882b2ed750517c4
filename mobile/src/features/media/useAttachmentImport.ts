import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { importAttachments } from '@stopfolio/core/media/importAttachments';
import type { Attachment } from '@stopfolio/core/records/attachment';
import { useState } from 'react';
import { useServices } from '../../services/useServices';
import { showFileFailures } from './fileErrorMessages';

export interface AttachmentImport {
  isImporting: boolean;
  /** Imports one file at a time. A refused file is reported to the user, and the rest go on. */
  importFiles: (
    files: IncomingFile[],
    onImported: (attachment: Attachment) => unknown,
  ) => Promise<void>;
}

export function useAttachmentImport(options: { allowsPdf: boolean }): AttachmentImport {
  const { adapters } = useServices();
  const [activeCount, setActiveCount] = useState(0);

  const importFiles: AttachmentImport['importFiles'] = async (files, onImported) => {
    setActiveCount(count => count + 1);
    const failures = await importAttachments(adapters, files, { ...options, onImported });
    setActiveCount(count => count - 1);
    showFileFailures(failures);
  };

  return { importFiles, isImporting: activeCount > 0 };
}
