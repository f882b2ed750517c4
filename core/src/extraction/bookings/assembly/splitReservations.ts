import { BOOKING_FAMILIES } from '../Booking';
import { findAddresses } from '../places/findAddresses';
import { rankTitles } from '../places/rankTitles';
import { findLineSpan, joinSymbols, type Span } from '../text/Token';
import { assertBookingCount } from './assertBookingCount';
import { collectEvidence, type Evidence } from './collectEvidence';

interface Period extends Span {
  startDate: string;
  endDate: string;
}

const MIN_ROLE_CONFIDENCE = 0.5;
const MIN_TITLE_SCORE = 1.2;
/** In tokens: how far a booking's last date or time can be from its first date. */
const MAX_PERIOD_LENGTH = 50;

/** One part per stay, rental, table or event. Each needs its own dates, and its own name or code. */
export function splitReservations(evidence: Evidence): Evidence[] {
  const { source, kind } = evidence;
  const periods = listPeriods(evidence);
  if (periods.length < 2) {
    return [evidence];
  }
  assertBookingCount(periods.length);
  const gaps = periods.map((period, index) => ({
    firstIndex:
      index > 0 ? findLineSpan(source.tokens, periods[index - 1]?.lastIndex ?? 0).lastIndex + 2 : 0,
    lastIndex: findLineSpan(source.tokens, period.firstIndex).lastIndex,
  }));
  const titles = gaps.map(gap => findTitle(evidence, gap));
  const codes = gaps.map(gap =>
    evidence.codes
      .filter(code => code.firstIndex >= gap.firstIndex && code.firstIndex <= gap.lastIndex)
      .at(-1),
  );
  const countDistinct = (values: (string | undefined)[]): number =>
    new Set(values.filter(Boolean)).size;
  const hasOwnCodes = countDistinct(evidence.codes.map(code => code.value)) >= periods.length;
  if (!hasOwnCodes && countDistinct(titles.map(title => title?.key)) < periods.length) {
    return [evidence];
  }
  // The bookings are printed alike: each begins with whatever precedes the first one's dates.
  const startIndexes = periods.map((period, index) => {
    const openers = [titles, codes].flatMap(items => (items[0] && items[index]) ?? []);
    const labelOffset = /^newline (?:\w+ ){1,3}(?:: )?newline $/.test(
      joinSymbols(
        source.tokens,
        findLineSpan(source.tokens, period.firstIndex - 2).firstIndex - 1,
        period.firstIndex - 1,
      ),
    )
      ? 2
      : 0;
    const firstIndex = Math.min(
      period.firstIndex - labelOffset,
      ...openers.map(item => item.firstIndex),
    );
    return index > 0 ? findLineSpan(source.tokens, firstIndex).firstIndex : 0;
  });
  return startIndexes.map((startIndex, index) => {
    const part = collectEvidence(
      { ...source, tokens: source.tokens.slice(startIndex, startIndexes[index + 1]) },
      kind,
    );
    return {
      ...part,
      confirmation: part.confirmation ?? (hasOwnCodes ? undefined : evidence.confirmation),
    };
  });
}

/** The date ranges, or the dates with a time, that overlap no earlier one. */
function listPeriods({ dates, times, kind }: Evidence): Period[] {
  const isVisit = BOOKING_FAMILIES[kind] === 'visit';
  const startTimeIndexes = new Set(
    times.filter(time => time.role === 'start').map(time => time.firstIndex),
  );
  const periods: Period[] = [];
  dates.forEach((start, index) => {
    const end = isVisit ? start : dates[index + 1];
    const isPeriod =
      end &&
      (start.probabilities.start ?? 0) >= MIN_ROLE_CONFIDENCE &&
      (isVisit
        ? [1, 2, 3, 4, 5].some(offset => startTimeIndexes.has(start.firstIndex + offset))
        : (end.probabilities.end ?? 0) >= MIN_ROLE_CONFIDENCE &&
          end.value > start.value &&
          end.firstIndex - start.firstIndex <= MAX_PERIOD_LENGTH);
    const isOverlapping = (other: Period): boolean =>
      other.startDate === start.value ||
      (other.startDate < (end?.value ?? '') && start.value < other.endDate);
    if (isPeriod && !periods.some(isOverlapping)) {
      periods.push({
        firstIndex: start.firstIndex,
        lastIndex: end.lastIndex,
        startDate: start.value,
        endDate: end.value,
      });
    }
  });
  return periods;
}

/** The first occurrence of the best name in `gap`. */
function findTitle(
  { source, kind }: Evidence,
  gap: Span,
): { key: string; firstIndex: number } | undefined {
  const tokens = source.tokens.slice(gap.firstIndex, gap.lastIndex + 1);
  const [title] = kind === 'car' ? [] : rankTitles(tokens, kind, findAddresses(tokens), new Set());
  const phrase = title && title.score >= MIN_TITLE_SCORE ? title.occurrences[0] : undefined;
  return phrase && { key: phrase.key, firstIndex: gap.firstIndex + phrase.firstIndex };
}
