import { getReferenceDate } from '@stopfolio/core/extraction/bookings/proposeCards';
import { readBookingFiles } from '@stopfolio/core/extraction/imports/readBookingFiles';
import type { IncomingBooking } from '@stopfolio/core/extraction/review/BookingProposal';
import {
  createFallbackCard,
  storeOriginals,
} from '@stopfolio/core/extraction/review/storeOriginals';
import type { IncomingFile } from '@stopfolio/core/foundation/adapters/IncomingFile';
import { sortStops } from '@stopfolio/core/trips/stopOrder';
import { useTranslation } from 'react-i18next';
import { createImportOptions } from '../../services/createImportOptions';
import { useServices } from '../../services/useServices';
import { describeFileError } from '../media/fileErrorMessages';
import { useHasProAccess } from '../pro/useProAccess';

export interface BookingReading {
  bookings: IncomingBooking[];
  /** What the user should know about the files, in their words. */
  warnings: string[];
  /** Only Smart Paste can read them, and the user has no Pro. */
  isLocked: boolean;
}

/** Returns a function that reads files near the dates and stops of the open trip, and stores them. */
export function useBookingReader(
  tripId: string | null,
): (files: IncomingFile[]) => Promise<BookingReading> {
  const { t } = useTranslation(['bookings', 'cards']);
  const { store, adapters } = useServices();
  const allowsSmartPaste = useHasProAccess();
  return async files => {
    const trip = tripId ? await store.getRecord('trip', tripId) : null;
    const stops = trip ? sortStops(await store.listRecords('stop', trip.id)) : [];
    const options = createImportOptions(adapters);
    const { cards, filesWithoutBookings, problems, needsSmartPaste } = await readBookingFiles(
      files,
      {
        ...options,
        allowsSmartPaste,
        referenceDate: trip ? getReferenceDate(trip.data) : options.referenceDate,
        fallbackTimeZone: stops[0]?.data.timeZone ?? options.fallbackTimeZone,
        stopNames: stops.map(({ data }) => data.name),
        countryCode: stops[0]?.data.countryCode,
      },
    );
    const isLocked = needsSmartPaste && !allowsSmartPaste;
    const fallbackCards = filesWithoutBookings
      .filter(({ barcodes }) => !isLocked || barcodes.length > 0)
      .map(file => createFallbackCard(file, t('fallbackTitle')));
    return {
      bookings: await storeOriginals(adapters, [...cards, ...fallbackCards]),
      warnings: [
        ...problems.map(({ fileName, error }) => describeFileError({ name: fileName }, error)),
        ...(fallbackCards.length > 0 && !isLocked
          ? [t('notFound', { count: fallbackCards.length })]
          : []),
      ],
      isLocked,
    };
  };
}
