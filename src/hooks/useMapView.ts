import { useEffect, useMemo } from 'react';

import { surroundingsM } from '@/features/floor-plan/framing';
import { activeCategories, groupBy, spacesById } from '@/features/venue-index/lookups';
import { recordUsage } from '@/stores/usageStore';
import { useVenueStore } from '@/stores/venueStore';
import type { Category, Floor, Point, Space } from '@/types/venue';

import type { PlanFocus } from './usePlanCamera';
import { useShownFloor } from './useShownFloor';
import { useVenueMap } from './useVenueMap';

interface MapView {
  floor: Floor;
  space: Space | undefined;
  category: Category | undefined;
  /** The category's spaces on this floor. */
  markedSpaceIds: string[];
  /** The number of them on each floor. */
  counts: Map<string, number>;
  focus: PlanFocus;
}

/** What the Map screen shows, with the store's ids looked up in the current location. */
export function useMapView(): MapView {
  const map = useVenueMap();
  const floor = useShownFloor();
  const { selectedSpaceId, categoryId, aim, centreRequest } = useVenueStore();
  const space = selectedSpaceId === null ? undefined : spacesById(map).get(selectedSpaceId);
  const category = activeCategories(map).find(({ id }) => id === categoryId);

  const byFloor = useMemo(() => {
    const matches = category ? map.spaces.filter((each) => each.categoryId === category.id) : [];
    return groupBy(matches, (match) => match.floorId);
  }, [map, category]);
  const marked = byFloor.get(floor.id);
  const markedSpaceIds = useMemo(() => marked?.map(({ id }) => id) ?? [], [marked]);
  const counts = new Map(Array.from(byFloor, ([floorId, { length }]) => [floorId, length]));

  const spaceId = space?.id;
  useEffect(() => {
    if (spaceId !== undefined) recordUsage('space_selected', map.location.id);
  }, [spaceId, map.location.id]);

  const aimedPoints = (): Point[] => {
    if (typeof aim === 'object') return [aim];
    if (aim === 'matches') return marked?.map(({ point }) => point) ?? [];
    return space?.floorId === floor.id ? [space.point] : [];
  };
  const gentle = aim === 'reveal' || aim === 'matches';
  const aroundM = aim === 'centre' && space ? surroundingsM(map, space) : 0;
  const focus = { key: String(centreRequest), points: aimedPoints(), gentle, aroundM };
  return { floor, space, category, markedSpaceIds, counts, focus };
}
