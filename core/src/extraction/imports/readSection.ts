import { readBoardingPass } from './barcodes/boardingPass';
import { extractTextBookings } from './merge/extractTextBookings';
import { mergeDuplicateLists, mergeReadings } from './merge/mergeBookingLists';
import { moveReferenceDate, type ReaderContext, type Section } from './model/BookingReader';
import type { FoundBooking } from './model/FoundBooking';

/** Structured data and boarding pass barcodes decide, and the text extractor fills the rest. */
export function readSection(section: Section, context: ReaderContext): FoundBooking[] {
  const { bookings = [], texts = [], barcodes = [] } = section;
  const flights = barcodes.flatMap(barcode => readBoardingPass(barcode, context.referenceDate));
  const [flightDate] = flights.flatMap(({ fields }) => fields.startDate?.value ?? []).sort();
  const textContext = moveReferenceDate(context, flightDate);
  const printedBookings = extractTextBookings(texts, textContext);
  // A barcode has no year, so a printed one is better than the nearest.
  for (const { startDate } of flights.map(({ fields }) => fields)) {
    const printedDates = printedBookings.flatMap(({ fields }) => fields.startDate?.value ?? []);
    if (startDate) {
      startDate.value =
        printedDates.find(date => date.slice(4) === startDate.value.slice(4)) ?? startDate.value;
    }
  }
  const merged = mergeReadings(
    mergeDuplicateLists([...bookings, ...flights].map(booking => [booking])),
    printedBookings,
  );
  return section.reviseBookings?.(merged, textContext) ?? merged;
}
