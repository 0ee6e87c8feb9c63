import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { searchSteps } from '@/features/space-finder/findSpaces';

import { useIdleWork } from './useIdleWork';
import { useVenueMap } from './useVenueMap';
import { useVisitor } from './useVisitor';

const AFTER_DRAWING_MS = 50;

/** Searches the graph from the start while the keyboard comes up, not on the first keystroke. */
export function useWarmSearch(): void {
  const { t } = useTranslation();
  const map = useVenueMap();
  const visitor = useVisitor();
  useIdleWork(
    useCallback(() => searchSteps(map, t, visitor), [map, t, visitor]),
    AFTER_DRAWING_MS,
  );
}
