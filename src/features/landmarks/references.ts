import type { TFunction } from 'i18next';

import { metresBetween } from '@/features/geometry/plane';
import type { Steps } from '@/features/venue-index/inSteps';
import { groupBy, spacesByFloor } from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import type { EdgeKind, GraphNode, Point, Space, VenueMap } from '@/types/venue';

import { nearest, southToNorth } from './nearest';

/** Something on a floor that a space can be placed by. */
export interface Reference {
  name: string;
  point: Point;
}

const landmarksByFloor = perVenue((map) =>
  groupBy(southToNorth(map.spaces.filter((space) => space.isLandmark)), (space) => space.floorId),
);

function stopsByFloor(map: VenueMap, kind: EdgeKind): Map<string, GraphNode[]> {
  const ends = new Set<string>();
  for (const edge of map.graphEdges) if (edge.kind === kind) ends.add(edge.from).add(edge.to);
  const stops = map.graphNodes.filter((node) => ends.has(node.id));
  return groupBy(southToNorth(stops), (node) => node.floorId);
}

const STOPS = {
  lift: perVenue((map) => stopsByFloor(map, 'lift')),
  stairs: perVenue((map) => stopsByFloor(map, 'stairs')),
};

const floorMiddles = perVenue((map) => {
  const middles = new Map<string, Point>();
  spacesByFloor(map).forEach((spaces, floorId) => {
    const mean = (axis: keyof Point): number =>
      spaces.reduce((sum, space) => sum + space.point[axis], 0) / spaces.length;
    middles.set(floorId, { lat: mean('lat'), lon: mean('lon') });
  });
  return middles;
});

/** A namesake is passed over: "Wardrobe, near Wardrobe" would read as the space itself. */
export function nearestLandmark(map: VenueMap, space: Space): Space | undefined {
  const landmarks = landmarksByFloor(map).get(space.floorId) ?? [];
  return nearest(landmarks, space.point, (landmark) => landmark.name !== space.name);
}

/** The nearest lift and the nearest stairs on the space's floor, the closer one first. */
export function nearestLiftAndStairs(map: VenueMap, space: Space, t: TFunction): Reference[] {
  const found: Reference[] = [];
  for (const kind of ['lift', 'stairs'] as const) {
    const stop = nearest(STOPS[kind](map).get(space.floorId) ?? [], space.point);
    if (stop) found.push({ name: t(`finder.landmark.${kind}`), point: stop.point });
  }
  const metresTo = ({ point }: Reference): number => metresBetween(point, space.point);
  return found.sort((a, b) => metresTo(a) - metresTo(b));
}

export function floorMiddle(map: VenueMap, space: Space, t: TFunction): Reference {
  return { name: t('finder.landmark.middle'), point: floorMiddles(map).get(space.floorId)! };
}

/** Builds all that the first row would otherwise wait for. */
export function* landmarkSteps(map: VenueMap): Steps {
  for (const build of [spacesByFloor, landmarksByFloor, STOPS.lift, STOPS.stairs]) {
    build(map);
    yield;
  }
}
