import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_LOOK } from '@/components/shell/stackLook';
import { usePreferencesStore } from '@/stores/preferencesStore';

export default function EntryGuard(): ReactElement {
  const decided = usePreferencesStore(({ analyticsConsent }) => analyticsConsent !== 'unset');
  return (
    <Stack screenOptions={STACK_LOOK}>
      <Stack.Screen name="consent" />
      <Stack.Protected guard={decided}>
        <Stack.Screen name="venues" />
        <Stack.Screen name="unlock" />
      </Stack.Protected>
    </Stack>
  );
}
