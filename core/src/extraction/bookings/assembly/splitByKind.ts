import type { BookingKind } from '../Booking';
import { hasAirlineDesignator } from '../features/kindFeatures';
import { classifyText } from '../model/classifyText';
import { matchMeanings, splitAfter, type Token, type TokenizedText } from '../text/Token';
import { collectEvidence } from './collectEvidence';

export interface Section {
  /** What its heading announces; undefined for the text before the first heading. */
  kind: BookingKind | undefined;
  tokens: Token[];
}

const HEADING_KINDS: Record<string, BookingKind> = {
  flight: 'flight',
  lodging: 'hotel',
  property: 'hotel',
  stay: 'hotel',
  car: 'car',
  rental: 'car',
  train: 'train',
  bus: 'bus',
  ferry: 'ferry',
  restaurant: 'restaurant',
  meal: 'restaurant',
  event: 'event',
};
const MAX_HEADING_TOKEN_COUNT = 9;
const MIN_SCHEDULE_CONFIDENCE = 0.5;
const isHeadingPrefix = matchMeanings('possessive digits date time tab . ) : - subject');
const isValue = matchMeanings('date time money digits :');
const isDate = matchMeanings('date');
const isTime = matchMeanings('time');

/**
 * Splits an itinerary with sections such as "Flight" and "Hotel". The first part is the text before
 * them. Undefined unless two kinds of booking each have a schedule.
 */
export function splitByKind(source: TokenizedText): Section[] | undefined {
  const [preamble, ...candidates] = splitAtHeadings(source.tokens);
  if (countKinds(candidates.filter(({ tokens }) => tokens.some(isDate))) < 2) {
    return undefined;
  }
  const sections = [preamble];
  for (const candidate of candidates) {
    const latest = sections.at(-1) as Section;
    if (candidate.kind !== latest.kind && isScheduled(source, candidate)) {
      sections.push(candidate);
    } else if (candidate.kind === latest.kind || !candidate.tokens.some(isTime)) {
      candidate.tokens.forEach(token => latest.tokens.push(token));
    }
  }
  return countKinds(sections.slice(1)) < 2 ? undefined : sections;
}

function countKinds(sections: Section[]): number {
  return new Set(sections.map(({ kind }) => kind)).size;
}

function splitAtHeadings(tokens: Token[]): [Section, ...Section[]] {
  const sections: [Section, ...Section[]] = [{ kind: undefined, tokens: [] }];
  splitAfter(tokens, 'newline').forEach((line, index, lines) => {
    const latest = sections.at(-1) as Section;
    const kind = readHeadingKind(line);
    if (kind && kind !== latest.kind) {
      // A day's heading belongs to the booking below it.
      const above = lines[index - 1] ?? [];
      const isDayHeading =
        above.length === 2 &&
        isDate(above[0]) &&
        !lines[index - 2]?.every(token => !isValue(token));
      const isNeeded = isDayHeading || (index === 1 && isDate(above[0]));
      sections.push({ kind, tokens: isNeeded && !line.some(isDate) ? [...above] : [] });
    }
    line.forEach(token => sections.at(-1)?.tokens.push(token));
  });
  return sections;
}

/** The kind that begins the line, or that a short line without values names. */
function readHeadingKind(line: Token[]): BookingKind | undefined {
  const isShort = line.length <= MAX_HEADING_TOKEN_COUNT && !line.some(isValue);
  const words = isShort ? line : [line.find(token => !isHeadingPrefix(token))];
  return words
    .map(token => token && (hasAirlineDesignator(token) ? 'flight' : HEADING_KINDS[token.symbol]))
    .find(Boolean);
}

function isScheduled(source: TokenizedText, { kind, tokens }: Section): boolean {
  if (!kind || !tokens.some(isDate) || classifyText(tokens) !== kind) {
    return false;
  }
  const { dates, times } = collectEvidence({ ...source, tokens }, kind);
  const [mentions, role] = kind === 'hotel' || kind === 'car' ? [dates, 'end'] : [times, 'start'];
  return mentions.some(
    mention => mention.role === role && mention.confidence >= MIN_SCHEDULE_CONFIDENCE,
  );
}
