import { useEffect } from 'react';

import { recordUsage } from '@/stores/usageStore';

import { useVenueMap } from './useVenueMap';

/** Records one event for each thing that a screen shows. Which thing it was is never sent. */
export function useRecordedView(name: 'profile_opened' | 'news_opened', id?: string): void {
  const locationId = useVenueMap().location.id;
  useEffect(() => {
    if (id !== undefined) recordUsage(name, locationId);
  }, [name, locationId, id]);
}
