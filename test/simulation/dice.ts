import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Every choice of one run, drawn from its seed. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  between = (least: number, most: number) => uniformInt(this.generator, least, most);
  fraction = () => this.between(0, 999_999) / 1_000_000;
  chance = (probability: number) => this.fraction() < probability;
  id = () => `00000000-0000-4000-8000-${this.between(1e11, 1e12 - 1)}`;

  pick<T>(items: readonly T[]): T | undefined {
    return items[Math.floor(this.fraction() * items.length)];
  }
}
