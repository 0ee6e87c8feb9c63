import type { TFunction } from 'i18next';

import type { Plane } from '@/features/geometry/plane';
import type { FloorPoint } from '@/types/route';
import type { Space, VenueMap } from '@/types/venue';

import { floorPlan, layerOf, type FloorPlan, type Layer } from './floorPlan';
import { venuePlane } from './floorShapes';
import { formOf, formsAround, type Form } from './labelForms';
import type { Candidate } from './labels';
import { wrapText } from './lettering';
import { lookOf } from './planLabels';
import { routeStrokes, type ShownRoute, type Stroke } from './routeLines';
import { routeSigns } from './routeSigns';
import { circleOf, type Shape } from './shapes';

export interface SceneInput {
  floorId: string;
  selectedSpaceId?: string | null;
  markedSpaceIds?: readonly string[];
  route?: ShownRoute | null;
  /** The visitor's position. */
  dot?: (FloorPoint & { accuracyM: number }) | null;
  /** A chosen start, or a point on the route. */
  pin?: FloorPoint | null;
}

/** Everything that a renderer draws, in metres on the location's plane. */
export interface Scene {
  plane: Plane;
  plan: FloorPlan;
  /** Above the plan and below the route. */
  highlights: Layer[];
  strokes: Stroke[];
  /** Round the dot. It is kept apart because it changes with every fix. */
  accuracy: Layer[];
  /** Most important first. */
  candidates: Candidate[];
}

/** Further out, the names of a category's spaces would hide each other's marks. */
const MATCH_NAME_FROM = 0.25;

export function buildScene(map: VenueMap, input: SceneInput, t: TFunction): Scene {
  const { floorId, selectedSpaceId, route, dot, pin } = input;
  const plane = venuePlane(map);
  const plan = floorPlan(map, floorId);
  const steps = route?.steps ?? [];
  const markedIds = new Set(input.markedSpaceIds);
  const selected = plan.spaces.filter(({ id }) => id === selectedSpaceId);
  const marked = plan.spaces.filter(({ id }) => markedIds.has(id) && id !== selectedSpaceId);

  const shapes = ({ id }: Space): Shape[] => plan.shapesBySpace.get(id) ?? [];
  const spaceMark = (space: Space, forms: Form[]): Candidate => ({
    key: `space:${space.id}`,
    spaceId: space.id,
    at: plane.project(space.point),
    rank: 0,
    tone: 'accent',
    symbol: lookOf(map, space, plan.shapesBySpace.get(space.id)?.[0]).symbol ?? 'place',
    forms,
  });
  const pointMark = (key: string, mark: Form['mark'], place?: FloorPoint | null): Candidate[] => {
    if (place?.floorId !== floorId) return [];
    const symbol = mark === 'pin' ? 'finish' : null;
    const at = plane.project(place.point);
    return [{ key, at, rank: 0, tone: 'accent', symbol, forms: [formOf(mark)] }];
  };

  const [flag] = pointMark('finish', 'pin', steps[steps.length - 1]?.path.slice(-1)[0]);
  const pins = selected.map((space) => ({
    ...spaceMark(space, [formOf('pin', wrapText(space.name)), formOf('pin')]),
    // A route's flag stands at the door that it ends at, and carries the destination's name.
    ...(flag && { at: flag.at, symbol: flag.symbol }),
  }));
  const featured = [
    ...(flag && pins.length === 0 ? [flag] : pins),
    ...routeSigns(map, steps, floorId, t),
    ...pointMark('dot', 'dot', dot),
    ...pointMark('start', 'start', steps[0]?.path[0]),
    ...pointMark('pin', 'start', pin),
    ...marked.map((space) => ({
      ...spaceMark(space, [
        ...formsAround('match', wrapText(space.name), MATCH_NAME_FROM),
        formOf('match'),
      ]),
      // Every match gets its mark before any gets its name.
      rank: 1,
      essential: true,
    })),
  ];
  // Beside a category's spaces, the icons of other services would read as matches too.
  const landmarks = new Set<string | undefined>(
    plan.spaces.flatMap(({ id, isLandmark }) => (isLandmark ? id : [])),
  );
  const distracts = ({ symbol, spaceId }: Candidate): boolean =>
    marked.length > 0 && symbol !== null && typeof symbol === 'object' && !landmarks.has(spaceId);
  const featuredKeys = new Set(featured.map(({ key }) => key));
  const accuracy =
    dot?.floorId === floorId ? [circleOf(plane.project(dot.point), dot.accuracyM)] : [];

  return {
    plane,
    plan,
    highlights: [
      ...layerOf('marked', marked.flatMap(shapes)),
      ...layerOf('selected', selected.flatMap(shapes)),
    ],
    accuracy: layerOf('accuracy', accuracy),
    strokes: route ? routeStrokes(route, floorId, plane) : [],
    candidates: [
      ...featured,
      ...plan.candidates.filter((each) => !featuredKeys.has(each.key) && !distracts(each)),
    ],
  };
}
