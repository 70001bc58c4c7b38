import { hash } from 'node:crypto';

/** Returns a number from `min` up to `max`. */
export type Random = (min: number, max: number) => number;

/** Returns a generator that yields the same sequence for the same `seed`. */
export function createRandom(seed: string): Random {
  let drawCount = 0;
  return (min, max) => {
    drawCount += 1;
    const fraction = hash('sha256', `${seed} ${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
    return min + fraction * (max - min);
  };
}
