import { BOOKING_FAMILIES, type BookingKind } from '../Booking';
import { listPhoneCandidates } from '../features/phoneCandidates';
import { listScheduleCandidates, type ScheduleSymbol } from '../features/scheduleCandidates';
import {
  decodeScheduleRoles,
  findBestMention,
  scoreCandidates,
  type Mention,
  type ScheduleMention,
} from '../model/assignRoles';
import { createLegTimeCost } from '../model/createLegTimeCost';
import { getModel } from '../model/getModel';
import { findTokenSpans, getSpanText, type TokenizedText } from '../text/Token';
import { applyLabels } from './applyLabels';
import { selectCodes, type Codes } from './selectCodes';

/** What the models found in a text about one kind of booking. Lists are in reading order. */
export interface Evidence extends Codes {
  source: TokenizedText;
  kind: BookingKind;
  dates: ScheduleMention[];
  times: ScheduleMention[];
  dayOffsets: Mention[];
  phone?: Mention;
}

/** Below this probability, a field is left empty. */
export const MIN_FIELD_CONFIDENCE = 0.3;

export function collectEvidence(source: TokenizedText, kind: BookingKind): Evidence {
  const { tokens } = source;
  const family = BOOKING_FAMILIES[kind];
  const decodeRoles = (
    symbol: ScheduleSymbol,
    timeRoles?: Map<number, string>,
  ): ScheduleMention[] =>
    applyLabels(
      decodeScheduleRoles(
        getModel(symbol),
        listScheduleCandidates(source, symbol, family, timeRoles),
        tokens,
        family === 'journey' && symbol === 'time' ? createLegTimeCost : undefined,
      ),
      tokens,
      family,
    );
  const times = decodeRoles('time');
  return {
    source,
    kind,
    times,
    dates: decodeRoles('date', new Map(times.map(time => [time.firstIndex, time.role]))),
    dayOffsets: findTokenSpans(tokens, token => token.symbol === 'dayOffset').map(span => ({
      ...span,
      value: tokens[span.firstIndex]?.value ?? '',
      confidence: 1,
    })),
    ...selectCodes(source, kind),
    phone: findBestMention(
      scoreCandidates(getModel('phone'), listPhoneCandidates(source, family), 'phone', span =>
        getSpanText(source, span),
      ),
      MIN_FIELD_CONFIDENCE,
    ),
  };
}
