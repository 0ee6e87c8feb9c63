import type { TFunction } from 'i18next';

import { floorsById, spacesById } from '@/features/venue-index/lookups';
import type { Endpoint, RouteStep } from '@/types/route';
import type { VenueMap } from '@/types/venue';

import { hasBarrier, lengthOf, tidy, type Leg } from '../legs';
import { endFloorOf, splitIntoStages, startFloorOf } from './stages';

export function writeSteps(
  map: VenueMap,
  legs: Leg[],
  _from: Endpoint,
  to: Endpoint,
  t: TFunction,
): RouteStep[] {
  const destination =
    to.kind === 'space' ? spacesById(map).get(to.spaceId)!.name : t('directions.spot');
  return splitIntoStages(legs).map((stage, index, stages) => {
    const start = floorsById(map).get(startFloorOf(stage))!;
    const end = floorsById(map).get(endFloorOf(stage))!;
    const next = stages[index + 1];
    const distanceM = tidy(lengthOf(stage.legs));
    const rise = stage.ride && start.buildingId === end.buildingId ? end.level - start.level : 0;
    return {
      text: stage.ride
        ? t(`directions.ride.${stage.kind}`, { floor: end.label })
        : t('directions.walk', {
            metres: Math.round(distanceM),
            goal: next ? t(`directions.way.${next.kind}`) : destination,
          }),
      floorId: end.id,
      distanceM,
      kind: stage.kind,
      floorChange: stage.ride !== null,
      direction: rise > 0 ? 'up' : rise < 0 ? 'down' : null,
      barrier: hasBarrier(stage.legs),
      cues: [],
      path: [stage.legs[0]!.from].concat(stage.legs.map((leg) => leg.to)),
    };
  });
}
