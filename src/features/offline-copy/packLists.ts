/**
 * A location's long lists in a form that compresses well: columns, with coordinates as small steps.
 * Rows are unpacked as object literals so that they share one shape, which keeps reading them fast.
 */
import type { GraphEdge, GraphNode, MapLayer, Point, Ring, Space } from '@/types/venue';

import { stepReader, stepWriter, toColumns, type Columns } from './columns';

/** Coordinates keep eight decimals, which is about a millimetre. */
const UNITS_PER_DEGREE = 1e8;

type PackedSpaces = Columns<Omit<Space, 'point'> & Point>;
type PackedNodes = Columns<Omit<GraphNode, 'point'> & Point>;
/** An edge names its nodes by position, since ids may be long and random. */
type PackedEdges = Columns<Omit<GraphEdge, 'from' | 'to'> & { from: number; to: number }>;

/** The point as it will come back from a copy. */
export const keptPoint = ({ lat, lon }: Point): Point => ({
  lat: Math.round(lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  lon: Math.round(lon * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
});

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

/** The same plan with every coordinate passed, in order, through a step writer or reader. */
function recodeLayer(layer: MapLayer, coder: typeof stepWriter): MapLayer {
  const [lon, lat] = [coder(UNITS_PER_DEGREE), coder(UNITS_PER_DEGREE)];
  const polygon = (rings: Ring[]): Ring[] =>
    rings.map((ring) => ring.map((corner) => [lon(corner[0]), lat(corner[1])]));
  return {
    type: layer.type,
    features: layer.features.map(({ type, properties, geometry }) => ({
      type,
      properties,
      geometry:
        geometry.type === 'Polygon'
          ? { type: geometry.type, coordinates: polygon(geometry.coordinates) }
          : { type: geometry.type, coordinates: geometry.coordinates.map(polygon) },
    })),
  };
}

export const packLayer = (layer: MapLayer): MapLayer => recodeLayer(layer, stepWriter);
export const unpackLayer = (layer: MapLayer): MapLayer => recodeLayer(layer, stepReader);

export function packSpaces(spaces: Space[]): PackedSpaces {
  return {
    ...toColumns(spaces, ['id', 'floorId', 'name', 'code', 'aliases', 'categoryId', 'profile']),
    ...toColumns(spaces, ['landmark', 'isLandmark', 'accessible', 'isEntrance']),
    ...packPoints(spaces),
  };
}

export function unpackSpaces(spaces: PackedSpaces): Space[] {
  const points = unpackPoints(spaces);
  return spaces.id.map((id, row) => ({
    id,
    floorId: spaces.floorId[row]!,
    name: spaces.name[row]!,
    categoryId: spaces.categoryId[row]!,
    landmark: spaces.landmark[row]!,
    point: points[row]!,
    isLandmark: spaces.isLandmark[row]!,
    profile: spaces.profile[row]!,
    code: spaces.code[row]!,
    aliases: spaces.aliases[row]!,
    accessible: spaces.accessible[row]!,
    isEntrance: spaces.isEntrance[row]!,
  }));
}

export function packNodes(nodes: GraphNode[]): PackedNodes {
  return { ...toColumns(nodes, ['id', 'floorId', 'spaceId']), ...packPoints(nodes) };
}

export function unpackNodes(nodes: PackedNodes): GraphNode[] {
  const points = unpackPoints(nodes);
  return nodes.id.map((id, row) => ({
    id,
    floorId: nodes.floorId[row]!,
    point: points[row]!,
    spaceId: nodes.spaceId[row]!,
  }));
}

export function packEdges(edges: GraphEdge[], nodeRows: Map<string, number>): PackedEdges {
  const packEnd = (end: 'from' | 'to'): number[] =>
    edges.map((edge) => nodeRows.get(edge[end])!).map(stepWriter(1));
  return {
    ...toColumns(edges, ['id', 'lengthM', 'kind', 'accessible', 'crossFloor', 'oneWay', 'closed']),
    from: packEnd('from'),
    to: packEnd('to'),
  };
}

export function unpackEdges(edges: PackedEdges, nodes: GraphNode[]): GraphEdge[] {
  const [fromRow, toRow] = [stepReader(1), stepReader(1)];
  return edges.id.map((id, row) => ({
    id,
    from: nodes[fromRow(edges.from[row]!)]!.id,
    to: nodes[toRow(edges.to[row]!)]!.id,
    lengthM: edges.lengthM[row]!,
    kind: edges.kind[row]!,
    accessible: edges.accessible[row]!,
    crossFloor: edges.crossFloor[row]!,
    oneWay: edges.oneWay[row]!,
    closed: edges.closed[row]!,
  }));
}
