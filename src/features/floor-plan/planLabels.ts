import { categoryOf, codeBesideName, groupBy } from '@/features/venue-index/lookups';
import { marks, type Tone } from '@/theme/plan';
import type { EdgeKind, ShapeKind, Space, VenueMap } from '@/types/venue';

import { venuePlane, type Footprint, type PlanShape } from './floorShapes';
import { formOf, formsAround, type Form } from './labelForms';
import type { Candidate, PlanSymbol } from './labels';
import { wrapText } from './lettering';
import { innerPoint } from './shapes';

const RANK = { landmark: 1, service: 2, building: 3, connector: 4, common: 5, name: 6, code: 7 };
/** Lifts come before all else: for some visitors they are the only way on. */
const LIFT_RANK = RANK.landmark;

/** Services that people look for on the plan itself. */
const ESSENTIAL: Tone[] = ['entrance', 'restrooms', 'reception'];
/** More spaces of one name than this on a floor are its ordinary rooms, like a station's shops. */
const MOST_NAMESAKES = 5;

/** Resolutions, in metres to a point. Every map reaches `always`, which is about zoom 20. */
const SHOWS_FROM = {
  lift: 1.3,
  connector: 0.7,
  serviceName: 0.45,
  repeatedName: 0.25,
  always: 0.15,
};

/** Stands in for the side of a room that has no shape. */
const USUAL_SIDE_M = 7;
/** A label may run this much past the side of its room. */
const OVERHANG = 1.4;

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
  const category = categoryOf(map, space);
  if (category) return { tone: category.key, symbol: category };
  return { tone: 'plain', symbol: space.isLandmark ? 'landmark' : null };
}

/** The name with its door code, the name alone, then the code alone. */
function wordingsOf(space: Space): string[][] {
  const named = wrapText(space.name);
  if (!space.code) return [named];
  const coded = wrapText(space.code, 1);
  return codeBesideName(space) ? [[...named, ...coded], named, coded] : [named, coded];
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
    const candidate = (rank: number, forms: Form[], essential = false): Candidate => ({
      essential,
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
      const numbered = space.code !== null && !codeBesideName(space);
      return candidate(numbered ? RANK.code : RANK.name, roomForms(space, sideM));
    }
    const name = wrapText(space.name);
    if (tone === 'connector') {
      const named = formsAround('tile', name, SHOWS_FROM.always);
      const lift = symbol === 'lift';
      return candidate(lift ? LIFT_RANK : RANK.connector, [...named, formOf('tile')], lift);
    }
    // A star alone says nothing, so such a landmark gives up its icon before its name.
    if (symbol === 'landmark') {
      const starred = formsAround('badge', name, SHOWS_FROM.lift);
      return candidate(RANK.landmark, [...starred, formOf('none', name)]);
    }
    const prominent = space.isLandmark || space.isEntrance;
    const essential = prominent || ESSENTIAL.includes(tone);
    const copies = namesakes.get(space.name)!.length;
    if (copies > MOST_NAMESAKES && !essential) {
      const fits = (width: number): number => Math.max(sideM / width, SHOWS_FROM.always);
      return candidate(RANK.common, [
        formOf('badge', name, fits(formOf('badge', name).width)),
        formOf('badge', [], fits(marks.badge.width / OVERHANG)),
      ]);
    }
    // An icon says "Restrooms" as well as the word does for the twelfth time.
    const unique = prominent ? Infinity : SHOWS_FROM.serviceName;
    const forms = [
      formOf('badge', wordingsOf(space)[0], SHOWS_FROM.always / 2),
      ...formsAround('badge', name, copies > 1 ? SHOWS_FROM.repeatedName : unique),
      formOf('badge'),
    ];
    return candidate(prominent ? RANK.landmark : RANK.service, forms, essential);
  });
}

/** On a floor that is `bare` of other labels, they show from any distance. */
export function connectorLabels(shapes: PlanShape[], bare: boolean): Candidate[] {
  return shapes.flatMap((shape, index) => {
    if (!isConnector(shape.kind)) return [];
    const sort = shape.kind === 'lift' ? 'lift' : 'connector';
    return {
      key: `${shape.kind}:${index}`,
      at: innerPoint(shape),
      rank: sort === 'lift' ? LIFT_RANK : RANK.connector,
      essential: true,
      tone: 'connector',
      symbol: shape.kind,
      forms: [formOf('tile', [], bare ? Infinity : SHOWS_FROM[sort])],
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
