import { normalizeSearchText } from '../foundation/text/normalizeSearchText';
import { splitSearchWords } from '../foundation/text/splitSearchWords';
import {
  MEDICAL_VOCABULARIES,
  type MedicalField,
  type MedicalTerm,
  type MedicalVocabulary,
} from './medicalTerms';

export interface MedicalItem {
  /** As the user wrote it. */
  text: string;
  /** Empty unless every word of `text` is understood. */
  terms: MedicalTerm[];
}

const MAX_TERM_WORD_COUNT = 4;
const BULLET_PATTERN = /^\s*(?:[-–*•◦・·]|\d+[.)]\s)/;
const SENTENCE_PATTERN = /(?:\([^()]*\)|[.!](?=\S)|[^.!])+[.!]?/g;
/** A separator inside brackets or a number does not end an item. */
const ITEM_PATTERN = /(?:\([^()]*\)|\d,\d|[^,;\t，、；])+/g;
const CONJUNCTION_PATTERN = /^(?:and|or|plus)$/;
/** Words that can reverse or qualify a whole list, as in "Not allergic to eggs, milk or soy". */
const NEGATION_PATTERN =
  /\?|n['’]t\b|\b(?:no|not|non|none|never|nor|cannot|cant|dont|without|except|but|instead|avoids?|use|give|fine|ok|okay|safe|can|negative|tolerat\w+|outgr[eo]wn?|stop(?:ped)?|discontinued|former(?:ly)?|previous(?:ly)?|past|used)\b/i;

/**
 * Splits a list of allergies or medications into items, and recognizes the terms of each. A wrong
 * translation is worse than none, so nothing is recognized in a sentence with a negation, or after
 * a heading that is not understood, such as "My son:".
 */
export function listMedicalItems(text: string, field: MedicalField): MedicalItem[] {
  const readTerms = createTermReader(MEDICAL_VOCABULARIES[field]);
  const sentences = text
    .split(/[\r\n]+/)
    .flatMap(line => line.replace(BULLET_PATTERN, '').match(SENTENCE_PATTERN) ?? []);
  let isUnderUnknownHeading = false;
  return sentences
    .flatMap((sentence): MedicalItem[] => {
      const isNegated = NEGATION_PATTERN.test(sentence.normalize('NFKC'));
      const heading = /^([^:：]*[^\d:：])[:：]/.exec(sentence)?.[1];
      if (heading) {
        isUnderUnknownHeading = !readTerms(heading);
      }
      return isNegated || isUnderUnknownHeading
        ? [{ text: sentence.trim(), terms: [] }]
        : (sentence.match(ITEM_PATTERN) ?? []).map(item => ({
            text: item.trim(),
            terms: readTerms(item) ?? [],
          }));
    })
    .filter(item => normalizeSearchText(item.text) !== '');
}

/** The reader returns null for text with a word that is neither part of a term nor neutral. */
function createTermReader({
  terms,
  neutralWordPattern,
}: MedicalVocabulary): (text: string) => MedicalTerm[] | null {
  const termsBySpelling = new Map(
    Object.entries(terms).flatMap(([term, spellings]) =>
      spellings
        .map(normalizeSearchText)
        .flatMap(spelling => [spelling, `${spelling}s`])
        .map(spelling => [spelling, term as MedicalTerm] as const),
    ),
  );

  function findLongestTerm(words: string[]): { term?: MedicalTerm; wordCount: number } {
    const term = termsBySpelling.get(words.join(''));
    return term || words.length === 1
      ? { term, wordCount: words.length }
      : findLongestTerm(words.slice(0, -1));
  }

  function readPhrase(phrase: string): MedicalTerm[] | null {
    const words = splitSearchWords(phrase);
    const foundTerms: MedicalTerm[] = [];
    let followsSubstance = false;
    for (let index = 0; index < words.length;) {
      const { term, wordCount } = findLongestTerm(words.slice(index, index + MAX_TERM_WORD_COUNT));
      const word = words[index] ?? '';
      const isSubstance = term !== undefined && term !== 'severe' && term !== 'anaphylaxis';
      const isKnown = term || neutralWordPattern.test(word) || CONJUNCTION_PATTERN.test(word);
      // Two substances in a row can name a third, as "soy milk" does.
      if (!isKnown || (isSubstance && followsSubstance)) {
        return null;
      }
      foundTerms.push(...(term ? [term] : []));
      followsSubstance = isSubstance;
      index += wordCount;
    }
    return foundTerms;
  }

  return text => {
    const termLists = text.split(/[,/&+()|]/).map(readPhrase);
    return termLists.every(list => list !== null) ? [...new Set(termLists.flat())] : null;
  };
}
