import { turnUpright } from '@stopfolio/core/extraction/receipts/scans/printLayout';
import type { ReceiptScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import { FULL_IMAGE_CORNERS, scaleCorners } from '@stopfolio/core/foundation/geometry';
import Crop from 'lucide-react-native/icons/crop';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { FullScreenModal } from '../../components/FullScreenModal';
import { IconButton } from '../../components/IconButton';
import { createLazyComponent } from '../../components/LazyComponent';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useIsWide } from '../../hooks/useIsWide';
import { useProAccess } from '../pro/useProAccess';
import { MarkedReceipt, type MarkedReceiptProps } from './MarkedReceipt';

const ReceiptCropModal = createLazyComponent(
  async () => (await import('./ReceiptCropModal')).ReceiptCropModal,
);

export interface ReceiptPaneProps extends Pick<MarkedReceiptProps, 'marks' | 'onPickAmount'> {
  scan: ReceiptScan;
}

/** Shares of the window's height. On a phone, the amount must show below the picture. */
const HEIGHT_SHARES = { narrow: 0.3, wide: 0.68 };

export function ReceiptPane({ scan, marks, onPickAmount }: ReceiptPaneProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { runWithAccess } = useProAccess('receiptScan');
  const [modal, setModal] = useState<'picture' | 'crop' | null>(null);
  const maxHeight = useWindowDimensions().height * HEIGHT_SHARES[useIsWide() ? 'wide' : 'narrow'];
  const hint = marks.some(mark => mark.amount) ? t('review.pickHint') : undefined;
  const closeModal = (): void => setModal(null);
  const { image, layout, receipt } = scan;
  const imageSize = { width: image.width ?? 1, height: image.height ?? 1 };
  const wholePicture = scaleCorners(
    layout ? turnUpright(FULL_IMAGE_CORNERS, imageSize, layout) : FULL_IMAGE_CORNERS,
    imageSize,
  );
  const pictureProps = { mediaId: image.mediaId, imageSize, marks };
  return (
    <Panel
      isList
      image={
        <MarkedReceipt
          {...pictureProps}
          // The full picture would take processor time from the recognition.
          mediaId={(scan.status === 'queued' && image.thumbnailId) || image.mediaId}
          area={layout && receipt?.total ? layout.area : wholePicture}
          onPickAmount={onPickAmount}
          maxHeight={maxHeight}
        />
      }>
      <Row gap="xs">
        <Column fills>
          <AppText variant="help">{hint ?? t('review.imageLabel')}</AppText>
        </Column>
        {scan.status !== 'queued' && (
          <IconButton
            icon={Crop}
            label={t('review.crop')}
            onPress={() => runWithAccess(() => setModal('crop'))}
          />
        )}
        <IconButton
          icon={Maximize}
          label={t('review.enlarge')}
          onPress={() => setModal('picture')}
        />
      </Row>
      {modal === 'crop' && <ReceiptCropModal scan={scan} onClose={closeModal} />}
      {modal === 'picture' && (
        <FullScreenModal label={t('receipt')} onClose={closeModal}>
          <Screen title={t('receipt')} subtitle={hint} onClose={closeModal}>
            <MarkedReceipt
              {...pictureProps}
              area={wholePicture}
              onPickAmount={amount => {
                onPickAmount?.(amount);
                closeModal();
              }}
            />
          </Screen>
        </FullScreenModal>
      )}
    </Panel>
  );
}
