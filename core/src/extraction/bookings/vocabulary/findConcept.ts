import { FIELD_WORDS } from './fieldWords';
import { FUNCTION_WORDS } from './functionWords';
import { TOPIC_WORDS } from './topicWords';
import { WordTable } from './WordTable';

const COMPOUND_PATTERN =
  /^(.{3,}?)(nummer|numero|nr|code|kode?|referenz|referentie|referens|referanse|tunnus|datum|dato|zeit|tijd|tid|bestatigung|bevestiging|bekraftelse|bekræftelse|bekreftelse|vahvistus|details|gegevens|ticket|station|ort|locatie|reservierung|buchung|dauer)$/;
const MAX_WORD_LENGTH = 40;
const SUFFIX_PATTERNS = Object.entries({
  street:
    /.{3}(?:strasse|str|gasse|platz|allee|damm|ufer|weg|straat|laan|gracht|plein|kade|gatan|gata|gade|vagen|veien|vej|katu)$/,
  venue: /.{3}(?:museum|theater|halle|stadion)$/,
  lodging: /.{3}(?:otel|lodge|hostel)$/,
  station: /.{3}bahnhof$/,
});
const CONCEPTS = new WordTable(
  Object.entries({ ...FUNCTION_WORDS, ...TOPIC_WORDS, ...FIELD_WORDS }),
);
const KEYWORD_CONCEPTS = new Set([...Object.keys(FIELD_WORDS), ...Object.keys(TOPIC_WORDS)]);

/** The language-independent meaning of a folded word of a base language. */
export function findConcept(foldedWord: string): string | undefined {
  const word = foldedWord.replaceAll('ß', 'ss').replace(/[ -]/g, '');
  const suffixEntry = CONCEPTS.hasWord(word)
    ? undefined
    : SUFFIX_PATTERNS.find(([, pattern]) => pattern.test(word));
  return suffixEntry?.[0] ?? CONCEPTS.findMeaning(word);
}

/** Splits a label such as "buchungsnummer" into the two words that other languages have. */
export function splitCompound(foldedWord: string, findModifier = findConcept): string[] {
  const isSplittable = foldedWord.length <= MAX_WORD_LENGTH && !CONCEPTS.hasWord(foldedWord);
  const [, modifier, head] = (isSplittable && COMPOUND_PATTERN.exec(foldedWord)) || [];
  return modifier && head && findModifier(modifier) ? [modifier, head] : [foldedWord];
}

export function isKeyword(symbol: string): boolean {
  return KEYWORD_CONCEPTS.has(symbol);
}
