import { create } from 'zustand';

import { hasServer } from '@/lib/backend';
import { randomId } from '@/lib/randomId';
import { eraseEvents, sendEvent, type UsageEvent } from '@/services/usageService';

import { usePreferencesStore } from './preferencesStore';

export const useUsageStore = create(() => ({ erasing: false }));

/** The one gate for analytics. It is also shut during an erase, when the installId is on its way out. */
export function recordUsage(name: UsageEvent['name'], locationId: string): void {
  const { analyticsConsent, installId } = usePreferencesStore.getState();
  if (!hasServer || analyticsConsent !== 'granted' || useUsageStore.getState().erasing) return;
  // Events under an id that the device forgets could never be erased.
  if (!usePreferencesStore.isStored('installId')) return;
  sendEvent({ installId, name, locationId, at: new Date().toISOString() });
}

/** A failure keeps the installId, since it is the only way to name the events again. */
export async function eraseUsage(): Promise<boolean> {
  useUsageStore.setState({ erasing: true });
  const erased = await eraseEvents(usePreferencesStore.getState().installId);
  if (erased) usePreferencesStore.setState({ installId: randomId() });
  useUsageStore.setState({ erasing: false });
  return erased;
}
