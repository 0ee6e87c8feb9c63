import { usePreferencesStore } from '@/stores/preferencesStore';

/** The mode that a new route is planned in, so that listed distances agree with the planner. */
export function useAccessibleMode(): boolean {
  return usePreferencesStore((preferences) => preferences.accessibleDefault);
}
