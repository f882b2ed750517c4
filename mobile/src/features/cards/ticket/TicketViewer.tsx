import { useFocusEffect } from '@react-navigation/native';
import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { listTickets } from '@stopfolio/core/tickets/listTickets';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useLayer } from '../../../hooks/useLayer';
import { useServices } from '../../../services/useServices';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { useCardFormatters } from '../useCardFormatters';
import { TicketPage } from './TicketPage';

export interface TicketViewerProps {
  card: CardData;
  /** Shown while the card has no ticket. */
  emptyState: ReactNode;
  onClose: () => void;
}

/** A card's tickets, one at a time. It is light in every theme, because scanners need that. */
export function TicketViewer({ card, emptyState, onClose }: TicketViewerProps): ReactNode {
  const { t } = useTranslation('cards');
  const { display } = useServices().adapters;
  const { formatDateTime } = useCardFormatters();
  const [ticketId, setTicketId] = useState<string>();
  useFocusEffect(useCallback(() => display.keepScreenBright(), [display]));

  const tickets = listTickets(card);
  const index = Math.max(
    0,
    tickets.findIndex(({ id }) => id === ticketId),
  );
  const ticket = tickets[index];
  const movePage = (step: number): void =>
    setTicketId(tickets.at((index + step) % tickets.length)?.id);
  useLayer({
    onClose,
    keyHandlers: { ArrowLeft: () => movePage(-1), ArrowRight: () => movePage(1) },
  });

  const footer = (
    <>
      {card.cancelled && <Notice tone="danger" message={t('cancellation.ticketNotice')} />}
      {tickets.length > 1 && (
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={t('ticket.previous')}
            onPress={() => movePage(-1)}
          />
          <Column fills>
            <AppText variant="code" align="center" aria-live="polite">
              {t('ticket.position', { number: index + 1, total: tickets.length })}
            </AppText>
          </Column>
          <IconButton icon={ChevronRight} label={t('ticket.next')} onPress={() => movePage(1)} />
        </Row>
      )}
      {ticket && !display.controlsBrightness && (
        <AppText variant="help" align="center">
          {t('ticket.brightnessHint')}
        </AppText>
      )}
    </>
  );
  return (
    <ThemeProvider preference="light">
      <Screen
        title={card.title}
        subtitle={joinCaptionParts(card.flightNumber, card.startAt && formatDateTime(card.startAt))}
        footer={footer}
        onClose={onClose}>
        {ticket ? (
          <TicketPage key={ticket.id} card={card} ticket={ticket} onSwipe={movePage} />
        ) : (
          emptyState
        )}
      </Screen>
    </ThemeProvider>
  );
}
