import { eachInSteps, perVenueInSteps, type Steps } from '@/features/venue-index/inSteps';
import { addToGroup } from '@/features/venue-index/lookups';

import { spaceIndexOf, type Phrase, type SpaceList } from './spaceIndex';

function phraseKey({ terms }: Phrase): string {
  let key = '';
  for (let at = 0; at < terms.length; at++) key += terms[at]!.sortKey;
  return key;
}

/** By name (Room 2 before Room 10), then code, then building and level. */
export const naturalOrder = perVenueInSteps(function* (map): Steps<SpaceList> {
  const { names, codes, byFloor } = yield* spaceIndexOf.steps(map);
  const alike = new Map<string, SpaceList>();
  const buildingAt = new Map(map.buildings.map(({ id }, at) => [id, at]));
  const floors = map.floors
    .slice()
    .sort(
      (a, b) => buildingAt.get(a.buildingId)! - buildingAt.get(b.buildingId)! || a.level - b.level,
    );
  for (const floor of floors) {
    yield* eachInSteps(byFloor.get(floor.id)!, (space) => {
      const code = codes[space];
      const name = phraseKey(names[space]!);
      const key = code ? name + '\n' + phraseKey(code) : name;
      addToGroup(alike, key, space);
    });
  }
  // A sort with no comparator stays in native code, which matters without a JIT.
  const order: SpaceList = [];
  const add = (space: number): number => order.push(space);
  yield* eachInSteps(Array.from(alike.keys()).sort(), (key) => alike.get(key)!.forEach(add));
  return order;
});
