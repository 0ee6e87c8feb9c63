import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { prepareSearch } from '@/features/space-finder/findSpaces';

import { useVenueMap } from './useVenueMap';
import { useVisitor } from './useVisitor';

const AFTER_DRAWING_MS = 50;

/** Searches the graph from the start while the keyboard comes up, not on the first keystroke. */
export function useWarmSearch(): void {
  const { t } = useTranslation();
  const map = useVenueMap();
  const visitor = useVisitor();
  useEffect(() => {
    const timer = setTimeout(() => prepareSearch(map, t, visitor), AFTER_DRAWING_MS);
    return () => clearTimeout(timer);
  }, [map, t, visitor]);
}
