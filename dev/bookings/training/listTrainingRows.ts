import type { AirportDirectory } from '@stopfolio/core/airports/AirportDirectory';
import { BOOKING_FAMILIES } from '@stopfolio/core/extraction/bookings/Booking';
import { listCodeCandidates } from '@stopfolio/core/extraction/bookings/features/codeCandidates';
import type { Candidate } from '@stopfolio/core/extraction/bookings/features/contextFeatures';
import {
  hasAirlineDesignator,
  listKindFeatures,
} from '@stopfolio/core/extraction/bookings/features/kindFeatures';
import { listPhoneCandidates } from '@stopfolio/core/extraction/bookings/features/phoneCandidates';
import {
  listScheduleCandidates,
  listStateFeatures,
  type ScheduleState,
  type ScheduleSymbol,
} from '@stopfolio/core/extraction/bookings/features/scheduleCandidates';
import type { ModelTask } from '@stopfolio/core/extraction/bookings/model/LinearModel';
import { findTokenSpans, type Span } from '@stopfolio/core/extraction/bookings/text/Token';
import { tokenizeText } from '@stopfolio/core/extraction/bookings/text/tokenizeText';
import type { Example } from '../examples/generateExample';
import type { TrainingRow } from './fitModel';

const FLIGHT_SYMBOLS = ['flight', 'airline', 'airport', 'airportCode', 'terminal'];

/** Runs the app's candidate search on `example`, and labels each candidate from its annotations. */
export function listTrainingRows(
  example: Example,
  airports: AirportDirectory,
): Partial<Record<ModelTask, TrainingRow[]>> {
  const source = tokenizeText(example.text, example.referenceDate, airports);
  const kindRows = [{ features: listKindFeatures(source.tokens), label: example.kind }];
  if (example.kind === 'none') {
    return { kind: kindRows };
  }
  if (example.kind === 'flight' && source.tokens.some(hasAirlineDesignator)) {
    // A flight number with its times is a flight, even in a text that never says so.
    kindRows.push({
      features: listKindFeatures(
        source.tokens.filter(token => !FLIGHT_SYMBOLS.includes(token.symbol)),
      ),
      label: example.kind,
    });
  }
  const family = BOOKING_FAMILIES[example.kind];

  const findLabel = (candidate: Span, roles: string[]): string => {
    const start = source.tokens[candidate.firstIndex]?.start ?? 0;
    const end = source.tokens[candidate.lastIndex]?.end ?? 0;
    const annotation = example.annotations.find(
      item => roles.includes(item.role) && item.start < end && start < item.end,
    );
    return annotation?.role ?? 'other';
  };
  const labelCandidates = (candidates: Candidate[], roles: string[]): TrainingRow[] =>
    candidates.map(candidate => ({
      features: candidate.features,
      label: findLabel(candidate, roles),
    }));
  const timeRoles = new Map(
    findTokenSpans(source.tokens, token => token.symbol === 'time').map(span => [
      span.firstIndex,
      findLabel(span, ['start', 'end']),
    ]),
  );
  const labelSchedule = (symbol: ScheduleSymbol): TrainingRow[] => {
    let state: ScheduleState = 'none';
    return listScheduleCandidates(source, symbol, family, timeRoles).map(candidate => {
      const label = findLabel(candidate, ['start', 'end']);
      const features = [...candidate.features, ...listStateFeatures(candidate, state)];
      state = label === 'start' || label === 'end' ? label : state;
      return { features, label };
    });
  };

  return {
    kind: kindRows,
    date: labelSchedule('date'),
    time: labelSchedule('time'),
    code: labelCandidates(listCodeCandidates(source, example.kind), [
      'confirmation',
      'orderNumber',
      'flightNumber',
    ]),
    phone: labelCandidates(listPhoneCandidates(source, family), ['phone']),
  };
}
