import type { PlanePoint } from '@/features/geometry/plane';
import type { Point } from '@/types/venue';

import type { PlacedLabel } from './labels';
import type { Scene } from './scene';
import { contains, within } from './shapes';

export interface PlanTap {
  point: Point;
  spaceId: string | null;
  /** The ground floor of another building whose name was tapped. */
  floorId: string | null;
}

/** Half of a 44-point target. */
const FINGER = 22;

/** What lies under a tap: a label, else the smallest room, else a space within a finger's reach. */
export function hitTest(
  { plan, plane }: Scene,
  labels: readonly PlacedLabel[],
  at: PlanePoint,
  resolution: number,
): PlanTap {
  const point = plane.unproject(at);
  const label = labels.find(
    ({ box, candidate }) => (candidate.spaceId ?? candidate.floorId) && within(box, at),
  )?.candidate;
  if (label) return { point, spaceId: label.spaceId ?? null, floorId: label.floorId ?? null };

  const under = plan.shapes.filter((shape) => contains(shape, at)).reverse();
  const owner = under.find(({ spaceId }) => spaceId !== null);
  const room = under[0]?.kind === 'room' && under[0] !== owner ? under[0] : null;

  let spaceId = owner?.spaceId ?? null;
  let nearest = Infinity;
  for (const space of plan.spaces) {
    const shapeless = !plan.shapesBySpace.has(space.id);
    const place = plane.project(space.point);
    const away = Math.hypot(place.x - at.x, place.y - at.y);
    if (away >= nearest) continue;
    // A desk that is only a point can be picked out of the hall that it stands in.
    const reached =
      away <= FINGER * resolution && (!owner || (shapeless && contains(owner, place)));
    if (reached || (room && shapeless && contains(room, place))) {
      nearest = away;
      spaceId = space.id;
    }
  }
  return { point, spaceId, floorId: null };
}
