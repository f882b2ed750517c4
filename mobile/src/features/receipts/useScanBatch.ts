import { saveReceiptExpense } from '@stopfolio/core/extraction/receipts/scans/receiptExpense';
import type { ReceiptScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import {
  listBatchEntries,
  type BatchEntry,
} from '@stopfolio/core/extraction/receipts/scans/scanBatch';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useCurrentTime';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useExpenseContext, useTravelerNames } from '../budget/useBudget';

export const REVIEW_DRAFT_PREFIX = 'receipt:';
const STORED_DRAFT_PREFIX = `draft:${REVIEW_DRAFT_PREFIX}`;

export interface ScanBatch {
  entries: BatchEntry[];
  /** The entries with nothing to check, which `saveAll` saves. */
  readyCount: number;
  payerName: string | null;
  isSaving: boolean;
  saveAll: () => void;
}

export function useScanBatch(trip: Trip, scans: ReceiptScan[]): ScanBatch {
  const { t } = useTranslation('receipts');
  const navigation = useAppNavigation();
  const { store, adapters } = useServices();
  const today = useToday();
  const context = useExpenseContext(trip);
  const getTravelerName = useTravelerNames(context?.budget.travelers ?? []);
  const editedScanIds = useStoreQuery({
    key: ['receiptDrafts'],
    localKeyPrefixes: [STORED_DRAFT_PREFIX],
    read: async () =>
      [...(await store.listLocalValues(STORED_DRAFT_PREFIX)).keys()].map(key =>
        key.replace(STORED_DRAFT_PREFIX, ''),
      ),
  });
  // While they are saved, the entries must not turn into duplicates of their own expenses.
  const [savingEntries, setSavingEntries] = useState<BatchEntry[] | null>(null);
  const entries =
    savingEntries ??
    (context && editedScanIds ? listBatchEntries(scans, context, today, editedScanIds) : []);
  const readyEntries = entries.filter(({ reviewReason }) => reviewReason === null);
  const payerId = readyEntries[0]?.draft.payerId;

  const saveAll = useAction(async () => {
    if (!context) {
      return;
    }
    setSavingEntries(entries);
    try {
      for (const { scan, draft } of readyEntries) {
        await saveReceiptExpense(store, adapters, {
          scan,
          draft,
          context,
          defaultTitle: t('receipt'),
        });
      }
    } finally {
      setSavingEntries(null);
    }
    showSnackbar({ text: t('batch.saved', { count: readyEntries.length }) });
    if (readyEntries.length === scans.length && navigation.isFocused()) {
      navigation.popTo('TripDetail', { tripId: trip.id, screen: 'Budget' });
    }
  });

  return {
    entries,
    readyCount: readyEntries.length,
    payerName: payerId ? getTravelerName(payerId) : null,
    isSaving: savingEntries !== null,
    saveAll,
  };
}
