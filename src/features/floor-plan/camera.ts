import type { PlanePoint } from '@/features/geometry/plane';

import { middleOf, type Bounds } from './shapes';

/** The point at the middle of the view, with north up. */
export interface Camera extends PlanePoint {
  /** Metres in one screen point. */
  resolution: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Screen points along each edge. */
export interface Edges {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const CLOSEST = 1 / 40;
/** Framing one door, or a step of two metres, still shows the rooms round it. */
const CLOSEST_FRAMING = 1 / 12;
const SMALLEST_FRAME = 48;

export const allRound = (edge: number): Edges => ({
  top: edge,
  right: edge,
  bottom: edge,
  left: edge,
});

/** The place under a screen point, which is measured from the top left. */
export function placeAt(camera: Camera, size: Size, screen: PlanePoint): PlanePoint {
  'worklet';
  return {
    x: camera.x + (screen.x - size.width / 2) * camera.resolution,
    y: camera.y - (screen.y - size.height / 2) * camera.resolution,
  };
}

/** Magnifies by `factor`, as far as the limits allow, and keeps `pivot` still on the screen. */
export function zoomAbout(
  camera: Camera,
  pivot: PlanePoint,
  factor: number,
  farthest: number,
): Camera {
  'worklet';
  const limit = Math.max(farthest, camera.resolution);
  const resolution = Math.min(Math.max(camera.resolution / factor, CLOSEST), limit);
  const ratio = resolution / camera.resolution;
  return {
    x: pivot.x + (camera.x - pivot.x) * ratio,
    y: pivot.y + (camera.y - pivot.y) * ratio,
    resolution,
  };
}

/** The ground in view inside `edges`. Negative edges reach beyond the screen. */
export function boundsInView({ x, y, resolution }: Camera, size: Size, edges: Edges): Bounds {
  return {
    minX: x - (size.width / 2 - edges.left) * resolution,
    maxX: x + (size.width / 2 - edges.right) * resolution,
    minY: y - (size.height / 2 - edges.bottom) * resolution,
    maxY: y + (size.height / 2 - edges.top) * resolution,
  };
}

/** The camera that centres `bounds` in the part of the view inside `edges`. */
export function frame(bounds: Bounds, size: Size, edges: Edges, closest = CLOSEST_FRAMING): Camera {
  const width = Math.max(size.width - edges.left - edges.right, SMALLEST_FRAME);
  const height = Math.max(size.height - edges.top - edges.bottom, SMALLEST_FRAME);
  const resolution = Math.max(
    (bounds.maxX - bounds.minX) / width,
    (bounds.maxY - bounds.minY) / height,
    closest,
  );
  const { x, y } = middleOf(bounds);
  return {
    x: x + ((edges.right - edges.left) / 2) * resolution,
    y: y + ((edges.top - edges.bottom) / 2) * resolution,
    resolution,
  };
}
