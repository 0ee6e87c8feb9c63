import type { TFunction } from 'i18next';

import type { Space, VenueMap } from '@/types/venue';

import { lexiconOf } from './lexicon';
import { FOUND, matchCategory, matchPlace, matchReading, type Hits } from './matchReading';
import { readQuery, type Query } from './query';
import { endsUnfinished, readingsOf } from './readings';
import { tieOrder, type TieOrder, type Visitor } from './visitor';

export interface SearchRequest extends Visitor {
  query?: string;
  categoryId?: string | null;
}

/** Each space at the cost of the reading that suits it best. */
function merge(all: Hits | null, more: Hits | null): Hits | null {
  if (!all || !more) return all ?? more;
  if (more.spaces.length > all.spaces.length) return merge(more, all);
  const { spaces, scores } = all;
  for (let at = 0, end = more.spaces.length; at < end; at++) {
    const space = more.spaces[at]!;
    const score = scores[space]!;
    if (score < FOUND) spaces.push(space);
    if (score < FOUND || more.scores[space]! < score) scores[space] = more.scores[space]!;
  }
  return all;
}

function match(query: Query, request: SearchRequest, words = query.words): Hits | null {
  const { map } = query;
  const { categoryId = null, start, accessible } = request;
  const anyWillDo = Boolean(start || accessible);
  const readings = readingsOf(query, words);
  return (
    readings.map((reading) => matchReading(map, reading, categoryId, anyWillDo)).reduce(merge) ??
    readings.map((reading) => matchPlace(map, reading, categoryId)).reduce(merge)
  );
}

/** Past this share of all spaces, one pass over the tie order is quicker than a sort. */
const SORTED_SHARE = 1 / 32;

function ranked(all: Space[], { spaces, scores }: Hits, ties: TieOrder): Space[] {
  const { spaces: order, ranks } = ties;
  if (spaces.length < all.length * SORTED_SHARE) {
    return spaces
      .slice()
      .sort((a, b) => scores[a]! - scores[b]! || ranks[a]! - ranks[b]!)
      .map((space) => all[space]!);
  }
  const byScore = new Map<number, Space[]>();
  const distinct: number[] = [];
  let equals: Space[] = [];
  let previous = 0;
  for (let rank = 0, end = order.length; rank < end; rank++) {
    const space = order[rank]!;
    const score = scores[space]!;
    if (score < FOUND) continue;
    if (score !== previous) {
      previous = score;
      if (!byScore.has(score)) {
        byScore.set(score, []);
        distinct.push(score);
      }
      equals = byScore.get(score)!;
    }
    equals.push(all[space]!);
  }
  return distinct
    .sort((a, b) => a - b)
    .map((score) => byScore.get(score)!)
    .reduce(append);
}

function append(list: Space[], more: Space[]): Space[] {
  for (let at = 0, end = more.length; at < end; at++) list.push(more[at]!);
  return list;
}

/** The spaces for a query, a category or both, best first. With neither there are none. */
export function findSpaces(map: VenueMap, request: SearchRequest, t: TFunction): Space[] {
  const query = request.query ? readQuery(map, request.query, t) : null;
  let hits: Hits | null = null;
  if (query?.words.length) {
    hits = match(query, request);
    if (!hits && endsUnfinished(query)) hits = match(query, request, query.words.slice(0, -1));
  } else if (typeof request.categoryId === 'string') {
    hits = matchCategory(map, request.categoryId);
  }
  return hits ? ranked(map.spaces, hits, tieOrder(map, request)) : [];
}

/** Builds all that `findSpaces` would otherwise build on the first keystroke. */
export function prepareSearch(map: VenueMap, t: TFunction, visitor: Visitor = {}): void {
  lexiconOf(t);
  tieOrder(map, visitor);
}
