import { scoreMatch } from '../../../cities/CityDirectory';
import type { Coordinates } from '../../../foundation/coordinates';
import { COUNTRIES, findUniqueTimeZone } from '../../../foundation/regions/regions';
import { splitSearchWords } from '../../../foundation/text/splitSearchWords';
import { getInstantMs } from '../../../foundation/time/localDateTimes';
import type { ReaderContext } from '../model/BookingReader';

export interface Place {
  airportCode?: string;
  coordinates?: Coordinates;
  /** Addresses and names, the most telling first. */
  texts: (string | undefined)[];
}

const MAX_WORD_COUNT = 30;
const MAX_NAME_WORD_COUNT = 3;
/** Added for a country or a state that the text names too. */
const QUALIFIER_SCORE = 4;
/** Below it, a town's name within a longer text is more likely an ordinary word. */
const MIN_CITY_SCORE = 6;

export function createCoordinates(lat: unknown, lon: unknown): Coordinates | undefined {
  return Number(lat) && Number(lon) ? { lat: Number(lat), lon: Number(lon) } : undefined;
}

/** True for the IANA name of a region's zone. */
export function isRegionalTimeZone(name: string): boolean {
  return (
    /^(?!Etc)[A-Z][a-z]+(?:\/[A-Z][A-Za-z_-]+){1,2}$/.test(name) &&
    getInstantMs('2000-01-01T00:00', name) !== null
  );
}

export function findPlaceZone(place: Place, context: ReaderContext): string | undefined {
  return (
    context.airports.findByCode(place.airportCode ?? '')?.timeZone ??
    (place.coordinates && context.cities.findNearest(place.coordinates)?.timeZone) ??
    place.texts.map(text => findTextZone(text ?? '', context)).find(Boolean)
  );
}

function findTextZone(text: string, { cities }: ReaderContext): string | undefined {
  const lastPart = text.slice(text.lastIndexOf(',') + 1).trim();
  // Georgia is also a state of the USA.
  const country = COUNTRIES.find(({ name, code }) => name === lastPart && code !== 'GE');
  const words = splitSearchWords(text).slice(-MAX_WORD_COUNT);
  const phrases = words.flatMap((_word, index) =>
    words.slice(index, index + MAX_NAME_WORD_COUNT).map((_next, offset) => ({
      key: words.slice(index, index + offset + 1).join(''),
      // A longer name is better evidence, and so is a later one: streets are named after cities.
      bonus: offset + (2 * (index + offset + 1)) / words.length,
    })),
  );
  const keys = new Set(phrases.map(({ key }) => key));
  const [best] = phrases
    .flatMap(({ key, bonus }) =>
      cities.listByKey(key).map(match => {
        const isQualified = cities
          .listQualifiers(match.city)
          .some(name => name !== key && keys.has(name));
        return { ...match, score: scoreMatch(match) + bonus + (isQualified ? QUALIFIER_SCORE : 0) };
      }),
    )
    .filter(({ score }) => score >= MIN_CITY_SCORE)
    .sort((left, right) => right.score - left.score);
  return findUniqueTimeZone(country?.code ?? null) ?? best?.city.timeZone;
}
