import type { Shape } from '@/features/floor-plan/shapes';
import type { Plane, PlanePoint } from '@/features/geometry/plane';
import { firstWhere } from '@/features/venue-index/firstWhere';

import type { Leg } from '../legs';
import { bearing, between, distance } from '../vectors';
import { isInside } from '../walls';

/** A point of a walk, and how many metres of it lie behind. */
export interface Mark extends PlanePoint {
  at: number;
}

export type Line = readonly Mark[];

/** Over less ground than this, a line points nowhere in particular. */
const SHORTEST_BEARING_M = 0.3;
const PROBE_M = 0.25;
const DEEPEST_M = 40;

const marked = ({ x, y }: PlanePoint, at: number): Mark => ({ x, y, at });

export function lineOf({ project }: Plane, legs: readonly Leg[]): Line {
  let at = 0;
  const line = [marked(project(legs[0]!.from.point), at)];
  for (const { to, metres } of legs) line.push(marked(project(to.point), (at += metres)));
  return line;
}

export const endOf = (line: Line): Mark => line[line.length - 1]!;

export const backwards = (line: Line): Line =>
  line.map((mark) => marked(mark, endOf(line).at - mark.at)).reverse();

export function markAt(line: Line, at: number): Mark {
  const index = firstWhere(line, (mark) => mark.at >= at);
  const before = line[index - 1];
  const after = line[index];
  if (!before || !after) return (after ?? before)!;
  return marked(between(before, after, (at - before.at) / (after.at - before.at)), at);
}

export function bearingOver(line: Line, from: number, to: number): number | null {
  const a = markAt(line, from);
  const b = markAt(line, to);
  return distance(a, b) < SHORTEST_BEARING_M ? null : bearing(a, b);
}

export function firstBearing(line: Line): number | null {
  const next = line.find((mark) => distance(line[0]!, mark) >= SHORTEST_BEARING_M);
  return next ? bearing(line[0]!, next) : null;
}

/** The part between two distances, measured from its own beginning. */
export function partOf(line: Line, from: number, to: number): Line {
  const within = line.filter(({ at }) => at > from && at < to);
  return [markAt(line, from), ...within, markAt(line, to)].map((mark) =>
    marked(mark, mark.at - from),
  );
}

/** How far the line goes before it first leaves the shapes. */
export function metresInside(line: Line, shapes: readonly Shape[]): number {
  const length = Math.min(endOf(line).at, DEEPEST_M);
  let metres = 0;
  while (metres < length && isInside(shapes, markAt(line, metres + PROBE_M / 2))) metres += PROBE_M;
  return Math.min(metres, length);
}
