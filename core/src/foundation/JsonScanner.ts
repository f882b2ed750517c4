import { strToU8 } from 'fflate';

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] = [
  0x22, 0x5c, 0x2c, 0x5b, 0x5d, 0x7b, 0x7d,
];
/** That of `{}` in `{"records":[{}]}`. */
const ITEM_DEPTH = 3;

/** After this many plain bytes of a string, a native search finds its end faster than the loop. */
const LONG_RUN_LENGTH = 40;

export interface ByteRange {
  start: number;
  end: number;
}

/**
 * Counts the values of UTF-8 JSON text as it arrives, without building them. The time and memory of
 * `JSON.parse` follow that count: 5 MB of `{}` take over 100 MB. It does not check the syntax.
 */
export class JsonScanner {
  byteCount = 0;
  /** Excludes the values of `oversizedItems`. An empty object or array counts twice. */
  valueCount = 0;
  /** The items of the top object's lists that hold more than `maxItemValueCount` values. */
  readonly oversizedItems: ByteRange[] = [];

  private depth = 0;
  private isInString = false;
  private isEscaped = false;
  private itemStart = 0;
  private valueCountBeforeItem = 0;

  constructor(private readonly maxItemValueCount = Infinity) {}

  scanChunk(chunk: Uint8Array): void {
    let { depth, isInString, valueCount } = this;
    let index = Number(this.isEscaped);
    let [quoteIndex, backslashIndex, runLength] = [-1, -1, 0];
    for (; index < chunk.length; index++) {
      const byte = chunk[index];
      if (byte === QUOTE) {
        isInString = !isInString;
        runLength = 0;
      } else if (isInString) {
        if (byte === BACKSLASH) {
          index++;
          runLength = 0;
        } else if (++runLength > LONG_RUN_LENGTH) {
          quoteIndex = quoteIndex > index ? quoteIndex : findByte(chunk, QUOTE, index);
          backslashIndex =
            backslashIndex > index ? backslashIndex : findByte(chunk, BACKSLASH, index);
          index = Math.min(quoteIndex, backslashIndex) - 1;
        }
      } else if (byte === COMMA) {
        valueCount++;
      } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
        if (++depth === ITEM_DEPTH) {
          this.itemStart = this.byteCount + index;
          this.valueCountBeforeItem = valueCount;
        }
        valueCount++;
      } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
        const itemValueCount = valueCount - this.valueCountBeforeItem;
        if (depth-- === ITEM_DEPTH && itemValueCount > this.maxItemValueCount) {
          this.oversizedItems.push({ start: this.itemStart, end: this.byteCount + index + 1 });
          valueCount = this.valueCountBeforeItem;
        }
      }
    }
    this.depth = depth;
    this.isInString = isInString;
    this.isEscaped = index > chunk.length;
    this.valueCount = valueCount;
    this.byteCount += chunk.length;
  }
}

function findByte(chunk: Uint8Array, byte: number, startIndex: number): number {
  const index = chunk.indexOf(byte, startIndex);
  return index < 0 ? chunk.length : index;
}

export function countJsonValues(texts: string[]): number {
  const scanner = new JsonScanner();
  texts.forEach(text => scanner.scanChunk(strToU8(text)));
  return scanner.valueCount;
}
