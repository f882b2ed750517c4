import { strToU8 } from 'fflate';
import { v4 as createUuid } from 'uuid';
import { createCardForm } from '../../cards/cardForm';
import { LIMITS } from '../../foundation/limits';
import {
  importImage,
  storeFile,
  storePdf,
  type MediaDependencies,
} from '../../media/importAttachment';
import { ORIGINAL_MIME_TYPES, type Attachment } from '../../records/attachment';
import type { ImportedCard } from '../imports/createImportedCards';
import type { OriginalFile } from '../imports/model/FoundBooking';
import type { BookingImport } from '../imports/readBookingFiles';
import { READERS } from '../imports/readers';
import type { IncomingBooking } from './BookingProposal';

/** Stores each original once, and attaches it to the bookings that it holds. */
export async function storeOriginals(
  dependencies: MediaDependencies,
  cards: ImportedCard[],
): Promise<IncomingBooking[]> {
  const attachments = new Map<OriginalFile | undefined, Attachment>();
  for (const original of new Set(
    cards.flatMap(({ originals, ticketsByTravelerId }) => [
      ...originals,
      ...ticketsByTravelerId.values(),
    ]),
  )) {
    attachments.set(original, {
      ...(await storeOriginal(dependencies, original)),
      isBooking: true,
    });
  }
  return cards.map(({ form, originals, ticketsByTravelerId, ...card }) => ({
    ...card,
    form: {
      ...form,
      attachments: [...new Set([...originals, ...ticketsByTravelerId.values()])].flatMap(
        original => attachments.get(original) ?? [],
      ),
      travelers: form.travelers.map(traveler => ({
        ...traveler,
        ticketId: attachments.get(ticketsByTravelerId.get(traveler.id))?.mediaId ?? null,
      })),
    },
  }));
}

async function storeOriginal(
  dependencies: MediaDependencies,
  { format, name, bytes, text }: OriginalFile,
): Promise<Attachment> {
  if (format === 'image' || format === 'pdf') {
    return (format === 'image' ? importImage : storePdf)(dependencies, bytes, name);
  }
  const keepsBytes = format === 'mail' || format === 'calendar' || format === 'pass';
  return {
    ...(await storeFile(dependencies.mediaFiles, keepsBytes ? bytes : strToU8(text), name)),
    mimeType: ORIGINAL_MIME_TYPES[keepsBytes ? format : 'text'],
    width: null,
    height: null,
    thumbnailId: null,
  };
}

/** A card that keeps a file in which no booking was found, for the user to fill in. */
export function createFallbackCard(
  { original, barcodes }: BookingImport['filesWithoutBookings'][number],
  title: string,
): ImportedCard {
  const travelers = barcodes.map(barcode => ({
    id: createUuid(),
    name: '',
    seat: '',
    ticketId: null,
    barcode,
  }));
  const notes = READERS[original.format].isTicket
    ? ''
    : original.text.slice(0, LIMITS.longTextLength);
  return {
    form: createCardForm(
      { type: 'other', title: original.name.replace(/\.\w+$/, '') || title, notes, travelers },
      [],
    ),
    uncertainFields: [],
    status: 'confirmed',
    originals: original.format === 'text' && notes === original.text ? [] : [original],
    ticketsByTravelerId: new Map(travelers.map(({ id }) => [id, original])),
  };
}
