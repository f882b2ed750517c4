import { splitPlaceParts } from '../../cities/findCityMentions';
import type { PlaceSource, PlaceTextKind } from '../../cities/PlaceDirectory';
import {
  DAY_TRIP_KM,
  estimateDistanceKm,
  NEARBY_KM,
  rankPlaces,
  selectPlace,
  type PlaceCandidate,
  type PlaceContext,
  type PlaceDetails,
} from '../../cities/selectPlace';
import { isDateWithin } from '../../foundation/time/calendarDates';
import { getDatePart } from '../../foundation/time/localDateTimes';
import type { Stop } from '../../records/recordTypes';
import { sortStops } from '../../trips/stopOrder';
import { completeStopPlace } from '../../trips/stopPlaces';
import { getStartDate, type CardEndpoint } from '../cardTimes';
import type { ScheduleSource } from './cardChoices';

/** Where one end of a card is, and the stop that this counts as part of. */
export interface CardLocation extends PlaceDetails {
  stopId: string | null;
}

export interface StopLocation extends CardLocation {
  arrive: string;
  depart: string;
}

export type CardLocations = Record<CardEndpoint, CardLocation | null>;

/** A place this close to a stop in its country is that stop, and has its name and zone. */
const SAME_CITY_KM = 30;
/** A reading this strong supports the other end of its route, however far from the stops it is. */
const MIN_SUPPORTING_SCORE = 7;
const UNKNOWN_PLACE: PlaceDetails = {
  name: '',
  countryCode: null,
  timeZone: null,
  lat: null,
  lon: null,
};

/** Reads the places that cards name, in the light of the trip's stops and airports. */
export class TripGeography {
  /** In route order. */
  readonly stops: StopLocation[];
  private readonly airportVisits: { date: string | null; place: PlaceDetails }[];
  private readonly tripPlaces: PlaceDetails[];
  private readonly stopKeys: Map<StopLocation, string | undefined>;

  constructor(
    stops: Stop[],
    cards: ScheduleSource[],
    private readonly places: PlaceSource,
  ) {
    this.stops = sortStops(stops).map(({ id, data }) => ({
      ...completeStopPlace(data, stops, places),
      stopId: id,
      arrive: data.arrive,
      depart: data.depart,
    }));
    this.stopKeys = new Map(
      this.stops.map(stop => [stop, splitPlaceParts(stop.name)[0]?.join('')]),
    );
    this.airportVisits = cards.flatMap(card =>
      [card.originCode, card.destinationCode]
        .flatMap(code => this.listCandidates('code', code))
        .map(place => ({ date: getStartDate(card), place })),
    );
    this.tripPlaces = [...this.stops, ...new Set(this.airportVisits.map(({ place }) => place))];
  }

  listStopsOn(date: string | null): StopLocation[] {
    return this.stops.filter(({ arrive, depart }) => date && isDateWithin(date, arrive, depart));
  }

  /** The stop at which the day `date` ends. */
  findEveningStop(date: string): StopLocation | undefined {
    const stops = this.listStopsOn(date).reverse();
    return stops.find(({ depart }) => depart > date) ?? stops.find(({ arrive }) => arrive === date);
  }

  /** The ends that the card's own codes and names give. Each end helps to read the other. */
  locateRoute(card: ScheduleSource, reach: PlaceContext['reach']): CardLocations {
    const startDate = getStartDate(card);
    const start = { code: card.originCode, text: card.origin, date: startDate };
    const end = {
      code: card.destinationCode,
      text: card.destination,
      date: getDatePart(card.endAt) ?? startDate,
    };
    const locateEnd = (
      { code, text, date }: typeof start,
      otherEnd: typeof start,
    ): CardLocation | null => {
      const [airport] = this.listCandidates('code', code);
      if (airport) {
        return { ...airport, stopId: this.findStopAt(airport, date)?.stopId ?? null };
      }
      const [name, qualifier] = splitPlaceParts(text);
      const namedStop =
        name &&
        !qualifier &&
        this.findStopByName([name], [...this.listStopsOn(date), ...this.stops]);
      if (namedStop && namedStop.timeZone) {
        return namedStop;
      }
      const context = this.createContext(date, reach);
      const otherCandidates = this.listCandidates('name', otherEnd.text);
      const otherPlace = rankPlaces(otherCandidates, context)[0]?.place;
      if (
        otherPlace &&
        reach !== 'air' &&
        (otherPlace.score >= MIN_SUPPORTING_SCORE ||
          this.tripPlaces.length === 0 ||
          selectPlace(otherCandidates, context))
      ) {
        context.tripPlaces = [...context.tripPlaces, otherPlace];
      }
      const candidates = this.listCandidates('name', text);
      const place =
        selectPlace(candidates, context) ??
        selectPlace(candidates, this.createContext(date, reach));
      return place && this.attachStop(place, date);
    };
    return { start: locateEnd(start, end), end: locateEnd(end, start) };
  }

  /** Where the card's address and pin put it. */
  locateAddress(card: ScheduleSource): CardLocation | null {
    const date = getStartDate(card);
    const pin = card.lat === null ? null : { ...UNKNOWN_PLACE, lat: card.lat, lon: card.lon };
    for (const text of [card.address, card.localAddress].filter(Boolean)) {
      const context = this.createContext(date, 'local');
      const place = selectPlace(
        this.listCandidates('address', text).filter(
          candidate => !pin || estimateDistanceKm(candidate, pin) <= NEARBY_KM,
        ),
        pin ? { ...context, dayPlaces: [pin] } : context,
      );
      const location = place
        ? this.attachStop(place, date)
        : !pin && this.findStopByName(splitPlaceParts(text), this.listStopsOn(date));
      if (location) {
        return location;
      }
    }
    return (pin && this.findNearbyStop(pin, date)) ?? null;
  }

  /** `location` if it is in the zone that the user chose; otherwise somewhere else in that zone. */
  applyChosenZone(
    location: CardLocation | null,
    timeZone: string | null,
    date: string | null,
  ): CardLocation | null {
    if (!timeZone || location?.timeZone === timeZone) {
      return location;
    }
    const stops = this.listStopsOn(date).filter(stop => stop.timeZone === timeZone);
    return stops.at(-1) ?? { ...UNKNOWN_PLACE, timeZone, stopId: location?.stopId ?? null };
  }

  private attachStop(place: PlaceDetails, date: string | null): CardLocation {
    const stop = this.findStopAt(place, date);
    const isAtStop =
      stop?.timeZone &&
      (stop.countryCode ?? place.countryCode) === place.countryCode &&
      estimateDistanceKm(place, stop) <= SAME_CITY_KM;
    return isAtStop ? stop : { ...place, stopId: stop?.stopId ?? null };
  }

  /** The stop that `place` is in, else the one from which it is a day trip. */
  private findStopAt(place: PlaceDetails, date: string | null): StopLocation | undefined {
    const dayStops = this.listStopsOn(date);
    return (
      this.findNearbyStop(place, date) ??
      findNearestStop(place, dayStops, DAY_TRIP_KM) ??
      dayStops.find(({ arrive, depart }) => arrive !== date && depart !== date)
    );
  }

  private findNearbyStop(place: PlaceDetails, date: string | null): StopLocation | undefined {
    return (
      findNearestStop(place, this.listStopsOn(date), NEARBY_KM) ??
      findNearestStop(place, this.stops, NEARBY_KM)
    );
  }

  private findStopByName(parts: string[][], stops: StopLocation[]): StopLocation | undefined {
    return stops.find(stop => parts.some(words => words.join('') === this.stopKeys.get(stop)));
  }

  private createContext(date: string | null, reach: PlaceContext['reach']): PlaceContext {
    const airports = this.airportVisits.filter(visit => date && visit.date === date);
    return {
      reach,
      dayPlaces: [...this.listStopsOn(date), ...airports.map(({ place }) => place)],
      tripPlaces: this.tripPlaces,
    };
  }

  private listCandidates(kind: PlaceTextKind, text: string): PlaceCandidate[] {
    return text ? this.places.listCandidates(kind, text) : [];
  }
}

function findNearestStop(
  place: PlaceDetails,
  stops: StopLocation[],
  maxDistanceKm: number,
): StopLocation | undefined {
  const distancesKm = stops.map(stop => estimateDistanceKm(place, stop));
  const minDistanceKm = Math.min(...distancesKm);
  return minDistanceKm <= maxDistanceKm ? stops[distancesKm.indexOf(minDistanceKm)] : undefined;
}
