import { getLineTokens, getSymbol, type Token, type TokenizedText } from '../text/Token';
import { getBucket, readLineSymbols } from './contextFeatures';

/** The concepts that can head a column of times. */
const COLUMN_KEYWORDS = new Map(
  Object.entries({
    depart: 'depart',
    arrive: 'arrive',
    duration: 'duration',
    boarding: 'boarding',
    closing: 'boarding',
    checkIn: 'boarding',
  }),
);
const LABEL_ROLES = new Map(Object.entries({ depart: 'start', arrive: 'end' }));
const LABEL_FILLER_SYMBOLS = new Set([':', ',', '-', 'at', 'date', 'timeLabel']);
/** "Please arrive at 9:15" is advice, not an arrival. */
const ADVICE_SYMBOLS = new Set([
  'prose',
  'heading',
  'to',
  'before',
  'of',
  'de',
  'article',
  'previous',
]);
const ANCHOR_SYMBOLS = ['date', 'flightCode', 'airportCode'];
const MAX_ANCHOR_DISTANCE = 40;
const MAX_LABEL_DISTANCE = 4;
const MAX_HEADER_GAP = 14;
const MAX_REPORTING_MINUTE_COUNT = 180;

/** Describes each time, by token index, in relation to the whole text. */
export function mapTimeFeatures(source: TokenizedText): Map<number, string[]> {
  const { tokens } = source;
  const headerKeywords = mapHeaderKeywords(tokens);
  const isIssueDate = createIssueDateTest(source);
  const hasColonTime = tokens.some(token => token.shape === 'colon');
  const features = new Map<number, string[]>();
  tokens.forEach((token, index) => {
    if (token.symbol !== 'time') {
      return;
    }
    const offsets = ANCHOR_SYMBOLS.map(symbol => findNearestOffset(tokens, index, symbol));
    const distances = offsets.map(offset =>
      getBucket(Math.abs(offset), [3, 8, 18, MAX_ANCHOR_DISTANCE]),
    );
    const nearestDate = tokens[index + (offsets[0] ?? Infinity)];
    const headerKeyword = headerKeywords.get(index);
    features.set(index, [
      `header:${headerKeyword}`,
      ...distances.map(
        (distance, anchorIndex) => `${ANCHOR_SYMBOLS[anchorIndex]}Distance:${distance}`,
      ),
      `anchorDistance:${Math.min(...distances)}`,
      `issueDate:${nearestDate && isIssueDate(nearestDate.value)}@${distances[0]}`,
      `notation:${token.shape}+${hasColonTime}`,
      `seconds:${/:\d\d:(?!00)/.test(token.text)}`,
      `minute:${/00:00|23:59|:[03]0/.exec(token.value)?.[0]}`,
    ]);
  });
  return features;
}

/** A date that is not after the reference date, in a text with later ones, is usually its own date. */
export function createIssueDateTest({
  tokens,
  referenceDate,
}: TokenizedText): (date: string) => boolean {
  const hasFutureDate = tokens.some(
    token => token.symbol === 'date' && token.value > referenceDate,
  );
  return date => hasFutureDate && date <= referenceDate;
}

function findNearestOffset(tokens: Token[], index: number, symbol: string): number {
  for (let distance = 1; distance <= MAX_ANCHOR_DISTANCE; distance++) {
    if (getSymbol(tokens, index - distance) === symbol) {
      return -distance;
    }
    if (getSymbol(tokens, index + distance) === symbol) {
      return distance;
    }
  }
  return Infinity;
}

/** After a header such as "Boarding, Departs, Arrives", unlabelled times take its cues in turn. */
function mapHeaderKeywords(tokens: Token[]): Map<number, string> {
  const keywordsByIndex = new Map<number, string>();
  let header: string[] = [];
  let pendingKeywords = new Set<string>();
  let lastKeywordIndex = 0;
  let timeCount = 0;
  tokens.forEach(({ symbol }, index) => {
    const keyword = COLUMN_KEYWORDS.get(symbol);
    const distance = index - lastKeywordIndex;
    if (symbol === 'prose' || (keyword && distance > MAX_HEADER_GAP)) {
      pendingKeywords = new Set();
    }
    if (keyword) {
      pendingKeywords.add(keyword);
      lastKeywordIndex = index;
    } else if (symbol === 'time') {
      if (pendingKeywords.size > 1 && distance <= MAX_ANCHOR_DISTANCE) {
        header = [...pendingKeywords];
        timeCount = 0;
      }
      if (header.length > 0 && !(pendingKeywords.size === 1 && distance <= MAX_LABEL_DISTANCE)) {
        keywordsByIndex.set(
          index,
          `${header[timeCount % header.length]}+${timeCount < header.length}+${header.length}`,
        );
        timeCount++;
      }
      pendingKeywords = new Set();
    }
  });
  return keywordsByIndex;
}

/**
 * The role that a label gives a journey's time: the word before it, as in "Departs: 5 May 10:00",
 * the word that begins a line with one time, or its column's header.
 */
export function findLabelledRole(tokens: Token[], timeIndex: number): string | undefined {
  const [label = '', qualifier = ''] = readLineSymbols(tokens, timeIndex - 1, -1).filter(
    symbol => !LABEL_FILLER_SYMBOLS.has(symbol),
  );
  if (COLUMN_KEYWORDS.has(label)) {
    const isQualified = COLUMN_KEYWORDS.has(qualifier) || ADVICE_SYMBOLS.has(qualifier);
    return isQualified ? undefined : LABEL_ROLES.get(label);
  }
  const line = getLineTokens(tokens, timeIndex);
  const hasLineLabel =
    LABEL_ROLES.has(line[0]?.symbol ?? '') &&
    /^(?::|tab)$/.test(line[1]?.symbol ?? '') &&
    line.filter(({ symbol }) => symbol === 'time').length === 1;
  const [keyword, ...others] = ((hasLineLabel ? line : tokens[timeIndex]?.header) ?? [])
    .map(({ symbol }) => symbol)
    .filter(symbol => COLUMN_KEYWORDS.has(symbol));
  return others.every(other => other === keyword) ? LABEL_ROLES.get(keyword ?? '') : undefined;
}

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** True when `time` could be the time to check in for `departureTime`. */
export function isShortlyBefore(time?: string, departureTime?: string): boolean {
  const minuteCount =
    time && departureTime ? parseMinuteOfDay(departureTime) - parseMinuteOfDay(time) : 0;
  return minuteCount > 0 && minuteCount <= MAX_REPORTING_MINUTE_COUNT;
}
