import type { Card, Stop, Trip } from '../records/recordTypes';
import { TIME_ZONES } from '../foundation/regions/regions';
import type { RecordStore } from '../storage/RecordStore';
import { getToday, isDateWithin } from '../foundation/time/calendarDates';
import { compareCards } from '../timeline/cardEvents';
import { getTripProgress, sortTrips } from '../records/tripProgress';
import { sortStops } from '../trips/stopOrder';

export interface EmergencyContext {
  /** The likeliest current country first, then the trip's other countries in route order. */
  countryCodes: string[];
  contactCards: Card[];
}

/**
 * Uses the trips in progress and the open trip; with neither, the next trip. Never rejects, so that
 * an unreadable trip cannot hide the medical details: the device's time zone then gives the country.
 */
export function loadEmergencyContext(
  store: RecordStore,
  openTripId?: string,
): Promise<EmergencyContext> {
  const today = getToday(store.clock);
  return readTripContext(store, today, openTripId).catch(() => ({
    countryCodes: rankCountries([], today, store.clock.getTimeZone()),
    contactCards: [],
  }));
}

async function readTripContext(
  store: RecordStore,
  today: string,
  openTripId?: string,
): Promise<EmergencyContext> {
  const trips = selectTrips(sortTrips(await store.listRecords('trip'), today), today, openTripId);
  const [stopLists, cardLists] = await Promise.all([
    Promise.all(trips.map(async trip => sortStops(await store.listRecords('stop', trip.id)))),
    Promise.all(trips.map(trip => store.listRecords('card', trip.id))),
  ]);
  return {
    countryCodes: rankCountries(stopLists.flat(), today, store.clock.getTimeZone()),
    contactCards: cardLists
      .flat()
      .filter(card => card.data.type === 'contact')
      .sort(compareCards),
  };
}

function selectTrips(sortedTrips: Trip[], today: string, openTripId?: string): Trip[] {
  const getPhase = (trip: Trip): string => getTripProgress(trip.data, today).phase;
  const trips = sortedTrips.filter(trip => getPhase(trip) === 'current' || trip.id === openTripId);
  return trips.length > 0
    ? trips
    : sortedTrips.filter(trip => getPhase(trip) === 'upcoming').slice(0, 1);
}

/**
 * Today's stop decides. The device's time zone, which follows the mobile network, decides between
 * the two stops of a travel day and stands in when no stop covers today.
 */
function rankCountries(stops: Stop[], today: string, deviceTimeZone: string): string[] {
  const deviceCountryCode =
    stops.find(({ data }) => data.timeZone === deviceTimeZone)?.data.countryCode ??
    TIME_ZONES.find(zone => zone.id === deviceTimeZone)?.countryCode;
  const todayCountryCodes = stops
    .filter(({ data }) => isDateWithin(today, data.arrive, data.depart))
    .map(({ data }) => data.countryCode)
    .reverse();
  const countryCodes = [
    ...todayCountryCodes.filter(code => code === deviceCountryCode),
    ...todayCountryCodes,
    deviceCountryCode,
    ...stops.map(({ data }) => data.countryCode),
  ];
  return [...new Set(countryCodes)].filter(code => typeof code === 'string');
}
