import type { CardData } from '@stopfolio/core/cards/cardTimes';
import { joinCaptionParts } from '@stopfolio/core/foundation/text/joinCaptionParts';
import { isImageAttachment, type Attachment } from '@stopfolio/core/records/attachment';
import { joinSeats, type Ticket } from '@stopfolio/core/tickets/listTickets';
import { skipToken, useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { FittedText } from '../../../components/FittedText';
import { createLazyComponent } from '../../../components/LazyComponent';
import { MeasuredView } from '../../../components/MeasuredView';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { PillButton } from '../../../components/PillButton';
import { sizes, spacing } from '../../../theme/tokens';
import { PdfContent } from '../../media/PdfContent';
import { BarcodeView } from './BarcodeView';
import { BoardingCells } from './BoardingCells';
import { useSwipeHandlers } from './useSwipeHandlers';

const ZoomGallery = createLazyComponent(
  async () => (await import('../../media/ZoomGallery')).ZoomGallery,
);

export interface TicketPageProps {
  card: CardData;
  ticket: Ticket;
  /** Called with 1 or −1 after a sideways swipe on the barcode. */
  onSwipe: (step: number) => void;
}

/** One ticket: its barcode, or where there is none that can be drawn, its attachment. */
export function TicketPage({ card, ticket, onSwipe }: TicketPageProps): ReactNode {
  const { t } = useTranslation('cards');
  const [prefersAttachment, setPrefersAttachment] = useState(false);
  const swipeHandlers = useSwipeHandlers(onSwipe);
  const { travelers, barcode, attachment } = ticket;
  const { data: image, isError } = useQuery({
    queryKey: ['barcodeImage', barcode],
    queryFn: barcode
      ? async () => (await import('@stopfolio/core/tickets/renderBarcode')).renderBarcode(barcode)
      : skipToken,
    staleTime: Infinity,
    retry: false,
  });
  const names = travelers.flatMap(({ name }) => name || []).join(', ');
  const holderDetails = (
    <>
      {names ? (
        <FittedText variant="heading" align="center" role="heading" aria-level={2}>
          {names}
        </FittedText>
      ) : null}
      <BoardingCells
        card={
          travelers.some(({ seat }) => seat)
            ? { ...card, seat: '', travelers }
            : { ...card, travelers }
        }
      />
    </>
  );
  const switchButton = attachment && image && (
    <PillButton
      variant="text"
      icon={prefersAttachment ? QrCode : FileText}
      label={t(prefersAttachment ? 'ticket.showBarcode' : 'ticket.showOriginal')}
      onPress={() => setPrefersAttachment(!prefersAttachment)}
    />
  );

  if (attachment && (prefersAttachment || !barcode || isError)) {
    return (
      <Column fills gap="sm">
        {names ? (
          <AppText
            variant="section"
            align="center"
            role="heading"
            aria-level={2}
            style={styles.names}>
            {joinCaptionParts(names, joinSeats({ seat: '', travelers }))}
          </AppText>
        ) : null}
        <AttachmentView attachment={attachment} />
        {switchButton}
      </Column>
    );
  }
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Panel style={styles.panel} {...swipeHandlers}>
        {holderDetails}
        <Column fills style={styles.barcode}>
          {image && <BarcodeView image={image} />}
          {isError && <Notice tone="warning" message={t('ticket.damagedBarcode')} />}
        </Column>
        {card.confirmation ? (
          <AppText variant="code" align="center">
            {card.confirmation}
          </AppText>
        ) : null}
        {switchButton}
      </Panel>
    </ScrollView>
  );
}

function AttachmentView({ attachment }: { attachment: Attachment }): ReactNode {
  return isImageAttachment(attachment) ? (
    <MeasuredView>
      {size => <ZoomGallery images={[attachment]} index={0} size={size} onIndexChange={() => {}} />}
    </MeasuredView>
  ) : (
    <PdfContent mediaId={attachment.mediaId} />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  panel: { flexGrow: 1, userSelect: 'none' },
  names: { flexShrink: 0, paddingHorizontal: spacing.screen },
  // The symbol has its own quiet zone, and a wide one needs every pixel.
  barcode: { marginHorizontal: -spacing.md, minHeight: sizes.minBarcodeHeight },
});
