import clipping, { type MultiPolygon } from 'polygon-clipping';
import simplify from 'simplify-js';

import type { MapLayer, PlanFeature, Ring, ShapeKind } from '@/types/venue';

import type { XY } from './blueprint';
import { inset } from './runs';
import { toPoint } from './sheet';

export interface Shape {
  kind: ShapeKind;
  corners: XY[];
  spaceId?: string;
}

/** Shapes are grown by this much to fuse into one outline. */
const SEAM_M = 0.02;

const closed = (corners: XY[]): XY[] => [...corners, corners[0]!];

/** Snaps to a binary grid first, so that corners which should meet are exactly equal. */
const merge = (outlines: XY[][]): MultiPolygon =>
  clipping.union(
    outlines.map((corners) => [
      corners.map((corner) => corner.map((metres) => Math.round(metres * 1024) / 1024) as XY),
    ]),
  );

const withoutBurrs = (ring: XY[]): XY[] =>
  simplify(
    ring.map(([x, y]) => ({ x, y })),
    5 * SEAM_M,
    true,
  ).map(({ x, y }) => [x, y]);

const toRing = (corners: XY[]): Ring => corners.map(toPoint).map(({ lat, lon }) => [lon, lat]);

const feature = (kind: ShapeKind, rings: XY[][], spaceId: string | null = null): PlanFeature => ({
  type: 'Feature',
  properties: { kind, spaceId },
  geometry: { type: 'Polygon', coordinates: rings.map(toRing) },
});

/** Adds the outer wall, runs the corridors together, and cuts what stands in the court out of it. */
export function drawLayer(shapes: Shape[], court?: Shape): MapLayer {
  const outlinesOf = (some: Shape[]): XY[][] => some.map(({ corners }) => corners);
  const corridors = shapes.filter(({ kind }) => kind === 'corridor');
  const walled = shapes.filter(({ kind }) => kind !== 'corridor');
  const footprint = outlinesOf(court ? [...shapes, court] : shapes).map((corners) =>
    inset(corners, -SEAM_M),
  );
  const courtFloor = court
    ? clipping.difference(merge([court.corners]), merge(outlinesOf(walled)))
    : [];
  return {
    type: 'FeatureCollection',
    features: [
      ...merge(footprint).map((rings) => feature('outline', rings.map(withoutBurrs))),
      ...merge(outlinesOf(corridors)).map((rings) => feature('corridor', rings)),
      ...courtFloor.map((rings) => feature('room', rings, court?.spaceId)),
      ...walled.map(({ kind, corners, spaceId }) => feature(kind, [closed(corners)], spaceId)),
    ],
  };
}
