import type { Trip } from '@stopfolio/core/records/recordTypes';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../routes/useAppNavigation';
import { useScanAction } from './useBudgetActions';

export interface EmptyBudgetProps {
  trip: Trip;
  header: ReactNode;
  onOpenTravelers: () => void;
}

export function EmptyBudget({ trip, header, onOpenTravelers }: EmptyBudgetProps): ReactNode {
  const { t } = useTranslation('budget');
  const navigation = useAppNavigation();
  const scanReceipt = useScanAction(trip);
  return (
    <ScrollContent>
      {header}
      <EmptyState
        icon={Wallet}
        title={t('empty.title')}
        message={t('empty.message', { homeCurrency: trip.data.homeCurrency })}
        action={{
          label: t('addExpense'),
          onPress: () => navigation.navigate('ExpenseEditor', { tripId: trip.id }),
        }}>
        <Row wraps justify="center">
          <PillButton
            variant="outlined"
            icon={ScanLine}
            label={t('scanReceipt')}
            onPress={scanReceipt}
          />
          <PillButton
            variant="outlined"
            icon={Users}
            label={t('travelers.title')}
            onPress={onOpenTravelers}
          />
        </Row>
      </EmptyState>
    </ScrollContent>
  );
}
