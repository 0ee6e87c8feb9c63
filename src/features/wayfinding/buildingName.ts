import { buildingsById, floorsById } from '@/features/venue-index/lookups';
import type { VenueMap } from '@/types/venue';

export const buildingName = (map: VenueMap, floorId: string): string =>
  buildingsById(map).get(floorsById(map).get(floorId)!.buildingId)!.name;
