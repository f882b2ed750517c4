import { splitSearchWords } from '../foundation/text/splitSearchWords';
import { scoreMatch, type City, type CityDirectory } from './CityDirectory';
import { AMBIGUOUS_NAMES, NAMESAKE_PREFIXES, NAMESAKE_SUFFIXES } from './placeWords';

export interface CityMention {
  city: City;
  /** The city's prominence, adjusted by how the text uses its name. */
  score: number;
  isPartial: boolean;
}

const MAX_NAME_WORD_COUNT = 5;
const QUALIFIER_BONUS = 3;
const AMBIGUITY_PENALTY = 3;
/** For a name that is only the beginning, or only the end, of a part of the text. */
const PARTIAL_PENALTIES = { name: { start: 0.5, end: 2.5 }, address: { start: 2, end: 1.5 } };
/** An address begins with its street, which may be named after another city. */
const FIRST_PART_PENALTY = 2;
const PART_SEPARATOR_PATTERN = /[,;()/|\n，、（）]|\s[-–—·]\s/;
/** These scripts run a city's name together with what follows: 東京駅, 京都市下京区. */
const UNSPACED_SCRIPT_PATTERN = /^[\u1100-\u11ff\u4e00-\u9fff]/;
const MAX_UNSPACED_NAME_LENGTH = 9;

/** The normalized words of each part of an address or a station's name, without numbers. */
export function splitPlaceParts(text: string): string[][] {
  return text
    .split(PART_SEPARATOR_PATTERN)
    .map(part =>
      splitSearchWords(part).filter(word => !/\d/.test(word) || UNSPACED_SCRIPT_PATTERN.test(word)),
    )
    .filter(words => words.length > 0);
}

/** The cities that `text` may lie in: "Berlin Hbf", "14 Hàng Bạc, Hà Nội", "Portland, ME". */
export function findCityMentions(
  text: string,
  kind: 'name' | 'address',
  cities: CityDirectory,
): CityMention[] {
  const parts = splitPlaceParts(text);
  return parts.flatMap((words, partIndex) => {
    const isStreet = kind === 'address' && partIndex === 0 && parts.length > 1;
    return listNameSpans(words).flatMap(({ key, start, end }) =>
      cities.listByKey(key).flatMap(match => {
        const { city } = match;
        const qualifier = findQualifier(
          [...words.slice(end), ...parts.slice(partIndex + 1).flat()],
          cities.listQualifiers(city),
        );
        const isAtStart = start === 0;
        const isAtEnd = end === words.length || qualifier !== undefined;
        if (
          !(isAtStart || isAtEnd) ||
          NAMESAKE_PREFIXES.has(words[start - 1] ?? '') ||
          (!isAtEnd && hasNamesakeSuffix(words.slice(end)))
        ) {
          return [];
        }
        // "Washington, DC" is the city, but "Washington, USA" may be the state.
        const isAmbiguous = AMBIGUOUS_NAMES.has(key) && qualifier !== city.regionCode.toLowerCase();
        const isPartial = !(isAtStart && isAtEnd);
        const score =
          scoreMatch(match) +
          (isAmbiguous ? -AMBIGUITY_PENALTY : qualifier ? QUALIFIER_BONUS : 0) -
          (isPartial ? PARTIAL_PENALTIES[kind][isAtStart ? 'start' : 'end'] : 0) -
          (isStreet ? FIRST_PART_PENALTY : 0);
        return isAmbiguous && match.isAlternateName ? [] : { city, score, isPartial };
      }),
    );
  });
}

/** Each run of words, from index `start` up to `end`, that could be a name. */
function listNameSpans(words: string[]): { key: string; start: number; end: number }[] {
  return words.flatMap((word, start) => {
    const spans = words.slice(start, start + MAX_NAME_WORD_COUNT).map((_, index, run) => ({
      key: run.slice(0, index + 1).join(''),
      start,
      end: start + index + 1,
    }));
    if (UNSPACED_SCRIPT_PATTERN.test(word)) {
      for (let length = 2; length < Math.min(word.length, MAX_UNSPACED_NAME_LENGTH); length++) {
        spans.push({ key: word.slice(0, length), start: 0, end: start });
      }
    }
    return spans;
  });
}

/** The shortest of `qualifiers` that `words` begin with. */
function findQualifier(words: string[], qualifiers: string[]): string | undefined {
  return words
    .slice(0, MAX_NAME_WORD_COUNT)
    .map((_, index) => words.slice(0, index + 1).join(''))
    .find(text => qualifiers.includes(text));
}

/** Before another name, "St" is a saint and not a street: "London St Pancras". */
function hasNamesakeSuffix([suffix = '', nextWord = 'station']: string[]): boolean {
  return NAMESAKE_SUFFIXES.has(suffix) && (suffix !== 'st' || nextWord === 'station');
}
