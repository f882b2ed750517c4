import type { CardData } from '../cards/cardTimes';
import { findOriginalFormat, isImageAttachment, type Attachment } from '../records/attachment';
import type { Barcode, CardTraveler } from '../records/cardTraveler';

/** One page of "Show ticket". It has a barcode, an attachment or both. */
export interface Ticket {
  id: string;
  /** Several when they share one attachment, and none when it is nobody's in particular. */
  travelers: CardTraveler[];
  barcode: Barcode | null;
  attachment: Attachment | null;
}

/** A place's photos are rarely a ticket, and its confirmation is called a booking. */
export function isPlaceBooking({ type }: Pick<CardData, 'type'>): boolean {
  return type === 'hotel' || type === 'restaurant';
}

/** Each traveler's ticket, then the other attachments unless every traveler has one. */
export function listTickets(card: CardData): Ticket[] {
  const { travelers, attachments } = card;
  const ticketsById = new Map<string, Ticket>();
  for (const traveler of travelers) {
    const { barcode, ticketId } = traveler;
    const attachment = attachments.find(({ mediaId }) => mediaId === ticketId) ?? null;
    const id = barcode ? traveler.id : attachment?.mediaId;
    if (id) {
      const otherTravelers = ticketsById.get(id)?.travelers ?? [];
      ticketsById.set(id, { id, travelers: [...otherTravelers, traveler], barcode, attachment });
    }
  }
  const tickets = [...ticketsById.values()];
  const holderCount = tickets.flatMap(ticket => ticket.travelers).length;
  if (card.type === 'contact' || (holderCount > 0 && holderCount === travelers.length)) {
    return tickets;
  }
  const otherTickets = attachments
    .filter(attachment => !tickets.some(ticket => ticket.attachment === attachment))
    .filter(attachment => !findOriginalFormat(attachment))
    .filter(attachment => !(isPlaceBooking(card) && isImageAttachment(attachment)))
    .map(attachment => ({ id: attachment.mediaId, travelers: [], barcode: null, attachment }));
  return [...tickets, ...otherTickets];
}

/** Every seat of a booking, as one line. */
export function joinSeats({ seat, travelers }: Pick<CardData, 'seat' | 'travelers'>): string {
  const seats = [...new Set([seat, ...travelers.map(traveler => traveler.seat)])].filter(Boolean);
  return seats.join(seats.some(text => text.includes(',')) ? '; ' : ', ');
}
