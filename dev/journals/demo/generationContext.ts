import type { DemoStudentDescription } from './demoSchool';
import type { Random } from './random';

export interface GenerationContext {
  description: DemoStudentDescription;
  /** Unix milliseconds. */
  now: number;
  today: string;
  scale: number;
  random: Random;
  createId: () => number;
}

export function createIdSequence(firstId: number): () => number {
  let nextId = firstId;
  return () => nextId++;
}

/** Repeats each item `scale` times, keeping the order. */
export function repeatItems<Item>(items: Item[], scale: number): Item[] {
  return items.flatMap((item) => Array<Item>(Math.ceil(scale)).fill(item));
}
