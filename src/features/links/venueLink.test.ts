import fc from 'fast-check';

import { linkPath, readLink } from './venueLink';

const reopen = (link) =>
  readLink(Object.fromEntries(new URL(linkPath(link), 'https://example.org/').searchParams));
const id = fc.string({ unit: 'grapheme', minLength: 1 });
const space = id.map((spaceId) => ({ kind: 'space', spaceId }));

test('any id survives a link', () => {
  const link = fc.oneof(
    fc.record({ locationId: id, kind: fc.constant('location') }),
    fc.record({ locationId: id, kind: fc.constantFrom('space', 'here'), spaceId: id }),
    fc.record({
      locationId: id,
      kind: fc.constant('route'),
      from: fc.option(space),
      to: space,
      accessible: fc.boolean(),
    }),
  );
  fc.assert(
    fc.property(link, (given) => {
      expect(reopen(given)).toEqual(given);
    }),
    { seed: 1 },
  );
});

const point = { lat: 48.85, lon: -2.35 };
const route = { locationId: 'v', kind: 'route', to: { kind: 'space', spaceId: 's' } };

test('a route that starts at the dot shares only its destination', () => {
  const from = { kind: 'position', floorId: 'f', point };
  expect(linkPath({ ...route, from, accessible: false })).toBe('go?location=v&to=s');
});

test('a spot picked on the map is shared', () => {
  const link = { ...route, from: { kind: 'spot', floorId: 'f', point }, accessible: true };
  expect(reopen(link)).toEqual(link);
});

test('an impossible spot is dropped, and a link needs a location', () => {
  expect(readLink({ location: 'v', to: 's', fromFloor: 'f', fromAt: '91,0' }).from).toBeNull();
  expect(readLink({ space: 's' })).toBeNull();
});
