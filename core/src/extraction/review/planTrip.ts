import type { PlaceSource } from '../../cities/PlaceDirectory';
import type { DateRange } from '../../foundation/time/calendarDates';
import type { Stop, Trip } from '../../records/recordTypes';
import type { BookingProposal } from './BookingProposal';
import { getBookedRange, proposeStops, type StopProposal } from './proposeStops';

/** What the user decided in the review besides the cards. */
export interface ReviewChoices {
  /** Of a new trip; null until the user types one. */
  tripName: string | null;
  skippedStopKeys: string[];
}

export interface TripPlan extends DateRange {
  name: string;
  missingStops: StopProposal[];
}

/** The trip that `proposals` join or, without `trip`, the one that they make. */
export function planTrip(
  proposals: BookingProposal[],
  {
    trip,
    stops,
    places,
    today,
  }: { trip: Trip | null; stops: Stop[]; places: PlaceSource; today: string },
): TripPlan {
  const forms = proposals.filter(({ existing }) => !existing).map(({ form }) => form);
  const { startDate, endDate } = trip?.data ?? getBookedRange(forms, today);
  const missingStops = proposeStops(forms, stops, { startDate, endDate }, places);
  const name =
    trip?.data.name ?? missingStops[0]?.name ?? (forms[0]?.destination || forms[0]?.title);
  return { name: name ?? '', startDate, endDate, missingStops };
}
