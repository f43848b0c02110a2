const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. The initial `state` is the seed, a positive integer. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns an integer from 0 to `limit - 1`. */
  pickInteger(limit: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state % limit;
  }

  pickBoolean(probability: number): boolean {
    return this.pickInteger(1_000_000) < probability * 1_000_000;
  }

  pickElement<Element>(elements: readonly Element[]): Element {
    const element = elements[this.pickInteger(elements.length)];
    if (element === undefined) throw new Error('elements must not be empty');
    return element;
  }
}
