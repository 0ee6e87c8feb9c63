import { at, makeVenue, rectangle } from './makeVenue';
import { publishVenue, removeVenue, uniqueId } from './operator';

/** A corridor of `nodes` points from "Main Door" to the room called `room`, with one news item. */
export function corridorVenue(id, { nodes = 3, room = 'Old Library', restricted = false } = {}) {
  const spaceAt = { 0: 'door', [nodes - 1]: 'room' };
  return makeVenue({
    location: { id, name: `Hall ${id}`, restricted },
    floors: [{ level: 0 }],
    mapLayers: {
      f0: {
        type: 'FeatureCollection',
        features: [
          rectangle('outline', -5, -10, 50, 20),
          rectangle('room', 35, -5, 10, 10, 'room'),
        ],
      },
    },
    spaces: [
      { id: 'door', name: 'Main Door', isEntrance: true },
      { id: 'room', name: room, point: at(40) },
    ],
    graphNodes: Array.from({ length: nodes }, (_, n) => ({
      point: at((40 * n) / (nodes - 1)),
      spaceId: spaceAt[n] ?? null,
    })),
    graphEdges: Array.from({ length: nodes - 1 }, (_, n) => ({ from: `n${n}`, to: `n${n + 1}` })),
    newsItems: [{ id: 'notice', title: `${room} reopens` }],
  });
}

const published = [];

export async function publishCorridor(options, id = uniqueId('corridor')) {
  await publishVenue(corridorVenue(id, options));
  published.push(id);
  return id;
}

export async function removeCorridors() {
  for (const id of published.splice(0)) await removeVenue(id);
}
