import type { TFunction } from 'i18next';

import {
  buildingName,
  codeBesideName,
  floorsById,
  spacesById,
} from '@/features/venue-index/lookups';
import type { Endpoint, FloorPoint } from '@/types/route';
import type { Space, VenueMap } from '@/types/venue';

export interface EndpointLabel {
  name: string;
  detail: string;
}

export const spaceEndpoint = (space: Space): Endpoint => ({ kind: 'space', spaceId: space.id });

export const sameSpace = (a: Endpoint | null, b: Endpoint | null): boolean =>
  a?.kind === 'space' && b?.kind === 'space' && a.spaceId === b.spaceId;

/** Null when the endpoint is no longer on the map. */
export function locateEndpoint(map: VenueMap, endpoint: Endpoint): FloorPoint | null {
  if (endpoint.kind === 'space') return spacesById(map).get(endpoint.spaceId) ?? null;
  return floorsById(map).has(endpoint.floorId) ? endpoint : null;
}

/** A floor's label, with its building where the location has several. */
export function floorName(map: VenueMap, floorId: string, t: TFunction): string {
  const floor = floorsById(map).get(floorId)!;
  if (map.buildings.length === 1) return floor.label;
  const building = buildingName(map, floor.id);
  return t('journey.pair', { first: floor.label, second: building });
}

export function labelEndpoint(
  map: VenueMap,
  endpoint: Endpoint | null,
  t: TFunction,
  end: 'start' | 'destination',
): EndpointLabel | null {
  const place = endpoint && locateEndpoint(map, endpoint);
  if (!place) return null;
  const floor = floorName(map, place.floorId, t);
  if (endpoint.kind !== 'space') {
    const key = endpoint.kind === 'spot' ? 'spot' : (`position.${end}` as const);
    return { name: t(`journey.${key}`), detail: floor };
  }
  const space = spacesById(map).get(endpoint.spaceId)!;
  const code = codeBesideName(space);
  return {
    name: space.name,
    detail: code ? t('journey.pair', { first: code, second: floor }) : floor,
  };
}
