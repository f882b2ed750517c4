import { LIMITS } from '../../../foundation/limits';
import type { TransportMode } from '../../../records/cardDeclaration';
import type { Barcode } from '../../../records/cardTraveler';
import type {
  Booking,
  BookingField,
  BookingFields,
  BookingKind,
  BookingTraveler,
} from '../../bookings/Booking';

export type BookingFormat =
  'text' | 'html' | 'mail' | 'pdf' | 'image' | 'pass' | 'passBundle' | 'calendar';

export interface SourceFile {
  name: string;
  bytes: Uint8Array;
}

/** A chosen file, or a file inside one. */
export interface OriginalFile extends SourceFile {
  format: BookingFormat;
  /** Its content as plain text, which is safe to show. */
  text: string;
}

export interface FoundTraveler extends BookingTraveler {
  barcode: Barcode | null;
  ticket: OriginalFile | null;
}

export interface FoundBooking extends Booking {
  travelers: FoundTraveler[];
  /** It comes from data meant for programs, and not only from printed text. */
  isStructured: boolean;
  originals: OriginalFile[];
  /** For a mode that has no `BookingKind`. */
  transportMode?: TransportMode;
}

/** Of two values for one field, the more confident is kept. */
export const CONFIDENCE = {
  /** The format defines the value's meaning. */
  stated: 1,
  /** Its label gives its meaning. */
  labelled: 0.97,
  /** The upper bound for the text extractor. */
  printed: 0.95,
  inferred: 0.7,
  doubtful: 0.5,
} as const;

function cleanValue(text: string): string {
  return text.replace(/\s+/g, ' ').trim().slice(0, LIMITS.shortTextLength);
}

/** Leaves out empty values. */
export function createFields(
  values: Partial<Record<BookingField, string | null>>,
  confidence: number = CONFIDENCE.stated,
): BookingFields {
  return Object.fromEntries(
    Object.entries(values).flatMap(([field, text]) => {
      const value = cleanValue(text ?? '');
      return value ? [[field, { value, confidence }]] : [];
    }),
  );
}

export function limitConfidence(fields: BookingFields, maxConfidence: number): BookingFields {
  return Object.fromEntries(
    Object.entries(fields).flatMap(([field, value]) =>
      value ? [[field, { ...value, confidence: Math.min(value.confidence, maxConfidence) }]] : [],
    ),
  );
}

/** An empty list when nothing is known about the traveler. */
export function createTravelers({
  name = '',
  seat = '',
  barcode = null,
}: Partial<FoundTraveler>): FoundTraveler[] {
  return name || seat || barcode
    ? [{ name: cleanValue(name), seat: cleanValue(seat), barcode, ticket: null }]
    : [];
}

export function createStructuredBooking(
  kind: BookingKind,
  fields: BookingFields,
  details: Partial<FoundBooking> = {},
): FoundBooking {
  return {
    kind,
    fields,
    status: 'confirmed',
    travelers: [],
    isStructured: true,
    originals: [],
    ...details,
  };
}
