import type { Card } from '@stopfolio/core/records/recordTypes';
import { isPlaceBooking, listTickets } from '@stopfolio/core/tickets/listTickets';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { useAppNavigation } from '../../../routes/useAppNavigation';

export interface ShowTicketButtonProps {
  card: Card;
  /** For a row among others: an icon whose label names the card. */
  isCompact?: boolean;
  /** Rendered when the card has no ticket. */
  fallback?: ReactNode;
}

export function ShowTicketButton({ card, isCompact, fallback }: ShowTicketButtonProps): ReactNode {
  const { t } = useTranslation('cards');
  const navigation = useAppNavigation();
  if (listTickets(card.data).length === 0) {
    return fallback;
  }
  const label = t(isPlaceBooking(card.data) ? 'ticket.showBooking' : 'ticket.show');
  const openTicket = (): void => navigation.navigate('Ticket', { cardId: card.id });
  return isCompact ? (
    <IconButton
      icon={QrCode}
      tone="accent"
      label={t('ticket.showFor', { label, title: card.data.title })}
      onPress={openTicket}
    />
  ) : (
    <PillButton icon={QrCode} label={label} onPress={openTicket} />
  );
}
