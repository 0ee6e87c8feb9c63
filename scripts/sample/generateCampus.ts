import type { VenueFile } from '@/types/venue';

import type { Bay, Blueprint, BuildingPlan, Corridor, FloorPlan, XY } from './draw/blueprint';
import { drawVenue } from './draw/drawVenue';
import { centreOf } from './draw/runs';
import { seededChance, type Chance } from './generate/chance';
import { inventName, inventRoom } from './generate/inventRoom';
import { CATEGORIES } from './source/rooms';

const PLOT_M = 110;
const ROOMS_PER_FLOOR = 50;
const FLOORS_PER_BUILDING = 5;
const SHAFTS = { lift: 'lift', stairs: 'stairs', stairs1: 'stairs', stairs3: 'stairs' } as const;

/** Whole numbers, as equal as can be, that add up to `total`. */
const shareOut = (total: number, parts: number): number[] =>
  Array.from({ length: parts }, (_, index) => Math.floor((total + index) / parts));

/** A loop of corridor, with a way out in the middle of each side, and a spine across it. */
function inventCorridors({ whole }: Chance, [x, y]: XY): Corridor[] {
  const [east, north, depth] = [whole(24, 36), whole(18, 26), whole(6, 10)];
  const bays: Record<string, Bay> = {};
  [east, north, east, north].forEach((middle, run) => {
    const hasStairs = run % 2 === 1;
    if (hasStairs) bays[`stairs${run}`] = [run, 'right', depth, { to: 2 }];
    bays[`before${run}`] = [
      run,
      'right',
      depth,
      { from: hasStairs ? 2 : undefined, to: middle - 1.5 },
    ];
    bays[`after${run}`] = [run, 'right', depth, { from: middle + 1.5 }];
  });
  const corner = (right: number, up: number): XY => [x + right * east, y + up * north];
  const end = 2 * north - 1.5;
  return [
    {
      path: [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1), corner(-1, -1)],
      width: 3,
      bays,
    },
    {
      path: [corner(0, -1), corner(0, 1)],
      width: 3,
      bays: {
        lift: [0, 'left', 3, { from: 1.5, to: 5 }],
        stairs: [0, 'right', depth, { from: 1.5, to: 6 }],
        west: [0, 'left', depth, { from: 5, to: end }],
        east: [0, 'right', depth, { from: 6, to: end }],
      },
    },
  ];
}

function inventFloor(chance: Chance, corridors: Corridor[], rooms: number): FloorPlan {
  const names = corridors
    .flatMap(({ bays = {} }) => Object.keys(bays))
    .filter((name) => !(name in SHAFTS));
  const filled = shareOut(rooms, names.length).map((length, index) => [
    names[index],
    Array.from({ length }, () => inventRoom(chance)),
  ]);
  return { bays: { ...SHAFTS, ...Object.fromEntries(filled) }, passages: [] };
}

function inventBuilding(chance: Chance, index: number, centre: XY, rooms: number): BuildingPlan {
  const corridors = inventCorridors(chance, centre);
  const letter = (value: number): string => String.fromCharCode(65 + (Math.floor(value) % 26));
  return {
    id: `b${index}`,
    name: `${inventName(chance)} ${chance.pick(['Building', 'House', 'Hall', 'Centre'])}`,
    codePrefix: `${letter(index)}${index < 26 ? '' : letter(index / 26)}-`,
    corridors,
    floors: shareOut(rooms, Math.ceil(rooms / ROOMS_PER_FLOOR)).map((count) =>
      inventFloor(chance, corridors, count),
    ),
  };
}

/** Joins each building to its east and north neighbours on the ground, and some by a bridge too. */
function linkBuildings(
  chance: Chance,
  buildings: BuildingPlan[],
  columns: number,
): Blueprint['links'] {
  const doorOn = ({ corridors }: BuildingPlan, side: number): XY =>
    centreOf(corridors[0]!.path.slice(side, side + 2));
  function link(
    from: BuildingPlan,
    side: number,
    to: BuildingPlan | undefined,
  ): NonNullable<Blueprint['links']> {
    if (!to) return [];
    const at = centreOf([doorOn(from, side), doorOn(to, (side + 2) % 4)]);
    const hasBridge = from.floors[2] && to.floors[2] && chance.percent(35);
    return (hasBridge ? [0, 2] : [0]).map((level) => {
      from.floors[level]?.passages?.push({ path: [doorOn(from, side), at], width: 3 });
      to.floors[level]?.passages?.push({ path: [at, doorOn(to, (side + 2) % 4)], width: 3 });
      return { between: [from.id, to.id], level, at };
    });
  }
  return buildings.flatMap((building, index) => [
    ...link(building, 1, (index + 1) % columns ? buildings[index + 1] : undefined),
    ...link(building, 2, buildings[index + columns]),
  ]);
}

/**
 * A campus of any size, for benchmarks and tests, with about 2.5 nodes for each space. Doors between
 * rooms bring it to the 1.2 edges for each node that surveyed buildings have.
 */
export function generateCampus({ spaces, seed }: { spaces: number; seed: number }): VenueFile {
  const chance = seededChance(seed);
  const count = Math.ceil(spaces / ROOMS_PER_FLOOR / FLOORS_PER_BUILDING);
  const columns = Math.ceil(Math.sqrt(count));
  const buildings = shareOut(spaces, count).map((rooms, index) =>
    inventBuilding(
      chance,
      index,
      [(index % columns) * PLOT_M, Math.floor(index / columns) * PLOT_M],
      rooms,
    ),
  );
  return drawVenue({
    location: {
      id: `campus-${spaces}`,
      name: `Campus of ${spaces} spaces`,
      type: 'campus',
      city: inventName(chance),
      restricted: false,
      defaultBuildingId: 'b0',
      timezone: 'Europe/London',
      attribution: null,
    },
    categories: CATEGORIES,
    buildings,
    links: linkBuildings(chance, buildings, columns),
    waypointEveryM: 16,
  });
}
