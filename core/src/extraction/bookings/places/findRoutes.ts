import type { BookingFields, BookingKind, FieldValue } from '../Booking';
import { findBoardingPoints } from './findBoardingPoints';
import type { ExtractionContext } from '../ExtractionContext';
import { getRuleConfidence } from '../model/sumWeights';
import { isOverlapping, type Span, type TokenizedText } from '../text/Token';
import { assignRoutes, getRouteRange, type Route } from './assignRoutes';
import type { Endpoint } from './Endpoint';
import { findAirports } from './findAirports';
import { findStations } from './findStations';

/** A flight's endpoint that the airport table lacks is taken only where the layout calls for one. */
const UNKNOWN_AIRPORT_SCORE = -3;

/** The origin, the destination and the boarding point of each leg. */
export function findRoutes(
  source: TokenizedText,
  kind: BookingKind,
  legs: Span[],
  context: ExtractionContext,
): BookingFields[] {
  const allAirports = kind === 'flight' ? findAirports(source.tokens, context) : undefined;
  const routes = assignRoutes(source.tokens, legs, range => {
    const airports = allAirports?.filter(airport => isOverlapping(airport, range));
    const stations = findStations(source, range);
    if (!airports) {
      return stations;
    }
    const airportCells = new Set(
      airports.map(({ firstIndex }) => source.tokens[firstIndex]?.cellIndex),
    );
    const unknownAirports = stations
      .filter(station => !airports.some(airport => isOverlapping(airport, station)))
      .map(station => ({
        ...station,
        score:
          Math.min(station.score, 1) +
          UNKNOWN_AIRPORT_SCORE *
            (airportCells.has(source.tokens[station.firstIndex]?.cellIndex) ? 2 : 1),
      }));
    return [...airports, ...unknownAirports];
  });
  return legs.map((leg, index) => ({
    ...createRouteFields(
      routes[index] ?? (legs.length === 2 ? reverseRoute(routes[1 - index]) : undefined),
      kind,
    ),
    ...findBoardingPoints(source.tokens, kind, leg, routes[index], getRouteRange(legs, index)),
  }));
}

/** A return ticket may print its route only once. */
function reverseRoute(route: Route | undefined): Route | undefined {
  return (
    route && {
      origin: route.destination,
      destination: route.origin,
      confidence: getRuleConfidence(false),
    }
  );
}

function createRouteFields(route: Route | undefined, kind: BookingKind): BookingFields {
  if (!route) {
    return {};
  }
  const createValues = ({ name, airport, isAmbiguous }: Endpoint): (FieldValue | undefined)[] => {
    const isKnown = kind !== 'flight' || (airport && !isAmbiguous);
    const confidence = Math.min(route.confidence, getRuleConfidence(isKnown));
    return [{ value: name, confidence }, airport && { value: airport.code, confidence }];
  };
  const [origin, originCode] = createValues(route.origin);
  const [destination, destinationCode] = createValues(route.destination);
  return { origin, originCode, destination, destinationCode };
}
