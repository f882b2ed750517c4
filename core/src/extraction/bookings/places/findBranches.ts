import type { BookingFields, FieldValue } from '../Booking';
import { getRuleConfidence, sortByScore } from '../model/sumWeights';
import { readLabel } from '../text/readLabel';
import { matchMeanings, type Token, type TokenizedText } from '../text/Token';
import type { Endpoint } from './Endpoint';
import { findStations } from './findStations';

const SECTION_SCORE = 3;
const LABEL_SCORE = 1;
const LINE_SCORE = -0.3;
const ADDRESS_SCORE = -1.5;
const MIN_SCORE = 1.2;
const MIN_CERTAIN_SCORE = 3.5;
const isPickUp = matchMeanings('pickUp depart begin');
const isDropOff = matchMeanings('dropOff return finish');
const isLocationLabel = matchMeanings('address station pickUp dropOff return');

/** Where a rental car is collected and returned: the best place under each of the two headings. */
export function findBranches(source: TokenizedText): BookingFields {
  const { tokens } = source;
  const headings = mapHeadings(tokens);
  const stations = findStations(source, { firstIndex: 0, lastIndex: tokens.length });
  const scoreStation = (station: Endpoint, isHeading: (token: Token) => boolean): number => {
    const token = tokens[station.firstIndex] as Token;
    const heading = (
      token.header?.some(isSectionWord) ? token.header : headings[station.firstIndex]
    )?.find(isHeading);
    const isLabelled = readLabel(tokens, station.firstIndex).some(isLocationLabel);
    const isInAddress =
      /digits|code|,/.test(tokens[station.firstIndex - 1]?.symbol ?? '') &&
      !/date|time/.test(tokens[station.firstIndex - 2]?.symbol ?? '');
    const sectionScore = heading
      ? SECTION_SCORE +
        LINE_SCORE * (token.lineIndex - heading.lineIndex) +
        LABEL_SCORE * Number(isLabelled)
      : 0;
    return station.score + Math.max(0, sectionScore) + ADDRESS_SCORE * Number(isInAddress);
  };
  const selectBranch = (
    isHeading: (token: Token) => boolean,
    minScore: number,
  ): FieldValue | undefined => {
    const [best] = sortByScore(
      stations.map(station => ({ ...station, score: scoreStation(station, isHeading) })),
    );
    return best && best.score >= minScore
      ? { value: best.name, confidence: getRuleConfidence(best.score >= MIN_CERTAIN_SCORE) }
      : undefined;
  };
  const origin = selectBranch(isPickUp, MIN_SCORE);
  return { origin, destination: selectBranch(isDropOff, MIN_CERTAIN_SCORE) ?? origin };
}

function isSectionWord(token: Token): boolean {
  return isPickUp(token) || isDropOff(token);
}

/** For each token, the section words of the latest line that has any. "Pick-up and return" has two. */
function mapHeadings(tokens: Token[]): Token[][] {
  let heading: Token[] = [];
  return tokens.map((token, index) => {
    if (isSectionWord(token)) {
      heading = [token, ...tokens.slice(Math.max(0, index - 2), index).filter(isSectionWord)];
    }
    return heading;
  });
}
