import { MAX_SHAPES_PER_LAYER, VENUE_LIMITS } from '@/constants/limits';

import { isRecord, LIST_NAMES, problemAt, type Problem } from './problem';

/** Counts only, so that data past a limit is refused before any of it is read. */
export function sizeErrors(data: unknown): Problem[] {
  if (!isRecord(data)) return [];
  const excess = (path: string[], items: unknown, limit: number): Problem[] => {
    if (!Array.isArray(items) || items.length <= limit) return [];
    const cause = `has ${items.length} items; the limit is ${limit}`;
    return [problemAt(data, path, cause)];
  };
  const layers = isRecord(data.mapLayers) ? Object.entries(data.mapLayers) : [];
  return [
    ...LIST_NAMES.flatMap((list) =>
      excess([list], list === 'mapLayers' ? layers : data[list], VENUE_LIMITS[list]),
    ),
    ...layers.flatMap(([ref, layer]) =>
      excess(
        ['mapLayers', ref, 'features'],
        isRecord(layer) && layer.features,
        MAX_SHAPES_PER_LAYER,
      ),
    ),
  ];
}
