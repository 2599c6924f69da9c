/** A seeded generator (xorshift32), so that a run's choices can be repeated. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = (seed * 2_654_435_761) % 2 ** 32 || 1;
  }

  /** From 0 inclusive to 1 exclusive. */
  getFraction(): number {
    /* eslint-disable no-bitwise -- the algorithm is defined by its bit operations */
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
    /* eslint-enable no-bitwise */
  }

  /** From `min` to `max`, both inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  isChosen(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)];
  }
}
