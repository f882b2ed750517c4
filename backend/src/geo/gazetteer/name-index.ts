import { distance } from 'fastest-levenshtein';
import type { NameBlock, ReadText } from './index-format';

const MIN_PREFIX_LENGTH = 2;
const MIN_APPROXIMATE_LENGTH = 5;
const MIN_DOUBLE_EDIT_LENGTH = 8;

/** `score` ranks an exact match of the name. `entryOffset` locates its entry in the index. */
export type NameVisitor = (entryOffset: number, score: number, isExact: boolean) => void;

/** Searches the sorted name rows of the index, and reads only the blocks that can match. */
export class NameIndex {
  constructor(
    private readonly blocks: NameBlock[],
    private readonly readText: ReadText,
  ) {}

  /** A `prefix` of one character matches only a name of one character. */
  visitPrefixMatches(prefix: string, visitMatch: NameVisitor): void {
    this.visitRows(prefix, prefix.length < MIN_PREFIX_LENGTH ? '\t' : '', visitMatch);
  }

  visitExactMatches(name: string, visitMatch: NameVisitor): void {
    this.visitRows(name, '\t', visitMatch);
  }

  /** Visits the names within one edit of `name`, or two of a long one, that begin as it does. */
  visitApproximateMatches(name: string, visitMatch: NameVisitor): void {
    if (name.length < MIN_APPROXIMATE_LENGTH) {
      return;
    }
    const maxEditCount = name.length < MIN_DOUBLE_EDIT_LENGTH ? 1 : 2;
    const rowPattern = new RegExp(
      `\n([^\t]{${name.length - maxEditCount},${name.length + maxEditCount}})\t(\\d+)\t(.+)`,
      'g',
    );
    const rows = this.readRows(name.slice(0, MIN_PREFIX_LENGTH));
    for (const [, candidate = '', entryOffset, score] of rows.matchAll(rowPattern)) {
      if (distance(name, candidate) <= maxEditCount) {
        visitMatch(Number(entryOffset), Number(score), false);
      }
    }
  }

  private visitRows(name: string, terminator: string, visitMatch: NameVisitor): void {
    const rows = this.readRows(name + terminator);
    const pattern = `\n${name}${terminator}`;
    for (let rowStart = rows.indexOf(pattern); rowStart >= 0;) {
      const nameEnd = rows.indexOf('\t', rowStart);
      const offsetEnd = rows.indexOf('\t', nameEnd + 1);
      const rowEnd = rows.indexOf('\n', offsetEnd);
      visitMatch(
        Number(rows.slice(nameEnd + 1, offsetEnd)),
        Number(rows.slice(offsetEnd + 1, rowEnd)),
        nameEnd === rowStart + 1 + name.length,
      );
      rowStart = rows.indexOf(pattern, rowEnd);
    }
  }

  /** Every row that begins with `prefix`, among others. Each has a line break on both sides. */
  private readRows(prefix: string): string {
    const firstBlock = this.blocks[Math.max(this.countBlocksBefore(prefix) - 1, 0)];
    const lastBlock = this.blocks[this.countBlocksBefore(`${prefix}\uffff`) - 1];
    return firstBlock && lastBlock ? this.readText(firstBlock.start - 1, lastBlock.end) : '';
  }

  private countBlocksBefore(text: string): number {
    let [low, high] = [0, this.blocks.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.blocks[middle] as NameBlock).firstRow < text) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
