import type { GraphEdge, GraphNode, PlanFeature, Point, Ring, Space, VenueMap } from '@/types/venue';

import { stepReader, stepWriter, toColumns, type Columns } from './columns';

/** Coordinates keep eight decimals, which is about a millimetre. */
const UNITS_PER_DEGREE = 1e8;

/**
 * A location in a form that compresses well: long lists are columns, coordinates are small steps,
 * and an edge names its nodes by position, since ids may be long and random.
 */
export interface PackedMap extends Omit<VenueMap, 'spaces' | 'graphNodes' | 'graphEdges'> {
  spaces: Columns<Omit<Space, 'point'> & Point>;
  graphNodes: Columns<Omit<GraphNode, 'point'> & Point>;
  graphEdges: Columns<Omit<GraphEdge, 'from' | 'to'> & { from: number; to: number }>;
}

function packPoints(rows: { point: Point }[]): Columns<Point> {
  return {
    lat: rows.map(({ point }) => point.lat).map(stepWriter(UNITS_PER_DEGREE)),
    lon: rows.map(({ point }) => point.lon).map(stepWriter(UNITS_PER_DEGREE)),
  };
}

function unpackPoints(steps: Columns<Point>): Point[] {
  const lons = steps.lon.map(stepReader(UNITS_PER_DEGREE));
  return steps.lat.map(stepReader(UNITS_PER_DEGREE)).map((lat, row) => ({ lat, lon: lons[row]! }));
}

/** The same plans with every coordinate passed, in order, through a step writer or reader. */
function recodeLayers(
  layers: VenueMap['mapLayers'],
  coder: typeof stepWriter,
): VenueMap['mapLayers'] {
  const [lon, lat] = [coder(UNITS_PER_DEGREE), coder(UNITS_PER_DEGREE)];
  const polygon = (rings: Ring[]): Ring[] =>
    rings.map((ring) => ring.map((corner) => [lon(corner[0]), lat(corner[1])]));
  const feature = ({ type, properties, geometry }: PlanFeature): PlanFeature => ({
    type,
    properties,
    geometry:
      geometry.type === 'Polygon'
        ? { type: geometry.type, coordinates: polygon(geometry.coordinates) }
        : { type: geometry.type, coordinates: geometry.coordinates.map(polygon) },
  });
  return Object.fromEntries(
    // Sorted, because the steps must be read back in the order that they were written.
    Object.keys(layers)
      .sort()
      .map((ref) => [ref, { ...layers[ref]!, features: layers[ref]!.features.map(feature) }]),
  );
}

export function packMap(map: VenueMap): PackedMap {
  const { location, categories, buildings, floors, spaces, graphNodes, graphEdges } = map;
  const nodeRows = new Map(graphNodes.map((node, row) => [node.id, row]));
  const packEnd = (end: 'from' | 'to'): number[] =>
    graphEdges.map((edge) => nodeRows.get(edge[end])!).map(stepWriter(1));
  return {
    location,
    categories,
    buildings,
    floors,
    mapLayers: recodeLayers(map.mapLayers, stepWriter),
    spaces: {
      ...toColumns(spaces, ['id', 'floorId', 'name', 'code', 'aliases', 'categoryId', 'profile']),
      ...toColumns(spaces, ['landmark', 'isLandmark', 'accessible', 'isEntrance']),
      ...packPoints(spaces),
    },
    graphNodes: {
      ...toColumns(graphNodes, ['id', 'floorId', 'spaceId']),
      ...packPoints(graphNodes),
    },
    graphEdges: {
      ...toColumns(graphEdges, ['id', 'lengthM', 'kind']),
      ...toColumns(graphEdges, ['accessible', 'crossFloor', 'oneWay', 'closed']),
      from: packEnd('from'),
      to: packEnd('to'),
    },
  };
}

/** Rows are object literals so that they share one shape, which keeps reading them fast. */
export function unpackMap(packed: PackedMap): VenueMap {
  const { spaces, graphNodes: nodes, graphEdges: edges } = packed;
  const [spacePoints, nodePoints] = [unpackPoints(spaces), unpackPoints(nodes)];
  const [fromRow, toRow] = [stepReader(1), stepReader(1)];
  return {
    ...packed,
    mapLayers: recodeLayers(packed.mapLayers, stepReader),
    spaces: spaces.id.map((id, row) => ({
      id,
      floorId: spaces.floorId[row]!,
      name: spaces.name[row]!,
      categoryId: spaces.categoryId[row]!,
      landmark: spaces.landmark[row]!,
      point: spacePoints[row]!,
      isLandmark: spaces.isLandmark[row]!,
      profile: spaces.profile[row]!,
      code: spaces.code[row]!,
      aliases: spaces.aliases[row]!,
      accessible: spaces.accessible[row]!,
      isEntrance: spaces.isEntrance[row]!,
    })),
    graphNodes: nodes.id.map((id, row) => ({
      id,
      floorId: nodes.floorId[row]!,
      point: nodePoints[row]!,
      spaceId: nodes.spaceId[row]!,
    })),
    graphEdges: edges.id.map((id, row) => ({
      id,
      from: nodes.id[fromRow(edges.from[row]!)]!,
      to: nodes.id[toRow(edges.to[row]!)]!,
      lengthM: edges.lengthM[row]!,
      kind: edges.kind[row]!,
      accessible: edges.accessible[row]!,
      crossFloor: edges.crossFloor[row]!,
      oneWay: edges.oneWay[row]!,
      closed: edges.closed[row]!,
    })),
  };
}
