import { Redirect, Stack } from 'expo-router';
import { useLayoutEffect, useState, type ReactElement } from 'react';

import { STACK_LOOK } from '@/components/shell/stackLook';
import { VenueLoader } from '@/components/venues/VenueLoader';
import { paths } from '@/constants/paths';
import { useLockedOut } from '@/hooks/useLockedOut';
import { pendingLink, wantedLocationId } from '@/stores/entryStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { resetVenueView } from '@/stores/venueStore';

/** A reloaded page still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

/** Guards one location for as long as it is mounted. */
export default function VenueGuard(): ReactElement {
  const [link] = useState(pendingLink);
  const [locationId] = useState(wantedLocationId);
  const undecided = usePreferencesStore(({ analyticsConsent }) => analyticsConsent === 'unset');
  const lockedOut = useLockedOut(locationId);
  useLayoutEffect(() => resetVenueView(), []);

  if (undecided) return <Redirect href={paths.consent} />;
  if (locationId === null) return <Redirect href={paths.venues} />;
  if (lockedOut) {
    const signedOut = wantedLocationId() === null;
    return <Redirect href={signedOut ? paths.venues : paths.unlock(locationId)} />;
  }
  return (
    <VenueLoader locationId={locationId} link={link}>
      <Stack screenOptions={STACK_LOOK} />
    </VenueLoader>
  );
}
