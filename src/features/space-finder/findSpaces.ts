import type { TFunction } from 'i18next';

import { finish, type Steps } from '@/features/venue-index/inSteps';
import { routingSteps } from '@/features/wayfinding/prepareRouting';
import type { Space, VenueMap } from '@/types/venue';

import { merge, type Hits } from './hits';
import { lexiconOf } from './lexicon';
import { matchCategory, matchPlace, matchReading } from './matchReading';
import { naturalOrder } from './naturalOrder';
import { closestFirst, splitAtNear } from './nearPlace';
import { readQuery, type Query } from './query';
import { ranked } from './ranked';
import { readingsOf } from './readings';
import { simplerQueries } from './simplerQueries';
import { tieOrder, type Visitor } from './visitor';

export interface SearchRequest extends Visitor {
  query?: string;
  categoryId?: string | null;
}

function match(query: Query, request: SearchRequest, words = query.words): Hits | null {
  const { map } = query;
  const { categoryId = null, start, accessible } = request;
  const anyWillDo = Boolean(start || accessible);
  const readings = readingsOf(query, words);
  return (
    readings.map((reading) => matchReading(query, reading, categoryId, anyWillDo)).reduce(merge) ??
    readings.map((reading) => matchPlace(map, reading, categoryId)).reduce(merge)
  );
}

const matchSimpler = (query: Query, request: SearchRequest): Hits | null =>
  simplerQueries(query).reduce<Hits | null>(
    (hits, words) => hits ?? match(query, request, words),
    null,
  );

/** The spaces for a query, a category or both, best first. With neither there are none. */
export function findSpaces(map: VenueMap, request: SearchRequest, t: TFunction): Space[] {
  const inOrder = (hits: Hits | null): Space[] =>
    hits ? ranked(map.spaces, hits, tieOrder(map, request)) : [];
  const query = request.query ? readQuery(map, request.query, t) : null;
  if (!query?.words.length) {
    return typeof request.categoryId === 'string'
      ? inOrder(matchCategory(map, request.categoryId))
      : [];
  }

  const hits = match(query, request);
  const halves = hits ? null : splitAtNear(query);
  if (!halves) return inOrder(hits ?? matchSimpler(query, request));
  const [what, where] = halves;
  const spaces = inOrder(match(what, request) ?? matchSimpler(what, request));
  const [place] = inOrder(match(where, {}) ?? matchSimpler(where, {}));
  return place ? closestFirst(spaces, place) : spaces;
}

/** Builds what the first keystroke would wait for. With no visitor, the last one's order is kept. */
export function* searchSteps(map: VenueMap, t: TFunction, visitor?: Visitor): Steps {
  lexiconOf(t);
  yield* naturalOrder.steps(map);
  if (!visitor) return;
  if (visitor.start || visitor.accessible) yield* routingSteps(map);
  tieOrder(map, visitor);
}

export const prepareSearch = (map: VenueMap, t: TFunction, visitor: Visitor = {}): void =>
  finish(searchSteps(map, t, visitor));
