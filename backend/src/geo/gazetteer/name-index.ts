import { distance } from 'fastest-levenshtein';

const BUCKET_KEY_LENGTH = 2;
const MIN_APPROXIMATE_LENGTH = 5;
const MIN_DOUBLE_EDIT_LENGTH = 8;

/**
 * Maps normalized names to integers. The names that share their first two characters are packed
 * into one string of `\n<name>\t<value>` rows, so a search is a substring scan of that string and
 * a million names cost no object each.
 */
export class NameIndex {
  private readonly pendingRows = new Map<string, string[]>();
  private readonly buckets = new Map<string, string>();

  /** The name is searchable after the next `packRows`. */
  addName(name: string, value: number): void {
    const key = name.slice(0, BUCKET_KEY_LENGTH);
    const row = `${name}\t${value}`;
    const rows = this.pendingRows.get(key);
    if (rows) {
      rows.push(row);
    } else {
      this.pendingRows.set(key, [row]);
    }
  }

  packRows(): void {
    for (const [key, rows] of this.pendingRows) {
      this.buckets.set(key, `${this.buckets.get(key) ?? '\n'}${rows.join('\n')}\n`);
    }
    this.pendingRows.clear();
  }

  visitPrefixMatches(prefix: string, visitMatch: (value: number, isExact: boolean) => void): void {
    const bucket = this.getBucket(prefix);
    const pattern = `\n${prefix}`;
    for (let rowStart = bucket.indexOf(pattern); rowStart >= 0;) {
      const nameEnd = bucket.indexOf('\t', rowStart);
      const rowEnd = bucket.indexOf('\n', nameEnd);
      visitMatch(Number(bucket.slice(nameEnd + 1, rowEnd)), nameEnd === rowStart + pattern.length);
      rowStart = bucket.indexOf(pattern, rowEnd);
    }
  }

  /** Visits the names within one edit of `name`, or two of a long one, that begin as it does. */
  visitApproximateMatches(name: string, visitMatch: (value: number) => void): void {
    if (name.length < MIN_APPROXIMATE_LENGTH) {
      return;
    }
    const maxEditCount = name.length < MIN_DOUBLE_EDIT_LENGTH ? 1 : 2;
    const rowPattern = new RegExp(
      `\n([^\t]{${name.length - maxEditCount},${name.length + maxEditCount}})\t(\\d+)`,
      'g',
    );
    for (const [, candidate = '', value] of this.getBucket(name).matchAll(rowPattern)) {
      if (distance(name, candidate) <= maxEditCount) {
        visitMatch(Number(value));
      }
    }
  }

  private getBucket(name: string): string {
    return this.buckets.get(name.slice(0, BUCKET_KEY_LENGTH)) ?? '';
  }
}
