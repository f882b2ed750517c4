import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/PillButton';
import { useAppNavigation } from '../../routes/useAppNavigation';

export function AddBookingButton(): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  return (
    <PillButton
      variant="text"
      icon={TicketPlus}
      label={t('addBooking')}
      onPress={() => navigation.navigate('AddBooking', {})}
    />
  );
}
