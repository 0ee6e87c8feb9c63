import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { paths } from '@/constants/paths';
import { locateEndpoint } from '@/features/journey/endpoints';
import type { VenueLink } from '@/features/links/venueLink';
import { spacesById } from '@/features/venue-index/lookups';
import { translator } from '@/i18n/translator';
import { setPendingLink } from '@/stores/entryStore';
import { setJourney, standAt } from '@/stores/journeyStore';
import { notify } from '@/stores/noticeStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { recordUsage } from '@/stores/usageStore';
import { centreOnPoint, centreOnSpace } from '@/stores/venueStore';
import type { VenueMap } from '@/types/venue';

import type { Freshness } from './useVenueLoad';

function missingPart(map: VenueMap, link: VenueLink): 'placeGone' | 'startGone' | null {
  if (link.kind === 'location') return null;
  if (link.kind !== 'route') return spacesById(map).has(link.spaceId) ? null : 'placeGone';
  if (!locateEndpoint(map, link.to)) return 'placeGone';
  return link.from && !locateEndpoint(map, link.from) ? 'startGone' : null;
}

function follow(map: VenueMap, link: VenueLink, confirmed: boolean): void {
  const missing = missingPart(map, link);
  if (missing) notify(translator.t(`venues.link.${confirmed ? missing : 'notInCopy'}`));
  if (link.kind === 'location' || missing === 'placeGone') return;
  if (link.kind === 'route') {
    setJourney(link.locationId, missing ? { ...link, from: null } : link);
    router.push(paths.planRoute);
    return;
  }
  const space = spacesById(map).get(link.spaceId)!;
  if (link.kind === 'here') {
    centreOnPoint(space);
    const onRoute = standAt(link.locationId, space);
    if (onRoute) router.push(paths.planRoute);
  } else {
    centreOnSpace(space);
  }
}

/** What happens once the guard has let the visitor into a location. */
export function useArrival(map: VenueMap, link: VenueLink | null, freshness: Freshness): void {
  const { id } = map.location;
  useEffect(() => {
    if (usePreferencesStore.getState().lastLocationId !== id) {
      usePreferencesStore.setState({ lastLocationId: id });
    }
    setPendingLink(null);
    recordUsage('location_opened', id);
  }, [id]);

  const followed = useRef(false);
  useEffect(() => {
    // The link may be newer than the copy, so nothing is called gone while the server is asked.
    if (!link || followed.current || (freshness === 'checking' && missingPart(map, link))) return;
    followed.current = true;
    follow(map, link, freshness === 'confirmed');
  }, [map, link, freshness]);
}
