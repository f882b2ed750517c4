import type { ReceiptScan } from '@stopfolio/core/extraction/receipts/scans/receiptScans';
import type { ReviewReason } from '@stopfolio/core/extraction/receipts/scans/scanBatch';
import type { Trip } from '@stopfolio/core/records/recordTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/Panel';
import { PillButton } from '../../components/PillButton';
import { RecordPlaceholder } from '../../components/RecordPlaceholder';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { IconTile } from '../../components/IconTile';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useRecord } from '../../hooks/useStoreQuery';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useHasProAccess } from '../../features/pro/useProAccess';
import { CaptureButtons } from '../../features/receipts/CaptureButtons';
import { SaveAllFooter } from '../../features/receipts/SaveAllFooter';
import { ScanRow } from '../../features/receipts/ScanRow';
import { useScanBatch } from '../../features/receipts/useScanBatch';
import { useTripScans } from '../../features/receipts/useScans';

export interface ReceiptScannerScreenProps {
  tripId: string;
}

export function ReceiptScannerScreen({ tripId }: ReceiptScannerScreenProps): ReactNode {
  const trip = useRecord('trip', tripId);
  const scans = useTripScans(tripId);
  return trip && scans ? (
    <Scanner trip={trip} scans={scans} />
  ) : (
    <RecordPlaceholder isMissing={trip === null} />
  );
}

function Scanner({ trip, scans }: { trip: Trip; scans: ReceiptScan[] }): ReactNode {
  const { t } = useTranslation('receipts');
  const navigation = useAppNavigation();
  const hasAccess = useHasProAccess();
  const batch = useScanBatch(trip, scans);
  const findReviewReason = ({ id }: ReceiptScan): ReviewReason | null =>
    batch.entries.find(({ scan }) => scan.id === id)?.reviewReason ?? null;
  return (
    <Screen
      title={t('scanner.title')}
      subtitle={trip.data.name}
      footer={batch.readyCount > 0 && <SaveAllFooter {...batch} />}>
      <ScrollContent>
        <Panel>
          {scans.length === 0 && (
            <Column align="center" gap="sm">
              <IconTile icon={ScanLine} isLarge />
              <AppText variant="heading" align="center">
                {t('scanner.heading')}
              </AppText>
              <AppText color="textSecondary" align="center">
                {t('scanner.privacy')}
              </AppText>
            </Column>
          )}
          {hasAccess ? (
            <CaptureButtons
              tripId={trip.id}
              opensCamera={scans.length === 0}
              isMainAction={batch.readyCount === 0}
            />
          ) : (
            <PillButton
              label={t('scanner.unlock')}
              onPress={() => navigation.navigate('Paywall', { feature: 'receiptScan' })}
            />
          )}
        </Panel>
        {scans.length > 0 && (
          <Section title={t('scanner.queueTitle')}>
            <Panel isList>
              {scans.map(scan => (
                <ScanRow key={scan.id} scan={scan} reviewReason={findReviewReason(scan)} />
              ))}
            </Panel>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
