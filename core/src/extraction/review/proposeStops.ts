import type { CardForm } from '../../cards/cardForm';
import { isJourney } from '../../cards/cardTimes';
import type { PlaceSource, PlaceTextKind } from '../../cities/PlaceDirectory';
import {
  estimateDistanceKm,
  NEARBY_KM,
  selectPlace,
  type PlaceDetails,
} from '../../cities/selectPlace';
import type { DateRange } from '../../foundation/time/calendarDates';
import type { Stop } from '../../records/recordTypes';
import { compareStopDates } from '../../trips/stopOrder';

export interface StopProposal extends PlaceDetails {
  arrive: string;
  depart: string;
}

export function getStopKey({ name, arrive }: StopProposal): string {
  return `${name}/${arrive}`;
}

/** From the first to the last date of `forms`; `today` when none has one. */
export function getBookedRange(forms: CardForm[], today: string): DateRange {
  const dates = forms
    .flatMap(({ startDate, endDate }) => [startDate ?? [], endDate ?? []].flat())
    .sort();
  return { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today };
}

/** The places where `forms` have the traveler stay on nights that no stop covers. */
export function proposeStops(
  forms: CardForm[],
  stops: Stop[],
  range: DateRange,
  places: PlaceSource,
): StopProposal[] {
  const bookings = forms
    .filter(form => form.startDate && !form.cancelled)
    .sort((left, right) =>
      `${left.startDate}${left.startTime}`.localeCompare(`${right.startDate}${right.startTime}`),
    );
  const tripPlaces: PlaceDetails[] = stops.map(({ data }) => data);
  const findPlace = (kind: PlaceTextKind, text: string): PlaceDetails | null =>
    text
      ? selectPlace(places.listCandidates(kind, text), { reach: 'air', dayPlaces: [], tripPlaces })
      : null;
  const legs = bookings.filter(isJourney).map(form => ({
    form,
    origin: findPlace('code', form.originCode) ?? findPlace('name', form.origin),
    destination: findPlace('code', form.destinationCode) ?? findPlace('name', form.destination),
  }));
  const home = legs[0]?.origin;
  const visits = [
    ...bookings
      .filter(({ type }) => type === 'hotel')
      .map(form => ({
        place: findPlace('address', form.address),
        arrive: form.startDate,
        depart: form.endDate,
      })),
    ...legs.map(({ form, destination }, index) => ({
      place:
        destination && !(home && estimateDistanceKm(home, destination) <= NEARBY_KM)
          ? destination
          : null,
      arrive: form.endDate ?? form.startDate,
      depart: legs[index + 1]?.form.startDate ?? range.endDate,
    })),
  ];

  const proposals: StopProposal[] = [];
  for (const { place, arrive, depart } of visits) {
    if (
      place &&
      arrive &&
      depart &&
      arrive < depart &&
      arrive >= range.startDate &&
      depart <= range.endDate
    ) {
      const { name, countryCode, timeZone, lat, lon } = place;
      const isCovered = [...stops.map(({ data }) => data), ...proposals].some(
        stop => stop.arrive < depart && arrive < stop.depart,
      );
      const previous = proposals.find(stop => stop.name === name && stop.depart === arrive);
      if (!isCovered && previous) {
        previous.depart = depart;
      } else if (!isCovered) {
        proposals.push({ name, countryCode, timeZone, lat, lon, arrive, depart });
      }
    }
  }
  return proposals.sort(compareStopDates);
}
