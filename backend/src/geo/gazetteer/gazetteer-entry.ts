import type { IndexedEntry } from './index-format';

export interface GazetteerEntry extends IndexedEntry {
  /** Names that count as much as `place.name`. */
  synonyms: string[];
  /** Translations, nicknames and former names, which count less: Dayton was once Venice. */
  alternateNames: string[];
  iataCode?: string;
}
