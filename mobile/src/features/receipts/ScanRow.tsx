import type { ReceiptScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import type { ReviewReason } from '@stopfolio/core/extraction/receipts/scans/scanBatch';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { radius, sizes } from '../../theme/tokens';
import { MediaImage } from '../media/MediaImage';
import { ScanProgress } from './ScanProgress';
import { useScanActions } from './useScanActions';
import { useScanPhase } from './useScans';

export interface ScanRowProps {
  scan: ReceiptScan;
  reviewReason: ReviewReason | null;
}

export function ScanRow({ scan, reviewReason }: ScanRowProps): ReactNode {
  const { t } = useTranslation('receipts');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const formatMoney = useMoneyFormatter();
  const phase = useScanPhase(scan);
  const { handleCancel, handleDiscard } = useScanActions(scan);
  const receipt = phase === 'ready' ? scan.receipt : null;
  const captionParts = [
    receipt?.total &&
      (receipt.currency ? formatMoney(receipt.total, receipt.currency) : receipt.total),
    receipt?.date && formatDate(receipt.date),
  ];
  return (
    <ListRow
      leading={
        <MediaImage
          mediaId={scan.image.thumbnailId ?? scan.image.mediaId}
          style={styles.thumbnail}
        />
      }
      title={receipt?.merchant ?? t(`status.${phase}`)}
      caption={joinCaptionParts(...captionParts)}
      trailing={null}
      action={
        scan.status === 'queued' ? (
          <IconButton icon={X} label={t('actions.cancel')} onPress={handleCancel} />
        ) : (
          <IconButton icon={Trash} label={t('actions.discard')} onPress={handleDiscard} />
        )
      }
      onPress={() =>
        navigation.navigate('ReceiptReview', { tripId: scan.tripId, scanId: scan.id })
      }>
      {phase === 'reading' && <ScanProgress />}
      {reviewReason && (
        <Row>
          <StatusBadge tone="warning" label={t(`batch.reasons.${reviewReason}`)} />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.control, height: sizes.thumbnail, borderRadius: radius.input },
});
