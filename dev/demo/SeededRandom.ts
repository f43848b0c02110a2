import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer pseudorandom number generator. Equal seeds produce equal sequences. */
export class SeededRandom {
  private state: number;

  constructor(seed: string) {
    this.state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  }

  nextFloat(min = 0, max = 1): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return min + (this.state / MODULUS) * (max - min);
  }

  /** Returns an integer from 0 to `limit - 1`. */
  nextInteger(limit: number): number {
    return Math.floor(this.nextFloat(0, limit));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  /** Returns a normally distributed value, by the Box-Muller transform. */
  nextGaussian(mean: number, standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(this.nextFloat()));
    return mean + standardDeviation * radius * Math.cos(2 * Math.PI * this.nextFloat());
  }

  /** Returns one of `items`, with a probability proportional to its weight. */
  pickItem<Item>(items: readonly Item[], getWeight: (item: Item) => number = () => 1): Item {
    const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0);
    let remainingWeight = this.nextFloat(0, totalWeight);
    for (const item of items) {
      remainingWeight -= getWeight(item);
      if (remainingWeight < 0) return item;
    }
    throw new Error(`items must have a positive total weight, received ${totalWeight}`);
  }
}
