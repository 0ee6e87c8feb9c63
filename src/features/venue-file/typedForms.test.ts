import * as fc from 'fast-check';

import campus from '../../../assets/sample/campus.json';
import { venueWith } from '../../../tests/support/handWrittenVenue';
import { describeProblem } from './problem';
import { readVenue } from './readVenue';

const SPAN = 'spaces.1.profile.hours.0';
const GEOMETRY = 'mapLayers.upper.features.0.geometry';
// prettier-ignore
const CORNERS = [[2.35, 48.85], [2.3501, 48.85], [2.35, 48.8501]];

test.each([
  ['graphEdges.1.kind', 'Lift', 'lift'],
  ['location.type', ' Public Building ', 'public_building'],
  ['newsItems.0.type', 'schedule-change', 'schedule_change'],
  ['location.timezone', 'europe/paris', 'Europe/Paris'],
  ['location.timezone', 'Japan', 'Asia/Tokyo'],
  ['location.restricted', 'TRUE', true],
  ['spaces.1.accessible', 'no', false],
  ['spaces.1.accessible', 0, false],
  ['spaces.1.accessible', '', null],
  ['spaces.1.floorId', ' f1 ', 'f1'],
  ['spaces.1.categoryId', ' ', null],
  ['spaces.1.name', ' Café\u00a0', 'Café'],
  ['spaces.1.name', 'Café\u00a0du\r\n\tParc', 'Café du Parc'],
  ['spaces.1.code', 101, '101'],
  ['spaces.1.aliases', ['Bar', '', null], ['Bar']],
  ['spaces.1.profile.hours', [], null],
  ['graphEdges.0.id', 7, '7'],
  ['graphEdges.0.lengthM', '20.5', 20.5],
  ['graphEdges.0.lengthM', '20,5', 20.5],
  ['floors.1.level', '−1', -1],
  ['formatVersion', '1', 1],
  [`${SPAN}.day`, 'Monday', 1],
  [`${SPAN}.day`, 'sun', 0],
  [`${SPAN}.open`, '8:30', '08:30'],
  [`${SPAN}.open`, '8h30', '08:30'],
  [`${SPAN}.open`, '08:30:00', '08:30'],
  [`${SPAN}.open`, '12:30 AM', '00:30'],
  [`${SPAN}.close`, '12 p.m.', '12:00'],
  [`${SPAN}.close`, '5pm', '17:00'],
  [`${SPAN}.close`, '24.00', '24:00'],
  ['newsItems.0.publishedAt', '2027-01-04 10:00+0100', '2027-01-04T09:00:00.000Z'],
  ['newsItems.0.publishedAt', '2027-01-04 09:00:00.123456+00', '2027-01-04T09:00:00.123Z'],
  [`${GEOMETRY}.type`, 'polygon', 'Polygon'],
  [`${GEOMETRY}.coordinates.0`, CORNERS.map((xy) => [...xy, 35]), [...CORNERS, CORNERS[0]]],
])('%s: %j reads as %j', (path, typed, clean) => {
  const { venue, warnings } = readVenue(venueWith({ [path]: typed })).value;
  expect(path.split('.').reduce((outer, key) => outer[key], venue)).toEqual(clean);
  expect(warnings).toEqual([]);
});

test.each([
  [
    { [`${SPAN}.open`]: '9am', [`${SPAN}.close`]: '5:00' },
    'hours[0] has a close that could be am or pm',
  ],
  [
    { [`${SPAN}.open`]: '9:00', [`${SPAN}.close`]: '9:00' },
    'hours[0] has a close that could be am or pm',
  ],
  [{ 'graphEdges.0.lengthM': '1,250' }, 'lengthM is "1,250", which could be read in two ways'],
])('%j is refused as ambiguous', (changes, cause) => {
  const { failure } = readVenue(venueWith(changes));
  expect(failure.map(describeProblem)).toEqual([expect.stringContaining(cause)]);
});

test.each([
  ['20:00', '1:00', '01:00'],
  ['09:00', '05:00', '05:00'],
  ['7:00', '9:30', '09:30'],
])('a space open from %s to %s closes at %s', (open, close, clean) => {
  const file = venueWith({ [`${SPAN}.open`]: open, [`${SPAN}.close`]: close });
  expect(readVenue(file).value.venue.spaces[1].profile.hours[0].close).toBe(clean);
});

test('field names may have any case, hyphens or underscores', () => {
  const STYLES = [
    (name) => name.toUpperCase(),
    (name) => `${name} `,
    (name) => name[0].toUpperCase() + name.slice(1).replace(/[A-Z]/g, '_$&'),
    (name) => name.replace(/[A-Z]/g, '-$&').toLowerCase(),
  ];
  for (const style of STYLES) {
    const respelt = JSON.parse(JSON.stringify(campus), (key, value) =>
      !value || typeof value !== 'object' || Array.isArray(value) || key === 'mapLayers'
        ? value
        : Object.fromEntries(Object.entries(value).map(([name, item]) => [style(name), item])),
    );
    expect(readVenue(respelt).value).toEqual({ venue: campus, warnings: [] });
  }
});

test('of two spellings of one field the right one counts, and the other is reported', () => {
  const file = venueWith({ 'graphEdges.0.oneWay': false, 'graphEdges.0.one_way': true });
  const { venue, warnings } = readVenue(file).value;
  expect(venue.graphEdges[0].oneWay).toBe(false);
  expect(warnings.map(describeProblem)).toEqual([expect.stringContaining('"one_way"')]);
});

test('two wrong spellings of one field do not hide each other', () => {
  const file = venueWith({ 'graphEdges.0.OneWay': true, 'graphEdges.0.one_way': false });
  const { venue, warnings } = readVenue(file).value;
  expect(venue.graphEdges[0].oneWay).toBe(true);
  expect(warnings.map(describeProblem)).toEqual([expect.stringContaining('"one_way"')]);
});

test('an instant reads the same at any offset', () => {
  const anyInstant = fc.integer({ min: 0, max: 4e9 }).map((seconds) => seconds * 1000);
  fc.assert(
    fc.property(anyInstant, fc.integer({ min: -720, max: 840 }), (instant, minutes) => {
      const clock = new Date(instant + minutes * 60_000).toISOString().slice(0, 19);
      const offset = new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16);
      const typed = `${clock}${minutes < 0 ? '-' : '+'}${offset}`;
      const { venue } = readVenue(venueWith({ 'newsItems.0.eventStart': typed })).value;
      expect(venue.newsItems[0].eventStart).toBe(new Date(instant).toISOString());
    }),
    { seed: 1 },
  );
});
