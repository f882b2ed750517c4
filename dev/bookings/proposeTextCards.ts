import { extractBookings } from '@stopfolio/core/extraction/bookings/extractBookings';
import type { ExtractionContext } from '@stopfolio/core/extraction/bookings/ExtractionContext';
import { proposeCard, type CardProposal } from '@stopfolio/core/extraction/bookings/proposeCards';

/** The text extractor's forms for `text`, without the readers around it. */
export function proposeTextCards(text: string, context: ExtractionContext): CardProposal[] {
  return extractBookings(text, context).map(booking => proposeCard(booking, context.airports));
}
