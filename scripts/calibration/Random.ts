import { createRandom } from '../../dev/signals/createRandom';

/** Seeded draws from the distributions that calibration needs. */
export class Random {
  private readonly getFraction: () => number;

  constructor(seed: number) {
    this.getFraction = createRandom(seed);
  }

  drawUniform(min: number, max: number): number {
    return min + (max - min) * this.getFraction();
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number {
    return Math.floor(this.drawUniform(min, max + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)];
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    const shuffled = [...items];
    for (let index = shuffled.length - 1; index > 0; index--) {
      const otherIndex = this.drawInteger(0, index);
      [shuffled[index], shuffled[otherIndex]] = [
        shuffled[otherIndex],
        shuffled[index],
      ];
    }
    return shuffled;
  }
}
