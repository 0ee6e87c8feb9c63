import { create } from 'zustand';

import type { Space } from '@/types/venue';

/** What the Map shows. Ids may be stale after a refresh, so readers look each one up. */
interface VenueView {
  /** Null for the ground floor of the default building. */
  floorId: string | null;
  selectedSpaceId: string | null;
  categoryId: string | null;
  /** Goes up each time the Map should centre on the selected space. */
  centreRequest: number;
}

export const useVenueStore = create<VenueView>(() => ({
  floorId: null,
  selectedSpaceId: null,
  categoryId: null,
  centreRequest: 0,
}));

export function centreOnSpace(space: Space): void {
  useVenueStore.setState(({ centreRequest }) => ({
    floorId: space.floorId,
    selectedSpaceId: space.id,
    centreRequest: centreRequest + 1,
  }));
}

export function resetVenueView(): void {
  useVenueStore.setState(useVenueStore.getInitialState());
}
