import type { Place } from '@stopfolio/core/maps/place';

export interface GazetteerEntry {
  place: Place;
  /** Ranks equal matches, on a logarithmic scale: 3 for a village, 8 for a capital. */
  prominence: number;
  /** The postal abbreviation of the region, such as `TX`, where there is one. */
  regionCode?: string;
  /** Names that count as much as `place.name`. */
  synonyms: string[];
  /** Translations, nicknames and former names, which count less: Dayton was once Venice. */
  alternateNames: string[];
  iataCode?: string;
}
