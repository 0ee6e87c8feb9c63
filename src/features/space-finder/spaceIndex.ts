import { eachInSteps, perVenueInSteps, type Steps } from '@/features/venue-index/inSteps';
import type { VenueMap } from '@/types/venue';

import { Vocabulary } from './vocabulary';
import { mayBeNumeral, readWord, sortKeyOf, wordsOf, type Word } from './words';

/** Positions in `map.spaces`. */
export type SpaceList = number[];

/** A distinct name, code or alias. */
export interface Phrase {
  text: string;
  terms: Term[];
  spaces: SpaceList;
}

/** A distinct word of the location, and what holds it. */
export interface Term extends Word {
  sortKey: string;
  spaces: SpaceList;
  /** The phrases that end with it, by their number of words. */
  endings: (Phrase[] | undefined)[];
  categories: SpaceList[] | null;
  buildingIds: string[] | null;
}

export interface SpaceIndex {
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

function* buildIndex(map: VenueMap): Steps<SpaceIndex> {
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
        sortKey: sortKeyOf(key, spelling),
        spaces: [],
        endings: [],
        categories: null,
        buildingIds: null,
      };
      terms.set(text, term);
    }
    return term;
  }

  /** Names share most of their words, so each piece between spaces is read only once. */
  function termsOf(text: string): Term[] {
    if (!text.includes(' ')) return wordsOf(text).map(termOf);
    const pieces = text.split(' ');
    const found: Term[] = [];
    for (let piece = 0; piece < pieces.length; piece++) {
      const held = phraseOf(pieces[piece]!).terms;
      for (let at = 0; at < held.length; at++) {
        if (mayBeNumeral(held[at]!.spelling)) return wordsOf(text).map(termOf);
        found.push(held[at]!);
      }
    }
    return found;
  }

  function phraseOf(text: string): Phrase {
    let phrase = phrases.get(text);
    if (!phrase) {
      phrase = { text, terms: termsOf(text), spaces: [] };
      phrases.set(text, phrase);
    }
    return phrase;
  }

  function addPhrase(text: string, space: number): Phrase {
    const phrase = phraseOf(text);
    const held = phrase.terms;
    const count = held.length;
    if (phrase.spaces.length === 0 && count > 0)
      (held[count - 1]!.endings[count] ??= []).push(phrase);
    phrase.spaces.push(space);
    for (let at = 0; at < count; at++) held[at]!.spaces.push(space);
    return phrase;
  }

  const names: Phrase[] = [];
  const codes: (Phrase | null)[] = [];
  const accessible: SpaceList = [];
  const entrances: SpaceList = [];
  const byCategory = new Map<string, SpaceList>(map.categories.map(({ id }) => [id, []]));
  const byFloor = new Map<string, SpaceList>(map.floors.map(({ id }) => [id, []]));
  yield* eachInSteps(map.spaces, (space, at) => {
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
    if (space.isEntrance) entrances.push(at);
  });

  const byCategoryKey = new Map([['entrances', entrances]]);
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
    vocabulary: new Vocabulary(terms),
    names,
    codes,
    byFloor,
    byCategory,
    byCategoryKey,
    accessible,
  };
}

export const spaceIndexOf = perVenueInSteps(buildIndex);
