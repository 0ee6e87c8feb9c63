import type { Plane, PlanePoint } from '@/features/geometry/plane';
import { firstWhere } from '@/features/venue-index/firstWhere';

import type { Leg } from '../legs';
import { bearing, between, distance } from '../vectors';

/** A point of a walk, and how many metres of it lie behind. */
export interface Mark extends PlanePoint {
  at: number;
}

export type Line = readonly Mark[];

/** Over less ground than this, a line points nowhere in particular. */
const SHORTEST_BEARING_M = 0.3;

export function lineOf(plane: Plane, legs: readonly Leg[]): Line {
  let at = 0;
  const start = { ...plane.project(legs[0]!.from.point), at };
  return [start].concat(legs.map((leg) => ({ ...plane.project(leg.to.point), at: (at += leg.metres) })));
}

export const endOf = (line: Line): Mark => line[line.length - 1]!;

export function markAt(line: Line, at: number): Mark {
  const index = firstWhere(line, (mark) => mark.at >= at);
  const before = line[index - 1];
  const after = line[index];
  if (!before || !after) return (after ?? before)!;
  return { ...between(before, after, (at - before.at) / (after.at - before.at)), at };
}

export function bearingOver(line: Line, from: number, to: number): number | null {
  const a = markAt(line, from);
  const b = markAt(line, to);
  return distance(a, b) < SHORTEST_BEARING_M ? null : bearing(a, b);
}
