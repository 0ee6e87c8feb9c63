import { handWrittenVenue, venueWith } from '../../../tests/support/handWrittenVenue';
import { readListings, readNews, readVenue } from './readVenue';

const inTheApp = (changes) => readVenue(venueWith(changes), { lenient: true });
const clean = readVenue(handWrittenVenue()).value.venue;
const { profile } = clean.spaces[1];
const link = { label: 'Menu', url: 'https://example.org' };

test('the app reads a sound location as the command does', () => {
  expect(inTheApp({}).value.venue).toEqual(clean);
});

test.each([
  ['profile', 'closed today', null],
  ['profile', [], null],
  ['profile.phone', { mobile: '1' }, profile],
  ['profile.facilities', ['Wi-Fi', {}], { ...profile, facilities: ['Wi-Fi'] }],
  ['profile.links', [{ label: 'No address' }, link], { ...profile, links: [link] }],
  ['profile.links', 'none', profile],
  ['profile.hours.1', { day: 2, open: 'noon', close: '17:00' }, { ...profile, hours: null }],
])('a malformed %s (%j) costs only itself', (path, value, salvaged) => {
  const changes = { [`spaces.1.${path}`]: value };
  expect(readVenue(venueWith(changes)).ok).toBe(false);
  expect(inTheApp(changes).value.venue).toEqual({
    ...clean,
    spaces: [clean.spaces[0], { ...clean.spaces[1], profile: salvaged }],
  });
});

test('a malformed news row costs only itself', () => {
  const [sound] = clean.newsItems;
  const rows = [null, { ...sound, id: 'bad', publishedAt: 'soon' }, sound];
  expect(readNews(rows)).toEqual([sound]);
  expect(inTheApp({ newsItems: rows }).value.venue).toEqual(clean);
});

test('a malformed picker row costs only itself', () => {
  const row = { id: 'a', name: 'A', type: 'campus', city: 'Paris', restricted: false };
  expect(readListings([{ ...row, id: 'b', restricted: null }, row])).toEqual([row]);
});

test('a shape may outlive its space, but an edge may not outlive its node', () => {
  expect(inTheApp({ 'mapLayers.upper.features.0.properties.spaceId': 'gone' }).ok).toBe(true);
  expect(inTheApp({ 'graphEdges.0.to': 'gone' }).ok).toBe(false);
  expect(inTheApp({ 'graphEdges.1.crossFloor': false }).ok).toBe(false);
});
