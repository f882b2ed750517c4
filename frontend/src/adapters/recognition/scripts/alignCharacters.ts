/** Either side is empty where the other text has an extra character. */
export type CharacterPair = [first: string, second: string];

/** Pairs the characters of two readings of one line with the fewest edits. */
export function alignCharacters(
  first: string,
  second: string,
  isEquivalent: (firstCharacter: string, secondCharacter: string) => boolean,
): CharacterPair[] {
  const stride = second.length + 1;
  // The cost of aligning the rest of both texts, from each pair of offsets.
  const costs = new Float32Array((first.length + 1) * stride);
  const getCost = (row: number, column: number): number =>
    row > first.length || column > second.length ? Infinity : costs[row * stride + column]!;
  const listStepCosts = (row: number, column: number): [number, number, number] => [
    getCost(row + 1, column + 1) + Number(!isEquivalent(first.charAt(row), second.charAt(column))),
    getCost(row + 1, column) + 1,
    getCost(row, column + 1) + 1,
  ];
  for (let index = costs.length - 2; index >= 0; index--) {
    costs[index] = Math.min(...listStepCosts(Math.floor(index / stride), index % stride));
  }
  const pairs: CharacterPair[] = [];
  let [row, column] = [0, 0];
  while (row < first.length || column < second.length) {
    const stepIndex = listStepCosts(row, column).indexOf(getCost(row, column));
    pairs.push([
      stepIndex === 2 ? '' : first.charAt(row++),
      stepIndex === 1 ? '' : second.charAt(column++),
    ]);
  }
  return pairs;
}
