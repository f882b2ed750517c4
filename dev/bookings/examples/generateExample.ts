import type { AirportDirectory } from '@stopfolio/core/airports/AirportDirectory';
import type { BookingKind } from '@stopfolio/core/extraction/bookings/Booking';
import { normalizeBookingText } from '@stopfolio/core/extraction/bookings/text/normalizeBookingText';
import type { Random } from '../training/Random';
import { extractAnnotations, type Annotation } from './annotations';
import { Scenario } from './Scenario';
import { TemplateExpander } from './TemplateExpander';

export interface Example {
  kind: BookingKind | 'none';
  /** Normalized. */
  text: string;
  referenceDate: string;
  annotations: Annotation[];
}

const KINDS = [
  'hotel',
  'hotel',
  'hotel',
  'flight',
  'flight',
  'flight',
  'flight',
  'train',
  'train',
  'bus',
  'ferry',
  'car',
  'restaurant',
  'restaurant',
  'event',
  'none',
  'none',
  'none',
] as const;
/** Indexes into the rules' translations: English, German, French, Spanish, Italian, Portuguese, Dutch. */
const LANGUAGE_INDEXES = [0, 0, 0, 0, 0, 1, 2, 3, 4, 5, 6];

/** Invents a booking and writes its confirmation in a random language, layout and wording. */
export function generateExample(random: Random, airports: AirportDirectory): Example {
  const kind = random.drawItem(KINDS);
  const scenario = new Scenario(random, airports, kind, random.drawItem(LANGUAGE_INDEXES));
  let markedText = new TemplateExpander(random, scenario).expandTemplate(`{${kind}Message}`);
  if (random.drawBoolean(0.15)) {
    markedText = markedText.replace(/(.{60,75}) /g, '$1\n');
  } else if (random.drawBoolean(0.08)) {
    markedText = markedText.replaceAll('\n', random.drawItem(' \t'));
  }
  return {
    kind,
    referenceDate: scenario.referenceDate,
    ...extractAnnotations(normalizeBookingText(markedText)),
  };
}
