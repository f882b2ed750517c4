import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useTripScans } from './useScans';

export interface PendingScansProps {
  tripId: string;
}

/** Reminds the Budget tab's reader of scans that are not expenses yet. */
export function PendingScans({ tripId }: PendingScansProps): ReactNode {
  const { t } = useTranslation('receipts');
  const navigation = useAppNavigation();
  const scans = useTripScans(tripId);
  if (!scans?.length) {
    return null;
  }
  return (
    <Panel isList>
      <ListRow
        icon={ScanLine}
        title={t('pending.title', { count: scans.length })}
        caption={scans.some(scan => scan.status === 'queued') ? t('pending.reading') : undefined}
        onPress={() => navigation.navigate('ReceiptScanner', { tripId })}
      />
    </Panel>
  );
}
