import type { TFunction } from 'i18next';

import { buildingName, floorsById, groupBy } from '@/features/venue-index/lookups';
import type { Barrier, Route } from '@/types/route';
import type { Floor, VenueMap } from '@/types/venue';

function describe(map: VenueMap, { kind, fromFloorId, toFloorId }: Barrier, t: TFunction): string {
  const from = floorsById(map).get(fromFloorId)!;
  const to = floorsById(map).get(toFloorId)!;
  const barrier = t(`directions.barrier.kind.${kind}`);
  const fullName = ({ id, label }: Floor): string =>
    map.buildings.length > 1
      ? t('directions.barrier.inBuilding', { place: label, building: buildingName(map, id) })
      : label;

  if (from === to) return t('directions.barrier.on', { barrier, floor: fullName(to) });
  return t('directions.barrier.across', {
    barrier,
    from: from.buildingId === to.buildingId ? from.label : fullName(from),
    to: fullName(to),
  });
}

/** The banner for a route that was asked to be accessible and is not. */
export function barrierNotice(
  map: VenueMap,
  route: Route,
  t: TFunction,
): { title: string; body: string } | null {
  if (!route.accessible || route.fullyAccessible) return null;
  const alike = groupBy(route.barriers, (barrier) => describe(map, barrier, t));
  const barriers = Array.from(alike, ([barrier, { length: times }]) =>
    times > 1 ? t('directions.barrier.repeated', { barrier, times }) : barrier,
  ).join(t('directions.barrier.separator'));
  const stairsRemain = route.barriers.some(({ kind }) => kind === 'stairs');
  return {
    title: t(stairsRemain ? 'directions.barrier.stairsRemain' : 'directions.barrier.othersRemain'),
    body: t('directions.barrier.body', { barriers }),
  };
}
