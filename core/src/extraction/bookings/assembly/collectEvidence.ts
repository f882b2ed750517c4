import { BOOKING_FAMILIES, type BookingKind } from '../Booking';
import { listAddressCandidates, listPhoneCandidates } from '../features/contactCandidates';
import { listNameCandidates } from '../features/nameCandidates';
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
  isCellBreak,
  type Span,
  type Token,
  type TokenizedText,
} from '../text/Token';
import { selectCodes, type Codes } from './selectCodes';
import { selectTitle } from './selectTitle';

/** What the model found in a text. Lists are in reading order. */
export interface Evidence extends Codes {
  dates: ScheduleMention[];
  times: ScheduleMention[];
  dayOffsets: Mention[];
  airportCodes: Mention[];
  locations: Mention[];
  title?: Mention;
  address?: Mention;
  phone?: Mention;
}

/** Below this probability, a field is left empty. */
export const MIN_FIELD_CONFIDENCE = 0.3;
/** Overlapping spans share a name's probability, so each has less of it. */
const MIN_NAME_CONFIDENCE = 0.15;
const LENGTH_BONUS = 0.05;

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
      family === 'journey' && symbol === 'time',
    );
  const listCertainMentions = (symbol: string): Mention[] =>
    findTokenSpans(tokens, token => token.symbol === symbol).map(span => ({
      ...span,
      value: getCode(span),
      confidence: 1,
    }));

  const codes = selectCodes(source, kind);
  const hasRoute = family === 'journey' || family === 'rental';
  const names = scoreCandidates(
    getModel('name'),
    listNameCandidates(source, family).filter(
      ({ firstIndex }) => firstIndex !== codes.confirmation?.firstIndex,
    ),
    hasRoute ? 'location' : 'title',
    getText,
  );

  const times = decodeRoles('time');

  return {
    times,
    dates: decodeRoles('date', new Map(times.map(time => [time.firstIndex, time.role]))),
    dayOffsets: listCertainMentions('dayOffset'),
    airportCodes: kind === 'flight' ? listCertainMentions('airportCode') : [],
    locations: hasRoute ? selectLocations(tokens, names) : [],
    title: hasRoute ? undefined : selectTitle(source, names, kind),
    ...codes,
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

/** If the only probable location fills the cell after a time, so do the other ends of the route. */
function selectLocations(tokens: Token[], names: Mention[]): Mention[] {
  const locations = selectDisjointMentions(names, MIN_NAME_CONFIDENCE);
  const isAfterTime = ({ firstIndex, lastIndex }: Span): boolean =>
    getSymbol(tokens, firstIndex - 1) === 'time' && isCellBreak(getSymbol(tokens, lastIndex + 1));
  return locations.length === 1 && locations.every(isAfterTime)
    ? names.filter(isAfterTime)
    : locations;
}

/** Keeps the probable mentions and, of those that overlap, the most probable; the longest of near equals. */
function selectDisjointMentions(mentions: Mention[], minConfidence: number): Mention[] {
  const selected: Mention[] = [];
  const probableMentions = mentions.filter(mention => mention.confidence >= minConfidence);
  const getRank = ({ confidence, firstIndex, lastIndex }: Mention): number =>
    confidence * (1 + LENGTH_BONUS * (lastIndex - firstIndex));
  for (const mention of probableMentions.sort((left, right) => getRank(right) - getRank(left))) {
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
