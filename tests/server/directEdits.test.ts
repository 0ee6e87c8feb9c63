import { rectangle } from '../support/makeVenue';
import { publishedVenue } from '../support/smallVenue';

const room = rectangle('room', 0, 0, 4, 4);
const [ring] = room.geometry.coordinates;
const layerOf = (change) => ({
  geojson: { type: 'FeatureCollection', features: [{ ...room, ...change }] },
});
const shaped = (type, coordinates) => layerOf({ geometry: { type, coordinates } });
const withCorner = (corner) => shaped('Polygon', [ring.with(1, corner)]);

let venue;
beforeAll(async () => {
  venue = await publishedVenue();
});

test.each([
  ['an unknown time zone', 'locations', '', { timezone: 'Europe/Atlantis' }],
  ['an abbreviated time zone', 'locations', '', { timezone: 'CET' }],
  ['an unknown type', 'locations', '', { type: 'mall' }],
  ['a missing default building', 'locations', '', { default_building_id: 'none' }],
  ['an unknown category key', 'categories', 'food', { key: 'shops' }],
  ['a level that is not a number', 'floors', 'f2', { level: 'NaN' }],
  ['an empty id', 'floors', 'f2', { id: '' }],
  ['a blank name', 'spaces', 's0', { name: ' \u00a0' }],
  ['a blank alias', 'spaces', 's0', { aliases: ['Hall', ' '] }],
  ['a null alias', 'spaces', 's0', { aliases: [null] }],
  ['an impossible latitude', 'spaces', 's0', { lat: 91 }],
  ['a missing floor', 'spaces', 's0', { floor_id: 'none' }],
  ['a missing category', 'spaces', 's0', { category_id: 'none' }],
  ['a repeated id', 'spaces', 's1', { id: 's0' }],
  ['a missing space', 'graph_nodes', 'n1', { space_id: 'none' }],
  ['a missing node', 'graph_edges', 'e0', { to_node_id: 'none' }],
  ['a negative length', 'graph_edges', 'e0', { length_m: -1 }],
  ['an unknown kind of edge', 'graph_edges', 'e0', { kind: 'slide' }],
  ['an unmarked change of level', 'graph_edges', 'e1', { cross_floor: false }],
  ["a node moved off its corridor's level", 'graph_nodes', 'n0', { floor_id: 'f2' }],
  ['news in a missing category', 'news_items', 'news0', { category_id: 'none' }],
  ['news with an endless date', 'news_items', 'news0', { published_at: '-infinity' }],
  ['a layer that is no collection', 'map_layers', 'f0', { geojson: room }],
  ['a shape with no kind', 'map_layers', 'f0', layerOf({ properties: {} })],
  [
    'a shape with too long a space id',
    'map_layers',
    'f0',
    layerOf(rectangle('room', 0, 0, 4, 4, 'x'.repeat(201))),
  ],
  ['a line', 'map_layers', 'f0', shaped('LineString', ring)],
  ['a polygon with no rings', 'map_layers', 'f0', shaped('Polygon', [])],
  ['a polygon with no coordinates', 'map_layers', 'f0', shaped('Polygon')],
  ['a multipolygon with no coordinates', 'map_layers', 'f0', shaped('MultiPolygon')],
  ['a polygon called a multipolygon', 'map_layers', 'f0', shaped('MultiPolygon', [ring])],
  ['projected coordinates', 'map_layers', 'f0', withCorner([452000, 5411000])],
  ['half a coordinate', 'map_layers', 'f0', withCorner([2.35])],
  ['a coordinate that is text', 'map_layers', 'f0', withCorner(['east', 48.85])],
])('the database refuses %s', async (_, table, id, change) => {
  const integrityViolation = expect.stringMatching(/^23/);
  await expect(venue.edit(table, id, change)).rejects.toMatchObject({ code: integrityViolation });
});

test('a row that others refer to cannot be deleted alone', async () => {
  await expect(venue.remove('floors', 'f0')).rejects.toMatchObject({ code: '23503' });
});

test("a row cannot refer to another location's", async () => {
  const other = await publishedVenue();
  await other.add('buildings', { id: 'annex', name: 'Annex' });
  await expect(venue.edit('floors', 'f2', { building_id: 'annex' })).rejects.toMatchObject({
    code: '23503',
  });
});

test('the default building must have a floor', async () => {
  await venue.add('buildings', { id: 'shed', name: 'Shed' });
  await expect(venue.edit('locations', '', { default_building_id: 'shed' })).rejects.toThrow(
    'The default building, "shed", has no floors.',
  );
});

test('sound edits are accepted, and a new row comes last', async () => {
  await venue.edit('map_layers', 'f0', shaped('MultiPolygon', [[ring, ring], [ring]]));
  await venue.add('spaces', { id: 'a', floor_id: 'f0', name: 'Kiosk', lat: 48.85, lon: 2.35 });
  expect(await venue.ids('spaces')).toEqual(['s0', 's1', 'a']);
});
