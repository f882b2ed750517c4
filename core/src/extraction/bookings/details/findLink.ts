import { LIMITS } from '../../../foundation/limits';
import { foldText } from '../../printed/foldText';
import type { FieldValue } from '../Booking';
import { splitLines } from '../text/normalizeBookingText';
import { findConcept } from '../vocabulary/findConcept';

const URL_PATTERN = /https?:\/\/[^\s<>"\])]*[^\s<>"\]).,;]/gi;
const MAX_CAPTION_LENGTH = 60;
const BOOKING_CONCEPTS = new Set(['booking', 'itinerary', 'ticket', 'order', 'journey', 'checkIn']);
const OTHER_CONCEPTS = new Set([
  'company',
  'promotion',
  'support',
  'review',
  'baggage',
  'thanks',
  'cancellation',
]);

/** The first address whose caption speaks of the booking, such as "Manage your booking". */
export function findLink(text: string): FieldValue | undefined {
  const content = splitLines(text)
    .filter(line => line.trim())
    .join('\n');
  for (const { 0: url, index } of content.matchAll(URL_PATTERN)) {
    const caption = content
      .slice(Math.max(0, index - MAX_CAPTION_LENGTH), index)
      .replace(/[\s<([>]+$/, '')
      .split(/[\n\t>]/)
      .at(-1);
    const concepts = foldText(caption ?? '')
      .split(/[^a-z-]+/)
      .map(word => findConcept(word) ?? '');
    const isBookingLink =
      concepts.some(concept => BOOKING_CONCEPTS.has(concept)) &&
      !concepts.some(concept => OTHER_CONCEPTS.has(concept));
    if (isBookingLink && url.length <= LIMITS.shortTextLength) {
      return { value: url, confidence: 1 };
    }
  }
  return undefined;
}
