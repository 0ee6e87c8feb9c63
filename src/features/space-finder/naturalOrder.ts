import { perVenue } from '@/features/venue-index/perVenue';

import { spaceIndexOf, type Phrase, type SpaceList, type Term } from './spaceIndex';
import { isNumber } from './words';

/** Each group of digits follows its length, so that text order puts 2 before 10. */
function sortKey({ key, spelling }: Term): string {
  if (!isNumber(key)) return spelling;
  return key
    .split('.')
    .map((digits) => String.fromCharCode(48 + digits.length) + digits)
    .join('!');
}

/** By name (Room 2 before Room 10), then code, then building and level. */
export const naturalOrder = perVenue((map): SpaceList => {
  const { names, codes, byFloor } = spaceIndexOf(map);
  const termKeys = new Map<Term, string>();
  function phraseKey({ terms }: Phrase): string {
    let text = '';
    for (let at = 0; at < terms.length; at++) {
      let key = termKeys.get(terms[at]!);
      if (key === undefined) termKeys.set(terms[at]!, (key = `${sortKey(terms[at]!)} `));
      text += key;
    }
    return text;
  }

  const alike = new Map<string, SpaceList>();
  const buildingAt = new Map(map.buildings.map(({ id }, at) => [id, at]));
  const floors = map.floors
    .slice()
    .sort(
      (a, b) => buildingAt.get(a.buildingId)! - buildingAt.get(b.buildingId)! || a.level - b.level,
    );
  for (const floor of floors) {
    byFloor.get(floor.id)!.forEach((space) => {
      const code = codes[space];
      const name = phraseKey(names[space]!);
      const key = code ? name + '\n' + phraseKey(code) : name;
      const group = alike.get(key);
      if (group) group.push(space);
      else alike.set(key, [space]);
    });
  }
  // A sort with no comparator stays in native code, which matters without a JIT.
  const order: SpaceList = [];
  const add = (space: number): number => order.push(space);
  Array.from(alike.keys())
    .sort()
    .forEach((key) => alike.get(key)!.forEach(add));
  return order;
});
