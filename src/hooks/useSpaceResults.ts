import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findSpaces, type SearchRequest } from '@/features/space-finder/findSpaces';
import { resultMaker, type SpaceResult } from '@/features/space-finder/spaceResult';
import type { Space } from '@/types/venue';

import { useVenueMap } from './useVenueMap';
import { useVisitor } from './useVisitor';

export interface SpaceResults {
  /** Best first. Empty with neither a query nor a category. */
  spaces: Space[];
  /** The row for any space of the location. Call it only for rows that are drawn. */
  resultFor: (space: Space) => SpaceResult;
}

export function useSpaceResults({
  query,
  categoryId,
}: Pick<SearchRequest, 'query' | 'categoryId'>): SpaceResults {
  const { t } = useTranslation();
  const map = useVenueMap();
  const visitor = useVisitor();
  return useMemo(() => {
    const request = { ...visitor, query, categoryId };
    return { spaces: findSpaces(map, request, t), resultFor: resultMaker(map, request, t) };
  }, [map, visitor, query, categoryId, t]);
}
