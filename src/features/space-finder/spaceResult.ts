import type { TFunction } from 'i18next';

import { describeSpace, type SpaceDescription } from '@/features/landmarks/describeSpace';
import { twinsOf } from '@/features/landmarks/landmarkOf';
import { categoryOf } from '@/features/venue-index/lookups';
import { distanceAndTime } from '@/features/wayfinding/lengthText';
import type { Reach } from '@/features/wayfinding/reach';
import type { Category, Space, VenueMap } from '@/types/venue';

import type { SearchRequest } from './findSpaces';
import { highlighter, type TextRun } from './highlight';
import { readQuery } from './query';
import { accessOf, reachOf, type Access } from './visitor';
import { wordsOf } from './words';

/** All that a row shows. */
export interface SpaceResult {
  space: Space;
  category: Category | undefined;
  description: SpaceDescription;
  name: TextRun[];
  /** Null when there is none, or the name already holds it. */
  code: TextRun[] | null;
  /** The alias that explains the match, when the name and code do not, or tells twins apart. */
  alias: TextRun[] | null;
  /** "Level 2 · Science Building". With one building, the category takes its place. */
  place: string;
  /** "Food service · Near Library". A category that is also the name is not said twice. */
  detail: string;
  /** Null when no route leads there, and undefined when no start is known. */
  reach: Reach | null | undefined;
  /** "42 m · 1 min". */
  distance: string | null;
  /** Outside accessible mode, only a space that the location calls accessible is marked. */
  access: Access | null;
  accessText: string | null;
  /** The whole row on one line, for screen readers and the terminal. */
  inWords: string;
}

const hasMatch = (runs: TextRun[] | null): boolean => Boolean(runs?.some((run) => run.matched));
const listed = (parts: (string | null)[], between: string): string =>
  parts.filter(Boolean).join(between);
const spaced = (text: string): string => ` ${wordsOf(text).join(' ')} `;

/** Where one "Restrooms" is also "Women" and the next is "Men", the alias is what matters. */
const ownAliasAt = (map: VenueMap, space: Space): number =>
  space.aliases.findIndex((alias) =>
    twinsOf(map, space).some((twin) => !twin.aliases.includes(alias)),
  );

function distanceText(reach: SpaceResult['reach'], t: TFunction): string | null {
  if (reach === undefined) return null;
  if (reach === null) return t('finder.noRoute');
  if (reach.cost === 0) return t('finder.atStart');
  return distanceAndTime(reach.metres, t);
}

/** Rows cost far more than ranking, so they are made one at a time, as they are drawn. */
export function resultMaker(
  map: VenueMap,
  request: SearchRequest,
  t: TFunction,
): (space: Space) => SpaceResult {
  const highlight = request.query
    ? highlighter(readQuery(map, request.query, t))
    : (text: string) => [{ text, matched: false }];

  return (space) => {
    const name = highlight(space.name);
    const code =
      space.code && !spaced(space.name).includes(spaced(space.code)) ? highlight(space.code) : null;
    const explained = hasMatch(name) || hasMatch(code);
    const reach = reachOf(map, request, space);
    const usualAccess = space.accessible && space.categoryId !== null ? 'accessible' : null;
    const access = request.accessible ? accessOf(map, space, reach) : usualAccess;
    const accessText = access && t(`finder.access.${access}`);
    const aliases = space.aliases.map(highlight);
    const alias =
      (explained ? null : aliases.find(hasMatch)) ?? aliases[ownAliasAt(map, space)] ?? null;
    const description = describeSpace(map, space, t);
    const distance = distanceText(reach, t);
    const place = [description.floorLabel, description.building];
    const kind = description.category === space.name ? null : description.category;
    const names = [space.name, code && space.code, alias && alias.map((run) => run.text).join('')];
    const inWords = listed(
      [...names, kind, ...place, description.landmark, distance, accessText],
      ', ',
    );
    const category = categoryOf(map, space);
    return {
      space,
      category,
      description,
      name,
      code,
      alias,
      place: listed([description.floorLabel, description.building ?? kind], ' · '),
      detail: listed([description.building && kind, description.landmark], ' · '),
      reach,
      distance,
      access,
      accessText,
      inWords,
    };
  };
}

const lettering = ({ inWords, name, code, alias }: SpaceResult): string =>
  JSON.stringify([inWords, name, code, alias]);

export const readsTheSame = (a: SpaceResult, b: SpaceResult): boolean =>
  a.space === b.space && lettering(a) === lettering(b);
