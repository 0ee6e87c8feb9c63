import { readFileSync } from 'node:fs';

import { describeProblem } from '@/features/venue-file/problem';
import { readVenue } from '@/features/venue-file/readVenue';
import { reviewVenue } from '@/features/venue-file/reviewVenue';
import { activeCategories, floorsByBuilding } from '@/features/venue-index/lookups';
import { findPath } from '@/features/wayfinding/findPath';
import { CATEGORY_KEYS, EDGE_KINDS, NEWS_TYPES, SHAPE_KINDS } from '@/types/venue';

import campus from '../../assets/sample/campus.json';
import { generateCampus } from './generateCampus';
import { generatedFiles } from './generatedFiles';
import { campus as blueprint } from './source/campus';

function problemsIn(file) {
  const { ok, value, failure } = readVenue(file);
  return (ok ? [...value.warnings, ...reviewVenue(value.venue)] : failure).map(describeProblem);
}

const valuesOf = (items, field) => new Set(items.map((item) => item[field]));
const kindsOnRoute = (from, to, stepFree) =>
  valuesOf(findPath(campus, from, to, stepFree).edges, 'kind');

test.each(Object.entries(generatedFiles()))('%s is what `npm run sample` writes', (path, text) => {
  expect(readFileSync(path, 'utf8').split(/\r?\n/)).toEqual(text.split('\n'));
});

test('the seed holds the sample and a sound restricted location', () => {
  const [, open, , restricted] = readFileSync('supabase/seed.sql', 'utf8').split('$venue$');
  expect(JSON.parse(open)).toEqual(campus);
  expect(campus.location.restricted).toBe(false);
  expect(JSON.parse(restricted).location.restricted).toBe(true);
  expect(problemsIn(JSON.parse(restricted))).toEqual([]);
});

describe('the sample', () => {
  test('has one warning, for the floor that only stairs reach', () => {
    expect(problemsIn(campus)).toEqual(['floor "main-3": has no step-free way in']);
  });

  test('has a route to every space, and a step-free one to all but that floor', () => {
    const unreached = (stepFree) =>
      campus.spaces.filter(({ id }) => !findPath(campus, 'main-entrance', id, stepFree));
    expect(unreached(false)).toEqual([]);
    expect(unreached(true)).toEqual(campus.spaces.filter(({ floorId }) => floorId === 'main-3'));
  });

  test('has two buildings, one of four floors, linked by a ramp and a bridge', () => {
    expect(campus.buildings.map(({ id }) => floorsByBuilding(campus).get(id).length)).toEqual([
      4, 3,
    ]);
    expect(kindsOnRoute('cafe', 'deli', true)).toEqual(new Set(['walk', 'ramp', 'door']));
    expect(kindsOnRoute('staff-lounge', 'robotics-lab')).toEqual(new Set(['walk', 'door']));
  });

  test('has 150 door codes', () => {
    expect(campus.spaces.filter(({ code }) => code).length).toBeGreaterThanOrEqual(150);
  });

  test('has a corridor that bends in each building', () => {
    for (const { corridors } of blueprint.buildings) {
      expect(corridors.some(({ path }) => path.length > 2)).toBe(true);
    }
  });

  test('has an atrium that is open through the floors above', () => {
    const outlineOf = (floorId) => campus.mapLayers[floorId].features[0].geometry.coordinates;
    expect(campus.spaces.find(({ name }) => name === 'Atrium').floorId).toBe('main-0');
    expect(['main-0', 'main-1', 'main-2'].map((id) => outlineOf(id).length - 1)).toEqual([0, 1, 1]);
  });

  test('has all seven categories, and restrooms on every floor', () => {
    expect(valuesOf(activeCategories(campus), 'key').add('custom')).toEqual(new Set(CATEGORY_KEYS));
    const restrooms = campus.spaces.filter(({ name }) => name === 'Restrooms');
    expect(valuesOf(restrooms, 'floorId')).toEqual(valuesOf(campus.floors, 'id'));
  });

  test('has every kind of edge and shape', () => {
    const shapes = Object.values(campus.mapLayers).flatMap(({ features }) => features);
    expect(new Set(shapes.map(({ properties }) => properties.kind))).toEqual(new Set(SHAPE_KINDS));
    expect(valuesOf(campus.graphEdges, 'kind')).toEqual(new Set(EDGE_KINDS));
  });

  test('has an escalator that only goes up', () => {
    expect(kindsOnRoute('cafe', 'student-lounge')).toContain('escalator');
    expect(kindsOnRoute('student-lounge', 'cafe')).not.toContain('escalator');
  });

  test('has a profile with every section', () => {
    const { profile } = campus.spaces.find(({ id }) => id === 'reception');
    expect(Object.values(profile).filter((section) => section?.length)).toHaveLength(8);
  });

  test('has news of every type, already published, and events announced beforehand', () => {
    expect(valuesOf(campus.newsItems, 'type')).toEqual(new Set(NEWS_TYPES));
    const misdated = campus.newsItems.filter(
      ({ publishedAt, eventStart }) =>
        publishedAt > '2027-01-05' || (eventStart !== null && eventStart < publishedAt),
    );
    expect(misdated).toEqual([]);
  });
});

describe('a generated campus', () => {
  test.each([1, 2])('of usual size is sound, with about 5,000 nodes (seed %i)', (seed) => {
    const venue = generateCampus({ spaces: 2000, seed });
    expect(problemsIn(venue)).toEqual([]);
    expect(venue.spaces).toHaveLength(2000);
    expect(Math.abs(venue.graphNodes.length - 5000)).toBeLessThan(250);
  });

  test('depends only on its size and seed', () => {
    const [first, again, other] = [1, 1, 2].map((seed) => generateCampus({ spaces: 60, seed }));
    expect(again).toEqual(first);
    expect(other).not.toEqual(first);
  });
});
