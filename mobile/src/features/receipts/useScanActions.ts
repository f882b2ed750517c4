import {
  cancelScan,
  removeScan,
  retryScan,
  storeScan,
  type ReceiptScan,
} from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import { useTranslation } from 'react-i18next';
import { showUndoSnackbar } from '../../hooks/useSnackbarStore';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/useServices';

type ScanActions = Record<'handleCancel' | 'handleRetry' | 'handleDiscard', () => void>;

export function useScanActions(scan: ReceiptScan, onDiscarded?: () => void): ScanActions {
  const { t } = useTranslation('receipts');
  const { store } = useServices();
  const handleUndo = useAction(() => storeScan(store, scan));
  return {
    handleCancel: useAction(() => cancelScan(store, scan)),
    handleRetry: useAction(() => retryScan(store, scan)),
    handleDiscard: useAction(async () => {
      await removeScan(store, scan);
      onDiscarded?.();
      showUndoSnackbar(t('actions.discarded'), handleUndo);
    }),
  };
}
