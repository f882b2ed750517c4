import type { CardData } from '../../cards/cardTimes';
import type { CardTraveler } from '../../records/cardTraveler';
import { isSameValue, isSimilarName } from '../imports/merge/compareBookings';
import type { TicketBarcode } from '../imports/readTicketBarcodes';
import { joinTravelers } from './joinTravelers';

/** The travelers of `card`, with the barcodes that were read from its attachments. */
export function addAttachedBarcodes(
  card: CardData,
  tickets: { mediaId: string; barcodes: TicketBarcode[] }[],
): CardTraveler[] {
  const isOwnLeg = ({ originCode, flightNumber }: TicketBarcode['legs'][number]): boolean =>
    card.originCode
      ? originCode === card.originCode
      : !card.flightNumber ||
        isSameValue(
          'flightNumber',
          { value: flightNumber, confidence: 1 },
          { value: card.flightNumber, confidence: 1 },
        );
  const holders = tickets.flatMap(({ mediaId, barcodes }) =>
    barcodes
      .filter(({ legs }) => legs.length === 0 || legs.some(isOwnLeg))
      .map(({ barcode, name, legs }, index) => ({
        id: index === 0 ? mediaId : `${mediaId}/${index}`,
        name,
        seat: legs.find(isOwnLeg)?.seat ?? '',
        ticketId: mediaId,
        barcode,
      })),
  );
  const travelers = card.travelers.map(traveler => {
    const index = traveler.barcode
      ? -1
      : holders.findIndex(({ ticketId, name }) => ticketId === traveler.ticketId && !name);
    return index < 0
      ? traveler
      : { ...traveler, barcode: holders.splice(index, 1)[0]?.barcode ?? null };
  });
  // An attachment may hold a pass that has since been reissued.
  const hasPass = ({ name }: CardTraveler): boolean =>
    travelers.some(other => other.barcode && isSimilarName(other.name, name));
  return joinTravelers(
    travelers,
    holders.filter(holder => !hasPass(holder)),
    false,
  );
}
