import { at, makeVenue, rectangle } from './makeVenue';

const LEVELS = [0, 1, 2];
const PLACES = [
  { id: 'gate', name: 'Gate', level: 0, x: 0, y: 0, isEntrance: true },
  { id: 'cafe', name: 'Café', level: 0, x: 20, y: 15, isLandmark: true },
  { id: 'office', name: 'Office', level: 1, x: 20, y: 15, code: 'K-114' },
  { id: 'studio', name: 'Studio', level: 2, x: 20, y: 15, code: 'K-214' },
];

/**
 * Three floors, each with a corridor that runs east from a hall at 20 m to stairs at 30 m and a
 * lift at 60 m. The Vault has no way in. `change` edits the parts before the venue is made.
 */
export function tower(change = (parts) => parts) {
  const node = (name, level, x) => ({ id: `${name}${level}`, floorId: `f${level}`, point: at(x) });
  const placed = ({ level, x, y }) => ({ floorId: `f${level}`, point: at(x, y) });
  const plan = (level) => [
    rectangle('outline', -2, -4, 66, 24),
    rectangle('corridor', -2, -2, 66, 4),
    rectangle('room', 15, 10, 10, 10, PLACES[level + 1].id),
  ];
  return makeVenue(
    change({
      floors: LEVELS.map((level) => ({ level })),
      mapLayers: Object.fromEntries(
        LEVELS.map((level) => [`f${level}`, { type: 'FeatureCollection', features: plan(level) }]),
      ),
      spaces: [
        ...PLACES.map(({ level, x, y, ...space }) => ({ ...space, ...placed({ level, x, y }) })),
        { id: 'vault', name: 'Vault', point: at(50, 15) },
      ],
      graphNodes: [
        ...PLACES.map((place) => ({ id: place.id, spaceId: place.id, ...placed(place) })),
        ...LEVELS.flatMap((level) => [
          node('hall', level, 20),
          node('stairs', level, 30),
          node('lift', level, 60),
        ]),
      ],
      graphEdges: [
        ...PLACES.map(({ id, level }) => ({ from: id, to: `hall${level}` })),
        ...LEVELS.flatMap((level) => [
          { from: `hall${level}`, to: `stairs${level}` },
          { from: `stairs${level}`, to: `lift${level}` },
        ]),
        ...['01', '12'].map(([a, b]) => ({
          from: `stairs${a}`,
          to: `stairs${b}`,
          kind: 'stairs',
          lengthM: 8,
        })),
        ...['01', '12', '02'].map(([a, b]) => ({
          from: `lift${a}`,
          to: `lift${b}`,
          kind: 'lift',
          lengthM: 4,
        })),
      ],
    }),
  );
}

export const closing =
  (...kinds) =>
  (parts) => ({
    ...parts,
    graphEdges: parts.graphEdges.map((edge) => ({ ...edge, closed: kinds.includes(edge.kind) })),
  });

export const removing = (spaceId) => (parts) => ({
  ...parts,
  mapLayers: {},
  spaces: parts.spaces.filter(({ id }) => id !== spaceId),
  graphNodes: parts.graphNodes.filter(({ id }) => id !== spaceId),
  graphEdges: parts.graphEdges.filter(({ from }) => from !== spaceId),
});

export function groundFloorOnly(parts) {
  const onGround = ({ floorId = 'f0' }) => floorId === 'f0';
  const graphNodes = parts.graphNodes.filter(onGround);
  const kept = (id) => graphNodes.some((node) => node.id === id);
  return {
    floors: [{ level: 0 }],
    mapLayers: { f0: parts.mapLayers.f0 },
    spaces: parts.spaces.filter(onGround),
    graphNodes,
    graphEdges: parts.graphEdges.filter(({ from, to }) => kept(from) && kept(to)),
  };
}

export const space = (spaceId) => ({ kind: 'space', spaceId });
