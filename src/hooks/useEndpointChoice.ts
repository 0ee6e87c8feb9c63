import { useTranslation } from 'react-i18next';

import { routeIfPossible } from '@/features/journey/course';
import { chooseStart, restartFrom } from '@/features/journey/transitions';
import { changeJourney, changePlan } from '@/stores/journeyStore';
import { notify } from '@/stores/noticeStore';
import type { Endpoint } from '@/types/route';

import { useJourney } from './useJourney';
import { useVenueMap } from './useVenueMap';

/** `lost` is a new start for the route being followed. */
export type ChoicePurpose = 'start' | 'destination' | 'lost';

/** The returned function applies a choice, and tells whether it was taken. */
export function useEndpointChoice(purpose: ChoicePurpose): (endpoint: Endpoint) => boolean {
  const { t } = useTranslation();
  const map = useVenueMap();
  const trip = useJourney((journey) => journey.trip);
  const { id } = map.location;

  return (endpoint) => {
    if (
      purpose === 'lost' &&
      trip &&
      !routeIfPossible(map, endpoint, trip.to, trip.accessible, t)
    ) {
      notify(t('journey.planner.noRoute'), 'error');
      return false;
    }
    const place = purpose === 'lost' ? restartFrom : chooseStart;
    if (purpose === 'destination') changePlan(id, { to: endpoint });
    else changeJourney(id, (journey, now) => place(journey, endpoint, now));
    return true;
  };
}
