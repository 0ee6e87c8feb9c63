import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { prepareLandmarks } from '@/features/landmarks/references';
import { prepareSearch } from '@/features/space-finder/findSpaces';
import { spaceIndexOf } from '@/features/space-finder/spaceIndex';
import { prepareRouting } from '@/features/wayfinding/prepareRouting';

import { useVenueMap } from './useVenueMap';

const AFTER_FIRST_MAP_MS = 400;
const BETWEEN_JOBS_MS = 50;

/** Builds the search and routing indexes once the map is drawn, with time for touches in between. */
export function useWarmIndexes(): void {
  const { t } = useTranslation();
  const map = useVenueMap();
  useEffect(() => {
    const jobs = [spaceIndexOf, () => prepareSearch(map, t), prepareLandmarks, prepareRouting];
    let timer = setTimeout(function runNext() {
      jobs.shift()?.(map);
      if (jobs.length > 0) timer = setTimeout(runNext, BETWEEN_JOBS_MS);
    }, AFTER_FIRST_MAP_MS);
    return () => clearTimeout(timer);
  }, [map, t]);
}
