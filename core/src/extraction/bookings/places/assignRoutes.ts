import { getRuleConfidence, sortByScore, sumWeights } from '../model/sumWeights';
import { readLabel } from '../text/readLabel';
import { joinSymbols, matchMeanings, type Span, type Token } from '../text/Token';
import type { Endpoint } from './Endpoint';

export interface Route {
  origin: Endpoint;
  destination: Endpoint;
  confidence: number;
}

interface RouteOption extends Omit<Route, 'confidence'> {
  /** Where the two endpoints stand in relation to the leg's times. */
  layout: string;
  score: number;
}

/** The best choice of routes up to some leg, linked backwards. */
interface RoutePath {
  option: RouteOption | undefined;
  latestOption: RouteOption | undefined;
  previous: RoutePath | undefined;
  score: number;
}

const ROUTE_WEIGHTS = {
  perMatchingLabel: 2.2,
  perOppositeLabel: -3,
  connected: 3.2,
  arrow: 1,
  sideBySide: 1.2,
  /** Each endpoint is placed like the other in relation to its own time. */
  parallel: 2.8,
  onTimeLines: 1.5,
  lineDistance: -0.7,
  tokenDistance: -0.25,
  sameCity: -2,
};
const SEQUENCE_WEIGHTS = { overlapping: -6, sameLayout: 1, continuing: 1 };
const NO_ROUTE_SCORE = -2.5;
const MIN_CERTAIN_SCORE = 1.5;
const MIN_CERTAIN_MARGIN = 1;
const MAX_ENDPOINT_COUNT = 18;
const MAX_OPTION_COUNT = 10;
/** In tokens, from a leg's times. */
const MAX_ENDPOINT_DISTANCE = 90;

const CONNECTOR_PATTERN =
  /^(?:\) |\. |airport |\( terminal \w+ \) )*(?:tab |newline )?(arrow|to|-|a|al|for|until|\/) (?:tab |newline |\( )?$/;
const isOriginLabel = matchMeanings('from origin depart ab');
const isDestinationLabel = matchMeanings('to destination arrive');

/** The part of the text in which the endpoints of `legs[index]` can stand. */
export function getRouteRange(legs: Span[], index: number): Span {
  const { firstIndex, lastIndex } = legs[index] as Span;
  return {
    firstIndex: Math.max(
      (legs[index - 1]?.lastIndex ?? -1) + 1,
      firstIndex - MAX_ENDPOINT_DISTANCE,
    ),
    lastIndex: Math.min(
      (legs[index + 1]?.firstIndex ?? Infinity) - 1,
      lastIndex + MAX_ENDPOINT_DISTANCE,
    ),
  };
}

/**
 * Gives each leg its origin and destination. A text prints all legs alike, and a leg usually leaves
 * where the previous one arrives, so the routes are chosen together (Viterbi).
 */
export function assignRoutes(
  tokens: Token[],
  legs: Span[],
  listEndpoints: (range: Span) => Endpoint[],
): (Route | undefined)[] {
  const optionsByLeg = legs.map((leg, index) =>
    listOptions(tokens, leg, listEndpoints(getRouteRange(legs, index))),
  );
  let paths: RoutePath[] = [
    { option: undefined, latestOption: undefined, previous: undefined, score: 0 },
  ];
  for (const options of optionsByLeg) {
    paths = [...options, undefined].flatMap(option =>
      sortByScore(paths.map(path => extendPath(path, option))).slice(0, 1),
    );
  }
  const routes: (Route | undefined)[] = [];
  for (let [path] = sortByScore(paths); path?.previous; path = path.previous) {
    const options = optionsByLeg[legs.length - 1 - routes.length] ?? [];
    routes.push(path.option && createRoute(path.option, options));
  }
  return routes.reverse();
}

function extendPath(previous: RoutePath, option: RouteOption | undefined): RoutePath {
  const latest = previous.latestOption;
  const sequenceScore =
    option && latest
      ? sumWeights(SEQUENCE_WEIGHTS, {
          overlapping: option.origin.firstIndex <= latest.destination.lastIndex,
          sameLayout: option.layout === latest.layout,
          continuing: option.origin.key === latest.destination.key,
        })
      : 0;
  const score = previous.score + (option?.score ?? NO_ROUTE_SCORE) + sequenceScore;
  return { option, latestOption: option ?? latest, previous, score };
}

function isSamePlace(left: Endpoint, right: Endpoint): boolean {
  return left.key.includes(right.key) || right.key.includes(left.key);
}

function createRoute({ origin, destination, score }: RouteOption, options: RouteOption[]): Route {
  const hasAlternative = options.some(
    other =>
      other.score > score - MIN_CERTAIN_MARGIN &&
      !(isSamePlace(other.origin, origin) && isSamePlace(other.destination, destination)),
  );
  const confidence = getRuleConfidence(score >= MIN_CERTAIN_SCORE && !hasAlternative);
  return { origin, destination, confidence };
}

function listOptions(tokens: Token[], leg: Span, endpoints: Endpoint[]): RouteOption[] {
  const nearbyEndpoints = sortByScore(
    endpoints.map(endpoint => ({
      endpoint,
      score: endpoint.score - measureDistance(tokens, endpoint, leg).lineDistance,
    })),
  )
    .slice(0, MAX_ENDPOINT_COUNT)
    .map(({ endpoint }) => ({ ...endpoint, side: readSide(tokens, endpoint) }));
  const options = nearbyEndpoints.flatMap(origin =>
    nearbyEndpoints
      .filter(
        ({ firstIndex, key, side }) =>
          key !== origin.key &&
          (firstIndex > origin.lastIndex ||
            (side > 0 && origin.side < 0 && Math.abs(firstIndex - origin.firstIndex) < 8)),
      )
      .map(destination => scoreOption(tokens, leg, origin, destination)),
  );
  return sortByScore(options).slice(0, MAX_OPTION_COUNT);
}

/** −1 for an endpoint that is labelled as an origin, 1 as a destination, otherwise 0. */
function readSide(tokens: Token[], { firstIndex }: Endpoint): number {
  const label = readLabel(tokens, firstIndex).slice(0, 2);
  const isColonLabel = tokens[firstIndex - 1]?.symbol === ':' || tokens[firstIndex]?.header;
  const word = isColonLabel
    ? (tokens[firstIndex]?.header?.[0] ?? tokens[firstIndex - 2])?.symbol
    : '';
  return (
    Number(label.some(isDestinationLabel) || word === 'a' || word === 'for') -
    Number(label.some(isOriginLabel) || word === 'de')
  );
}

/** Both distances grow logarithmically. */
function measureDistance(
  tokens: Token[],
  span: Span,
  target: Span,
): { lineDistance: number; tokenDistance: number } {
  const measureGap = (getPosition: (index: number) => number): number =>
    Math.log2(
      1 +
        Math.max(
          0,
          getPosition(span.firstIndex) - getPosition(target.lastIndex),
          getPosition(target.firstIndex) - getPosition(span.lastIndex),
        ),
    );
  return {
    lineDistance: measureGap(index => tokens[index]?.lineIndex ?? 0),
    tokenDistance: measureGap(index => index),
  };
}

function scoreOption(
  tokens: Token[],
  leg: Span,
  origin: Endpoint & { side: number },
  destination: Endpoint & { side: number },
): RouteOption {
  const getZone = ({ firstIndex }: Span): number =>
    Number(firstIndex > leg.firstIndex) + Number(firstIndex > leg.lastIndex);
  const isInterleaved =
    leg.firstIndex < leg.lastIndex && getZone(destination) - getZone(origin) === 1;
  const [start, end] = [
    { endpoint: origin, timeIndex: leg.firstIndex },
    { endpoint: destination, timeIndex: leg.lastIndex },
  ].map(({ endpoint, timeIndex }) => {
    const [token, time] = [tokens[endpoint.firstIndex], tokens[timeIndex]] as [Token, Token];
    const target = isInterleaved ? { firstIndex: timeIndex, lastIndex: timeIndex } : leg;
    return {
      token,
      lineOffset: token.lineIndex - time.lineIndex,
      cellOffset: token.cellIndex - time.cellIndex,
      ...measureDistance(tokens, endpoint, target),
    };
  }) as [Position, Position];
  const gap = joinSymbols(
    tokens,
    origin.lastIndex + 1,
    Math.min(destination.firstIndex - 1, origin.lastIndex + 9),
  );
  const connector = CONNECTOR_PATTERN.exec(gap)?.[1];
  const isParallel =
    isInterleaved && start.lineOffset === end.lineOffset && Math.abs(start.lineOffset) < 5;
  const labels = [-origin.side, connector ? 0 : destination.side];
  const score = sumWeights(ROUTE_WEIGHTS, {
    perMatchingLabel: labels.filter(label => label > 0).length / (connector === '-' ? 4 : 1),
    perOppositeLabel: labels.filter(label => label < 0).length,
    connected: connector !== undefined && connector !== '/',
    arrow: connector === 'arrow',
    sideBySide:
      !isInterleaved &&
      (connector === '/' || (!connector && end.token.cellIndex - start.token.cellIndex === 1)),
    parallel: isParallel && (start.cellOffset === end.cellOffset ? 1 : 0.7),
    onTimeLines: isParallel && start.lineOffset === 0,
    lineDistance: start.lineDistance + end.lineDistance,
    tokenDistance: start.tokenDistance + end.tokenDistance,
    sameCity: isSamePlace(origin, destination) || origin.name === destination.name,
  });
  return {
    origin,
    destination,
    layout: `${getZone(origin)}${getZone(destination)}`,
    score: origin.score + destination.score + score,
  };
}

interface Position extends ReturnType<typeof measureDistance> {
  token: Token;
  lineOffset: number;
  cellOffset: number;
}
