export type Random = ReturnType<typeof createRandom>;

/** A linear congruential generator. The same `seeds` give the same sequence. */
export function createRandom(...seeds: number[]) {
  let state = seeds.reduce((hash, seed) => Math.imul(hash ^ seed, 2654435761) >>> 0, 1);

  function getFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, getInteger(0, items.length - 1));
  }

  return { getInteger, pickItem, rollChance: (probability: number) => getFraction() < probability };
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`items has no element at index ${index}`);
  return item;
}
