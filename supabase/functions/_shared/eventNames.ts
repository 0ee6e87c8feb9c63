/** Every usage event there is. The app takes the type from here, and the server refuses others. */
export const USAGE_EVENT_NAMES = [
  'location_opened',
  'space_selected',
  'search_used',
  'route_started',
  'route_completed',
  'profile_opened',
  'news_opened',
  'news_saved',
] as const;

export type UsageEventName = (typeof USAGE_EVENT_NAMES)[number];
