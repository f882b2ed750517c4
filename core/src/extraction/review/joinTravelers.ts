import type { CardTraveler } from '../../records/cardTraveler';
import { isSimilarName } from '../imports/merge/compareBookings';

type TravelerMatcher = (known: CardTraveler, incoming: CardTraveler, isFlight: boolean) => boolean;

/** From the strongest evidence to the weakest. Only on a flight does one name hold one ticket. */
const MATCHERS: TravelerMatcher[] = [
  (known, incoming) =>
    known.barcode !== null &&
    known.barcode.payload === incoming.barcode?.payload &&
    (!known.name || !incoming.name || isSimilarName(known.name, incoming.name)),
  (known, incoming, isFlight) =>
    isSimilarName(known.name, incoming.name) && (isFlight || !known.barcode || !incoming.barcode),
  (known, incoming) =>
    !(known.name && incoming.name) &&
    !(known.barcode && incoming.barcode) &&
    (!known.seat || !incoming.seat || known.seat === incoming.seat),
];

/** A known traveler gets the newer seat and ticket, and any other is added. */
export function joinTravelers(
  known: CardTraveler[],
  incoming: CardTraveler[],
  isFlight: boolean,
): CardTraveler[] {
  const matches = new Map<CardTraveler, CardTraveler>();
  let additions = incoming;
  for (const isMatch of MATCHERS) {
    additions = additions.filter(addition => {
      const match = known.find(
        traveler => !matches.has(traveler) && isMatch(traveler, addition, isFlight),
      );
      return !(match && matches.set(match, addition));
    });
  }
  const updated = known.map(traveler => {
    const { name, seat, barcode, ticketId } = matches.get(traveler) ?? traveler;
    const isReissued = barcode && barcode.payload !== traveler.barcode?.payload;
    return {
      ...traveler,
      name: traveler.name || name,
      seat: seat || traveler.seat,
      ...(isReissued ? { barcode, ticketId } : { ticketId: traveler.ticketId ?? ticketId }),
    };
  });
  return [...updated, ...additions];
}
