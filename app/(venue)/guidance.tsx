import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { TripGuide } from '@/components/guidance/TripGuide';
import { paths } from '@/constants/paths';
import { useTrip } from '@/hooks/useJourney';

export default function GuidanceScreen(): ReactElement | null {
  const trip = useTrip();
  const over = useIsFocused() && !trip;
  useEffect(() => {
    if (over) router.dismissTo(paths.map);
  }, [over]);
  return trip && <TripGuide trip={trip} />;
}
