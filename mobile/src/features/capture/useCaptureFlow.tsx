import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { isImageAttachment, type Attachment } from '@stopfolio/core/records/attachment';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { createLazyComponent } from '../../components/LazyComponent';
import { useServices } from '../../services/useServices';
import { useAttachmentImport } from '../media/useAttachmentImport';
import type { PendingPage } from './CaptureModal';
import type { CaptureSubject } from './CaptureSubject';

const CaptureModal = createLazyComponent(async () => (await import('./CaptureModal')).CaptureModal);

export interface CaptureFlowOptions {
  subject: CaptureSubject;
  allowsPdf?: boolean;
  /** Called for each page, once its files are stored. */
  onPage: (page: Attachment) => unknown;
  /** Called when a document's page is cropped, or left out (null), after `onPage` received it. */
  onPageChange?: (page: Attachment, replacement: Attachment | null) => void;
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

/** Every picture is stored and handed to `onPage` before any is cropped, so none can be lost. */
export function useCaptureFlow({
  subject,
  allowsPdf = false,
  onPage,
  onPageChange,
  onFinish,
  onManualEntry,
}: CaptureFlowOptions): CaptureFlow {
  const { imageCapturer, textRecognizer } = useServices().adapters;
  const { pickImages, pickPdfs, systemScanner } = imageCapturer;
  const { allowsGoogleScanner } = useSettings();
  const { importFiles, isImporting } = useAttachmentImport({
    allowsPdf,
    onImageStart: subject === 'receipt' ? textRecognizer.beginRecognition : undefined,
  });
  /** Pages that await their crop. An empty queue shows the camera, and null shows nothing. */
  const [queue, setQueue] = useState<PendingPage[] | null>(null);
  const [pageCount, setPageCount] = useState(0);

  const releaseQueue = (): void => releaseFiles((queue ?? []).map(({ file }) => file));
  const releaseLatestQueue = useEffectEvent(releaseQueue);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  useEffect(() => () => releaseLatestQueue(), []);

  function closeFlow(onClosed = onFinish): void {
    releaseQueue();
    setQueue(null);
    setPageCount(0);
    onClosed?.();
  }

  async function addPage(page: Attachment): Promise<void> {
    await onPage(page);
    setPageCount(count => count + 1);
  }

  /** Resolves to the pictures among `files`, which stay unreleased for their crop. */
  async function importPages(files: IncomingFile[], isFromCamera: boolean): Promise<PendingPage[]> {
    const pendingPages: PendingPage[] = [];
    const retainedFiles = files.map((file): IncomingFile => ({
      ...file,
      releaseFile: async () => {},
    }));
    await importFiles(retainedFiles, async (page, retainedFile) => {
      await addPage(page);
      const file = files[retainedFiles.indexOf(retainedFile)];
      if (file && isImageAttachment(page)) {
        pendingPages.push({ page, file, isFromCamera });
      }
    });
    releaseFiles(files.filter(file => !pendingPages.some(pending => pending.file === file)));
    return pendingPages;
  }

  async function addFiles(
    files: IncomingFile[],
    { isFromCamera = false, staysOpen = false } = {},
  ): Promise<void> {
    if (subject === 'document') {
      const pendingPages = await importPages(files, isFromCamera);
      if (queue || pendingPages.length > 0) {
        setQueue(queuedPages => [...(queuedPages ?? []), ...pendingPages]);
      }
    } else if (files.length > 0) {
      if (!isFromCamera) {
        setQueue(null);
      }
      await importFiles(files, addPage);
      if (!staysOpen) {
        closeFlow();
      }
    }
  }

  async function openCamera(): Promise<void> {
    const usesSystemScanner =
      subject !== 'photo' && systemScanner && (!systemScanner.needsConsent || allowsGoogleScanner);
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
    addFiles: useAction((files: IncomingFile[]) => addFiles(files)),
    isImporting,
    overlay: queue && (
      <CaptureModal
        subject={subject}
        queue={queue}
        onQueueChange={setQueue}
        pageCount={pageCount}
        onPhoto={(photo, staysOpen) => addFiles([photo], { isFromCamera: true, staysOpen })}
        onPageChange={(page, replacement) => {
          setPageCount(count => count - Number(!replacement));
          onPageChange?.(page, replacement);
        }}
        onLibrary={openLibrary}
        onManualEntry={
          onManualEntry || subject === 'document' ? () => closeFlow(onManualEntry) : undefined
        }
        onClose={() => closeFlow()}
      />
    ),
  };
}

function releaseFiles(files: IncomingFile[]): void {
  void Promise.allSettled(files.map(file => file.releaseFile()));
}
