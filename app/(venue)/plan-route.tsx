import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { RouteScreen } from '@/components/guidance/RouteScreen';
import { TripFailure } from '@/components/guidance/TripFailure';
import { paths } from '@/constants/paths';
import { endTrip } from '@/features/journey/transitions';
import { useRouteStage } from '@/hooks/useRouteStage';
import { useVenueMap } from '@/hooks/useVenueMap';
import { changeJourney } from '@/stores/journeyStore';

export default function PlanRouteScreen(): ReactElement | null {
  const { id } = useVenueMap().location;
  const current = useRouteStage();
  const leaves = useIsFocused() && current.stage === 'over';
  useEffect(() => {
    if (leaves) router.dismissTo(paths.map);
  }, [leaves]);

  const end = (): void => changeJourney(id, endTrip);
  if (current.stage === 'over') return null;
  if (current.stage === 'failed') return <TripFailure reason={current.reason} onEnd={end} />;
  return <RouteScreen current={current} onEnd={end} />;
}
