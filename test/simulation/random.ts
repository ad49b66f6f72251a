import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  /** Both bounds are inclusive. */
  const pickInteger = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  return {
    pickInteger,
    pickBoolean: (truePercent = 50) => pickInteger(1, 100) <= truePercent,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)]!,
  };
}
