import { perVenue } from '@/features/venue-index/perVenue';
import type { VenueMap } from '@/types/venue';

import { Vocabulary } from './vocabulary';
import { readWord, wordsOf, type Word } from './words';

/** Positions in `map.spaces`. */
export type SpaceList = number[];

/** A distinct name, code or alias. */
export interface Phrase {
  terms: Term[];
  spaces: SpaceList;
}

/** A distinct word of the location, and what holds it. */
export interface Term extends Word {
  spaces: SpaceList;
  /** The phrases that end with it, by their number of words. */
  endings: (Phrase[] | undefined)[];
  categories: SpaceList[] | null;
  buildingIds: string[] | null;
}

export interface SpaceIndex {
  terms: Map<string, Term>;
  vocabulary: Vocabulary<Term>;
  /** By position in `map.spaces`. */
  names: Phrase[];
  codes: (Phrase | null)[];
  byFloor: Map<string, SpaceList>;
  byCategory: Map<string, SpaceList>;
  byCategoryKey: Map<string, SpaceList>;
  accessible: SpaceList;
}

const GAP_BETWEEN_DIGITS = /(\d)[-.\s]+(?=\d)/g;

function buildIndex(map: VenueMap): SpaceIndex {
  const terms = new Map<string, Term>();
  const phrases = new Map<string, Phrase>();

  function termOf(text: string): Term {
    let term = terms.get(text);
    if (!term) {
      const { spelling, key, otherKey } = readWord(text);
      term = {
        text,
        spelling,
        key,
        otherKey,
        spaces: [],
        endings: [],
        categories: null,
        buildingIds: null,
      };
      terms.set(text, term);
    }
    return term;
  }

  function addPhrase(text: string, space: number): Phrase {
    let phrase = phrases.get(text);
    if (phrase) phrase.spaces.push(space);
    else {
      phrase = { terms: wordsOf(text).map(termOf), spaces: [space] };
      phrases.set(text, phrase);
      const count = phrase.terms.length;
      if (count > 0) (phrase.terms[count - 1]!.endings[count] ??= []).push(phrase);
    }
    const held = phrase.terms;
    for (let at = 0; at < held.length; at++) held[at]!.spaces.push(space);
    return phrase;
  }

  const names: Phrase[] = [];
  const codes: (Phrase | null)[] = [];
  const accessible: SpaceList = [];
  const byCategory = new Map<string, SpaceList>(map.categories.map(({ id }) => [id, []]));
  const byFloor = new Map<string, SpaceList>(map.floors.map(({ id }) => [id, []]));
  map.spaces.forEach((space, at) => {
    const { aliases } = space;
    const code = space.code?.includes(' ')
      ? space.code.replace(GAP_BETWEEN_DIGITS, '$1.')
      : space.code;
    names.push(addPhrase(space.name, at));
    codes.push(code === null ? null : addPhrase(code, at));
    for (let alias = 0; alias < aliases.length; alias++) addPhrase(aliases[alias]!, at);
    if (space.categoryId !== null) byCategory.get(space.categoryId)?.push(at);
    byFloor.get(space.floorId)!.push(at);
    if (space.accessible) accessible.push(at);
  });

  const byCategoryKey = new Map<string, SpaceList>();
  for (const { id, key, label } of map.categories) {
    const spaces = byCategory.get(id)!;
    if (spaces.length === 0) continue;
    if (key !== 'custom') byCategoryKey.set(key, spaces.concat(byCategoryKey.get(key) ?? []));
    for (const word of wordsOf(label)) (termOf(word).categories ??= []).push(spaces);
  }
  for (const { id, name } of map.buildings) {
    for (const word of wordsOf(name)) (termOf(word).buildingIds ??= []).push(id);
  }

  return {
    terms,
    vocabulary: new Vocabulary(terms),
    names,
    codes,
    byFloor,
    byCategory,
    byCategoryKey,
    accessible,
  };
}

export const spaceIndexOf = perVenue(buildIndex);
