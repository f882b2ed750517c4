import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { Attachment } from '@stopfolio/core/records/attachment';
import { detectFileFormat, isImageFormat } from '@stopfolio/core/media/fileFormats';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { createLazyComponent } from '../../components/LazyComponent';
import { useServices } from '../../services/useServices';
import { useAttachmentImport } from '../media/useAttachmentImport';
import type { CaptureSubject } from './CaptureSubject';

const CaptureModal = createLazyComponent(async () => (await import('./CaptureModal')).CaptureModal);

export interface CaptureFlowOptions {
  subject: CaptureSubject;
  allowsPdf?: boolean;
  /** Called for each page, once its files are stored. */
  onPage: (page: Attachment) => unknown;
  /** Called when the flow ends, with or without pages, unless the user chose manual entry. */
  onFinish?: () => void;
  /** Offered when the camera cannot be used. */
  onManualEntry?: () => void;
}

export interface CaptureFlow {
  openCamera: () => Promise<void>;
  openLibrary: () => Promise<void>;
  /** Null where PDFs arrive only through the system's file open. */
  openPdfPicker: (() => Promise<void>) | null;
  addFiles: (files: IncomingFile[]) => Promise<void>;
  isImporting: boolean;
  /** The caller renders this. */
  overlay: ReactNode;
}

export function useCaptureFlow({
  subject,
  allowsPdf = false,
  onPage,
  onFinish,
  onManualEntry,
}: CaptureFlowOptions): CaptureFlow {
  const { pickImages, pickPdfs, systemScanner } = useServices().adapters.imageCapturer;
  const { allowsGoogleScanner } = useSettings();
  const { importFiles, isImporting } = useAttachmentImport({ allowsPdf });
  /** Images that await their crop. An empty queue shows the camera, and null shows nothing. */
  const [queue, setQueue] = useState<IncomingFile[] | null>(null);
  const cropsImages = subject !== 'photo';

  function releaseQueue(): void {
    void Promise.allSettled((queue ?? []).map(file => file.releaseFile()));
  }
  const releaseLatestQueue = useEffectEvent(releaseQueue);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  useEffect(() => () => releaseLatestQueue(), []);

  function closeFlow(onClosed = onFinish): void {
    releaseQueue();
    setQueue(null);
    onClosed?.();
  }

  async function addFiles(files: IncomingFile[]): Promise<void> {
    const images: IncomingFile[] = [];
    const otherFiles: IncomingFile[] = [];
    for (const file of files) {
      (cropsImages && isImageFormat(await detectFileFormat(file)) ? images : otherFiles).push(file);
    }
    await importFiles(otherFiles, onPage);
    if (images.length > 0) {
      setQueue(queuedFiles => [...(queuedFiles ?? []), ...images]);
    } else if (!queue || (!cropsImages && files.length > 0)) {
      closeFlow();
    }
  }

  async function openCamera(): Promise<void> {
    const usesSystemScanner =
      cropsImages && systemScanner && (!systemScanner.needsConsent || allowsGoogleScanner);
    // The app's own camera takes over when the scanner cannot run, and explains a denied permission.
    const pages = usesSystemScanner ? await systemScanner.scanPages().catch(() => null) : null;
    if (pages) {
      await importFiles(pages, onPage);
      closeFlow();
    } else {
      setQueue([]);
    }
  }

  const addPickedFiles = useAction(async (filesPromise: Promise<IncomingFile[]>) =>
    addFiles(await filesPromise),
  );
  const openLibrary = (): Promise<void> => addPickedFiles(pickImages({ allowsMultiple: true }));

  return {
    openCamera: useAction(openCamera),
    openLibrary,
    openPdfPicker: pickPdfs && (() => addPickedFiles(pickPdfs())),
    addFiles: useAction(addFiles),
    isImporting,
    overlay: queue && (
      <CaptureModal
        subject={subject}
        queue={queue}
        onQueueChange={setQueue}
        onPhoto={photo => addFiles([photo])}
        onPage={onPage}
        onLibrary={openLibrary}
        onManualEntry={
          onManualEntry || subject === 'document' ? () => closeFlow(onManualEntry) : undefined
        }
        onClose={() => closeFlow()}
      />
    ),
  };
}
