import type { PlanePoint } from '@/features/geometry/plane';

import { bearing, between, distance, nearestShare, seenFrom } from '../vectors';
import { inSight } from '../walls';
import { bearingOver, markAt, type Line, type Mark } from './line';
import { isShapeOf, type Landmark, type Sight, type Surroundings } from './sights';
import { ROOM_DEPTH_M } from './thresholds';

/** How near the walker comes to something that they "pass". */
const BESIDE_M = { door: 4, prominent: 7, outdoors: 20 };
const NAMESAKE_M = 20;
/** Stops this close together are one bank of lifts or escalators. */
const BANK_M = 6;
const READABLE_M = 30;
/** A reassurance is of no use this near to another cue. */
const QUIET_M = 15;

const isProminent = ({ landmark }: Sight): boolean =>
  typeof landmark === 'string' || landmark.isLandmark;

const besideOf = ({ isOutdoors }: Surroundings, sight: Sight): number =>
  !isProminent(sight) ? BESIDE_M.door : isOutdoors ? BESIDE_M.outdoors : BESIDE_M.prominent;

function isVisible({ walls }: Surroundings, from: PlanePoint, { landmark, point }: Sight): boolean {
  return inSight(walls, from, point, (shape) => isShapeOf(landmark, shape));
}

/** Whether a namesake of a sight could be taken for it. */
type Rivalry = (sight: Sight, namesake: Sight) => boolean;

const isAnother: Rivalry = (sight, { landmark, point }) =>
  typeof landmark === 'string'
    ? distance(point, sight.point) > BANK_M
    : landmark !== sight.landmark;

function hasRival(
  { sights }: Surroundings,
  from: PlanePoint,
  sight: Sight,
  rivals: Rivalry,
): boolean {
  const range = distance(from, sight.point) + NAMESAKE_M;
  return sights.some(
    (other) =>
      other.name === sight.name && distance(from, other.point) < range && rivals(sight, other),
  );
}

/** A sight's worth as a cue, lowest first, and where the walker is to see it from. */
type Rating = { rank: number; from: Mark } | null;

/** The sights that may have a doorway beside the way from `a` to `b`. */
function near(around: Surroundings, a: PlanePoint, b: PlanePoint): Sight[] {
  return around.sights.filter((sight) => {
    const nearest = a === b ? a : between(a, b, nearestShare(a, b, sight.point));
    return distance(nearest, sight.point) <= besideOf(around, sight) + ROOM_DEPTH_M;
  });
}

function best(
  around: Surroundings,
  candidates: Sight[],
  rate: (sight: Sight, besideM: number) => Rating,
  rivals = isAnother,
): { sight: Sight; from: Mark } | undefined {
  return candidates
    .map(around.atDoorway)
    .flatMap((sight) => {
      const rating = rate(sight, besideOf(around, sight));
      return rating ? [{ sight, ...rating }] : [];
    })
    .sort((a, b) => a.rank - b.rank)
    .find(
      ({ sight, from }) => !hasRival(around, from, sight, rivals) && isVisible(around, from, sight),
    );
}

export function landmarkAt(around: Surroundings, corner: Mark): Landmark | null {
  const found = best(around, near(around, corner, corner), (sight, besideM) => {
    const share = distance(corner, sight.point) / besideM;
    return share <= 1 ? { rank: share - (isProminent(sight) ? 0.5 : 0), from: corner } : null;
  });
  return found?.sight.landmark ?? null;
}

/** Something to aim at along the straight from `start` to `end`. */
export function landmarkAhead(around: Surroundings, start: Mark, end: Mark): Landmark | null {
  const heading = bearing(start, end);
  const farthest = Math.min(distance(start, end) + BESIDE_M.door, READABLE_M);
  // A namesake or a second door in the same direction leads the same way.
  const liesElsewhere: Rivalry = (sight, { landmark, node, point }) => {
    if (landmark === sight.landmark && node === sight.node) return false;
    const { ahead, right } = seenFrom(start, heading, point);
    return ahead < Math.abs(right);
  };
  const found = best(
    around,
    near(around, start, end),
    (sight, besideM) => {
      const { ahead, right } = seenFrom(start, heading, sight.point);
      const aside = Math.abs(right);
      if (ahead < Math.max(2, aside) || ahead > farthest || aside > besideM) return null;
      return { rank: isProminent(sight) ? ahead / 3 : ahead, from: start };
    },
    liesElsewhere,
  );
  return found?.sight.landmark ?? null;
}

export interface Passing {
  landmark: Landmark;
  mark: Mark;
  side: 'left' | 'right' | null;
}

/** Something to confirm the way by, towards the middle of a long stretch. */
export function landmarkPassed(
  around: Surroundings,
  line: Line,
  start: Mark,
  end: Mark,
): Passing | null {
  const heading = bearing(start, end);
  const length = distance(start, end);
  const found = best(
    around,
    near({ ...around, sights: around.sights.filter(isProminent) }, start, end),
    (sight, besideM) => {
      const { ahead } = seenFrom(start, heading, sight.point);
      if (ahead < QUIET_M || ahead > length - QUIET_M) return null;
      const from = markAt(line, start.at + ((end.at - start.at) * ahead) / length);
      const isPassed = distance(from, sight.point) <= besideM;
      return isPassed ? { rank: Math.abs(ahead - length / 2), from } : null;
    },
  );
  if (!found) return null;
  const { sight, from } = found;
  const facing = bearingOver(line, from.at - 2, from.at + 2) ?? heading;
  const { right } = seenFrom(from, facing, sight.point);
  const side = Math.abs(right) < 0.8 ? null : right < 0 ? 'left' : 'right';
  return { landmark: sight.landmark, mark: from, side };
}
