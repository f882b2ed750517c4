import { getSignedValue, type ItemLine, type LineReading } from './listItemLines';

/** The readings chosen so far, the latest first. */
interface Choice {
  reading: LineReading;
  previous: Choice | null;
  cost: number;
}

/** Beyond this, a sum that matches does so by chance. */
const MAX_COST = 2.5;
/** The same, for any but the first of the expected sums. */
const MAX_SECONDARY_COST = 0.5;
const MAX_CHOICE_COUNT = 300;

/** The likeliest readings of `lines`, one each, that add up to one of `expectedSums`. */
export function reconcileLines(lines: ItemLine[], expectedSums: number[]): LineReading[] | null {
  let choicesBySum = new Map<number, Choice | null>([[0, null]]);
  for (const { readings } of lines) {
    const nextChoices = new Map<number, Choice>();
    for (const [sum, previous] of choicesBySum) {
      for (const reading of readings) {
        const nextSum = sum + getSignedValue(reading);
        const cost = (previous?.cost ?? 0) + reading.cost;
        if (cost < (nextChoices.get(nextSum)?.cost ?? MAX_COST)) {
          nextChoices.set(nextSum, { reading, previous, cost });
        }
      }
    }
    choicesBySum = new Map(
      [...nextChoices]
        .sort(([, first], [, second]) => first.cost - second.cost)
        .slice(0, MAX_CHOICE_COUNT),
    );
  }
  const isExpected = ([sum, choice]: [number, Choice | null]): boolean =>
    sum === expectedSums[0] ||
    (expectedSums.includes(sum) && (choice?.cost ?? 0) < MAX_SECONDARY_COST);
  const [, best] = [...choicesBySum].find(isExpected) ?? [];
  const readings: LineReading[] = [];
  for (let choice = best; choice; choice = choice.previous) {
    readings.unshift(choice.reading);
  }
  return readings.some(({ kind }) => kind === 'item') ? readings : null;
}
