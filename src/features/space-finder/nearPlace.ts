import { metresBetween } from '@/features/geometry/plane';
import type { Space } from '@/types/venue';

import type { Query } from './query';

/** The two halves of "toilet near library". */
export function splitAtNear(query: Query): [what: Query, where: Query] | null {
  const { words, lexicon } = query;
  const at = words.findIndex(({ word }, index) => index > 0 && lexicon.near.has(word.text));
  if (at < 0 || at === words.length - 1) return null;
  return [
    { ...query, words: words.slice(0, at), beingTyped: undefined },
    { ...query, words: words.slice(at + 1) },
  ];
}

/** Those on the place's floor first, the closest at the top. The rest keep their order. */
export function closestFirst(spaces: Space[], place: Space): Space[] {
  const metres = (space: Space): number => metresBetween(space.point, place.point);
  return spaces
    .filter((space) => space.floorId === place.floorId)
    .sort((a, b) => metres(a) - metres(b))
    .concat(spaces.filter((space) => space.floorId !== place.floorId));
}
