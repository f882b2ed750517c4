import { BOOKING_FAMILIES, type BookingKind } from '../Booking';
import { listCodeCandidates } from '../features/codeCandidates';
import { listAddressCandidates, listPhoneCandidates } from '../features/contactCandidates';
import { getNameKey, listNameCandidates } from '../features/nameCandidates';
import { listScheduleCandidates, type ScheduleSymbol } from '../features/scheduleCandidates';
import {
  decodeScheduleRoles,
  findBestMention,
  scoreCandidates,
  type Mention,
  type ScheduleMention,
} from '../model/assignRoles';
import { getModel } from '../model/getModel';
import {
  findTokenSpans,
  getSpanText,
  getSymbol,
  type Span,
  type Token,
  type TokenizedText,
} from '../text/Token';

/** What the model found in a text. Lists are in reading order. */
export interface Evidence {
  dates: ScheduleMention[];
  times: ScheduleMention[];
  dayOffsets: Mention[];
  flightNumbers: Mention[];
  airportCodes: Mention[];
  locations: Mention[];
  title?: Mention;
  confirmation?: Mention;
  address?: Mention;
  phone?: Mention;
}

/** Below this probability, a field is left empty. */
export const MIN_FIELD_CONFIDENCE = 0.3;
/** Overlapping spans share a name's probability, so each has less of it. */
const MIN_NAME_CONFIDENCE = 0.15;

export function collectEvidence(source: TokenizedText, kind: BookingKind): Evidence {
  const { tokens } = source;
  const family = BOOKING_FAMILIES[kind];
  const getText = (span: Span): string =>
    getSpanText(source, span)
      .replace(/,?\n/g, ', ')
      .replace(/^[ ,.-]+|[ ,.(-]+$/g, '');
  const getCode = (span: Span): string => tokens[span.firstIndex]?.value.toUpperCase() ?? '';
  const decodeRoles = (
    symbol: ScheduleSymbol,
    timeRoles?: Map<number, string>,
  ): ScheduleMention[] =>
    decodeScheduleRoles(
      getModel(symbol),
      listScheduleCandidates(source, symbol, family, timeRoles),
      tokens,
    );
  const listCertainMentions = (symbol: string): Mention[] =>
    findTokenSpans(tokens, token => token.symbol === symbol).map(span => ({
      ...span,
      value: getCode(span),
      confidence: 1,
    }));

  const codeCandidates = listCodeCandidates(source, kind).filter(
    ({ firstIndex }) => !isProseOrPhoneNumber(tokens, firstIndex),
  );
  const scoreCodes = (role: string): Mention[] =>
    scoreCandidates(getModel('code'), codeCandidates, role, getCode);
  const hasRoute = family === 'journey' || family === 'rental';
  const names = scoreCandidates(
    getModel('name'),
    listNameCandidates(source, family),
    hasRoute ? 'location' : 'title',
    getText,
  );

  const times = decodeRoles('time');

  return {
    times,
    dates: decodeRoles('date', new Map(times.map(time => [time.firstIndex, time.role]))),
    dayOffsets: listCertainMentions('dayOffset'),
    airportCodes: kind === 'flight' ? listCertainMentions('airportCode') : [],
    flightNumbers:
      kind === 'flight'
        ? selectDisjointMentions(scoreCodes('flightNumber'), MIN_FIELD_CONFIDENCE)
        : [],
    locations: hasRoute ? selectDisjointMentions(names, MIN_NAME_CONFIDENCE) : [],
    title: hasRoute
      ? undefined
      : findBestMention(combineRepeatedNames(source, names), MIN_NAME_CONFIDENCE),
    // An order or ticket number identifies the booking only when it has no code of its own.
    confirmation:
      findBestMention(
        scoreCodes('confirmation').filter(({ value }) => !value.includes(' ')),
        MIN_FIELD_CONFIDENCE,
      ) ??
      findBestMention(scoreCodes('confirmation'), MIN_FIELD_CONFIDENCE) ??
      findBestMention(scoreCodes('orderNumber'), MIN_FIELD_CONFIDENCE),
    address: findBestMention(
      scoreCandidates(
        getModel('address'),
        listAddressCandidates(source, family),
        'address',
        getText,
      ),
      MIN_FIELD_CONFIDENCE,
    ),
    phone: findBestMention(
      scoreCandidates(getModel('phone'), listPhoneCandidates(source, family), 'phone', getText),
      MIN_FIELD_CONFIDENCE,
    ),
  };
}

/** A word in the middle of a sentence, or digit groups with a trunk prefix, are no code. */
function isProseOrPhoneNumber(tokens: Token[], index: number): boolean {
  const isProse =
    getSymbol(tokens, index) === 'word' &&
    ['and', 'prose', 'article'].includes(getSymbol(tokens, index - 1));
  return isProse || /^0\d+ /.test(tokens[index]?.text ?? '');
}

/** A name is right if any of its occurrences is. */
function combineRepeatedNames({ tokens }: TokenizedText, names: Mention[]): Mention[] {
  const namesByKey = new Map<string, Mention>();
  for (const name of [...names].sort((left, right) => right.confidence - left.confidence)) {
    const key = getNameKey(tokens, name);
    const best = namesByKey.get(key);
    namesByKey.set(
      key,
      best ? { ...best, confidence: 1 - (1 - best.confidence) * (1 - name.confidence) } : name,
    );
  }
  return [...namesByKey.values()];
}

/** Keeps the probable mentions and, of those that overlap, the most probable. */
function selectDisjointMentions(mentions: Mention[], minConfidence: number): Mention[] {
  const selected: Mention[] = [];
  const probableMentions = mentions.filter(mention => mention.confidence >= minConfidence);
  for (const mention of probableMentions.sort(
    (left, right) => right.confidence - left.confidence,
  )) {
    if (
      selected.every(
        other => other.lastIndex < mention.firstIndex || other.firstIndex > mention.lastIndex,
      )
    ) {
      selected.push(mention);
    }
  }
  return selected.sort((left, right) => left.firstIndex - right.firstIndex);
}
