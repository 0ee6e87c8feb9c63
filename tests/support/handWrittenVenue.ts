import { at, rectangle } from './makeVenue';

const plan = (...features) => ({ type: 'FeatureCollection', features });

/** A valid venue file with no warnings, which leaves out what it may. `edit` changes it. */
export function handWrittenVenue(edit = () => {}) {
  const file = {
    formatVersion: 1,
    location: {
      id: 'hall',
      name: 'Town Hall',
      type: 'public_building',
      city: 'Paris',
      restricted: false,
      defaultBuildingId: 'main',
      timezone: 'Europe/Paris',
    },
    categories: [{ id: 'food', key: 'food', label: 'Food', icon: 'coffee', sortOrder: 0 }],
    buildings: [{ id: 'main', name: 'Main' }],
    floors: [
      { id: 'f0', buildingId: 'main', level: 0, label: 'Ground', mapLayerRef: 'ground' },
      { id: 'f1', buildingId: 'main', level: 1, label: '2F', mapLayerRef: 'upper' },
    ],
    mapLayers: {
      ground: plan(rectangle('corridor', -2, 0, 4, 20)),
      upper: plan(rectangle('room', -5, 5, 10, 10, 'cafe')),
    },
    spaces: [
      { id: 'door', floorId: 'f0', name: 'Entrance', point: at(), isEntrance: true },
      {
        id: 'cafe',
        floorId: 'f1',
        name: 'Café',
        code: '101',
        categoryId: 'food',
        point: at(0, 10),
        profile: { hours: [{ day: 1, open: '08:30', close: '17:00' }], description: 'Coffee.' },
      },
    ],
    graphNodes: [
      { id: 'n1', floorId: 'f0', point: at(), spaceId: 'door' },
      { id: 'n2', floorId: 'f0', point: at(0, 20) },
      { id: 'n3', floorId: 'f1', point: at(0, 20) },
      { id: 'n4', floorId: 'f1', point: at(0, 10), spaceId: 'cafe' },
    ],
    // prettier-ignore
    graphEdges: [
      { id: 'e1', from: 'n1', to: 'n2', lengthM: 20.5, kind: 'walk', accessible: true },
      { id: 'e2', from: 'n2', to: 'n3', lengthM: 0, kind: 'lift', accessible: true, crossFloor: true },
      { id: 'e3', from: 'n3', to: 'n4', lengthM: 10, kind: 'walk', accessible: true },
    ],
    newsItems: [
      {
        id: 'menu',
        categoryId: 'food',
        type: 'news',
        title: 'A new menu',
        body: 'Soup is back.',
        publishedAt: '2027-01-04T09:00:00Z',
      },
    ],
  };
  edit(file);
  return file;
}

/** The file with values replaced at paths such as `spaces.1.name`. */
export const venueWith = (changes) =>
  handWrittenVenue((file) => {
    for (const [path, value] of Object.entries(changes)) {
      const keys = path.split('.');
      const last = keys.pop();
      const holder = keys.reduce((outer, key) => outer[key], file);
      if (value === undefined) delete holder[last];
      else holder[last] = value;
    }
  });
