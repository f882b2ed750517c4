import { normalizeSearchText } from '@stopfolio/core/foundation/text/normalizeSearchText';
import { COUNTRY_NAMES } from './country-names';
import type { GazetteerEntry } from './gazetteer-entry';
import {
  FOOTER_LENGTH,
  getAirportKey,
  getPositionKey,
  MAX_ENTRY_BYTE_COUNT,
  type IndexDirectory,
} from './index-format';

const ALTERNATE_NAME_PENALTY = 1.6;
const BLOCK_ROW_COUNT = 256;
const SCORE_DIGIT_COUNT = 3;

export class IndexBuilder {
  private readonly parts: string[] = [];
  private readonly nameRows: string[] = [];
  private byteCount = 0;

  addEntries(entries: GazetteerEntry[]): this {
    for (const { synonyms, alternateNames, iataCode, ...entry } of entries) {
      const { place, prominence, elevationM } = entry;
      const { start, end } = this.appendText(`${JSON.stringify(entry)}\n`);
      if (end - start > MAX_ENTRY_BYTE_COUNT) {
        throw new Error(`entry (${place.name}) exceeds the limit (${MAX_ENTRY_BYTE_COUNT} bytes)`);
      }
      const indexedNames = new Set(['']);
      const addNames = (names: string[], score: number): void => {
        const suffix = `\t${start}\t${score.toFixed(SCORE_DIGIT_COUNT)}\n`;
        for (const name of names) {
          if (!indexedNames.has(name)) {
            indexedNames.add(name);
            this.nameRows.push(name + suffix);
          }
        }
      };
      addNames([place.name, ...synonyms].map(normalizeSearchText), prominence);
      addNames(alternateNames.map(normalizeSearchText), prominence - ALTERNATE_NAME_PENALTY);
      addNames(iataCode ? [getAirportKey(iataCode)] : [], prominence);
      addNames(elevationM === undefined ? [] : [getPositionKey(place)], prominence);
    }
    return this;
  }

  finishIndex(): Buffer {
    const rows = this.nameRows.sort();
    const directory: IndexDirectory = {
      blocks: [],
      countryNames: Object.fromEntries(COUNTRY_NAMES),
    };
    for (let index = 0; index < rows.length; index += BLOCK_ROW_COUNT) {
      const range = this.appendText(rows.slice(index, index + BLOCK_ROW_COUNT).join(''));
      directory.blocks.push({ firstRow: rows[index] as string, ...range });
    }
    const { start } = this.appendText(JSON.stringify(directory));
    this.appendText(String(start).padStart(FOOTER_LENGTH, '0'));
    const bytes = Buffer.alloc(this.byteCount);
    this.parts.reduce((offset, part) => offset + bytes.write(part, offset), 0);
    return bytes;
  }

  private appendText(text: string): { start: number; end: number } {
    const start = this.byteCount;
    this.parts.push(text);
    this.byteCount += Buffer.byteLength(text);
    return { start, end: this.byteCount };
  }
}
