import * as fc from 'fast-check';

import { findPath } from '@/features/wayfinding/findPath';

import { venueWith } from '../../../tests/support/handWrittenVenue';
import { makeVenue } from '../../../tests/support/makeVenue';
import { describeProblem } from './problem';
import { readVenue } from './readVenue';
import { reviewVenue } from './reviewVenue';

const NO_STEP_FREE = 'floor "f1": has no step-free way in';
const CAFE = '; spaces there: "cafe"';
const ANNEX = { 'buildings.1': { id: 'annex', name: 'Annex' } };
const links = (url) => ({ 'spaces.1.profile.links': [{ label: 'Menu', url }] });

// prettier-ignore
test.each([
  ['a sound location', {}, []],
  ['a missing map layer', { 'mapLayers.upper': undefined }, ['floor "f1": map layer "upper" is missing, so it has no plan']],
  ['an empty map layer', { 'mapLayers.upper.features': [] }, []],
  ['a space off the graph', { 'graphNodes.3.spaceId': null }, ['space "cafe": is off the graph: it has no node, so no route leads to it']],
  ['a space on another floor than its door', { 'spaces.1.floorId': 'f0' }, ['space "cafe": has no node on its floor "f0", so routes to it end on another']],
  ['a cut-off part', { 'graphEdges.2.to': 'n3' }, [`node "n4": is cut off from the rest of the graph${CAFE}`]],
  ['a part behind a closed edge', { 'graphEdges.1.closed': true }, [`node "n3": is cut off from the rest of the graph (2 nodes in all)${CAFE}`, NO_STEP_FREE]],
  ['a one-way trap', { 'graphEdges.2.oneWay': true }, [`node "n4": is cut off by one-way edges, with no way out${CAFE}`]],
  ['a way out only', { 'graphEdges.2.oneWay': true, 'graphEdges.2.from': 'n4', 'graphEdges.2.to': 'n3' }, [`node "n4": is cut off by one-way edges, with no way in${CAFE}`]],
  ['stairs, though marked accessible', { 'graphEdges.1.kind': 'stairs' }, [NO_STEP_FREE]],
  ['an escalator', { 'graphEdges.1.kind': 'escalator' }, [NO_STEP_FREE]],
  ['a barrier on the way to the lift', { 'graphEdges.0.accessible': false }, [NO_STEP_FREE]],
  ['stairs, with no entrance marked', { 'graphEdges.1.kind': 'stairs', 'spaces.0.isEntrance': false }, [NO_STEP_FREE]],
  ['steps at the only entrance', { 'spaces.0.accessible': false }, ['floor "f0": has no step-free way in', NO_STEP_FREE]],
  ['a repeated door code', { 'spaces.0.code': '101' }, ['space "cafe": door code "101" is repeated: space "door" has it too']],
  ['one door code in two buildings', { ...ANNEX, 'floors.1.buildingId': 'annex', 'spaces.0.code': '101' }, []],
  ['a building with no floors', ANNEX, ['building "annex": has no floors']],
  ['crossFloor on one level', { 'graphEdges.0.crossFloor': true }, ['edge "e1": is crossFloor but stays on "Ground"']],
  ['a link that will not open', links('ftp://example.org'), ['space "cafe": link "ftp://example.org" will not open: it must start with https:// or http://']],
  ['a link that the app completes', links('www.example.org'), []],
])('the warnings for %s', (_, changes, warnings) => {
  const { venue } = readVenue(venueWith(changes)).value;
  expect(reviewVenue(venue).map(describeProblem)).toEqual(warnings);
});

test('a floor is warned of exactly when the router finds no step-free way to it', () => {
  const levels = [0, 1, 2, 3, 4];
  const anyNode = fc.constantFrom(...levels.map((level) => `n${level}`));
  const rarely = fc.constantFrom(false, false, false, true);
  const anyEdge = fc.record({
    from: anyNode,
    to: anyNode,
    kind: fc.constantFrom('lift', 'ramp', 'door', 'stairs', 'escalator'),
    accessible: rarely.map((barred) => !barred),
    oneWay: rarely,
    closed: rarely,
  });
  fc.assert(
    fc.property(fc.array(anyEdge, { maxLength: 16, size: 'max' }), (graphEdges) => {
      const map = makeVenue({
        floors: levels.map((level) => ({ level })),
        spaces: levels.map((level) => ({ floorId: `f${level}`, isEntrance: level === 0 })),
        graphNodes: levels.map((level) => ({ floorId: `f${level}`, spaceId: `s${level}` })),
        graphEdges,
      });
      const unreached = levels.slice(1).filter((level) => !findPath(map, 's0', `s${level}`, true));
      const warned = reviewVenue(map).filter(({ message }) => message.includes('step-free'));
      expect(warned.map(({ item }) => item)).toEqual(unreached.map((level) => `floor "f${level}"`));
    }),
    { seed: 1, numRuns: 300 },
  );
});
