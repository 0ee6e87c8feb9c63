import { categoriesById, groupBy } from '@/features/venue-index/lookups';
import type { Tone } from '@/theme/plan';
import type { EdgeKind, ShapeKind, Space, VenueMap } from '@/types/venue';

import { venuePlane, type Footprint, type PlanShape } from './floorShapes';
import { formOf, type Candidate, type Form, type PlanSymbol } from './labels';
import { wrapText } from './lettering';
import { innerPoint } from './shapes';

const RANK = { landmark: 1, service: 2, building: 3, lift: 4, connector: 5, name: 6, code: 7 };

/** Resolutions, in metres to a point. Every map reaches `always`, which is about zoom 20. */
const SHOWS_FROM = { lift: 1, connector: 0.6, serviceName: 0.45, repeatedName: 0.25, always: 0.15 };

/** Stands in for the side of a room that has no shape. */
const USUAL_SIDE_M = 7;
/** A label may run this much past the side of its room. */
const OVERHANG = 1.25;

export const isConnector = (kind: ShapeKind): kind is ShapeKind & EdgeKind =>
  kind === 'stairs' || kind === 'lift' || kind === 'escalator' || kind === 'ramp';

/** How a space is pictured, wherever it is marked. `shape` is its largest. */
export function lookOf(
  map: VenueMap,
  space: Space,
  shape: PlanShape | undefined,
): { tone: Tone; symbol: PlanSymbol | null } {
  if (space.isEntrance) return { tone: 'entrance', symbol: 'entrance' };
  if (shape && isConnector(shape.kind)) return { tone: 'connector', symbol: shape.kind };
  const category = space.categoryId !== null && categoriesById(map).get(space.categoryId);
  if (category) return { tone: category.key, symbol: category };
  return { tone: 'plain', symbol: space.isLandmark ? 'landmark' : null };
}

/** The name with its door code, the name alone, then the code alone. */
function wordingsOf({ name, code }: Space): string[][] {
  const named = wrapText(name);
  if (!code) return [named];
  const coded = wrapText(code, 1);
  return name.includes(code) ? [named, coded] : [[...named, ...coded], named, coded];
}

/** Each wording shows once the room is wide enough on screen to hold it. */
function roomForms(space: Space, sideM: number): Form[] {
  return wordingsOf(space).map((lines, index, all) => {
    const form = formOf('none', lines);
    const overhang = all.length === 3 && index === 0 ? 1 : OVERHANG;
    const latest = index === all.length - 1 ? SHOWS_FROM.always : SHOWS_FROM.always / 4;
    form.showsFrom = Math.max((sideM * overhang) / form.width, latest);
    return form;
  });
}

export function spaceLabels(
  map: VenueMap,
  spaces: Space[],
  shapesBySpace: Map<string | null, PlanShape[]>,
): Candidate[] {
  const { project } = venuePlane(map);
  const namesakes = groupBy(spaces, ({ name }) => name);
  return spaces.map((space) => {
    const shape = shapesBySpace.get(space.id)?.[0];
    const { tone, symbol } = lookOf(map, space, shape);
    const sideM = shape ? Math.sqrt(shape.area) : USUAL_SIDE_M;
    const candidate = (rank: number, forms: Form[]): Candidate => ({
      key: `space:${space.id}`,
      spaceId: space.id,
      at: project(space.point),
      // Within a rank, the larger room comes first.
      rank: rank + 1 / (2 + sideM),
      tone,
      symbol,
      forms,
    });

    if (!symbol) {
      const numbered = space.code !== null && space.name.includes(space.code);
      return candidate(numbered ? RANK.code : RANK.name, roomForms(space, sideM));
    }
    const name = wrapText(space.name);
    if (tone === 'connector') {
      const named = formOf('tile', name, SHOWS_FROM.always);
      return candidate(RANK.lift, [named, formOf('tile', [], SHOWS_FROM.lift)]);
    }
    const prominent = space.isLandmark || space.isEntrance;
    // An icon says "Restrooms" as well as the word does for the twelfth time.
    const repeated = namesakes.get(space.name)!.length > 1;
    const unique = prominent ? Infinity : SHOWS_FROM.serviceName;
    return candidate(prominent ? RANK.landmark : RANK.service, [
      formOf('badge', wordingsOf(space)[0], SHOWS_FROM.always / 2),
      formOf('badge', name, repeated ? SHOWS_FROM.repeatedName : unique),
      formOf('badge'),
    ]);
  });
}

export function connectorLabels(shapes: PlanShape[]): Candidate[] {
  return shapes.flatMap((shape, index) => {
    if (!isConnector(shape.kind)) return [];
    const sort = shape.kind === 'lift' ? 'lift' : 'connector';
    return {
      key: `${shape.kind}:${index}`,
      at: innerPoint(shape),
      rank: RANK[sort],
      tone: 'connector',
      symbol: shape.kind,
      forms: [formOf('tile', [], SHOWS_FROM[sort])],
    };
  });
}

export function buildingLabel({ building, groundFloorId, shapes }: Footprint): Candidate {
  return {
    key: `building:${building.id}`,
    floorId: groundFloorId,
    at: innerPoint(shapes[0]!),
    rank: RANK.building,
    tone: 'connector',
    symbol: null,
    forms: [formOf('none', wrapText(building.name))],
  };
}
