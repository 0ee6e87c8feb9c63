import { planeAround } from '@/features/geometry/plane';
import type { FloorPoint, RouteStep } from '@/types/route';
import type { EdgeKind, Point } from '@/types/venue';

/** A part of one floor for the map to frame. */
export interface RouteView {
  floorId: string;
  points: Point[];
}

/** One stay on a floor. A route that comes back to a floor stops there twice. */
export interface FloorStop extends RouteView {
  /** The step that leads onto the floor; -1 for the floor that the route starts on. */
  stepIndex: number;
  via: EdgeKind | null;
}

export function floorStops(steps: RouteStep[]): FloorStop[] {
  const stops: FloorStop[] = [];
  steps.forEach(({ path, kind }, stepIndex) => {
    for (const { floorId, point } of path) {
      const stop = stops.at(-1);
      if (stop?.floorId === floorId) stop.points.push(point);
      else if (stop) stops.push({ floorId, points: [point], stepIndex, via: kind });
      else stops.push({ floorId, points: [point], stepIndex: -1, via: null });
    }
  });
  return stops;
}

export const stopOfStep = (stops: FloorStop[], index: number): number =>
  stops.filter((stop) => stop.stepIndex <= index).length - 1;

/** A step on the floor that it ends on, or the destination once no step is left. */
export function stepView(step: RouteStep | undefined, destination: FloorPoint): RouteView {
  if (!step) return { floorId: destination.floorId, points: [destination.point] };
  const onFloor = step.path.filter(({ floorId }) => floorId === step.floorId);
  return { floorId: step.floorId, points: onFloor.map(({ point }) => point) };
}

/** How far a visitor may stray before they know that they are lost. */
const STRAYING_M = 35;

export function neighbourhood(centre: Point): Point[] {
  const { unproject } = planeAround(centre);
  return [-STRAYING_M, STRAYING_M].map((offset) => unproject({ x: offset, y: offset }));
}
