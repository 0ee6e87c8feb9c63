import { create } from 'zustand';

import { steadyPoint, type Evidence, type Fix } from '@/features/positioning/dot';
import { followPosition, readAccess, type PositionAccess } from '@/services/positionService';
import type { Point } from '@/types/venue';

export interface PositionState extends Evidence, PositionAccess {
  /** The point of the fix, without its jitter. */
  steady: Point | null;
}

/** Held in memory only. */
export const usePositionStore = create<PositionState>(() => ({
  permission: 'undetermined',
  canAsk: true,
  fix: null,
  steady: null,
  statedFloor: null,
}));

export function stateFloor(locationId: string, floorId: string): void {
  usePositionStore.setState({ statedFloor: { locationId, floorId, at: Date.now() } });
}

export function forgetFloor(locationId: string): void {
  if (usePositionStore.getState().statedFloor?.locationId !== locationId) return;
  usePositionStore.setState({ statedFloor: null });
}

export async function updateAccess(mode: 'check' | 'ask'): Promise<PositionAccess> {
  const access = await readAccess(mode);
  usePositionStore.setState(access);
  return access;
}

function takeFix(fix: Fix): void {
  usePositionStore.setState(({ steady }) => ({ fix, steady: steadyPoint(steady, fix.point) }));
}

let holders = 0;
let stopFollowing: (() => void) | undefined;

/** All screens share one watch, which runs until the last of them lets go. */
export function holdPositionWatch(): () => void {
  if (holders++ === 0) stopFollowing = followPosition(takeFix);
  return () => {
    if (--holders > 0) return;
    stopFollowing?.();
    usePositionStore.setState({ fix: null, steady: null });
  };
}
