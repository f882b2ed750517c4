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
import { ScanRow } from '../../features/receipts/ScanRow';
import { useTripScans } from '../../features/receipts/useScans';

export interface ReceiptScannerScreenProps {
  tripId: string;
}

export function ReceiptScannerScreen({ tripId }: ReceiptScannerScreenProps): ReactNode {
  const { t } = useTranslation('receipts');
  const navigation = useAppNavigation();
  const hasAccess = useHasProAccess();
  const trip = useRecord('trip', tripId);
  const scans = useTripScans(tripId);
  if (!trip || !scans) {
    return <RecordPlaceholder isMissing={trip === null} />;
  }
  return (
    <Screen title={t('scanner.title')} subtitle={trip.data.name}>
      <ScrollContent>
        <Panel>
          <Column align="center" gap="sm">
            <IconTile icon={ScanLine} isLarge />
            <AppText variant="heading" align="center">
              {t('scanner.heading')}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t('scanner.privacy')}
            </AppText>
          </Column>
          {hasAccess ? (
            <CaptureButtons tripId={tripId} opensCamera={scans.length === 0} />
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
                <ScanRow key={scan.id} scan={scan} />
              ))}
            </Panel>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
