import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { Attachment } from '@stopfolio/core/records/attachment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../../components/FullScreenModal';
import { useQuestion } from '../../components/Question';
import { CameraStep, type CameraStepProps } from './CameraStep';
import { CropStep } from './CropStep';

export interface CaptureModalProps extends Omit<CameraStepProps, 'pageCount'> {
  queue: IncomingFile[];
  onQueueChange: (queue: IncomingFile[]) => void;
  onPage: (page: Attachment) => unknown;
}

/** Crops the first image of `queue`, or shows the camera when there is none. */
export function CaptureModal({
  queue,
  onQueueChange,
  onPage,
  ...cameraProps
}: CaptureModalProps): ReactNode {
  const { t } = useTranslation('media');
  const { questionSheet, askQuestion } = useQuestion();
  const [pageCount, setPageCount] = useState(0);
  const [fileIndex, setFileIndex] = useState(0);
  const [lastPhoto, setLastPhoto] = useState<IncomingFile | null>(null);
  const { subject, onPhoto, onClose } = cameraProps;
  const [file, ...remainingFiles] = queue;
  const isFromCamera = file === lastPhoto;
  const fileCount = fileIndex + queue.length;

  function showNextStep(returnsToCamera: boolean): void {
    if (returnsToCamera || remainingFiles.length > 0) {
      setFileIndex(fileIndex + 1);
      onQueueChange(remainingFiles);
    } else {
      onClose();
    }
  }

  async function confirmClosing(): Promise<void> {
    const isConfirmed =
      !isFromCamera ||
      (await askQuestion({
        title: t('crop.discardTitle'),
        message: t('crop.discardMessage'),
        choices: [{ value: 'discard', label: t('crop.discard'), variant: 'danger' }],
      }));
    if (isConfirmed) {
      onClose();
    }
  }

  return (
    <FullScreenModal label={t(`camera.titles.${subject}`)} onClose={confirmClosing}>
      {file ? (
        <CropStep
          key={fileIndex}
          file={file}
          subtitle={
            isFromCamera || fileCount === 1
              ? undefined
              : t('viewer.position', { number: fileIndex + 1, total: fileCount })
          }
          isFromCamera={isFromCamera}
          onPage={async (page, addsAnother) => {
            await onPage(page);
            setPageCount(pageCount + 1);
            showNextStep(addsAnother);
          }}
          onSkip={() => showNextStep(isFromCamera)}
          onClose={confirmClosing}
        />
      ) : (
        <CameraStep
          {...cameraProps}
          pageCount={pageCount}
          onPhoto={photo => {
            setLastPhoto(photo);
            return onPhoto(photo);
          }}
        />
      )}
      {questionSheet}
    </FullScreenModal>
  );
}
