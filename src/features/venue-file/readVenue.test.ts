import * as fc from 'fast-check';

import { MAX_SHAPES_PER_LAYER, VENUE_LIMITS } from '@/constants/limits';

import { handWrittenVenue, venueWith } from '../../../tests/support/handWrittenVenue';
import { at } from '../../../tests/support/makeVenue';
import { describeProblem, ITEM_NOUNS } from './problem';
import { readVenue } from './readVenue';
import { reviewVenue } from './reviewVenue';

const errorsIn = (file, options) => readVenue(file, options).failure?.map(describeProblem) ?? [];

const RING = 'mapLayers.upper.features.0.geometry.coordinates.0';
const SPAN = 'spaces.1.profile.hours.0';

test('what a file leaves out is filled in', () => {
  const { venue, warnings } = readVenue(venueWith({ newsItems: undefined })).value;
  expect(warnings).toEqual([]);
  expect(venue.newsItems).toEqual([]);
  expect(venue.graphEdges[0]).toMatchObject({ crossFloor: false, oneWay: false, closed: false });
  expect(venue.spaces[0]).toEqual({
    id: 'door',
    floorId: 'f0',
    name: 'Entrance',
    point: at(),
    isEntrance: true,
    categoryId: null,
    landmark: null,
    isLandmark: false,
    profile: null,
    code: null,
    aliases: [],
    accessible: null,
  });
});

// prettier-ignore
test.each([
  ['location.defaultBuildingId', 'location: defaultBuildingId'],
  ['floors.1.buildingId', 'floor "f1": buildingId'],
  ['spaces.1.floorId', 'space "cafe": floorId'],
  ['spaces.1.categoryId', 'space "cafe": categoryId'],
  ['graphNodes.1.floorId', 'node "n2": floorId'],
  ['graphNodes.1.spaceId', 'node "n2": spaceId'],
  ['graphEdges.0.from', 'edge "e1": from'],
  ['graphEdges.0.to', 'edge "e1": to'],
  ['newsItems.0.categoryId', 'news item "menu": categoryId'],
  ['newsItems.0.spaceId', 'news item "menu": spaceId'],
  ['mapLayers.upper.features.0.properties.spaceId', 'map layer "upper": features[0].properties.spaceId'],
])('a dangling id at %s is an error', (path, place) => {
  expect(errorsIn(venueWith({ [path]: 'constructor' }))).toEqual([`${place} "constructor" does not exist`]);
});

test.each(Object.keys(ITEM_NOUNS).filter((list) => list !== 'mapLayers'))(
  'an id repeated in %s is one error',
  (list) => {
    const file = handWrittenVenue((all) => all[list].push({ ...all[list][0] }, all[list][0]));
    expect(errorsIn(file)).toEqual([
      `${ITEM_NOUNS[list]} "${file[list][0].id}": id is repeated in ${list}`,
    ]);
  },
);

// prettier-ignore
test.each([
  ['formatVersion', 2, 'file: formatVersion is 2; expected 1'],
  ['spaces', {}, 'file: spaces is {}; expected a list'],
  ['location.timezone', undefined, 'location: timezone is missing; expected an IANA time zone'],
  ['location.timezone', 'Europe/Pariss', 'location: timezone is "Europe/Pariss"'],
  ['location.timezone', 'BST', 'location: timezone is "BST"'],
  ['location.timezone', '+01:00', 'location: timezone is "+01:00"'],
  ['location.restricted', undefined, 'location: restricted is missing'],
  [`${SPAN}.day`, 7, 'space "cafe": profile.hours[0].day is 7; expected a day (0 is Sunday)'],
  [`${SPAN}.day`, 'Mon-Fri', 'space "cafe": profile.hours[0].day is "Mon-Fri"'],
  [`${SPAN}.open`, '24:00', 'space "cafe": profile.hours[0].open is "24:00"; expected a time'],
  [`${SPAN}.close`, '24:01', 'space "cafe": profile.hours[0].close is "24:01"'],
  [`${SPAN}.close`, '17:60', 'space "cafe": profile.hours[0].close is "17:60"'],
  [`${SPAN}.close`, '17 am', 'space "cafe": profile.hours[0].close is "17 am"'],
  [`${SPAN}.close`, 5, 'space "cafe": profile.hours[0].close is 5'],
  ['spaces.1.point.lat', 91, 'space "cafe": point.lat is 91; expected a latitude'],
  ['spaces.1.point.lon', '', 'space "cafe": point.lon is ""; expected a longitude'],
  ['spaces.1.point', { lat: 0, lon: 0 }, 'space "cafe": point has coordinates 5437 km from'],
  ['graphNodes.1.point', { lat: 2.35, lon: 48.85 }, 'latitude and longitude look swapped'],
  [`${RING}.2`, [452000, 5411000], 'map layer "upper": features[0].geometry.coordinates[0] corner 3 is [452000,5411000]'],
  [`${RING}.2`, [48.85, 2.35], 'map layer "upper": features[0] has coordinates'],
  [RING, [[2.35, 48.85], [2.351, 48.85]], 'expected a ring of three or more'],
  ['mapLayers.upper.features.0.geometry.type', 'Point', 'must be Polygon or MultiPolygon'],
  ['graphEdges.1.crossFloor', false, 'edge "e2": changes level from "Ground" to "2F" without crossFloor'],
  ['graphEdges.1.kind', 'teleport', 'edge "e2": kind is "teleport"; expected one of walk, stairs'],
  ['graphEdges.1.accessible', undefined, 'edge "e2": accessible is missing'],
  ['graphEdges.0.lengthM', -1, 'edge "e1": lengthM is -1'],
  ['graphEdges.0.lengthM', '1,250', 'edge "e1": lengthM is "1,250"'],
  ['graphEdges.0.lengthM', '0x10', 'edge "e1": lengthM is "0x10"'],
  ['graphEdges.2.id', undefined, 'edge number 3: id is missing'],
  ['graphEdges.2.id', 'e'.repeat(201), 'expected an id of 1 to 200 characters'],
  ['mapLayers.', { type: 'FeatureCollection' }, 'map layer "": is ""; expected an id'],
  ['spaces.1.name', ' ', 'space "cafe": name is " "'],
  ['spaces.1.code', 2.1, 'space "cafe": code is 2.1; expected text in quotes'],
  ['spaces.1.aliases', 'Bar, Pub', 'space "cafe": aliases is "Bar, Pub"; expected a list'],
  ['newsItems.0.publishedAt', '01/02/2027', 'news item "menu": publishedAt is "01/02/2027"'],
  ['newsItems.0.publishedAt', '2027-01-04T09:00', 'with its offset'],
  ['newsItems.0.publishedAt', '2027-02-30T09:00Z', 'publishedAt is "2027-02-30T09:00Z"'],
  ['newsItems.0.eventStart', '9999-12-31T23:00-05:00', 'eventStart is "9999'],
])('%s: %j is an error that names the item and the cause', (path, value, message) => {
  expect(errorsIn(venueWith({ [path]: value }))).toEqual([expect.stringContaining(message)]);
});

test('levels compare only within a building', () => {
  const file = venueWith({
    'buildings.1': { id: 'annex', name: 'Annex' },
    'floors.1.buildingId': 'annex',
    'graphEdges.1.crossFloor': false,
  });
  expect(errorsIn(file)).toEqual([]);
});

test('an unknown field is one warning, however often it occurs', () => {
  const file = venueWith({ 'spaces.0.area': 4, 'spaces.1.area': 9, 'floors.0.locationId': 'hall' });
  const { venue, warnings } = readVenue(file).value;
  expect(venue).toEqual(readVenue(handWrittenVenue()).value.venue);
  expect(warnings.map(describeProblem)).toEqual([
    'space "door": has the unknown field "area", which is ignored, here and in 1 more',
  ]);
});

describe('limits', () => {
  /** A list whose items must not be looked at. */
  const untouchable = (length) =>
    Object.defineProperty(Array(length), 0, {
      get() {
        throw new Error('An item was read');
      },
    });

  test('are above real use', () => {
    expect(VENUE_LIMITS.spaces).toBeGreaterThanOrEqual(25_000);
    expect(VENUE_LIMITS.graphEdges).toBeGreaterThanOrEqual(150_000);
  });

  test.each(Object.entries(VENUE_LIMITS))('too many %s are refused unread', (list, limit) => {
    const items = list === 'mapLayers' ? { ...Array(limit + 1).fill(0) } : untouchable(limit + 1);
    for (const lenient of [false, true]) {
      expect(readVenue(venueWith({ [list]: items }), { lenient }).failure).toEqual([
        {
          item: 'file',
          message: `${list} has ${limit + 1} items; the limit is ${limit}`,
        },
      ]);
    }
  });

  test('too many shapes name their layer', () => {
    const file = venueWith({ 'mapLayers.upper.features': untouchable(MAX_SHAPES_PER_LAYER + 1) });
    expect(errorsIn(file)).toEqual([expect.stringMatching(/^map layer "upper": features has/)]);
  });

  test('a list may be as long as its limit', () => {
    const file = handWrittenVenue(({ categories }) => {
      for (let id = 1; id < VENUE_LIMITS.categories; id++)
        categories.push({ ...categories[0], id });
    });
    expect(errorsIn(file)).toEqual([]);
  });
});

test('any value anywhere gives errors, or a location that reads back unchanged', () => {
  const pathsIn = (value) =>
    Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, item]) => [
      key,
      ...pathsIn(item).map((rest) => `${key}.${rest}`),
    ]);
  const anyPath = fc.constantFrom(...pathsIn(handWrittenVenue()));
  const anyValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, '', 'n1', 'f1', '__proto__', 'toString', 0, [[]], [null]),
  );
  fc.assert(
    fc.property(anyPath, anyValue, fc.boolean(), (path, value, lenient) => {
      const file = venueWith({ [path]: value });
      const before = JSON.stringify(file);
      const result = readVenue(file, { lenient });
      expect(JSON.stringify(file)).toBe(before);

      const problems = result.ok ? reviewVenue(result.value.venue) : result.failure;
      expect(problems.map(describeProblem).join()).not.toMatch(/undefined|NaN|Invalid|\[object/);
      if (!result.ok) return void expect(problems).not.toEqual([]);
      const { venue } = result.value;
      expect(readVenue(venue, { lenient }).value).toEqual({ venue, warnings: [] });
    }),
    { seed: 1, numRuns: 2000 },
  );
});
