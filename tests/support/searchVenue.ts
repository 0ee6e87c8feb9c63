import { at, makeVenue, rectangle } from './makeVenue';

const floors = [
  { id: 'a0', buildingId: 'a', level: 0 },
  { id: 'a1', buildingId: 'a', level: 1 },
  { id: 'b1', buildingId: 'b', level: 1 },
];

const spaces = [
  { id: 'hall', name: 'Entrance Hall', isLandmark: true, isEntrance: true },
  { id: 'wc0', name: 'Restrooms', categoryId: 'restrooms', accessible: true },
  { id: 'mensa', name: 'Mensa Nord', categoryId: 'food' },
  { id: 'library', name: 'Library', floorId: 'a1', isLandmark: true },
  { id: 'wc1', name: 'Restrooms', floorId: 'a1', categoryId: 'restrooms' },
  { id: 'a12', name: 'Room 12', floorId: 'a1' },
  { id: 'b12', name: 'Room 12', floorId: 'b1', point: at(505, 0) },
  ...Array.from({ length: 40 }, (_, index) => ({
    name: `Studio ${301 + index}`,
    point: at(index, 8),
  })),
];

/** Two buildings far apart. From the hall, one restroom is 80 m away and one is up 10 m of stairs. */
export const searchVenue = (id) =>
  makeVenue({
    location: { id, name: id },
    floors,
    spaces,
    categories: [
      ['food', 'Food service', 2],
      ['security', 'Security', 3],
      ['restrooms', 'Restrooms', 1],
    ].map(([key, label, sortOrder]) => ({ id: key, key, icon: key, label, sortOrder })),
    mapLayers: Object.fromEntries(
      floors.map(({ id, buildingId }) => [
        id,
        {
          type: 'FeatureCollection',
          features: [rectangle('outline', buildingId === 'a' ? -5 : 500, -10, 50, 20)],
        },
      ]),
    ),
    graphNodes: [
      { id: 'hall', spaceId: 'hall' },
      { id: 'wc0', spaceId: 'wc0', point: at(5, 0) },
      { id: 'wc1', spaceId: 'wc1', floorId: 'a1', point: at(10, 0) },
    ],
    graphEdges: [
      { from: 'hall', to: 'wc0', lengthM: 80 },
      { from: 'hall', to: 'wc1', kind: 'stairs' },
    ],
  });
