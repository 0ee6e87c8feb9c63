import { venuePlane } from '@/features/floor-plan/floorShapes';
import type { VenueMap } from '@/types/venue';

import { reversed } from '../legs';
import { angleBetween, moved } from '../vectors';
import { wallsOn } from '../walls';
import { CLOSE_M, cornersOf, type Corner } from './corners';
import { withForks } from './forks';
import type { Gap, Walk } from './instruction';
import { backwards, bearingOver, endOf, lineOf, partOf, type Line, type Mark } from './line';
import { surroundingsOf, type Surroundings } from './sights';
import { endFloorOf, type Stage } from './stages';
import { isStage, thresholdOf, type Neighbour } from './thresholds';

/** The way between a door and the middle of its corridor is no longer than this. */
export const STUB_M = 3.5;
const SIDEWAYS_DEGREES = { least: 40, most: 145 };
const AHEAD_DEGREES = 25;

/** The shape of a walk from doorway to doorway. */
export interface Course {
  line: Line;
  around: Surroundings;
  /** The walker comes from a door, ramp or stairs, and so faces a known way. */
  knowsHeading: boolean;
  /** The bearing out of the doorway at the start, if the map shows it. */
  outward: number | null;
  /** Where the door stubs end, and the corners in between. */
  start: Mark;
  corners: Corner[];
  stop: Mark;
  side: Walk['side'];
  gap?: Gap;
}

/** Carries the line on through the doors at its ends, so that a turn at a door shows as a corner. */
function extended(line: Line, behind: number | null, beyond: number | null): Line {
  const past = (mark: Mark, heading: number | null, metres: number): Mark[] =>
    heading === null ? [] : [{ ...moved(mark, heading, CLOSE_M), at: mark.at + metres }];
  return past(line[0]!, behind, -CLOSE_M).concat(line, past(endOf(line), beyond, CLOSE_M));
}

function liesAhead(line: Line, lastCorner: Mark, inward: number | null): boolean {
  const end = endOf(line).at;
  const heading = bearingOver(line, Math.max(lastCorner.at, end - 2 * STUB_M), end);
  if (heading === null || inward === null) return false;
  return Math.abs(angleBetween(heading, inward)) < AHEAD_DEGREES;
}

/** A last corner just short of the goal is no turn: it tells which side the goal is on. */
function ending(
  line: Line,
  start: Mark,
  corners: Corner[],
  inward: number | null,
): Pick<Course, 'corners' | 'stop' | 'side'> {
  const last = corners[corners.length - 1];
  if (!last || endOf(line).at - last.at > STUB_M) {
    const side = liesAhead(line, last ?? start, inward) ? 'ahead' : null;
    return { corners, stop: endOf(line), side };
  }
  const size = Math.abs(last.angle);
  if (size > SIDEWAYS_DEGREES.most) return { corners, stop: last, side: null };
  const side = size < SIDEWAYS_DEGREES.least ? null : last.angle < 0 ? 'left' : 'right';
  return { corners: corners.slice(0, -1), stop: last, side };
}

/** Null if the walk never comes out into the open. */
export function courseOf(
  map: VenueMap,
  stage: Stage,
  before: Neighbour,
  after: Neighbour,
): Course | null {
  const floorId = endFloorOf(stage);
  const walls = wallsOn(map, floorId);
  const whole = lineOf(venuePlane(map), stage.legs);
  const behind = isStage(before) ? { ...before, legs: reversed(before.legs) } : before;
  const entry = thresholdOf(map, walls, whole, behind);
  const goal = thresholdOf(map, walls, backwards(whole), after);
  const goalAt = endOf(whole).at - goal.depthM;
  if (goalAt <= entry.depthM) return null;

  const line = partOf(whole, entry.depthM, goalAt);
  const around = surroundingsOf(map, floorId, line);
  const knowsHeading = isStage(before) && before.kind !== 'lift' && entry.inward !== null;
  const through = extended(line, knowsHeading ? entry.inward : null, goal.inward);
  const corners = withForks(map, stage.legs, entry.depthM, line, cornersOf(through, around.walls));
  let start = line[0]!;
  while (!knowsHeading && corners[0] && corners[0].at <= STUB_M) start = corners.shift()!;
  const outward = entry.inward === null ? null : entry.inward + 180;
  return {
    line,
    around,
    knowsHeading,
    outward,
    gap: goal.gap,
    start,
    ...ending(line, start, corners, goal.inward),
    // A stub that stops short of its space leads to some other door.
    ...(goal.gap && { side: null }),
  };
}
