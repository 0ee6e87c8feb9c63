export const paths = {
  start: '/',
  consent: '/consent',
  venues: '/venues',
  unlock: (venueId: string) => ({ pathname: '/unlock', params: { venueId } }) as const,
  map: '/map',
  search: '/search',
  saved: '/saved',
  space: (spaceId: string) => ({ pathname: '/space', params: { spaceId } }) as const,
  article: (newsId: string) => ({ pathname: '/article', params: { newsId } }) as const,
  /** The planner, or guidance once the visitor has set off. */
  planRoute: '/plan-route',
  pickEndpoint: (end: 'start' | 'destination' | 'lost', by: 'search' | 'map' = 'search') =>
    ({ pathname: '/pick-endpoint', params: { end, by } }) as const,
} as const;
