export const paths = {
  start: '/',
  consent: '/consent',
  venues: '/venues',
  unlock: (venueId: string) => ({ pathname: '/unlock', params: { venueId } }) as const,
  map: '/map',
  search: '/search',
  news: '/news',
  saved: '/saved',
  settings: '/settings',
  space: (spaceId: string) => ({ pathname: '/space', params: { spaceId } }) as const,
  article: (newsId: string) => ({ pathname: '/article', params: { newsId } }) as const,
  planRoute: '/plan-route',
  pickEndpoint: (end: 'start' | 'destination' | 'lost') =>
    ({ pathname: '/pick-endpoint', params: { end } }) as const,
  guidance: '/guidance',
} as const;
