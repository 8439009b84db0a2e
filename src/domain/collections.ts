import type { DateString } from './model';
import { compareStrings } from './text';

/** Unlike an object, a `Map` accepts any journal text as a key, including `__proto__`. */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Oldest first; records of one date keep their order. */
export function sortByDate<Item extends { date: DateString }>(records: readonly Item[]): Item[] {
  return [...records].sort((left, right) => compareStrings(left.date, right.date));
}
