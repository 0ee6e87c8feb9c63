export const GOOD_CODE = 'GOOD-CODE';

const LISTS = {
  categories: 'categories',
  buildings: 'buildings',
  floors: 'floors',
  map_layers: 'mapLayers',
  spaces: 'spaces',
  graph_nodes: 'graphNodes',
  graph_edges: 'graphEdges',
  news_items: 'newsItems',
};

const rowsOf = (venue, list) =>
  list === 'mapLayers'
    ? Object.entries(venue.mapLayers).map(([id, geojson]) => ({ id, geojson }))
    : venue[list].map(({ point, ...row }) => ({ ...row, ...point }));

const json = (body, status = 200) =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });

/**
 * Answers the app's requests for a few small venues, so that screens can be tested with no Supabase
 * running. It shows that screens handle each answer; tests/server shows that the calls are right.
 */
export function standInServer(venues) {
  const server = { reachable: true, revoked: false, failures: 0, delay: Promise.resolve() };
  const venueWith = (id) => venues.find(({ location }) => location.id === id);

  function signIn({ locationId, code }) {
    if (code === GOOD_CODE) {
      return json({ locationId, token: 'token', expiresAt: new Date(Date.now() + 3_600_000) });
    }
    const lock = ++server.failures >= 5 && { retryAfterSeconds: 600 };
    return json({ error: 'wrong_code', ...lock }, 401);
  }

  function status(venue, signedIn) {
    if (!venue) return json({ state: 'gone' });
    if (venue.location.restricted && !signedIn) return json({ code: 'PT401' }, 401);
    const counts = Object.values(LISTS).map((list) => [list, rowsOf(venue, list).length]);
    const { location } = venue;
    return json({ state: 'ok', revision: 'first', location, counts: Object.fromEntries(counts) });
  }

  globalThis.fetch = async (url, { body, headers }) => {
    await server.delay;
    if (!server.reachable) throw new TypeError('Network request failed');
    const { pathname, searchParams } = new URL(url);
    const name = pathname.split('/').at(-1);
    if (name === 'location-sign-in') return signIn(JSON.parse(body));
    if (name === 'location_status') {
      const hasToken = new Headers(headers).get('Authorization') === 'Bearer token';
      return status(venueWith(JSON.parse(body).location_id), hasToken && !server.revoked);
    }
    if (name === 'locations') {
      return json(searchParams.has('id') ? [] : venues.map(({ location }) => location));
    }
    return json(rowsOf(venueWith(searchParams.get('location_id').slice(3)), LISTS[name]));
  };
  return server;
}
