import { FIELD_WORDS } from './fieldWords';
import { FUNCTION_WORDS } from './functionWords';
import { TOPIC_WORDS } from './topicWords';

const COMPOUND_PATTERN =
  /^(.{3,}?)(nummer|nr|code|referenz|referentie|datum|zeit|tijd|bestatigung|bevestiging|details|gegevens|ticket|station|ort|locatie|reservierung|buchung|dauer)$/;
const SUFFIX_PATTERNS = Object.entries({
  street:
    /.{3}(?:strasse|str|gasse|platz|allee|damm|ufer|weg|straat|laan|gracht|plein|kade|gatan|vej)$/,
  venue: /.{3}(?:museum|theater|halle|stadion)$/,
  lodging: /.{3}(?:otel|lodge|hostel)$/,
});
const MIN_STEM_LENGTH = 4;
const MAX_STEM_LENGTH = 12;
const MAX_WORD_LENGTH = 40;

const conceptsByWord = new Map<string, string>();
const conceptsByStem = new Map<string, string>();
for (const [concept, words] of Object.entries({
  ...FUNCTION_WORDS,
  ...TOPIC_WORDS,
  ...FIELD_WORDS,
})) {
  for (const word of words.split(/\s+/)) {
    if (word.endsWith('*')) {
      conceptsByStem.set(word.slice(0, -1), concept);
    } else {
      conceptsByWord.set(word, concept);
    }
  }
}

const KEYWORD_CONCEPTS = new Set([...Object.keys(FIELD_WORDS), ...Object.keys(TOPIC_WORDS)]);

/** The language-independent meaning of a folded word: its own entry, else its longest stem's. */
export function findConcept(foldedWord: string): string | undefined {
  const word = foldedWord.replaceAll('ß', 'ss').replace(/[ -]/g, '');
  let concept =
    conceptsByWord.get(word) ?? SUFFIX_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
  for (
    let length = Math.min(word.length, MAX_STEM_LENGTH);
    !concept && length >= MIN_STEM_LENGTH;
    length--
  ) {
    concept = conceptsByStem.get(word.slice(0, length));
  }
  return concept;
}

export function isKeyword(symbol: string): boolean {
  return KEYWORD_CONCEPTS.has(symbol);
}

/** Splits a German or Dutch label such as "buchungsnummer" into the two words of other languages. */
export function splitCompound(foldedWord: string): string[] {
  const isSplittable = foldedWord.length <= MAX_WORD_LENGTH && !conceptsByWord.has(foldedWord);
  const [, modifier, head] = (isSplittable && COMPOUND_PATTERN.exec(foldedWord)) || [];
  return modifier && head && findConcept(modifier) ? [modifier, head] : [foldedWord];
}
