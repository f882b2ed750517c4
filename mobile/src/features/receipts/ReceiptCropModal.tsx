import {
  replaceScanImage,
  type ReceiptScan,
} from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../../components/FullScreenModal';
import { useServices } from '../../services/useServices';
import { CropStep } from '../capture/CropStep';

export interface ReceiptCropModalProps {
  scan: ReceiptScan;
  onClose: () => void;
}

/** Crops the picture as it was taken, and has the result read. */
export function ReceiptCropModal({ scan, onClose }: ReceiptCropModalProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { store, adapters } = useServices();
  const { mediaId, name, byteCount } = scan.originalImage ?? scan.image;
  const [file] = useState<IncomingFile>({
    name,
    byteCount,
    readBytes: async (offset, length) =>
      (await adapters.mediaFiles.readFile(mediaId))?.subarray(offset, offset + length) ??
      new Uint8Array(),
    releaseFile: async () => {},
  });
  return (
    <FullScreenModal label={t('review.crop')} onClose={onClose}>
      <CropStep
        file={file}
        onCrop={async image => {
          await replaceScanImage(store, scan, image);
          onClose();
        }}
        onClose={onClose}
      />
    </FullScreenModal>
  );
}
