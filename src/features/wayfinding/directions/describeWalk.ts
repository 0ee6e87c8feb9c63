import { venuePlane } from '@/features/floor-plan/floorShapes';
import type { Plane } from '@/features/geometry/plane';
import { buildingName, spacesById } from '@/features/venue-index/lookups';
import type { VenueMap } from '@/types/venue';

import { lengthOf } from '../legs';
import { angleBetween, bearing } from '../vectors';
import { nearestWall } from '../walls';
import { followsClosely, turnOf } from './corners';
import { courseOf, STUB_M, type Course } from './course';
import type { Hint, Walk } from './instruction';
import { endOf, markAt, type Mark } from './line';
import { landmarkAhead, landmarkAt, landmarkPassed } from './pickLandmark';
import type { Landmark, Surroundings } from './sights';
import { endFloorOf, startFloorOf, type Stage } from './stages';
import { isStage, type Neighbour } from './thresholds';

const LONG_STRETCH_M = 50;
const FIRST_STRETCH_M = 20;
/** A goal this near is itself the thing to head towards. */
const NEXT_DOOR_M = 6;
const WORTH_MEASURING_M = 20;
/** With more than this inside rooms and stairwells, a step's length does not tell where to stop. */
const UNSEEN_M = 8;
const SAME_WAY_DEGREES = 30;

export const PLAIN_WALK: Walk = { hints: [], compass: null, side: null };

/** Which way to face, for a walker whose heading is unknown. */
function settingOff(course: Course, before: Neighbour, plane: Plane): Omit<Walk, 'side'> {
  const { line, start, corners, stop, around, outward } = course;
  const end = markAt(line, Math.min((corners[0] ?? stop).at, start.at + FIRST_STRETCH_M));
  const saysLeftOrRight = corners.length > 0 || course.side === 'left' || course.side === 'right';
  const isNextDoor = !saysLeftOrRight && stop.at - start.at <= NEXT_DOOR_M;
  if (course.knowsHeading || isNextDoor) return PLAIN_WALK;

  const point = plane.unproject(line[0]!);
  const heading = bearing(start, end);
  if (before && outward !== null && Math.abs(angleBetween(outward, heading)) < SAME_WAY_DEGREES) {
    const landmark = isStage(before) ? 'lift' : before;
    return { hints: [{ type: 'outOf', landmark, point }], compass: null };
  }
  const landmark = landmarkAhead(around, start, end);
  return landmark
    ? { hints: [{ type: 'towards', landmark, point }], compass: null }
    : { hints: [], compass: heading };
}

function hintsAlong(course: Course, stage: Stage, before: Neighbour, { unproject }: Plane): Hint[] {
  const { line, corners, around, stop, side, gap } = course;
  const hints: Hint[] = [];
  let last = line[0]!;
  let lastNamed: Landmark | null = null;

  /** The metres from the cue before to `mark`, with a reassurance in between if that is far. */
  function goTo(mark: Mark): number {
    const passed = mark.at - last.at >= LONG_STRETCH_M && landmarkPassed(around, line, last, mark);
    if (passed && passed.landmark !== lastNamed) {
      const { mark: beside, ...what } = passed;
      hints.push({ type: 'pass', afterM: beside.at - last.at, point: unproject(beside), ...what });
      last = beside;
      lastNamed = passed.landmark;
    }
    return mark.at - last.at;
  }

  for (let index = 0; index < corners.length; index++) {
    const corner = corners[index]!;
    const second = followsClosely(corner, corners[index + 1]) ? corners[++index]! : null;
    const afterM = goTo(corner);
    const turns = {
      turn: turnOf(corner.angle),
      second: second && turnOf(second.angle),
      point: unproject(corner),
    };
    if (isStage(before) && corner.at <= STUB_M) {
      hints.push({ type: 'turnAtOnce', past: before.kind, ...turns });
    } else {
      const found = landmarkAt(around, corner);
      hints.push({ type: 'turn', afterM, landmark: found === lastNamed ? null : found, ...turns });
      lastNamed = found;
    }
    last = second ?? corner;
  }

  const afterM = goTo(stop);
  const final = hints[hints.length - 1];
  const stepOverstates = lengthOf(stage.legs) - stop.at > UNSEEN_M && afterM > NEXT_DOOR_M;
  if ((final || stepOverstates) && (side === 'left' || side === 'right')) {
    hints.push({ type: 'reach', afterM, side, point: unproject(stop) });
  } else if (
    final &&
    'turn' in final &&
    Math.round(afterM) >= WORTH_MEASURING_M &&
    lengthOf(stage.legs) - afterM > STUB_M
  ) {
    final.onwardM = afterM;
  }
  if (gap) hints.push({ type: 'gap', point: unproject(endOf(line)), ...gap });
  return hints;
}

/** "Turn left at the stairs" on the way to other stairs would send the walker up the wrong ones. */
function namesOf(map: VenueMap, { walls }: Surroundings, end: Neighbour, doorway: Mark): string[] {
  if (!isStage(end)) return end ? [end.name] : [];
  // A lift or stairwell may also be a space with a name of its own.
  const ownNames = walls.flatMap((shape) =>
    shape.spaceId &&
    shape.kind === end.kind &&
    (nearestWall([shape], doorway)?.metres ?? Infinity) <= STUB_M
      ? (spacesById(map).get(shape.spaceId)?.name ?? [])
      : [],
  );
  const buildings = [startFloorOf(end), endFloorOf(end)].map((id) => buildingName(map, id));
  return [end.kind, ...ownNames, ...buildings];
}

export function describeWalk(
  map: VenueMap,
  stage: Stage,
  before: Neighbour,
  after: Neighbour,
): Walk {
  const whole = courseOf(map, stage, before, after);
  if (!whole) return PLAIN_WALK;
  const { around, line } = whole;
  const unsaid = [
    ...namesOf(map, around, before, line[0]!),
    ...namesOf(map, around, after, endOf(line)),
  ];
  const sights = around.sights.filter(({ name }) => !unsaid.includes(name));
  const course = { ...whole, around: { ...around, sights } };

  const { hints, compass } = settingOff(course, before, venuePlane(map));
  return {
    hints: [...hints, ...hintsAlong(course, stage, before, venuePlane(map))],
    compass,
    side: course.side,
  };
}
