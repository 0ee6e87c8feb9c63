import { create } from 'zustand';

import type { FloorPoint } from '@/types/route';
import type { Point, Space } from '@/types/venue';

/** What the Map shows. Ids may be stale after a refresh, so readers look each one up. */
interface VenueView {
  /** Null for the ground floor of the default building. */
  floorId: string | null;
  selectedSpaceId: string | null;
  categoryId: string | null;
  /** Centre the selected space, keep it in sight, take in the category's spaces, or show a point. */
  aim: 'centre' | 'reveal' | 'matches' | Point;
  /** Goes up each time the Map should act on `aim`. */
  centreRequest: number;
}

export const useVenueStore = create<VenueView>(() => ({
  floorId: null,
  selectedSpaceId: null,
  categoryId: null,
  aim: 'reveal',
  centreRequest: 0,
}));

function aimAt(aim: VenueView['aim'], view: Partial<VenueView>): void {
  useVenueStore.setState(({ centreRequest }) => ({
    ...view,
    aim,
    centreRequest: centreRequest + 1,
  }));
}

/** `categoryId` keeps a category's list to return to. */
export function centreOnSpace(space: Space, categoryId: string | null = null): void {
  aimAt('centre', { floorId: space.floorId, selectedSpaceId: space.id, categoryId });
}

export function centreOnPoint({ floorId, point }: FloorPoint): void {
  aimAt(point, { floorId, selectedSpaceId: null });
}

export function selectSpace(selectedSpaceId: string | null): void {
  aimAt('reveal', { selectedSpaceId });
}

export function markCategory(categoryId: string | null): void {
  aimAt('matches', { categoryId, selectedSpaceId: null });
}

export function showFloor(floorId: string): void {
  useVenueStore.setState({ floorId, selectedSpaceId: null });
}

export function resetVenueView(): void {
  useVenueStore.setState(useVenueStore.getInitialState());
}
