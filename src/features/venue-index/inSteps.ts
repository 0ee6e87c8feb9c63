import type { VenueMap } from '@/types/venue';

import { perVenue } from './perVenue';

/** Work that may be put down at each `yield`, so that a touch or a frame need not wait for it all. */
export type Steps<T = void> = Generator<void, T, void>;

export interface BuiltInSteps<T> {
  /** Does at once whatever is still left. */
  (map: VenueMap): T;
  steps: (map: VenueMap) => Steps<T>;
}

/** A few milliseconds of light work on a phone. */
const ITEMS_IN_A_STEP = 200;

export function* eachInSteps<T>(items: readonly T[], visit: (item: T, at: number) => void): Steps {
  // Where generators are compiled to state machines, a loop inside one is slow.
  function visitFrom(start: number): void {
    const end = Math.min(start + ITEMS_IN_A_STEP, items.length);
    for (let at = start; at < end; at++) visit(items[at]!, at);
  }
  for (let start = 0; start < items.length; start += ITEMS_IN_A_STEP) {
    visitFrom(start);
    yield;
  }
}

export function finish<T>(steps: Steps<T>): T {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Like `perVenue`, for a structure that can also be built ahead of use, a little at a time. */
export function perVenueInSteps<T>(build: (map: VenueMap) => Steps<T>): BuiltInSteps<T> {
  const progressOf = perVenue((map): { work: Steps<T>; last?: IteratorResult<void, T> } => ({
    work: build(map),
  }));
  function* steps(map: VenueMap): Steps<T> {
    const progress = progressOf(map);
    while (!progress.last?.done) {
      progress.last = progress.work.next();
      yield;
    }
    return progress.last.value;
  }
  function whole(map: VenueMap): T {
    const { last } = progressOf(map);
    return last?.done ? last.value : finish(steps(map));
  }
  return Object.assign(whole, { steps });
}
