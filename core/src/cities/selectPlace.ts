import { calculateDistanceKm, findCoordinates } from '../foundation/coordinates';

/** What is known about a stop, a city or an airport. */
export interface PlaceDetails {
  name: string;
  countryCode: string | null;
  timeZone: string | null;
  lat: number | null;
  lon: number | null;
}

export interface PlaceCandidate extends PlaceDetails {
  /** How well the text alone supports this reading, on the scale of `City.prominence`. */
  score: number;
  /** The text says more than this name: a station in the place, or another place altogether. */
  isPartial?: boolean;
}

export interface PlaceContext {
  /** How far from the known places the answer may lie. */
  reach: 'local' | 'ground' | 'air';
  /** Where the traveller is known to be that day. */
  dayPlaces: PlaceDetails[];
  tripPlaces: PlaceDetails[];
}

export const NEARBY_KM = 80;
export const DAY_TRIP_KM = 500;
const REGION_KM = { local: 300, ground: 1500, air: 1500 };
const BONUSES = {
  nearDayPlace: 5,
  nearTripPlace: 3,
  inRegionAndCountry: 2.5,
  inRegion: { local: 0.5, ground: 0.5, air: 1.5 },
  inCountry: { local: -1, ground: -2, air: 1.5 },
  elsewhere: { local: -3, ground: -4, air: 0 },
};
const MIN_SCORES = { local: 6.5, ground: 5.5, air: 4 };
/** The lead that the best reading needs over one in another zone. */
const MIN_MARGIN = 0.75;

/** The one reading that text and context support, or null: a wrong zone is worse than none. */
export function selectPlace(
  candidates: PlaceCandidate[],
  context: PlaceContext,
): PlaceCandidate | null {
  const [best, ...others] = rankPlaces(candidates, context);
  if (!best || best.score < MIN_SCORES[context.reach]) {
    return null;
  }
  const alternative = others.find(({ place }) => place.timeZone !== best.place.timeZone);
  return alternative && best.score - alternative.score < MIN_MARGIN ? null : best.place;
}

/** Best first, by the text's support and the context together. */
export function rankPlaces(
  candidates: PlaceCandidate[],
  context: PlaceContext,
): { place: PlaceCandidate; score: number }[] {
  return candidates
    .map(place => ({ place, score: place.score + getContextBonus(place, context) }))
    .sort((left, right) => right.score - left.score);
}

/** Without both positions: a typical distance for what the two places have in common. */
export function estimateDistanceKm(left: PlaceDetails, right: PlaceDetails): number {
  const from = findCoordinates(left);
  const to = findCoordinates(right);
  if (from && to) {
    return calculateDistanceKm(from, to);
  }
  if (left.timeZone && left.timeZone === right.timeZone) {
    return DAY_TRIP_KM / 3;
  }
  const isSameCountry = left.countryCode !== null && left.countryCode === right.countryCode;
  return isSameCountry || !left.timeZone || !right.timeZone ? DAY_TRIP_KM : DAY_TRIP_KM * 4;
}

function getContextBonus(
  place: PlaceCandidate,
  { reach, dayPlaces, tripPlaces }: PlaceContext,
): number {
  const isKnown = ({ lat, timeZone }: PlaceDetails): boolean => lat !== null || timeZone !== null;
  const getDistanceKm = (places: PlaceDetails[]): number =>
    Math.min(...places.map(other => estimateDistanceKm(place, other)));
  if (getDistanceKm(dayPlaces) <= NEARBY_KM) {
    return BONUSES.nearDayPlace;
  }
  const knownPlaces = [...dayPlaces, ...tripPlaces].filter(isKnown);
  const distanceKm = getDistanceKm(knownPlaces);
  const isInCountry = knownPlaces.some(({ countryCode }) => countryCode === place.countryCode);
  if (distanceKm <= NEARBY_KM) {
    return BONUSES.nearTripPlace;
  }
  if (distanceKm <= REGION_KM[reach] || knownPlaces.length === 0) {
    return isInCountry ? BONUSES.inRegionAndCountry : BONUSES.inRegion[reach];
  }
  return BONUSES[isInCountry ? 'inCountry' : 'elsewhere'][reach];
}
