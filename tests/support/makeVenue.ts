import { metresBetween, planeAround } from '@/features/geometry/plane';

const plane = planeAround({ lat: 48.85, lon: 2.35 });

/** The point x metres east and y metres north of the test origin. */
export const at = (x = 0, y = 0) => plane.unproject({ x, y });

export const rectangle = (kind, x, y, width, height, spaceId = null) => ({
  type: 'Feature',
  properties: { kind, spaceId },
  geometry: {
    type: 'Polygon',
    coordinates: [
      [at(x, y), at(x + width, y), at(x + width, y + height), at(x, y + height), at(x, y)].map(
        ({ lat, lon }) => [lon, lat],
      ),
    ],
  },
});

/**
 * A complete venue from only the fields that a test cares about. By default it has building `b`
 * with floors `f0` to `f2`; categories, buildings, edge lengths and `crossFloor` are derived.
 */
export function makeVenue(parts = {}) {
  const floors = (parts.floors ?? [{ level: 0 }, { level: 1 }, { level: 2 }]).map((floor) => ({
    id: `f${floor.level}`,
    buildingId: 'b',
    label: `Level ${floor.level}`,
    mapLayerRef: floor.id ?? `f${floor.level}`,
    ...floor,
  }));
  const floorId = floors[0].id;
  const spaces = (parts.spaces ?? []).map((space, index) => ({
    id: `s${index}`,
    floorId,
    name: `Space ${index}`,
    categoryId: null,
    landmark: null,
    point: at(index * 5, 0),
    isLandmark: false,
    profile: null,
    code: null,
    aliases: [],
    accessible: null,
    isEntrance: false,
    ...space,
  }));
  const graphNodes = (parts.graphNodes ?? []).map((node, index) => ({
    id: `n${index}`,
    floorId,
    point: at(),
    spaceId: null,
    ...node,
  }));
  const nodes = new Map(graphNodes.map((node) => [node.id, node]));
  const levelOf = (id) => floors.find((floor) => floor.id === nodes.get(id).floorId).level;
  const graphEdges = (parts.graphEdges ?? []).map((edge, index) => ({
    id: `e${index}`,
    kind: 'walk',
    lengthM: Number(metresBetween(nodes.get(edge.from).point, nodes.get(edge.to).point).toFixed(2)),
    accessible: !['stairs', 'escalator'].includes(edge.kind),
    crossFloor: levelOf(edge.from) !== levelOf(edge.to),
    oneWay: false,
    closed: false,
    ...edge,
  }));
  const newsItems = (parts.newsItems ?? []).map((item, index) => ({
    id: `news${index}`,
    categoryId: 'custom',
    type: 'news',
    title: `News ${index}`,
    body: `Body ${index}`,
    publishedAt: '2026-01-01T09:00:00.000Z',
    eventStart: null,
    spaceId: null,
    withdrawn: false,
    ...item,
  }));
  const unique = (values) => [...new Set(values.filter(Boolean))];

  return {
    formatVersion: 1,
    location: {
      id: 'test',
      name: 'Test Campus',
      type: 'campus',
      city: 'Paris',
      restricted: false,
      defaultBuildingId: floors[0].buildingId,
      timezone: 'Europe/Paris',
      attribution: null,
      ...parts.location,
    },
    categories:
      parts.categories ??
      unique([...spaces, ...newsItems].map((item) => item.categoryId)).map((key, sortOrder) => ({
        id: key,
        key,
        label: key[0].toUpperCase() + key.slice(1).replace('_', ' '),
        icon: key,
        sortOrder,
      })),
    buildings:
      parts.buildings ??
      unique(floors.map((floor) => floor.buildingId)).map((id) => ({
        id,
        name: `Building ${id.toUpperCase()}`,
      })),
    floors,
    mapLayers: parts.mapLayers ?? {},
    spaces,
    graphNodes,
    graphEdges,
    newsItems,
  };
}
