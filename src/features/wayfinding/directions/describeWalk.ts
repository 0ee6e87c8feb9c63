import { venuePlane } from '@/features/floor-plan/floorShapes';
import { boundsOf, overlap } from '@/features/floor-plan/shapes';
import type { VenueMap } from '@/types/venue';

import { reversed } from '../legs';
import { angleBetween, bearing, distance, moved } from '../vectors';
import { wallsOn } from '../walls';
import { CLOSE_M, cornersOf, turnOf, type Corner } from './corners';
import type { Hint, Walk } from './instruction';
import { bearingOver, endOf, lineOf, markAt, type Line, type Mark } from './line';
import { landmarkAhead, landmarkAt, landmarkPassed, type Surroundings } from './pickLandmark';
import { sightsOn, type Landmark } from './sights';
import { endFloorOf, type Stage } from './stages';
import { isStage, thresholdOf, type Neighbour } from './thresholds';

/** The way between a door and the middle of its corridor is no longer than this. */
const STUB_M = 3.5;
const LONG_STRETCH_M = 50;
const FIRST_STRETCH_M = 20;
const SURROUNDINGS_M = 50;

/** The part of a walk that is out in the open, with the corners that are left to mention. */
interface Course {
  line: Line;
  corners: Corner[];
  around: Surroundings;
  place: (mark: Mark) => Hint['point'];
}

function surroundingsOf(map: VenueMap, floorId: string, line: Line, ends: Neighbour[]): Surroundings {
  const bounds = boundsOf(line);
  return {
    walls: wallsOn(map, floorId).filter((shape) => overlap(shape.bounds, bounds, SURROUNDINGS_M)),
    sights: sightsOn(map, floorId).filter(({ point }) =>
      overlap(boundsOf([point]), bounds, SURROUNDINGS_M),
    ),
    ownNames: ends.flatMap((end) => (end ? [isStage(end) ? end.kind : end.name] : [])),
  };
}

/** Carries the line on through the doors at its ends, so that a turn at a door shows as a corner. */
function extended(line: Line, behind: number | null, beyond: number | null): Line {
  const past = (mark: Mark, heading: number | null, metres: number): Mark[] =>
    heading === null ? [] : [{ ...moved(mark, heading, CLOSE_M), at: mark.at + metres }];
  return past(line[0]!, behind, -CLOSE_M).concat(line, past(endOf(line), beyond, CLOSE_M));
}

/** A last corner just short of the goal is no turn: it tells which side the goal is on. */
function sideOfGoal({ line, corners }: Course, inward: number | null): Walk['side'] {
  const end = endOf(line).at;
  const last = corners[corners.length - 1];
  if (last && end - last.at <= STUB_M) {
    const turn = turnOf(last.angle);
    return turn === 'left' || turn === 'right' ? turn : null;
  }
  const heading = bearingOver(line, Math.max(last?.at ?? 0, end - 2 * STUB_M), end);
  if (heading === null || inward === null || end <= STUB_M) return null;
  return Math.abs(angleBetween(heading, inward)) < 25 ? 'ahead' : null;
}

/** Which way to face, for a walker whose heading is unknown. */
function settingOff(
  { line, corners, around, place }: Course,
  start: Mark,
  exit: { landmark: Landmark; heading: number } | null,
): Pick<Walk, 'hints' | 'compass'> {
  const end = markAt(line, Math.min(corners[0]?.at ?? Infinity, start.at + FIRST_STRETCH_M));
  if (corners.length === 0 && distance(start, end) <= STUB_M) return { hints: [], compass: null };
  const point = place(line[0]!);
  const heading = bearing(start, end);
  if (exit && Math.abs(angleBetween(exit.heading, heading)) < 30) {
    return { hints: [{ type: 'outOf', landmark: exit.landmark, point }], compass: null };
  }
  const landmark = landmarkAhead(around, start, end);
  return landmark
    ? { hints: [{ type: 'towards', landmark, point }], compass: null }
    : { hints: [], compass: heading };
}

function exitOf(before: Neighbour, inward: number | null): Parameters<typeof settingOff>[2] {
  if (!before || inward === null) return null;
  return { landmark: isStage(before) ? 'lift' : before, heading: inward + 180 };
}

function hintsAlong(course: Course, before: Neighbour, side: Walk['side'], stop: Mark): Hint[] {
  const { line, corners, around, place } = course;
  const hints: Hint[] = [];
  let last = line[0]!;

  /** The metres from the cue before to `mark`, with a reassurance in between if that is far. */
  function goTo(mark: Mark): number {
    const passed = mark.at - last.at >= LONG_STRETCH_M && landmarkPassed(around, line, last, mark);
    if (passed) {
      const { mark: beside, ...what } = passed;
      hints.push({ type: 'pass', afterM: beside.at - last.at, point: place(beside), ...what });
      last = beside;
    }
    return mark.at - last.at;
  }

  for (let index = 0; index < corners.length; index++) {
    const corner = corners[index]!;
    const next = corners[index + 1];
    const second = next && next.at - corner.at <= CLOSE_M ? corners[++index]! : null;
    const afterM = goTo(corner);
    const turns = {
      turn: turnOf(corner.angle),
      then: second && turnOf(second.angle),
      point: place(corner),
    };
    hints.push(
      isStage(before) && corner.at <= STUB_M
        ? { type: 'turnAtOnce', past: before.kind, ...turns }
        : { type: 'turn', afterM, landmark: landmarkAt(around, corner), ...turns },
    );
    last = second ?? corner;
  }

  const afterM = goTo(stop);
  if (hints.length > 0 && (side === 'left' || side === 'right')) {
    hints.push({ type: 'reach', afterM, side, point: place(stop) });
  }
  return hints;
}

export function describeWalk(map: VenueMap, stage: Stage, before: Neighbour, after: Neighbour): Walk {
  const plane = venuePlane(map);
  const floorId = endFloorOf(stage);
  const walls = wallsOn(map, floorId);
  const backwards = isStage(before) ? { ...before, legs: reversed(before.legs) } : before;
  const entry = thresholdOf(map, walls, reversed(stage.legs), backwards);
  const goal = thresholdOf(map, walls, stage.legs, after);
  const legs = stage.legs.slice(entry.legsInside, stage.legs.length - goal.legsInside);
  if (legs.length === 0) return { hints: [], compass: null, side: null };

  const knowsHeading = isStage(before) && before.kind !== 'lift' && entry.inward !== null;
  const line = lineOf(plane, legs);
  const around = surroundingsOf(map, floorId, line, [before, after]);
  const corners = cornersOf(
    extended(line, knowsHeading ? entry.inward : null, goal.inward),
    around.walls,
  );
  const course: Course = { line, corners, around, place: plane.unproject };

  let start = line[0]!;
  while (!knowsHeading && corners[0] && corners[0].at <= STUB_M) start = corners.shift()!;
  const opening = knowsHeading
    ? { hints: [], compass: null }
    : settingOff(course, start, exitOf(before, entry.inward));

  const side = sideOfGoal(course, goal.inward);
  const last = corners[corners.length - 1];
  const endsInStub = last && endOf(line).at - last.at <= STUB_M && (side || !isStage(after));
  const stop = endsInStub ? corners.pop()! : endOf(line);
  return {
    hints: [...opening.hints, ...hintsAlong(course, before, side, stop)],
    compass: opening.compass,
    side,
  };
}
