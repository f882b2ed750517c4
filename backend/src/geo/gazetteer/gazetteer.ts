import { MAX_PLACE_COUNT, type Place } from '@stopfolio/core/maps/place';
import { normalizeSearchText } from '@stopfolio/core/foundation/text/normalizeSearchText';
import { splitSearchWords } from '@stopfolio/core/foundation/text/splitSearchWords';
import type { GazetteerEntry } from './gazetteer-entry';
import { matchesQualifier } from './match-qualifier';
import { NameIndex } from './name-index';

const MAX_QUALIFIER_WORD_COUNT = 6;
// A score is an entry's prominence less these penalties.
const LOWERCASE_CODE_PENALTY = 1.5;
const PREFIX_PENALTY = 2.7;
const ALTERNATE_NAME_PENALTY = 1.6;

export interface GazetteerMatch {
  place: Place;
  prominence: number;
  /** True when the query is taken for a misspelling of the name. */
  isApproximate: boolean;
}

type IndexedEntry = Pick<GazetteerEntry, 'place' | 'prominence' | 'regionCode'>;

/** Place search by name prefix, with an optional region or country after the name. */
export class Gazetteer {
  private readonly entries: IndexedEntry[] = [];
  private readonly airportsByCode = new Map<string, IndexedEntry>();
  /** A value is twice the entry's index, plus one for an alternate name. */
  private readonly nameIndex = new NameIndex();

  addEntries(entries: GazetteerEntry[]): void {
    for (const { place, prominence, regionCode, synonyms, alternateNames, iataCode } of entries) {
      const entry = { place, prominence, regionCode };
      const entryIndex = this.entries.push(entry) - 1;
      const indexedNames = new Set(['']);
      [place.name, ...synonyms, ...alternateNames].forEach((name, nameIndex) => {
        const normalizedName = normalizeSearchText(name);
        if (!indexedNames.has(normalizedName)) {
          indexedNames.add(normalizedName);
          this.nameIndex.addName(
            normalizedName,
            entryIndex * 2 + Number(nameIndex > synonyms.length),
          );
        }
      });
      if (iataCode) {
        this.airportsByCode.set(iataCode.toLowerCase(), entry);
      }
    }
    this.nameIndex.packRows();
  }

  /** Best first. Every word of `query` must match, so a street address finds nothing. */
  searchPlaces(query: string): GazetteerMatch[] {
    const words = splitSearchWords(query);
    const ranking = new Ranking();
    const airport = this.airportsByCode.get(words.join('').replace(/airport$/, ''));
    if (airport) {
      // "GOA" is Genoa's airport, but "Goa" is in India.
      ranking.addEntry(
        airport,
        /\p{Lu}{3}/u.test(query) ? Infinity : airport.prominence - LOWERCASE_CODE_PENALTY,
      );
    }
    const minNameWordCount = Math.max(1, words.length - MAX_QUALIFIER_WORD_COUNT);
    for (let wordCount = words.length; wordCount >= minNameWordCount; wordCount--) {
      const qualifier = words.slice(wordCount).join('');
      this.nameIndex.visitPrefixMatches(words.slice(0, wordCount).join(''), (value, isExact) => {
        if (!qualifier || (isExact && matchesQualifier(this.getEntry(value), qualifier))) {
          this.rankMatch(ranking, value, isExact ? 0 : PREFIX_PENALTY);
        }
      });
    }
    const isApproximate = ranking.rows.length === 0;
    if (isApproximate && !/\d/.test(query)) {
      this.nameIndex.visitApproximateMatches(words.join(''), value =>
        this.rankMatch(ranking, value, 0),
      );
    }
    return ranking.rows.map(({ entry: { place, prominence } }) => ({
      place,
      prominence,
      isApproximate,
    }));
  }

  private rankMatch(ranking: Ranking, value: number, penalty: number): void {
    const entry = this.getEntry(value);
    ranking.addEntry(entry, entry.prominence - penalty - (value % 2) * ALTERNATE_NAME_PENALTY);
  }

  private getEntry(value: number): IndexedEntry {
    return this.entries[value >> 1] as IndexedEntry;
  }
}

/** The highest-scoring distinct entries, best first. */
class Ranking {
  rows: { entry: IndexedEntry; score: number }[] = [];

  addEntry(entry: IndexedEntry, score: number): void {
    const minScore = this.rows[MAX_PLACE_COUNT - 1]?.score ?? -Infinity;
    if (score > minScore && !this.rows.some(row => row.entry === entry && row.score >= score)) {
      this.rows = [...this.rows.filter(row => row.entry !== entry), { entry, score }]
        .sort((left, right) => right.score - left.score)
        .slice(0, MAX_PLACE_COUNT);
    }
  }
}
