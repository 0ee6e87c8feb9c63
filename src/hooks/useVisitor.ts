import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Visitor } from '@/features/space-finder/visitor';

import { useAccessibleMode } from './useAccessibleMode';
import { useKnownStart } from './useKnownStart';
import { useShownFloor } from './useShownFloor';
import { useVenueMap } from './useVenueMap';

/** Holds still on a screen that is behind another, so that a hidden list is never searched again. */
export function useVisitor(): Visitor {
  const map = useVenueMap();
  const start = useKnownStart();
  const accessible = useAccessibleMode();
  const floor = useShownFloor();
  const inFront = useIsFocused();
  const shownFloorId = start ? null : floor.id;

  const current = { map, start, accessible, shownFloorId };
  const [held, hold] = useState(current);
  const changed =
    held.start !== start || held.accessible !== accessible || held.shownFloorId !== shownFloorId;
  if (held.map === map && !(inFront && changed)) return held;
  hold(current);
  return current;
}
