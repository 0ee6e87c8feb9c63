import { COST } from './costs';
import type { PlacePhrase } from './floorPhrase';
import type { TypedWord } from './typedWord';
import { isNumber, isUnspaced } from './words';

export interface BuildingPhrase extends PlacePhrase {
  cost: number;
}

/** The "b" of "b214" is no short way to say "Biology Building". */
const SHORTEST_START = 3;

function buildingsNamed({ word, terms }: TypedWord, mayBeShort: boolean): Map<string, number> {
  const { text } = word;
  const tooShort = text.length < SHORTEST_START && !mayBeShort && !isUnspaced(text);
  const exactOnly = tooShort || isNumber(text);
  const costs = new Map<string, number>();
  terms.forEach((cost, { buildingIds }) => {
    if (!buildingIds || (exactOnly && cost !== COST.exact)) return;
    buildingIds.forEach((id) => costs.set(id, Math.min(cost, costs.get(id) ?? cost)));
  });
  return costs;
}

/**
 * Each longest run of words that come from one building's name, with the buildings that it fits
 * best. `beingTyped` is the word that may so far be only a letter or two.
 */
export function buildingPhrases(typed: TypedWord[], beingTyped?: TypedWord): BuildingPhrase[] {
  const named = typed.map((word) => buildingsNamed(word, word === beingTyped));
  const phrases: BuildingPhrase[] = [];
  let covered = 0;
  named.forEach((buildings, start) => {
    if (buildings.size === 0) return;
    const best = { start, end: covered, cost: -1, ids: new Set<string>() };
    buildings.forEach((_, id) => {
      let end = start;
      let cost = 0;
      for (; named[end]?.has(id); end++) cost += named[end]!.get(id)!;
      if (end > best.end || (end === best.end && cost < best.cost)) {
        best.end = end;
        best.cost = cost;
        best.ids.clear();
      }
      if (end === best.end && cost === best.cost) best.ids.add(id);
    });
    const numberAlone = best.end === start + 1 && isNumber(typed[start]!.word.text);
    if (best.ids.size > 0 && !numberAlone) phrases.push(best);
    covered = best.end;
  });
  return phrases;
}
