import { router } from 'expo-router';

import { paths } from '@/constants/paths';
import { noteRestricted, tokenFor } from '@/stores/accessStore';
import { pendingLink, setPendingLink } from '@/stores/entryStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import type { VenueListing } from '@/types/venue';

/** Opens a location by way of the entry route, keeping a link that was waiting for it. */
export function enterVenue(locationId: string): void {
  if (pendingLink()?.locationId !== locationId) setPendingLink({ location: locationId });
  router.replace(paths.start);
}

export function chooseVenue({ id, restricted }: Pick<VenueListing, 'id' | 'restricted'>): void {
  // The row may be out of date, so it never ends a session: the status call does that.
  if (!restricted && !tokenFor(id)) noteRestricted(id, false);
  if (restricted && !tokenFor(id)) router.push(paths.unlock(id));
  else enterVenue(id);
}

/** Goes to the picker, and makes sure that the next launch does not lead back here. */
export function leaveVenue(locationId: string): void {
  setPendingLink(null);
  if (usePreferencesStore.getState().lastLocationId === locationId) {
    usePreferencesStore.setState({ lastLocationId: null });
  }
  router.replace(paths.venues);
}
