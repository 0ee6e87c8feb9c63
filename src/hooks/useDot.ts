import { useEffect } from 'react';

import { knownFloorId, placeDot, type Dot } from '@/features/positioning/dot';
import { holdPositionWatch } from '@/stores/positionStore';
import type { Endpoint, FloorPoint } from '@/types/route';
import type { Point } from '@/types/venue';

import { useLapsing } from './useLapsing';
import { usePositionPermission } from './usePositionPermission';
import { useVenueMap } from './useVenueMap';

function useDotAs<T>(shape: (dot: Dot, steady: Point) => T): T | null {
  const map = useVenueMap();
  const granted = usePositionPermission() === 'granted';
  const hasFloor = useLapsing(
    ({ statedFloor, now }) => knownFloorId(map, statedFloor, now) !== null,
  );
  // With no floor a fix is of no use, so the receiver stays off.
  useEffect(() => (granted && hasFloor ? holdPositionWatch() : undefined), [granted, hasFloor]);
  return useLapsing((moment) => {
    const dot = placeDot(map, moment, moment.now);
    return granted && dot.ok ? shape(dot.value, moment.steady ?? dot.value.point) : null;
  });
}

export function useDot(): Dot | null {
  return useDotAs((dot) => dot);
}

/** The dot as the start of a route. It changes only when the visitor has really moved. */
export function useDotStart(): (Endpoint & FloorPoint) | null {
  return useDotAs(({ floorId }, point) => ({ kind: 'position' as const, floorId, point }));
}
