import { createMonthIndex } from '../../../foundation/time/monthNames';
import { createDateReader, type DateReader } from '../../printed/createDateReader';
import { foldText } from '../../printed/foldText';
import { ASIAN_LANGUAGES } from './asianLanguages';
import { EUROPEAN_LANGUAGES } from './europeanLanguages';
import { findConcept, splitCompound } from './findConcept';
import type { Language } from './Language';
import { TAG_CONCEPTS, TAG_WORDS } from './tagWords';
import { WordTable } from './WordTable';

export interface WordMeaning {
  text: string;
  concept: string | undefined;
  tag: string | undefined;
}

/** The languages of `findConcept`, which count in every text. Spanish "vie" is left to Vienna's airport. */
const BASE_CALENDAR: Omit<Language, 'words'> = {
  codes: ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl'],
  weekdays: `sunday/sun/sonntag/so/dimanche/dim/domingo/dom/domenica/zondag/zo
    monday/mon/montag/mo/lundi/lun/lunes/lunedi/segunda/seg/maandag/ma
    tuesday/tue/tues/dienstag/di/mardi/mar/martes/martedi/terca/ter/dinsdag
    wednesday/wed/mittwoch/mi/mercredi/mer/miercoles/mie/mercoledi/quarta/qua/woensdag/wo
    thursday/thu/thur/thurs/donnerstag/do/jeudi/jeu/jueves/jue/giovedi/gio/quinta/qui/donderdag
    friday/fri/freitag/fr/vendredi/ven/viernes/venerdi/sexta/sex/vrijdag/vr
    saturday/sat/samstag/sa/samedi/sam/sabado/sab/sabato/zaterdag/za`,
};
const UNSPACED_SCRIPT_PATTERN = /[\u3040-\ud7af]/;
const MAX_UNSPACED_WORD_LENGTH = 12;
/** Shorter words of a language are common in others. */
const MIN_DISTINCTIVE_WORD_LENGTH = 5;
const MIN_DISTINCTIVE_WORD_COUNT = 2;

const TAGS = new WordTable(Object.entries(TAG_WORDS));
const LANGUAGES = [...EUROPEAN_LANGUAGES, ...ASIAN_LANGUAGES].map(language => ({
  ...language,
  isUnspaced: ASIAN_LANGUAGES.includes(language),
  table: new WordTable(
    language.words.split(/[;\n]\s*/).map(entry => entry.split(': ') as [string, string]),
  ),
}));
const vocabularies = new Map<string, Vocabulary>();

export const BASE_WEEKDAYS = indexWeekdays([BASE_CALENDAR]);

/** The words and calendar names of the base languages and of `languages`. */
export class Vocabulary {
  readonly readDates: DateReader;

  constructor(private readonly languages: typeof LANGUAGES) {
    const calendars = [BASE_CALENDAR, ...languages];
    this.readDates = createDateReader({
      months: createMonthIndex(
        name => foldText(name).replace('.', ''),
        calendars.flatMap(({ codes }) => codes),
      ),
      weekdays: indexWeekdays(calendars),
    });
  }

  /** A compound such as "buchungsnummer" gives the two words that other languages have. */
  readWord(foldedWord: string): WordMeaning[] {
    const parts = UNSPACED_SCRIPT_PATTERN.test(foldedWord)
      ? this.splitUnspacedRun(foldedWord)
      : splitCompound(foldedWord, word => this.findMeaning(word).concept);
    return parts.map(part => this.findMeaning(part));
  }

  private findMeaning(text: string): WordMeaning {
    const meaning = this.findLanguageEntry(text);
    if (meaning && meaning in TAG_WORDS) {
      return { text, concept: TAG_CONCEPTS[meaning], tag: meaning };
    }
    return { text, concept: meaning ?? findConcept(text), tag: TAGS.findMeaning(text) };
  }

  private findLanguageEntry(text: string): string | undefined {
    return this.languages.map(({ table }) => table.findMeaning(text)).find(Boolean);
  }

  /** Splits at the longest listed words. What lies between them is one word. */
  private splitUnspacedRun(run: string): string[] {
    const parts = [''];
    for (let offset = 0; offset < run.length;) {
      const remainingLength = run.length - offset;
      let length = Math.min(remainingLength, MAX_UNSPACED_WORD_LENGTH);
      while (length > 0 && !this.hasEntry(run.slice(offset, offset + length))) {
        length--;
      }
      const isWord = length > 1 || length === remainingLength;
      const text = run.slice(offset, offset + (isWord ? length : 1));
      parts.push(...(isWord ? [text, ''] : [parts.pop() + text]));
      offset += text.length;
    }
    return parts.filter(Boolean);
  }

  private hasEntry(word: string): boolean {
    return this.languages.some(({ table }) => table.hasWord(word));
  }
}

/** The vocabulary for the languages that `foldedText` is written in. */
export function selectVocabulary(foldedText: string): Vocabulary {
  const words = [...new Set(foldedText.match(/[a-z\u00df-\u052f]+/g))].filter(
    word => word.length >= MIN_DISTINCTIVE_WORD_LENGTH && !findConcept(word),
  );
  const hasUnspacedScript = UNSPACED_SCRIPT_PATTERN.test(foldedText);
  const languages = LANGUAGES.filter(({ isUnspaced, table }) =>
    isUnspaced
      ? hasUnspacedScript
      : words.filter(word => table.findMeaning(word)).length >= MIN_DISTINCTIVE_WORD_COUNT,
  );
  const key = languages.map(({ codes }) => codes).join();
  const vocabulary = vocabularies.get(key) ?? new Vocabulary(languages);
  vocabularies.set(key, vocabulary);
  return vocabulary;
}

function indexWeekdays(calendars: Pick<Language, 'weekdays'>[]): Map<string, number> {
  return new Map(
    calendars
      .flatMap(({ weekdays }) => [...foldText(weekdays).split(/\s+/).entries()])
      .flatMap(([index, names]) => names.split('/').map(name => [name, index] as const))
      .filter(([name]) => name),
  );
}
