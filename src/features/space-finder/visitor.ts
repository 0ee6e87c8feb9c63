import { floorsById, groupBy } from '@/features/venue-index/lookups';
import { perVenue } from '@/features/venue-index/perVenue';
import { hasStepFreeWay, reachFrom, type Reach } from '@/features/wayfinding/reach';
import type { Endpoint } from '@/types/route';
import type { Space, VenueMap } from '@/types/venue';

import { naturalOrder } from './naturalOrder';
import { spaceIndexOf, type SpaceList } from './spaceIndex';

/** What is known of the visitor. It decides the order of equal matches. */
export interface Visitor {
  start?: Endpoint | null;
  /** The floor that the Map shows. */
  shownFloorId?: string | null;
  accessible?: boolean;
}

/** What accessible mode says of a space, best first. `stepFree` speaks only of the way there. */
const ACCESS = ['accessible', 'stepFree', 'barrier', 'notAccessible'] as const;
export type Access = (typeof ACCESS)[number];

export interface TieOrder {
  spaces: SpaceList;
  /** Each space's place in `spaces`. */
  ranks: Int32Array;
}

/** Keeps the latest answer for each location, as it holds from one keystroke to the next. */
function keepLatest<A, B, C, T>(
  build: (map: VenueMap, a: A, b: B, c?: C) => T,
): (map: VenueMap, a: A, b: B, c?: C) => T {
  const slots = perVenue((): { latest?: { a: A; b: B; c?: C; value: T } } => ({}));
  return (map, a, b, c) => {
    const slot = slots(map);
    if (!slot.latest || slot.latest.a !== a || slot.latest.b !== b || slot.latest.c !== c) {
      slot.latest = { a, b, c, value: build(map, a, b, c) };
    }
    return slot.latest.value;
  };
}

const reachLookup = keepLatest(reachFrom);

/** Null when no route leads there, and undefined when no start is known. */
export function reachOf(map: VenueMap, visitor: Visitor, space: Space): Reach | null | undefined {
  const { start, accessible = false } = visitor;
  return start ? reachLookup(map, start, accessible)(space.id) : undefined;
}

export function accessOf(map: VenueMap, space: Space, reach: Reach | null | undefined): Access {
  if (space.accessible === false) return 'notAccessible';
  const stepFree = reach === undefined ? hasStepFreeWay(map, space.id) : reach?.stepFree;
  if (!stepFree) return 'barrier';
  return space.accessible ? 'accessible' : 'stepFree';
}

/** A stable sort that compares only the distinct keys. */
function sortedBy(spaces: SpaceList, keyOf: (space: number) => number): SpaceList {
  const groups = groupBy(spaces, keyOf);
  return Array.from(Float64Array.from(groups.keys()).sort()).flatMap((key) => groups.get(key)!);
}

/** Natural order leaves namesakes in the order of their floors. This puts the nearest level first. */
function namesakesAround(map: VenueMap, order: SpaceList, level: number): SpaceList {
  const { names, codes } = spaceIndexOf(map);
  const floors = floorsById(map);
  const levelsAway = (at: number): number =>
    Math.abs(floors.get(map.spaces[at]!.floorId)!.level - level);
  const result = order.slice();
  for (let start = 0, end = 1; start < order.length; start = end++) {
    const first = order[start]!;
    while (names[order[end]!] === names[first] && codes[order[end]!] === codes[first]) end++;
    if (end - start > 1) {
      sortedBy(order.slice(start, end), levelsAway).forEach((space, at) => {
        result[start + at] = space;
      });
    }
  }
  return result;
}

/** More than any route costs. */
const WORSE_ACCESS = 1e9;

function orderFor(
  map: VenueMap,
  start: Endpoint | null,
  accessible: boolean,
  shownFloorId?: string | null,
): TieOrder {
  const floors = floorsById(map);
  const shown = shownFloorId ? floors.get(shownFloorId) : undefined;
  const lookup = start && reachLookup(map, start, accessible);

  function remoteness(at: number): number {
    const space = map.spaces[at]!;
    const reach = lookup?.(space.id);
    if (reach === null) return Infinity;
    const access = accessible ? ACCESS.indexOf(accessOf(map, space, reach)) * WORSE_ACCESS : 0;
    if (reach) return access + reach.cost;
    if (space.floorId === shownFloorId) return access;
    return access + (floors.get(space.floorId)!.buildingId === shown?.buildingId ? 1 : 2);
  }

  const natural = shown ? namesakesAround(map, naturalOrder(map), shown.level) : naturalOrder(map);
  const spaces = start || shown || accessible ? sortedBy(natural, remoteness) : natural;
  const ranks = new Int32Array(spaces.length);
  for (let rank = 0; rank < spaces.length; rank++) ranks[spaces[rank]!] = rank;
  return { spaces, ranks };
}

const latestOrder = keepLatest(orderFor);

/** Every space in the order that equal matches take, so that no keystroke has to sort them all. */
export function tieOrder(map: VenueMap, visitor: Visitor): TieOrder {
  const { start = null, accessible = false, shownFloorId = null } = visitor;
  return latestOrder(map, start, accessible, start ? null : shownFloorId);
}
