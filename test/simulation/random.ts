import { createHash } from 'node:crypto';

import { sumBy } from 'es-toolkit';

/** A deterministic generator: each value is the hash of `seed` and a counter. */
export class Random {
  private counter = 0;

  constructor(private readonly seed: string) {}

  /** Returns an independent generator, so that concurrent tasks do not reorder each other's values. */
  createChild(): Random {
    return new Random(`${this.seed}/${this.getFraction()}`);
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  getBoolean(probability = 0.5): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)];
  }

  pickWeightedItem<Item>(items: readonly Item[], getWeight: (item: Item) => number): Item {
    let remainingWeight = this.getFraction() * sumBy(items, getWeight);
    for (const item of items) {
      remainingWeight -= getWeight(item);
      if (remainingWeight < 0) return item;
    }
    throw new Error('`items` must contain an item with a positive weight.');
  }

  private getFraction(): number {
    this.counter += 1;
    return (
      createHash('sha256').update(`${this.seed}:${this.counter}`).digest().readUInt32BE() / 2 ** 32
    );
  }
}
