export interface LineText {
  text: string;
  /** Probability of the least certain digit, or the mean over all characters when that is lower. */
  confidence: number;
}

/** The model was trained on Chinese and underrates spaces, so a weak one still counts. */
const MIN_SPACE_PROBABILITY = 0.05;

/**
 * Greedy CTC decoding. `probabilities` holds one distribution over `alphabet` per time step;
 * `alphabet` begins with the blank and ends with the space.
 */
export function decodeCtc(probabilities: Float32Array, alphabet: string[]): LineText {
  const spaceIndex = alphabet.length - 1;
  const characters: { text: string; probability: number }[] = [];
  let previousIndex = 0;
  let hasPendingSpace = false;
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const step = probabilities.subarray(offset, offset + alphabet.length);
    const bestIndex = findLargestIndex(step);
    const probability = step[bestIndex] ?? 0;
    const lastCharacter = characters.at(-1);
    if (bestIndex === 0 || bestIndex === spaceIndex) {
      hasPendingSpace ||= (step[spaceIndex] ?? 0) >= MIN_SPACE_PROBABILITY;
    } else if (bestIndex === previousIndex && lastCharacter) {
      lastCharacter.probability = Math.max(lastCharacter.probability, probability);
    } else {
      characters.push({ text: (hasPendingSpace ? ' ' : '') + alphabet[bestIndex], probability });
      hasPendingSpace = false;
    }
    previousIndex = bestIndex;
  }
  const probabilitySum = characters.reduce((sum, character) => sum + character.probability, 0);
  const digits = characters.filter(character => /\d/.test(character.text));
  return {
    text: characters
      .map(character => character.text)
      .join('')
      .trim(),
    confidence: Math.min(
      probabilitySum / Math.max(1, characters.length),
      ...digits.map(digit => digit.probability),
    ),
  };
}

function findLargestIndex(values: Float32Array): number {
  let largestIndex = 0;
  // A probability above one half cannot be exceeded, and most steps are blanks at index 0.
  for (let index = 1; index < values.length && values[largestIndex]! <= 0.5; index++) {
    if (values[index]! > values[largestIndex]!) {
      largestIndex = index;
    }
  }
  return largestIndex;
}
