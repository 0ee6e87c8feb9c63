import type { TFunction } from 'i18next';

import { spacesById } from '@/features/venue-index/lookups';
import type { Endpoint, RouteStep } from '@/types/route';
import type { Space, VenueMap } from '@/types/venue';

import { hasBarrier, tidy, type Leg } from '../legs';
import { instruct } from './instruct';
import { phrase } from './phrase';
import { directionOf } from './runs';
import { splitIntoStages } from './stages';

/** Legs are grouped into stages, each stage becomes an instruction, and that is put into words. */
export function writeSteps(
  map: VenueMap,
  legs: Leg[],
  from: Endpoint,
  to: Endpoint,
  t: TFunction,
): RouteStep[] {
  const spaceAt = (endpoint: Endpoint): Space | null =>
    endpoint.kind === 'space' ? spacesById(map).get(endpoint.spaceId)! : null;
  const stages = splitIntoStages(legs);
  return instruct(map, stages, spaceAt(from), spaceAt(to)).map((instruction, index) => {
    const stage = stages[index]!;
    const { text, cues } = phrase(map, instruction, t);
    return {
      text,
      floorId: instruction.to.id,
      distanceM: tidy(instruction.metres),
      kind: stage.kind,
      floorChange: stage.ride !== null,
      direction: directionOf(map, stage.ride),
      barrier: hasBarrier(stage.legs),
      cues,
      path: [stage.legs[0]!.from].concat(stage.legs.map((leg) => leg.to)),
    };
  });
}
