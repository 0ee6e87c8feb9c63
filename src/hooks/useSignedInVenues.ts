import { endAccess, useSessionStore } from '@/stores/accessStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { useVenueMap } from './useVenueMap';

/** Signs out of every restricted location. If one of them is open, the guard leads to the picker. */
export function useSignedInVenues(): { signedInIds: string[]; signOut: () => void } {
  const openId = useVenueMap().location.id;
  const signedInIds = useSessionStore((state) => state.sessions).map((each) => each.locationId);
  const signOut = (): void => {
    if (signedInIds.includes(openId)) usePreferencesStore.setState({ lastLocationId: null });
    for (const locationId of signedInIds) endAccess(locationId);
  };
  return { signedInIds, signOut };
}
