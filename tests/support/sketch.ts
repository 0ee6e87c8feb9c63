import { planRoute } from '@/features/wayfinding/planRoute';
import { translator } from '@/i18n/translator';

import { at, makeVenue } from './makeVenue';

/**
 * A venue drawn as trails of stops, each `[x, y, floorId?, spaceId?]`. An object between two stops
 * holds fields of the edge that joins them. Stops at one place are one node, and each space id
 * that `parts.spaces` lacks becomes a space of that name at its first stop.
 */
export function sketch(trails, { spaces = [], shapes = {}, ...parts } = {}) {
  const nodes = new Map();
  const graphEdges = [];
  const allSpaces = new Map(spaces.map((space) => [space.id, { name: space.id, ...space }]));
  for (const trail of trails) {
    let from;
    let fields = {};
    for (const item of trail) {
      if (!Array.isArray(item)) {
        fields = item;
        continue;
      }
      const [x, y, floorId = 'f0', spaceId = null] = item;
      const id = `${x},${y},${floorId}`;
      const place = { floorId, point: at(x, y) };
      if (spaceId || !nodes.has(id)) nodes.set(id, { id, spaceId, ...place });
      if (spaceId) {
        allSpaces.set(spaceId, { id: spaceId, name: spaceId, ...place, ...allSpaces.get(spaceId) });
      }
      if (from) graphEdges.push({ from, to: id, ...fields });
      from = id;
      fields = {};
    }
  }
  return makeVenue({
    spaces: [...allSpaces.values()],
    graphNodes: [...nodes.values()],
    graphEdges,
    mapLayers: Object.fromEntries(
      Object.entries(shapes).map(([id, features]) => [id, { type: 'FeatureCollection', features }]),
    ),
    ...parts,
  });
}

/** "0,0 20,0 20,15": a trail on the ground floor from space A to space B. */
export const trail = (points) =>
  points.split(' ').map((point, index, { length }) => {
    const spaceId = index === 0 ? 'A' : index === length - 1 ? 'B' : null;
    return [...point.split(',').map(Number), 'f0', spaceId];
  });

export const spot = (x, y, floorId = 'f0') => ({ kind: 'spot', floorId, point: at(x, y) });

export const endpoint = (end) => (typeof end === 'string' ? { kind: 'space', spaceId: end } : end);

export const plan = (map, { from = 'A', to = 'B', accessible = false } = {}) =>
  planRoute(map, endpoint(from), endpoint(to), accessible, translator.t);

/** The text of each step, followed by that of its cues. */
export const directions = (map, trip) =>
  plan(map, trip).steps.flatMap(({ text, cues }) => [text, ...cues.map((cue) => `- ${cue.text}`)]);
