import fc from 'fast-check';

import { EDGE_KINDS } from '@/types/venue';

import { at, makeVenue } from '../../../tests/support/makeVenue';
import { endpoint, plan } from '../../../tests/support/sketch';
import { reachFrom } from './reach';

const SPACES = ['A', 'B', 'C', 'D'];
const RUNS = { seed: 4, numRuns: 250 };

const sometimes = fc.nat(5).map((roll) => roll === 5);
const node = fc.record({
  floorId: fc.constantFrom('f0', 'f0', 'f0', 'f1', 'f2', 'annex'),
  point: fc.tuple(fc.nat(40), fc.nat(40)).map(([x, y]) => at(x, y)),
  spaceId: fc.constantFrom(...SPACES, ...Array(8).fill(null)),
});
const edge = (nodeCount) => {
  const end = fc.noBias(fc.nat(nodeCount - 1)).map((index) => `n${index}`);
  return fc.record({
    from: end,
    to: end,
    kind: fc.constantFrom('walk', 'walk', 'walk', ...EDGE_KINDS),
    lengthM: fc.oneof(
      fc.constantFrom(0, 5),
      fc.nat(4000).map((cm) => cm / 100),
    ),
    accessible: sometimes.map((rare) => !rare),
    oneWay: sometimes,
    closed: sometimes,
  });
};
const exactly = (item, length) => fc.array(item, { minLength: length, maxLength: length });

// From graphs that fold away whole to ones so dense that most nodes stay junctions.
const graphs = fc
  .noBias(fc.tuple(fc.integer({ min: 2, max: 40 }), fc.constantFrom(1, 1.5, 2, 4)))
  .chain(([count, density]) =>
    fc.record({
      graphNodes: exactly(node, count),
      graphEdges: exactly(edge(count), Math.ceil(count * density)),
    }),
  );

const venueOf = (graph) =>
  makeVenue({
    ...graph,
    floors: [{ level: 0 }, { level: 1 }, { level: 2 }, { level: 0, id: 'annex', buildingId: 'x' }],
    spaces: SPACES.map((id) => ({ id, name: `Space ${id}` })),
  });

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const penalty = ({ kind }) => ({ lift: 15, stairs: 10 })[kind] ?? 0;
const isBarrier = ({ kind, accessible }) => !accessible || ['stairs', 'escalator'].includes(kind);
const doorsOf = (map, id) => map.graphNodes.filter((n) => n.spaceId === id).map((n) => n.id);
const edgesOf = (map, route) => route.edgeIds.map((id) => map.graphEdges.find((e) => e.id === id));
const costOf = (map, route) => route.totalM + sum(edgesOf(map, route).map(penalty));

/** Bellman and Ford's method on the graph as it is given. */
function naiveCost(map, starts, ends, stepFree) {
  const cost = Object.fromEntries(
    map.graphNodes.map(({ id }) => [id, starts.includes(id) ? 0 : Infinity]),
  );
  const usable = map.graphEdges.filter((way) => !way.closed && !(stepFree && isBarrier(way)));
  for (let round = 0; round < map.graphNodes.length; round++) {
    for (const way of usable) {
      const price = way.lengthM + penalty(way);
      cost[way.to] = Math.min(cost[way.to], cost[way.from] + price);
      if (!way.oneWay) cost[way.from] = Math.min(cost[way.from], cost[way.to] + price);
    }
  }
  return Math.min(...ends.map((id) => cost[id]));
}

function naive(map, starts, ends, accessible) {
  const stepFree = accessible ? naiveCost(map, starts, ends, true) : Infinity;
  if (stepFree < Infinity) return { cost: stepFree, outcome: 'step-free' };
  const cost = naiveCost(map, starts, ends, false);
  return { cost, outcome: cost === Infinity ? 'none' : accessible ? 'fallback' : 'usual' };
}

function outcomeOf(route) {
  if (!route?.accessible) return route ? 'usual' : 'none';
  return route.fullyAccessible ? 'step-free' : 'fallback';
}

function forEveryTrip(check) {
  const seen = new Set();
  fc.assert(
    fc.property(graphs, fc.boolean(), (graph, accessible) => {
      const map = venueOf(graph);
      for (const to of SPACES.slice(1)) {
        const route = plan(map, { to, accessible });
        seen.add(outcomeOf(route));
        check({ map, to, accessible, route });
      }
    }),
    RUNS,
  );
  expect(seen).toEqual(new Set(['usual', 'step-free', 'fallback', 'none']));
}

test('a route costs what a naive router finds', () => {
  forEveryTrip(({ map, to, accessible, route }) => {
    const { cost, outcome } = naive(map, doorsOf(map, 'A'), doorsOf(map, to), accessible);
    expect(outcomeOf(route)).toBe(outcome);
    if (route) expect(costOf(map, route)).toBeCloseTo(cost, 4);
  });
});

test('a route is an unbroken walk from door to door, over open edges the right way', () => {
  forEveryTrip(({ map, to, route }) => {
    if (!route) return;
    let here = route.startNodeId;
    for (const way of edgesOf(map, route)) {
      expect(way.closed).toBe(false);
      expect(way.oneWay ? [way.from] : [way.from, way.to]).toContain(here);
      here = here === way.from ? way.to : way.from;
    }
    expect(here).toBe(route.endNodeId);
    expect(doorsOf(map, 'A')).toContain(route.startNodeId);
    expect(doorsOf(map, to)).toContain(here);
  });
});

test('the steps account for the whole route and can all be read', () => {
  forEveryTrip(({ map, to, route }) => {
    if (!route) return;
    const { steps, totalM } = route;
    const edges = edgesOf(map, route);
    expect(sum(edges.map((way) => way.lengthM))).toBeCloseTo(totalM, 6);
    expect(sum(steps.map((step) => step.distanceM))).toBeCloseTo(totalM, 6);
    expect(steps.filter((step) => step.floorChange).map((step) => step.kind)).toEqual(
      edges.filter((way) => way.crossFloor).map((way) => way.kind),
    );
    expect(route.fullyAccessible).toBe(!edges.some(isBarrier));
    expect(steps.some((step) => step.barrier)).toBe(edges.some(isBarrier));
    expect(steps.at(-1).text).toContain(`Space ${to}`);
    steps.forEach(({ text, cues, path, floorId, floorChange }, index) => {
      const words = [text, ...cues.map((cue) => cue.text)].join('\n');
      expect(words).not.toMatch(/\b0 m|NaN|undefined|[{}]|directions\.|finder\./);
      expect(cues.every(({ point }) => Number.isFinite(point.lat + point.lon))).toBe(true);
      if (index > 0) expect(path[0]).toEqual(steps[index - 1].path.at(-1));
      if (floorChange) expect(text).toContain(map.floors.find(({ id }) => id === floorId).label);
    });
  });
});

test('one search from a start gives every space the cost of its own route', () => {
  forEveryTrip(({ map, to, accessible, route }) => {
    expect(reachFrom(map, endpoint('A'), accessible)(to)).toEqual(
      route && {
        cost: expect.closeTo(costOf(map, route), 2),
        metres: expect.closeTo(route.totalM, 4),
        stepFree: route.fullyAccessible,
      },
    );
  });
});

test('a position beside an edge is routed as if that edge had a node there', () => {
  const metresAlong = fc.integer({ min: 1, max: 99 });
  const flags = fc.record({ oneWay: fc.boolean(), accessible: fc.boolean() });
  fc.assert(
    fc.property(graphs, metresAlong, flags, (graph, x, { oneWay, accessible }) => {
      const stop = (id, east) => ({ id, floorId: 'f0', point: at(east, 500) });
      const way = (from, to, lengthM) => ({ from, to, lengthM, oneWay });
      const door = (from, to) => ({ from, to, kind: 'door', lengthM: 1 });
      const withPassage = (stops, ways) =>
        venueOf({
          graphNodes: [...graph.graphNodes, stop('west', 0), stop('east', 100), ...stops],
          graphEdges: [...graph.graphEdges, door('n0', 'west'), door('east', 'n1'), ...ways],
        });
      const map = withPassage([], [way('west', 'east', 100)]);
      const split = withPassage(
        [stop('here', x)],
        [way('west', 'here', x), way('here', 'east', 100 - x)],
      );
      const position = { kind: 'position', floorId: 'f0', point: at(x, 502) };

      for (const [trip, starts, ends] of [
        [{ from: position }, ['here'], doorsOf(map, 'B')],
        [{ to: position }, doorsOf(map, 'A'), ['here']],
      ]) {
        const route = plan(map, { ...trip, accessible });
        const { cost, outcome } = naive(split, starts, ends, accessible);
        expect(outcomeOf(route)).toBe(outcome);
        if (!route) continue;
        expect(costOf(map, route)).toBeCloseTo(cost + 2, 2);
        expect(sum(route.steps.map((step) => step.distanceM))).toBeCloseTo(route.totalM, 6);
      }
    }),
    RUNS,
  );
});
