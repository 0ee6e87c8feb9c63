import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

import type { LinkParams } from '@/features/links/venueLink';
import { setPendingLink } from '@/stores/entryStore';

/** As params, which unlike nested state also give the web address while the location loads. */
const MAP_ALONE = {
  routes: [{ name: '(venue)', params: { screen: '(tabs)', params: { screen: 'map' } } }],
};

/**
 * Every way into a location passes here. It drops all open screens and starts a new guard, so that
 * going back never reaches a screen of the location before.
 */
export function FrontDoor({ link }: { link?: LinkParams }): null {
  const navigation = useNavigation<{ reset: (state: typeof MAP_ALONE) => void }>();
  useFocusEffect(
    useCallback(() => {
      if (link) setPendingLink(link);
      navigation.reset(MAP_ALONE);
    }, [link, navigation]),
  );
  return null;
}
