import { splitSearchWords } from '../../../foundation/text/splitSearchWords';
import type { BookingKind } from '../../bookings/Booking';
import { findConcept, splitCompound } from '../../bookings/vocabulary/findConcept';

const MAX_TEXT_LENGTH = 3000;

/** The first concept of a kind names it; the others only suggest it. */
const KIND_CONCEPTS: Record<BookingKind, string[]> = {
  flight: ['flight', 'airline'],
  train: ['train', 'carriage', 'platform', 'station'],
  bus: ['bus', 'coach'],
  ferry: ['ferry', 'port'],
  car: ['rental', 'car', 'pickUp', 'dropOff'],
  restaurant: ['restaurant', 'table', 'meal'],
  hotel: ['lodging', 'property', 'stay', 'room', 'checkIn', 'checkOut'],
  event: ['event', 'venue', 'row'],
};

/** The words of a label, or of a key such as `departureGate2`. */
export function splitLabelWords(text: string): string[] {
  const spacedText = text.slice(0, MAX_TEXT_LENGTH).replace(/([a-z])(?=[A-Z\d])/g, '$1 ');
  return splitSearchWords(spacedText).flatMap(word => splitCompound(word));
}

/** The language-independent meanings of the words, and of pairs such as "check in". */
export function listConcepts(text: string): Set<string> {
  const words = splitLabelWords(text);
  const pairs = words.flatMap((word, index) =>
    /^(?:check|pick|drop)$/.test(word) ? [word + (words[index + 1] ?? '')] : [],
  );
  return new Set([...words, ...pairs].flatMap(word => findConcept(word) ?? []));
}

/** The kind that a few words, such as a title or a pass's labels, speak of most. */
export function findKind(
  text: string,
  kinds = Object.keys(KIND_CONCEPTS) as BookingKind[],
): BookingKind | undefined {
  const concepts = listConcepts(text);
  const scores = kinds.map(kind =>
    KIND_CONCEPTS[kind].reduce(
      (sum, concept, index) => sum + (concepts.has(concept) ? (index === 0 ? 2 : 1) : 0),
      0,
    ),
  );
  return kinds[scores.indexOf(Math.max(1, ...scores))];
}
