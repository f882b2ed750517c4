import type { BookingKind } from '../Booking';
import { splitAfter, type Token } from './Token';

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
const ADDRESSEE_PATTERN = /^(?:from|to|cc|von|an|de|da|a|para|van|aan)$/;
const ATTRIBUTION_PATTERN = /^(?:wrote|schrieb|ecrit|escribio|scritto|escreveu|schreef)$/;

function skipPossessive(line: Token[]): Token[] {
  return line[0]?.symbol === 'possessive' ? line.slice(1, 3) : line;
}

/** Of a schedule change with a "previous" and a "new" itinerary, keeps the new one. */
export function removeSupersededItinerary(tokens: Token[]): Token[] {
  let isSuperseded = false;
  let hasRevision = false;
  const keptLines = splitAfter(tokens, 'newline').filter(line => {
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
  for (const line of splitAfter(tokens, 'newline')) {
    const kind = HEADING_KINDS[skipPossessive(line)[0]?.symbol ?? ''];
    if (kind && kind !== sections.at(-1)?.kind) {
      sections.push({ kind, tokens: [] });
    }
    line.forEach(token => sections.at(-1)?.tokens.push(token));
  }
  return sections;
}

/** Removes the time of sending from a mail's header, and from the line that introduces a quote. */
export function removeMailTimestamps(tokens: Token[]): Token[] {
  const lines = splitAfter(tokens, 'newline');
  const hasSymbol = (line: Token[], symbol: string): boolean =>
    line.some(token => token.symbol === symbol);
  const isHeaderField = (line: Token[] = []): boolean =>
    line[1]?.symbol === ':' &&
    (line[0]?.symbol === 'subject' ||
      (ADDRESSEE_PATTERN.test(line[0]?.text ?? '') && hasSymbol(line, 'email')));
  return lines.flatMap((line, index) => {
    const isDateField =
      ['dateLabel', 'issued'].includes(line[0]?.symbol ?? '') &&
      hasSymbol(line, 'time') &&
      (isHeaderField(lines[index - 1]) || isHeaderField(lines[index + 1]));
    return isDateField || line.some(token => ATTRIBUTION_PATTERN.test(token.text))
      ? line.filter(token => token.symbol !== 'date' && token.symbol !== 'time')
      : line;
  });
}
