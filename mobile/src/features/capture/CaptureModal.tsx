import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import type { Attachment } from '@stopfolio/core/records/attachment';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../../components/FullScreenModal';
import { CameraStep, type CameraStepProps } from './CameraStep';
import { CropStep } from './CropStep';

/** A page that is stored whole and awaits its crop. */
export interface PendingPage {
  page: Attachment;
  /** The picture at its full resolution. */
  file: IncomingFile;
  isFromCamera: boolean;
}

export interface CaptureModalProps extends CameraStepProps {
  queue: PendingPage[];
  onQueueChange: (queue: PendingPage[]) => void;
  onPageChange: (page: Attachment, replacement: Attachment | null) => void;
}

/** Crops the first page of `queue`, or shows the camera when there is none. Closing loses none. */
export function CaptureModal({
  queue,
  onQueueChange,
  onPageChange,
  ...cameraProps
}: CaptureModalProps): ReactNode {
  const { t } = useTranslation('media');
  const [pageIndex, setPageIndex] = useState(0);
  const { subject, onClose } = cameraProps;
  const [current, ...remainingPages] = queue;
  const pageCount = pageIndex + queue.length;

  function finishPage(page: Attachment, replacement: Attachment | null, continues: boolean): void {
    onPageChange(page, replacement);
    if (continues) {
      setPageIndex(pageIndex + 1);
      onQueueChange(remainingPages);
    } else {
      onClose();
    }
  }

  function renderCropStep({ page, file, isFromCamera }: PendingPage): ReactNode {
    const hasNext = remainingPages.length > 0;
    return (
      <CropStep
        key={page.mediaId}
        file={file}
        subtitle={
          isFromCamera || pageCount === 1
            ? undefined
            : t('viewer.position', { number: pageIndex + 1, total: pageCount })
        }
        onCrop={cropped => finishPage(page, cropped, hasNext)}
        alternative={
          isFromCamera || hasNext
            ? {
                label: t(isFromCamera ? 'crop.addAnother' : 'crop.useAll'),
                onCrop: cropped => finishPage(page, cropped, isFromCamera),
              }
            : undefined
        }
        rejection={{
          kind: isFromCamera ? 'retake' : 'skip',
          onPress: () => finishPage(page, null, isFromCamera || hasNext),
        }}
        onClose={onClose}
      />
    );
  }

  return (
    <FullScreenModal label={t(`camera.titles.${subject}`)} onClose={onClose}>
      {current ? renderCropStep(current) : <CameraStep {...cameraProps} />}
    </FullScreenModal>
  );
}
