export interface LineText {
  text: string;
  /** Probability of the least certain digit, or the mean over all characters when that is lower. */
  confidence: number;
}

interface Character {
  text: string;
  probability: number;
  /** Time steps since the previous character. */
  advance: number;
  /** The highest probability of a space in those steps. */
  spaceProbability: number;
}

/**
 * The model was trained on Chinese: it misses spaces, and adds them after narrow letters. So the
 * less probable a space is, the wider its advance must be, relative to the line's mean.
 */
const SPACE_THRESHOLDS = [
  { probability: 0.9, advance: 0 },
  { probability: 0.5, advance: 1.1 },
  { probability: 0.03, advance: 1.35 },
];

/**
 * Greedy CTC decoding. `probabilities` holds one distribution over `alphabet` per time step;
 * `alphabet` begins with the blank and ends with the space.
 */
export function decodeCtc(probabilities: Float32Array, alphabet: string[]): LineText {
  const characters = listCharacters(probabilities, alphabet);
  const meanAdvance = getMean(characters.slice(1).map(character => character.advance));
  const hasSpace = ({ advance, spaceProbability }: Character): boolean =>
    SPACE_THRESHOLDS.some(
      min => spaceProbability >= min.probability && advance >= min.advance * meanAdvance,
    );
  const digits = characters.filter(character => /\d/.test(character.text));
  return {
    text: characters
      .map(character => (hasSpace(character) ? ' ' : '') + character.text)
      .join('')
      .trim(),
    confidence: Math.min(
      getMean(characters.map(character => character.probability)),
      ...digits.map(digit => digit.probability),
    ),
  };
}

/** Zero for no values. */
export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

function listCharacters(probabilities: Float32Array, alphabet: string[]): Character[] {
  const spaceIndex = alphabet.length - 1;
  const characters: Character[] = [];
  let [previousIndex, advance, spaceProbability] = [0, 0, 0];
  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const step = probabilities.subarray(offset, offset + alphabet.length);
    const bestIndex = findLargestIndex(step);
    const probability = step[bestIndex] ?? 0;
    const lastCharacter = characters.at(-1);
    advance++;
    if (bestIndex === 0 || bestIndex === spaceIndex) {
      spaceProbability = Math.max(spaceProbability, step[spaceIndex] ?? 0);
    } else if (bestIndex === previousIndex && lastCharacter) {
      lastCharacter.probability = Math.max(lastCharacter.probability, probability);
    } else {
      characters.push({ text: alphabet[bestIndex] ?? '', probability, advance, spaceProbability });
      [advance, spaceProbability] = [0, 0];
    }
    previousIndex = bestIndex;
  }
  return characters;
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
