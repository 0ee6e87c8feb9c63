import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { queries } from '@/lib/queries';
import { restoreSessions } from '@/stores/accessStore';
import { deviceStoresRead } from '@/stores/deviceStore';
import { wantedLocationId } from '@/stores/entryStore';
import { heldMap } from '@/stores/venueQueries';

async function readDevice(): Promise<void> {
  await deviceStoresRead();
  await restoreSessions();
  const locationId = wantedLocationId();
  // The copy is read while the fonts load.
  if (locationId) void queries.prefetchQuery(heldMap(locationId));
}

/** True once the fonts and the stored state are in memory. */
export function useAppReady(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    PlusJakartaSans_600SemiBold,
    PlusJakartaSans_700Bold,
  });
  const [storesRead, setStoresRead] = useState(false);
  useEffect(() => {
    void readDevice().then(() => setStoresRead(true));
  }, []);
  return storesRead && (fontsLoaded || fontError !== null);
}
