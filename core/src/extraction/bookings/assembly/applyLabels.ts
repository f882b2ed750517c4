import type { BookingFamily } from '../Booking';
import type { ScheduleMention } from '../model/assignRoles';
import { readLabel } from '../text/readLabel';
import { getSymbol, matchMeanings, type Token } from '../text/Token';

const LABEL_ROLES: Partial<Record<BookingFamily, Record<string, string>>> = {
  stay: { checkIn: 'start', arrive: 'start', checkOut: 'end', depart: 'end' },
  rental: { pickUp: 'start', dropOff: 'end', return: 'end' },
};
const LABELLED_PROBABILITY = 0.85;
const isLabelFiller = matchMeanings('dateLabel timeLabel and on possessive');
const isTimeLink = matchMeanings('( , - at from after ab until before by tab newline');

/** A date directly after "Check-in" or "Return", and the time with it, have that role whatever the model says. */
export function applyLabels(
  mentions: ScheduleMention[],
  tokens: Token[],
  family: BookingFamily,
): ScheduleMention[] {
  const roles = LABEL_ROLES[family];
  return mentions.map(mention => {
    const role = roles && findRole(tokens, mention.firstIndex, roles);
    if (!role) {
      return mention;
    }
    const confidence = Math.max(LABELLED_PROBABILITY, mention.probabilities[role] ?? 0);
    return { ...mention, role, confidence, probabilities: { [role]: confidence } };
  });
}

function findRole(
  tokens: Token[],
  index: number,
  roles: Record<string, string>,
): string | undefined {
  if (getSymbol(tokens, index) === 'time') {
    // Of a range, the model picks the end that counts.
    const isInRange = [2, 3].some(offset => getSymbol(tokens, index + offset) === 'time');
    const offset = [1, 2, 3, 4].find(distance => !isTimeLink(tokens[index - distance])) ?? 0;
    return !isInRange &&
      getSymbol(tokens, index - offset) === 'date' &&
      !tokens[index - offset]?.header
      ? findRole(tokens, index - offset, roles)
      : undefined;
  }
  const [label, ...others] = readLabel(tokens, index).filter(token => !isLabelFiller(token));
  const nearbyRoles = tokens
    .slice(Math.max(0, index - 8), index)
    .reverse()
    .map(({ symbol }) => (symbol === 'date' ? symbol : roles[symbol]))
    .filter(Boolean);
  // After "Check-in, Check-out" in a row, the first date belongs to the first label.
  const isStacked =
    !tokens[index]?.header && ![undefined, 'date', nearbyRoles[0]].includes(nearbyRoles[1]);
  return label && others.length === 0 && !isStacked ? roles[label.symbol] : undefined;
}
