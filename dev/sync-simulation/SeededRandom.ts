import { createHash } from 'node:crypto';

/** A reproducible sequence of random values: the SHA-256 of the seed and a counter. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns a number from 0 up to, but not including, 1. */
  drawFraction(): number {
    this.drawCount += 1;
    const hash = createHash('sha256').update(`${this.seed}/${this.drawCount}`);
    return hash.digest().readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.drawFraction() * items.length)]!;
  }
}
