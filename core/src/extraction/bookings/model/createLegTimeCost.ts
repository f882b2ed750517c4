import { findLabelledRole, isShortlyBefore } from '../features/timeFeatures';
import { readLabel } from '../text/readLabel';
import { getCellTokens, getLineTokens, getSymbol, matchMeanings, type Token } from '../text/Token';
import type { RoleCost } from './assignRoles';
import { sumWeights } from './sumWeights';

const COSTS = {
  skipped: 0.3,
  /** For a time that stands with a place or a flight number, outside a sentence. */
  skippedInTimetable: 2.2,
  usedDespiteLabel: 4,
  contradictedLabel: 4,
  unpairedEnd: 3,
  unpairedStart: 1.5,
};
const NEARBY_TOKEN_COUNT = 8;

const isOtherTimeLabel = matchMeanings(
  'boarding closing checkIn opening issued validity support cancellation duration layover payment passLabel',
);
const isTimetableWord = matchMeanings('airportCode flightCode station airport port');
const isSentenceWord = matchMeanings('prose copula possessive before after until');
const isLabelFiller = matchMeanings('timeLabel at by begin from');

/** What any journey's times have in common: departures and arrivals alternate, beside places. */
export function createLegTimeCost(tokens: Token[], index: number): RoleCost {
  const labelledRole = findLabelledRole(tokens, index);
  const labelIndex = getSymbol(tokens, index - 1) === 'date' ? index - 1 : index;
  const label = readLabel(tokens, labelIndex).find(token => !isLabelFiller(token));
  const line = getLineTokens(tokens, index);
  const hasOtherLabel =
    isOtherTimeLabel(label) && (line.includes(label as Token) || Boolean(tokens[index]?.header));
  const isInTimetable =
    !isOtherTimeLabel(label) &&
    tokens[index]?.shape !== 'hour' &&
    !isReportingTime(tokens, index) &&
    !getCellTokens(tokens, index).some(token => isSentenceWord(token) || isOtherTimeLabel(token)) &&
    tokens
      .slice(Math.max(0, index - NEARBY_TOKEN_COUNT), index + NEARBY_TOKEN_COUNT)
      .some(token => token.place ?? isTimetableWord(token));
  // The first line of a screenshot is the phone's clock.
  const isClock =
    index === 0 &&
    !line.some(token => token.symbol === 'date' || token.place || isTimetableWord(token));
  return (state, role) =>
    sumWeights(COSTS, {
      skipped: role === 'other',
      skippedInTimetable: role === 'other' && isInTimetable && !isClock,
      usedDespiteLabel: role !== 'other' && (hasOtherLabel || isClock),
      contradictedLabel: role !== (labelledRole ?? role),
      unpairedEnd: role === 'end' && state !== 'start',
      unpairedStart: role === 'start' && state === 'start' && !labelledRole,
    });
}

/** A third time that is shortly before the first of a row says when to check in. */
function isReportingTime(tokens: Token[], index: number): boolean {
  const [departure, , time] = tokens
    .slice(Math.max(0, index - 2 * NEARBY_TOKEN_COUNT), index + 1)
    .filter(({ symbol }) => symbol === 'time')
    .slice(-3);
  return isShortlyBefore(time?.value, departure?.value);
}
