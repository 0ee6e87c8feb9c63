import { metresBetween } from '@/features/geometry/plane';
import type { Space } from '@/types/venue';

import type { Query } from './query';
import type { TypedWord } from './typedWord';

/** The two halves of "toilet near library". */
export function splitAtNear({
  words,
  lexicon,
}: Query): [what: TypedWord[], where: TypedWord[]] | null {
  const at = words.findIndex(({ word }, index) => index > 0 && lexicon.near.has(word.text));
  return at < 0 || at === words.length - 1 ? null : [words.slice(0, at), words.slice(at + 1)];
}

/** Those on the place's floor first, the closest at the top. The rest keep their order. */
export function closestFirst(spaces: Space[], place: Space): Space[] {
  const metres = (space: Space): number => metresBetween(space.point, place.point);
  return spaces
    .filter((space) => space.floorId === place.floorId)
    .sort((a, b) => metres(a) - metres(b))
    .concat(spaces.filter((space) => space.floorId !== place.floorId));
}
