import type { Budget } from '@stopfolio/core/budget/loadBudget';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import { useTranslation } from 'react-i18next';
import { showSnackbar } from '../../hooks/useSnackbarStore';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useServices } from '../../services/useServices';
import { useProAccess } from '../pro/useProAccess';
import { useTravelerNames } from './useBudget';

export function useScanAction(trip: Trip): () => void {
  const navigation = useAppNavigation();
  const { runWithAccess } = useProAccess('receiptScan');
  return () => runWithAccess(() => navigation.navigate('ReceiptScanner', { tripId: trip.id }));
}

export function useCsvExport(trip: Trip, budget: Budget): () => void {
  const { t } = useTranslation('budget');
  const { fileSharer } = useServices().adapters;
  const getTravelerName = useTravelerNames(budget.travelers);
  return useAction(async () => {
    const [{ buildExpenseCsv }, { buildFileName, createTextFile }] = await Promise.all([
      import('@stopfolio/core/exchange/csv/buildExpenseCsv'),
      import('@stopfolio/core/exchange/outgoingFiles'),
    ]);
    const csv = buildExpenseCsv(budget, {
      getColumnTitle: column => t(`csv.columns.${column}`),
      getShareColumnTitle: name => t('csv.share', { name }),
      getCategoryName: category => t(`categories.${category}`),
      getTravelerName,
      repaymentLabel: t('csv.repayment'),
    });
    const file = createTextFile(buildFileName(trip.data.name, 'csv'), 'text/csv', csv);
    if ((await fileSharer.shareFile(file)) === 'downloaded') {
      showSnackbar({ text: t('csvDownloaded') });
    }
  });
}
