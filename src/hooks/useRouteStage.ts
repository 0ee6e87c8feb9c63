import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { layCourse, routeIfPossible, type Course } from '@/features/journey/course';
import { moveAlong } from '@/stores/journeyStore';
import { notify } from '@/stores/noticeStore';
import type { Route } from '@/types/route';

import { useJourney, useTrip } from './useJourney';
import { usePlanFields, type PlanFields } from './usePlanFields';
import { useVenueMap } from './useVenueMap';

export interface Draft extends PlanFields {
  route: Route | null;
}

export type RouteStage =
  | ({ stage: 'planning' } & Draft)
  | ({ stage: 'following' } & Course)
  | { stage: 'failed'; reason: 'gone' | 'noRoute' }
  | { stage: 'over' };

/** The route being planned or followed, on the current map. Setting off keeps the same route. */
export function useRouteStage(): RouteStage {
  const { t } = useTranslation();
  const map = useVenueMap();
  const inFront = useIsFocused();
  const following = useJourney((journey) => journey.stage === 'following');
  const fields = usePlanFields();
  const latestTrip = useTrip();
  const trip = following ? latestTrip : null;

  const { from, to, accessible } = trip ?? fields;
  const route = useMemo(
    () => routeIfPossible(map, from, to, accessible, t),
    [map, from, to, accessible, t],
  );
  const course = useMemo(() => trip && layCourse(map, trip, route, t), [map, trip, route, t]);

  useEffect(() => {
    if (!inFront || !course?.ok || !course.value.replanned) return;
    const { index } = course.value;
    moveAlong(map.location.id, { ...course.value, index: index - 1 }, index);
    if (trip?.progress) notify(t('journey.guidance.updated'));
  }, [inFront, course, trip, map, t]);

  if (!course) return following ? { stage: 'over' } : { stage: 'planning', ...fields, route };
  return course.ok
    ? { stage: 'following', ...course.value }
    : { stage: 'failed', reason: course.failure };
}
