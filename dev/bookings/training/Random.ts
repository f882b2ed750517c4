import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export class Random {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawInteger(0, 999) < probability * 1000;
  }

  drawItem<Item>(items: ArrayLike<Item>): Item {
    return items[this.drawInteger(0, items.length - 1)] as Item;
  }

  shuffleItems<Item>(items: Item[]): Item[] {
    return items
      .map(item => ({ item, key: this.generator.next() }))
      .sort((left, right) => left.key - right.key)
      .map(({ item }) => item);
  }
}
