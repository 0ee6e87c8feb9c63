import simplify from 'simplify-js';

import type { PlanShape } from '@/features/floor-plan/floorShapes';
import type { Turn } from '@/types/route';

import { angleBetween, bearing, distance } from '../vectors';
import { inSight } from '../walls';
import { bearingOver, markAt, type Line, type Mark } from './line';

export interface Corner extends Mark {
  /** Degrees, negative to the left. */
  angle: number;
}

/** Corners within this distance are one manoeuvre to a walker. */
export const CLOSE_M = 4.5;

const WOBBLE_M = 0.6;
const STRIDES_M = 2.5;
const CUT_CORNER_M = 6;
const SWEEP_M = 10;
/** A shift sideways that nobody takes for two turns: anywhere, and where nothing is in the way. */
export const SIDESTEP_M = { anywhere: 1.5, inTheOpen: 4 };
export const DEGREES = { bend: 22, slight: 28, full: 60, sharp: 130, back: 165 };

const isSlight = ({ angle }: Corner): boolean => Math.abs(angle) < DEGREES.full;

/** Whether two corners go into one phrase. */
export const followsClosely = (first: Corner, second: Corner | undefined): boolean =>
  !!second && second.at - first.at <= (isSlight(first) && isSlight(second) ? SWEEP_M : CLOSE_M);

export function turnOf(angle: number): Exclude<Turn, 'straight'> {
  const side = angle < 0 ? 'left' : 'right';
  const size = Math.abs(angle);
  if (size >= DEGREES.back) return 'back';
  return size < DEGREES.full ? `slight_${side}` : size < DEGREES.sharp ? side : `sharp_${side}`;
}

function bendsOf(line: Line): Corner[] {
  const simple = simplify(line as Mark[], WOBBLE_M, true) as Mark[];
  return simple.slice(1, -1).flatMap((mark, index) => {
    const before = simple[index]!;
    const after = simple[index + 2]!;
    const angle = angleBetween(bearing(before, mark), bearing(mark, after));
    // Simplifying cuts a curve into corners, but the real line hardly bends within a few strides.
    const into = bearingOver(line, Math.max(before.at, mark.at - STRIDES_M), mark.at);
    const outOf = bearingOver(line, mark.at, Math.min(after.at, mark.at + STRIDES_M));
    const local = into === null || outOf === null ? angle : angleBetween(into, outOf);
    return Math.min(Math.abs(local), Math.abs(angle)) < DEGREES.bend ? [] : [{ ...mark, angle }];
  });
}

/** How far apart two bends are, if a walker takes them as one or as none; otherwise Infinity. */
function blur(line: Line, walls: readonly PlanShape[], a: Corner, b: Corner): number {
  const gap = distance(a, b);
  if (a.angle < 0 === b.angle < 0) {
    const slightOnes = [a, b].filter(isSlight).length;
    const limit = [SIDESTEP_M.anywhere, CLOSE_M, CUT_CORNER_M][slightOnes]!;
    return gap <= limit && Math.abs(a.angle + b.angle) < 200 ? gap : Infinity;
  }
  const smaller = Math.min(Math.abs(a.angle), Math.abs(b.angle), 90);
  const shift = gap * Math.sin((smaller * Math.PI) / 180);
  if (shift > SIDESTEP_M.inTheOpen) return Infinity;
  const unnoticed =
    shift < SIDESTEP_M.anywhere ||
    (isSlight(a) && isSlight(b)) ||
    (walls.length > 0 &&
      inSight(walls, markAt(line, a.at - CLOSE_M), markAt(line, b.at + CLOSE_M)));
  return unnoticed ? shift : Infinity;
}

/** Only the middle of a rounded corner shows as a bend, so its size is taken from further out. */
function fullSize(line: Line, corners: readonly Corner[], index: number): Corner {
  const corner = corners[index]!;
  const isNear = (other: Corner | undefined): boolean =>
    !!other && Math.abs(other.at - corner.at) <= SWEEP_M + CLOSE_M;
  if (!isSlight(corner) || isNear(corners[index - 1]) || isNear(corners[index + 1])) return corner;
  const angle = angleBetween(
    bearing(markAt(line, corner.at - SWEEP_M), corner),
    bearing(corner, markAt(line, corner.at + SWEEP_M)),
  );
  return angle / corner.angle > 1 && Math.abs(angle) >= DEGREES.full
    ? { ...corner, angle }
    : corner;
}

/** The turns that a walker would notice: none for wobble, curves and sidesteps, one for a cut corner. */
export function cornersOf(line: Line, walls: readonly PlanShape[]): Corner[] {
  const corners = bendsOf(line);
  const gapAfter = (index: number): number => {
    const [a, b] = [corners[index], corners[index + 1]];
    return a && b ? blur(line, walls, a, b) : Infinity;
  };
  const gaps = corners.map((_, index) => gapAfter(index));
  for (;;) {
    const least = Math.min(...gaps);
    if (least === Infinity) break;
    const index = gaps.indexOf(least);
    const a = corners[index]!;
    const b = corners[index + 1]!;
    const joined = {
      ...(Math.abs(b.angle) > Math.abs(a.angle) + 5 ? b : a),
      angle: a.angle + b.angle,
    };
    const kept = Math.abs(joined.angle) < DEGREES.bend ? [] : [joined];
    corners.splice(index, 2, ...kept);
    gaps.splice(index, 2, ...kept.map(() => gapAfter(index)));
    if (index > 0) gaps[index - 1] = gapAfter(index - 1);
  }
  return corners
    .map((_, index) => fullSize(line, corners, index))
    .filter(({ angle }) => Math.abs(angle) >= DEGREES.slight);
}
