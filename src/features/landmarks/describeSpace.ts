import type { TFunction } from 'i18next';

import { buildingName, categoryOf, floorsById } from '@/features/venue-index/lookups';
import type { Space, VenueMap } from '@/types/venue';

import { landmarkOf } from './landmarkOf';

export interface SpaceDescription {
  category: string | null;
  floorLabel: string;
  /** Null when the location has only one. */
  building: string | null;
  /** Ready to show: "Near Café" or "12 m north of the lift". */
  landmark: string | null;
  /** Category, floor and building on one line. */
  summary: string;
}

export function describeSpace(map: VenueMap, space: Space, t: TFunction): SpaceDescription {
  const floor = floorsById(map).get(space.floorId)!;
  const category = categoryOf(map, space)?.label ?? null;
  const building = map.buildings.length > 1 ? buildingName(map, floor.id) : null;
  const landmark = landmarkOf(map, space, t);
  return {
    category,
    floorLabel: floor.label,
    building,
    landmark: landmark?.isName
      ? t('finder.landmark.near', { place: landmark.text })
      : (landmark?.text ?? null),
    summary: [category, floor.label, building].filter(Boolean).join(' · '),
  };
}
