import {
  categoriesById,
  floorsById,
  groupBy,
  planFeatures,
  spacesByFloor,
} from '@/features/venue-index/lookups';
import { perFloor } from '@/features/venue-index/perFloor';
import { paints, roomPaint, type Paint, type Tone } from '@/theme/plan';
import type { Floor, Space, VenueMap } from '@/types/venue';

import {
  footprints,
  nearestDrawnFloor,
  shapesOf,
  underlayOf,
  venuePlane,
  type PlanShape,
} from './floorShapes';
import type { Candidate } from './labels';
import { buildingLabel, connectorLabels, isConnector, spaceLabels } from './planLabels';
import { boundsOf, cornersOf, type Bounds, type Shape } from './shapes';

/** Shapes of one style, which a renderer may draw as one path. */
export interface Layer {
  key: string;
  paint: Paint;
  shapes: Shape[];
}

/** All of a floor that no selection, route or camera changes. */
export interface FloorPlan {
  floor: Floor;
  spaces: Space[];
  /** Largest first. */
  shapes: PlanShape[];
  shapesBySpace: Map<string | null, PlanShape[]>;
  /** Bottom first. */
  layers: Layer[];
  /** Most important first. */
  candidates: Candidate[];
  bounds: Bounds;
  /** Drawn faintly because this floor has no plan. */
  standIn: { floor: Floor; shapes: Shape[] } | null;
}

/** Rooms are grouped by size as well as tone, so that a hall never hides the kiosks inside it. */
function roomLayers(map: VenueMap, shapes: PlanShape[], spaces: Space[]): Layer[] {
  const categories = categoriesById(map);
  const tones = new Map<string | null, Tone | undefined>();
  for (const { id, categoryId } of spaces) {
    if (categoryId !== null) tones.set(id, categories.get(categoryId)?.key);
  }
  const styleOf = ({ kind, spaceId }: PlanShape): Tone | 'obstacle' => {
    if (kind === 'obstacle') return kind;
    return isConnector(kind) ? 'connector' : (tones.get(spaceId) ?? 'plain');
  };
  const rooms = shapes.filter(({ kind }) => kind !== 'outline' && kind !== 'corridor');
  const sizeOf = ({ area }: Shape): number => Math.max(Math.floor(Math.log2(area) / 2), 1);
  const groups = groupBy(rooms, (room) => `${styleOf(room)}${sizeOf(room)}`);
  return Array.from(groups, ([key, group]) => {
    const style = styleOf(group[0]!);
    return { key, paint: style === 'obstacle' ? paints.obstacle : roomPaint(style), shapes: group };
  });
}

export const layerOf = (key: keyof typeof paints, shapes: Shape[]): Layer[] =>
  shapes.length > 0 ? [{ key, paint: paints[key], shapes }] : [];

function extentOf(map: VenueMap, floor: Floor, shapes: Shape[], spaces: Space[]): Bounds {
  const { project } = venuePlane(map);
  const bare = shapes.length === 0;
  const nodes = bare ? map.graphNodes.filter(({ floorId }) => floorId === floor.id) : [];
  const points = [
    ...shapes.flatMap(({ bounds }) => cornersOf(bounds)),
    ...[...spaces, ...nodes].map(({ point }) => project(point)),
  ];
  return boundsOf(points.length > 0 ? points : [{ x: 0, y: 0 }]);
}

function buildPlan(map: VenueMap, floor: Floor): FloorPlan {
  const spaces = spacesByFloor(map).get(floor.id) ?? [];
  const shapes = shapesOf(map, planFeatures(map, floor));
  const shapesBySpace = groupBy(shapes, (shape) => shape.spaceId);
  const other = shapes.length === 0 && nearestDrawnFloor(map, floor);
  const standIn = other ? { floor: other, shapes: shapesOf(map, planFeatures(map, other)) } : null;
  const neighbours = footprints(map).filter(({ building }) => building.id !== floor.buildingId);
  const outlines = shapes.filter(({ kind }) => kind === 'outline');
  const corridors = shapes.filter(({ kind }) => kind === 'corridor');
  const names = new Set(spaces.map(({ name }) => name));
  const labels = spaceLabels(map, spaces, shapesBySpace);
  const bare = labels.every(({ tone }) => tone === 'connector');
  return {
    floor,
    spaces,
    shapes,
    shapesBySpace,
    standIn,
    bounds: extentOf(map, floor, standIn?.shapes ?? shapes, spaces),
    layers: [
      ...layerOf('context', [
        ...neighbours.flatMap((each) => each.shapes),
        ...(standIn?.shapes ?? underlayOf(map, floor, outlines)),
      ]),
      ...layerOf('shell', outlines),
      ...layerOf('floor', outlines),
      ...layerOf('corridor', corridors),
      ...roomLayers(map, shapes, spaces),
    ],
    candidates: [
      ...labels,
      ...connectorLabels(shapesBySpace.get(null) ?? [], bare),
      ...neighbours.filter(({ building }) => !names.has(building.name)).map(buildingLabel),
    ].sort((a, b) => a.rank - b.rank),
  };
}

/** Built when a floor is first shown, so that no map waits for the rest of the location. */
export const floorPlan = perFloor((map, floorId) => {
  const floor = floorsById(map).get(floorId);
  if (!floor) throw new Error(`There is no floor "${floorId}".`);
  return buildPlan(map, floor);
});
