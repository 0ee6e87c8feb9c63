import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { landmarkSteps } from '@/features/landmarks/references';
import { searchSteps } from '@/features/space-finder/findSpaces';
import type { Steps } from '@/features/venue-index/inSteps';
import { routingSteps } from '@/features/wayfinding/prepareRouting';
import type { VenueMap } from '@/types/venue';

import { useIdleWork } from './useIdleWork';
import { useVenueMap } from './useVenueMap';

const AFTER_FIRST_MAP_MS = 400;

function* indexSteps(map: VenueMap, t: TFunction): Steps {
  yield* searchSteps(map, t);
  yield* landmarkSteps(map);
  yield* routingSteps(map);
}

/** Builds the search and routing indexes once the map is drawn. */
export function useWarmIndexes(): void {
  const { t } = useTranslation();
  const map = useVenueMap();
  useIdleWork(
    useCallback(() => indexSteps(map, t), [map, t]),
    AFTER_FIRST_MAP_MS,
  );
}
