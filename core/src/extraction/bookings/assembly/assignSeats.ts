import type { BookingFields } from '../Booking';
import type { Mention } from '../model/assignRoles';
import { getLineTokens, matchMeanings, type Token } from '../text/Token';

const isTableHeading = matchMeanings('person name honorific outbound');

/** The seats of each leg, in the order of the travelers. */
export function assignSeats(tokens: Token[], seats: Mention[], legs: BookingFields[]): Mention[][] {
  const legIndexes = legs.length > 1 ? findLegIndexes(tokens, seats, legs) : seats.map(() => 0);
  return legs.map((_, legIndex) => [
    ...new Map(
      seats.filter((__, index) => legIndexes[index] === legIndex).map(seat => [seat.value, seat]),
    ).values(),
  ]);
}

/** A seat belongs to the leg whose flight number is on its line, or else whose number or departure precedes it. */
function findLegIndexes(tokens: Token[], seats: Mention[], legs: BookingFields[]): number[] {
  const legIndexesByValue = new Map(
    legs
      .flatMap((leg, index) =>
        [leg.flightNumber, leg.startTime].map(
          field => [field?.value.toLowerCase(), index] as const,
        ),
      )
      .reverse(),
  );
  let latest = { legIndex: -1, isInTable: false };
  const states = tokens.map(token => {
    const legIndex = legIndexesByValue.get(token.value);
    if (legIndex !== undefined || isTableHeading(token)) {
      latest = { legIndex: legIndex ?? latest.legIndex, isInTable: legIndex === undefined };
    }
    return latest;
  });
  const legIndexes = seats.map(({ firstIndex }) => {
    const flights = [
      ...(tokens[firstIndex]?.header ?? []),
      ...getLineTokens(tokens, firstIndex),
    ].filter(token => token.symbol === 'flightCode' && legIndexesByValue.has(token.value));
    return (
      (flights.length === 1
        ? legIndexesByValue.get(flights[0]?.value)
        : states[firstIndex]?.legIndex) ?? -1
    );
  });
  const [firstLegIndex = 0] = legIndexes;
  const isOutsideLegs =
    new Set(legIndexes).size === 1 &&
    (firstLegIndex < 0 || firstLegIndex === legs.length - 1) &&
    states[seats[0]?.firstIndex ?? 0]?.isInTable;
  if (isOutsideLegs && seats.length % legs.length === 0) {
    // A table of travelers gives each one's seats in the order of the legs.
    return seats.map((_, index) => index % legs.length);
  }
  // If the first seat precedes its leg, they all do.
  return legIndexes.map(index => Math.min(legs.length - 1, index + Number(firstLegIndex < 0)));
}
