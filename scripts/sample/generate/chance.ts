export interface Chance {
  /** From `min` to `max`, both included. */
  whole(min: number, max: number): number;
  pick<T>(items: readonly T[]): T;
  percent(odds: number): boolean;
}

/** The same seed always gives the same choices. */
export function seededChance(seed: number): Chance {
  let state = seed;
  function whole(min: number, max: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }
  return {
    whole,
    pick: (items) => items[whole(0, items.length - 1)]!,
    percent: (odds) => whole(1, 100) <= odds,
  };
}
