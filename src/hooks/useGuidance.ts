import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { layCourse, routeIfPossible } from '@/features/journey/course';
import type { Trip } from '@/features/journey/journeySchema';
import { moveAlong } from '@/stores/journeyStore';
import { notify } from '@/stores/noticeStore';
import { recordUsage } from '@/stores/usageStore';

import { useVenueMap } from './useVenueMap';

interface Guidance {
  course: ReturnType<typeof layCourse>;
  goToStep: (index: number) => void;
}

export function useGuidance(trip: Trip): Guidance {
  const { t } = useTranslation();
  const map = useVenueMap();
  const inFront = useIsFocused();
  const completed = useRef(false);
  const locationId = map.location.id;
  const { from, to, accessible } = trip;

  const planned = useMemo(
    () => routeIfPossible(map, from, to, accessible, t),
    [map, from, to, accessible, t],
  );
  const course = useMemo(() => layCourse(map, trip, planned, t), [map, trip, planned, t]);

  useEffect(() => {
    if (!inFront || !course.ok || !course.value.replanned) return;
    const { from: start, route, index } = course.value;
    moveAlong(locationId, { ...trip, from: start }, route, { from: index - 1, to: index });
    if (trip.progress) notify(t('journey.guidance.updated'));
  }, [inFront, course, trip, locationId, t]);

  function goToStep(index: number): void {
    if (!course.ok) return;
    const { route } = course.value;
    moveAlong(locationId, trip, route, { from: course.value.index, to: index });
    if (index < route.steps.length || completed.current) return;
    completed.current = true;
    recordUsage('route_completed', locationId);
  }

  return { course, goToStep };
}
