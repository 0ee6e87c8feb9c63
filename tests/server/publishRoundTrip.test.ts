import * as fc from 'fast-check';

import { readVenue } from '@/features/venue-file/readVenue';

import { generateCampus } from '../../scripts/sample/generateCampus';
import { splitForUpload } from '../../scripts/venue/uploadParts';
import { makeVenue, rectangle } from '../support/makeVenue';
import { publishVenue, uniqueId } from '../support/operator';
import { launch } from '../support/phone';
import { smallVenue } from '../support/smallVenue';

let app;
beforeAll(async () => {
  app = await launch();
});

async function expectAppLoadsSame(data) {
  const file = readVenue(data).value.venue;
  await publishVenue(file);
  expect(await app.contact(file.location.id)).toBeNull();
  const { map, news } = await app.shown(file.location.id);
  expect({ formatVersion: 1, ...map, newsItems: news }).toEqual(file);
}

test('the app loads a campus that was sent in parts exactly as its file reads', async () => {
  const campus = generateCampus({ spaces: 4500, seed: 1 });
  const listsInParts = new Set(splitForUpload(campus).parts.map(({ list }) => list));
  expect([...listsInParts]).toEqual(['mapLayers', 'spaces', 'graphNodes', 'graphEdges']);
  await expectAppLoadsSame({ ...campus, location: { ...campus.location, id: smallVenue().id } });
});

test('any text and any number survive a publish and a load', async () => {
  const text = fc.oneof(
    fc.constantFrom(
      '__proto__',
      'null',
      'NULL',
      '{a,b}',
      '[1]',
      '"',
      '\\',
      "'); --",
      '%s $1',
      '007',
    ),
    fc.string({ unit: 'grapheme', minLength: 1 }).filter((value) => value.trim()),
  );
  const number = (max) => fc.double({ min: 0, max, noNaN: true });
  const fraction = number(0.001);

  await fc.assert(
    fc.asyncProperty(
      text,
      text,
      fc.array(text),
      number(1000),
      fraction,
      (key, name, aliases, size, offset) => {
        const { id } = smallVenue({ id: uniqueId(`"a",b/c?d=(e) \\ %20 東京`) });
        const point = { lat: 48.85 + offset, lon: 2.35 + offset };
        const features = [rectangle('room', size, 0, 4, 4, key)];
        return expectAppLoadsSame(
          makeVenue({
            location: { id, name, city: name, attribution: name },
            categories: [{ id: key, key: 'custom', label: name, icon: name, sortOrder: -1 }],
            floors: [{ id: key, buildingId: key, level: size, label: name }],
            mapLayers: { [key]: { type: 'FeatureCollection', features } },
            spaces: [
              {
                id: key,
                categoryId: key,
                name,
                code: name,
                aliases,
                point,
                profile: { facilities: aliases },
              },
            ],
            graphNodes: [{ id: key, spaceId: key, point }, { id: 'other node' }],
            graphEdges: [{ id: key, from: key, to: 'other node', lengthM: size }],
            newsItems: [{ id: key, categoryId: key, spaceId: key, title: name, body: name }],
          }),
        );
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
