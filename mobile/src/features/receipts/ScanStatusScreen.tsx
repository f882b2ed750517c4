import type { ReceiptScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useProAccess } from '../pro/useProAccess';
import { ReceiptPane } from './ReceiptPane';
import { ReviewLayout } from './ReviewLayout';
import { ScanProgress } from './ScanProgress';
import { useScanActions } from './useScanActions';
import type { ScanPhase } from './useScans';

export interface ScanStatusScreenProps {
  scan: ReceiptScan;
  phase: Exclude<ScanPhase, 'ready'>;
  onManualEntry: () => void;
}

/** Review while there is nothing to review: the scan is running, or ended without a total. */
export function ScanStatusScreen({ scan, phase, onManualEntry }: ScanStatusScreenProps): ReactNode {
  const { t } = useTranslation('receipts');
  const navigation = useAppNavigation();
  const { runWithAccess } = useProAccess('receiptScan');
  const { handleCancel, handleRetry, handleDiscard } = useScanActions(scan, () =>
    navigation.popTo('ReceiptScanner', { tripId: scan.tripId }),
  );
  return (
    <Screen width="wide" title={t('review.title')}>
      <ScrollContent>
        <ReviewLayout pane={<ReceiptPane scan={scan} marks={[]} />}>
          <Panel>
            <AppText variant="heading" aria-live="polite">
              {t(`status.${phase}`)}
            </AppText>
            <AppText color="textSecondary">{t(`statusHelp.${phase}`)}</AppText>
            {phase === 'reading' && <ScanProgress />}
            {scan.status === 'queued' ? (
              <PillButton variant="tinted" label={t('actions.cancel')} onPress={handleCancel} />
            ) : (
              <>
                <PillButton label={t('enterManually')} onPress={onManualEntry} />
                {phase !== 'noReceipt' && (
                  <PillButton
                    variant="tinted"
                    label={t('actions.retry')}
                    onPress={() => runWithAccess(handleRetry)}
                  />
                )}
                <PillButton variant="text" label={t('actions.retake')} onPress={handleDiscard} />
              </>
            )}
          </Panel>
        </ReviewLayout>
      </ScrollContent>
    </Screen>
  );
}
