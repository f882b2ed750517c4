import { distance as getEditDistance } from 'fastest-levenshtein';
import type { PlaceSource } from '../cities/PlaceDirectory';
import {
  estimateDistanceKm,
  NEARBY_KM,
  selectPlace,
  type PlaceDetails,
} from '../cities/selectPlace';
import { findUniqueTimeZone } from '../foundation/regions/regions';
import { splitSearchWords } from '../foundation/text/splitSearchWords';
import type { Stop } from '../records/recordTypes';

const NO_DETAILS = { countryCode: null, timeZone: null, lat: null, lon: null };
/** A city of the table that lies this close to a stop's position is the stop's own. */
const SAME_PLACE_KM = 10;

/** Fills in what `stop` lacks from its name, where that agrees with what it has. */
export function completeStopPlace(
  { name, countryCode, timeZone, lat, lon }: PlaceDetails,
  tripStops: Stop[],
  places: PlaceSource,
): PlaceDetails {
  const stop = { name, countryCode, timeZone, lat, lon };
  if (timeZone && lat !== null) {
    return stop;
  }
  const candidates = places
    .listCandidates('name', name)
    .filter(
      place =>
        !place.isPartial &&
        (countryCode ?? place.countryCode) === place.countryCode &&
        (!timeZone || [place.timeZone, findUniqueTimeZone(countryCode)].includes(timeZone)) &&
        (lat === null || estimateDistanceKm(stop, place) <= NEARBY_KM),
    );
  const place =
    selectPlace(candidates, {
      reach: 'air',
      dayPlaces: [],
      tripPlaces: tripStops.map(({ data }) => data),
    }) ?? NO_DETAILS;
  return {
    name,
    countryCode: countryCode ?? place.countryCode,
    timeZone: timeZone ?? place.timeZone ?? findUniqueTimeZone(countryCode),
    lat: lat ?? place.lat,
    lon: lon ?? place.lon,
  };
}

/**
 * The details for `name`, typed over those of `stop`. They survive a correction or an addition to
 * the name; any other name has its own details or none.
 */
export function renameStopPlace(
  stop: PlaceDetails,
  name: string,
  otherStops: Stop[],
  places: PlaceSource,
): PlaceDetails {
  const ownDetails = completeStopPlace({ ...NO_DETAILS, name }, otherStops, places);
  const oldWords = splitSearchWords(stop.name);
  const newWords = splitSearchWords(name);
  const isVariant =
    oldWords.every(word => newWords.includes(word)) ||
    newWords.every(word => oldWords.includes(word)) ||
    getEditDistance(oldWords.join(''), newWords.join('')) <= 1;
  const isSamePlace =
    oldWords.length === 0 ||
    oldWords.join('') === newWords.join('') ||
    (isVariant && ownDetails.lat === null) ||
    places
      .listCandidates('name', name)
      .some(place => estimateDistanceKm(stop, place) <= SAME_PLACE_KM);
  return isSamePlace ? completeStopPlace({ ...stop, name }, otherStops, places) : ownDetails;
}

/** The details of the place of the stop's name in another country. */
export function changeStopCountry(
  { name }: PlaceDetails,
  countryCode: string,
  otherStops: Stop[],
  places: PlaceSource,
): PlaceDetails {
  return completeStopPlace({ ...NO_DETAILS, name, countryCode }, otherStops, places);
}
