import type { BookingKind } from '../Booking';
import type { Token } from './Token';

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
};
const ITINERARY_SYMBOLS = new Set([
  'flight',
  'train',
  'itinerary',
  'journey',
  'heading',
  'timeLabel',
  'depart',
]);
const REVISION_PATTERN =
  /^(?:new|updated|revised|neue?r?|nouve(?:au|l|lle)|nuev[oa]|nuov[oa]|nov[oa]|nieuwe?)$/;

/** Each line ends with its line break. */
function splitLines(tokens: Token[]): Token[][] {
  const lines: Token[][] = [[]];
  for (const token of tokens) {
    lines.at(-1)?.push(token);
    if (token.symbol === 'newline') {
      lines.push([]);
    }
  }
  return lines;
}

function skipPossessive(line: Token[]): Token[] {
  return line[0]?.symbol === 'possessive' ? line.slice(1, 3) : line;
}

/** Of a schedule change with a "previous" and a "new" itinerary, keeps the new one. */
export function removeSupersededItinerary(tokens: Token[]): Token[] {
  let isSuperseded = false;
  let hasRevision = false;
  const keptLines = splitLines(tokens).filter(line => {
    const [first, second] = skipPossessive(line);
    if (first && second && ITINERARY_SYMBOLS.has(second.symbol)) {
      const isRevision = REVISION_PATTERN.test(first.text);
      hasRevision ||= isRevision;
      isSuperseded = first.symbol === 'previous' || (isSuperseded && !isRevision);
    }
    return !isSuperseded;
  });
  return hasRevision ? keptLines.flat() : tokens;
}

/** Starts a section at each line that begins with the word for another kind of booking. */
export function splitSections(tokens: Token[]): Section[] {
  const sections: Section[] = [{ kind: undefined, tokens: [] }];
  for (const line of splitLines(tokens)) {
    const kind = HEADING_KINDS[skipPossessive(line)[0]?.symbol ?? ''];
    if (kind && kind !== sections.at(-1)?.kind) {
      sections.push({ kind, tokens: [] });
    }
    line.forEach(token => sections.at(-1)?.tokens.push(token));
  }
  return sections;
}
