import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { VenueTabs } from '@/components/shell/VenueTabs';
import { useNoticeChannel } from '@/hooks/useNoticeChannel';
import { useVenueMap } from '@/hooks/useVenueMap';

export default function TabsFrame(): ReactElement {
  useNoticeChannel(useVenueMap().location.id);
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <VenueTabs {...props} />}>
      {/* The first screen is where Android's back button leads. */}
      <Tabs.Screen name="map" />
    </Tabs>
  );
}
