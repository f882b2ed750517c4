import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import type { ScanBatch } from './useScanBatch';

export function SaveAllFooter({ readyCount, payerName, isSaving, saveAll }: ScanBatch): ReactNode {
  const { t } = useTranslation('receipts');
  const readyText = t('batch.ready', { count: readyCount });
  return (
    <>
      <AppText variant="help" align="center" role="status">
        {payerName ? `${readyText} ${t('batch.payer', { name: payerName })}` : readyText}
      </AppText>
      <PillButton label={t('batch.saveAll')} isBusy={isSaving} onPress={saveAll} />
    </>
  );
}
