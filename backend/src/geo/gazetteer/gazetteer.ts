import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import { normalizeSearchText } from '@stopfolio/core/foundation/text/normalizeSearchText';
import { splitSearchWords } from '@stopfolio/core/foundation/text/splitSearchWords';
import { MAX_PLACE_COUNT, type Place } from '@stopfolio/core/maps/place';
import {
  FOOTER_LENGTH,
  getAirportKey,
  getPositionKey,
  MAX_ENTRY_BYTE_COUNT,
  type IndexDirectory,
  type IndexedEntry,
  type ReadText,
} from './index-format';
import { NameIndex } from './name-index';

const MAX_QUALIFIER_WORD_COUNT = 6;
// A match's score is that of its name less these penalties.
const LOWERCASE_CODE_PENALTY = 1.5;
const PREFIX_PENALTY = 2.7;

export interface GazetteerMatch {
  place: Place;
  prominence: number;
  /** True when the query is taken for a misspelling of the name. */
  isApproximate: boolean;
}

/** Place search by name prefix, with an optional region or country after the name. */
export class Gazetteer {
  private readonly directory: IndexDirectory;
  private readonly nameIndex: NameIndex;

  constructor(
    private readonly readText: ReadText,
    indexByteCount: number,
  ) {
    const footerStart = indexByteCount - FOOTER_LENGTH;
    this.directory = JSON.parse(
      readText(Number(readText(footerStart, indexByteCount)), footerStart),
    );
    this.nameIndex = new NameIndex(this.directory.blocks, readText);
  }

  /** Best first. Every word of `query` must match, so a street address finds nothing. */
  searchPlaces(query: string): GazetteerMatch[] {
    const words = splitSearchWords(query);
    const name = words.join('');
    const ranking = new Ranking();
    this.nameIndex.visitExactMatches(getAirportKey(name.replace(/airport$/, '')), (offset, score) =>
      // "GOA" is Genoa's airport, but "Goa" is in India.
      ranking.addEntry(
        offset,
        /\p{Lu}{3}/u.test(query) ? Infinity : score - LOWERCASE_CODE_PENALTY,
      ),
    );
    this.nameIndex.visitPrefixMatches(name, (offset, score, isExact) =>
      ranking.addEntry(offset, isExact ? score : score - PREFIX_PENALTY),
    );
    const minNameWordCount = Math.max(1, words.length - MAX_QUALIFIER_WORD_COUNT);
    for (let wordCount = words.length - 1; wordCount >= minNameWordCount; wordCount--) {
      const qualifier = words.slice(wordCount).join('');
      this.nameIndex.visitExactMatches(words.slice(0, wordCount).join(''), (offset, score) => {
        if (this.matchesQualifier(this.readEntry(offset), qualifier)) {
          ranking.addEntry(offset, score);
        }
      });
    }
    const isApproximate = ranking.rows.length === 0;
    if (isApproximate && !/\d/.test(query)) {
      this.nameIndex.visitApproximateMatches(name, ranking.addEntry);
    }
    return ranking.rows.map(({ entryOffset }) => {
      const { place, prominence } = this.readEntry(entryOffset);
      return { place, prominence, isApproximate };
    });
  }

  /** The elevation of the best-known settlement that has the same forecast position. */
  findElevationM(coordinates: Coordinates): number | undefined {
    const ranking = new Ranking();
    this.nameIndex.visitExactMatches(getPositionKey(coordinates), ranking.addEntry);
    const [best] = ranking.rows;
    return best && this.readEntry(best.entryOffset).elevationM;
  }

  /** Whether the normalized `qualifier` begins the entry's region, its country, or both in order. */
  private matchesQualifier({ place, regionCode }: IndexedEntry, qualifier: string): boolean {
    const countryNames = this.directory.countryNames[place.countryCode ?? ''] ?? [''];
    return [
      '',
      normalizeSearchText(place.region),
      regionCode?.toLowerCase() ?? '',
      place.kind,
    ].some(prefix =>
      countryNames.some(countryName => (prefix + countryName).startsWith(qualifier)),
    );
  }

  private readEntry(entryOffset: number): IndexedEntry {
    const text = this.readText(entryOffset, entryOffset + MAX_ENTRY_BYTE_COUNT);
    return JSON.parse(text.slice(0, text.indexOf('\n')));
  }
}

/** The highest-scoring distinct entries, best first. */
class Ranking {
  rows: { entryOffset: number; score: number }[] = [];

  readonly addEntry = (entryOffset: number, score: number): void => {
    const minScore = this.rows[MAX_PLACE_COUNT - 1]?.score ?? -Infinity;
    if (
      score > minScore &&
      !this.rows.some(row => row.entryOffset === entryOffset && row.score >= score)
    ) {
      this.rows = [
        ...this.rows.filter(row => row.entryOffset !== entryOffset),
        { entryOffset, score },
      ]
        .sort((left, right) => right.score - left.score)
        .slice(0, MAX_PLACE_COUNT);
    }
  };
}
