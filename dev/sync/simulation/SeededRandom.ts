import { createHash } from 'node:crypto';

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number | string) {}

  getBytes(): Buffer {
    return createHash('md5').update(`${this.seed}/${this.drawCount++}`).digest();
  }

  /** From 0 to `limit`, exclusive. */
  getInteger(limit: number): number {
    return this.getBytes().readUInt32BE() % limit;
  }

  /** Undefined only for an empty list. */
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(items.length)];
  }

  pickWeighted<Item extends { weight: number }>(items: Item[]): Item | undefined {
    return this.pickItem(items.flatMap(item => Array<Item>(item.weight).fill(item)));
  }
}
