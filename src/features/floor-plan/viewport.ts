import type { PlanePoint } from '@/features/geometry/plane';
import { marks } from '@/theme/plan';

import { boundsInView, frame, type Camera, type Edges, type Size } from './camera';
import { boundsOf, overlap, within, type Bounds } from './shapes';

/** The map's size and what lies over it, in screen points. */
export interface Viewport extends Size {
  /** The heights that a header and a sheet cover. */
  top: number;
  bottom: number;
  /** How far the controls reach from each bottom corner of the rest. */
  leading: Size;
  trailing: Size;
}

/** Room for a mark beside the edge or a control. */
const MARGIN = 24;

/** Margins round the part left visible. A pin or sign stands above the point that it marks. */
export const openEdges = ({ top, bottom }: Viewport): Edges => ({
  top: top + marks.pin.height,
  bottom: bottom + marks.pin.height,
  left: MARGIN,
  right: MARGIN,
});

/** The ground that the header, the sheet and the controls hide. */
export function hiddenGround(camera: Camera, viewport: Viewport): Bounds[] {
  const { width, height, top, bottom, leading, trailing } = viewport;
  const floor = height - bottom;
  return [
    { top: 0, bottom: height - top, left: 0, right: 0 },
    { top: floor, bottom: 0, left: 0, right: 0 },
    { top: floor - leading.height, bottom, left: 0, right: width - leading.width },
    { top: floor - trailing.height, bottom, left: width - trailing.width, right: 0 },
  ].map((edges) => boundsInView(camera, viewport, edges));
}

export function showsAll(camera: Camera, viewport: Viewport, points: PlanePoint[]): boolean {
  const controls = hiddenGround(camera, viewport);
  const room = (MARGIN / 2) * camera.resolution;
  const { top, bottom } = openEdges(viewport);
  const edges = { top: top - 1, bottom: bottom - 1, left: MARGIN - 1, right: MARGIN - 1 };
  const open = boundsInView(camera, viewport, edges);
  return points.every((point) => {
    const spot = boundsOf([point]);
    return within(open, point) && !controls.some((control) => overlap(spot, control, room));
  });
}

/** The closest camera that takes in `bounds` and leaves none of `points` under a control. */
export function frameClear(
  bounds: Bounds,
  points: PlanePoint[],
  viewport: Viewport,
  closest?: number,
): Camera {
  const { leading, trailing } = viewport;
  const open = openEdges(viewport);
  const over = ({ height }: Size): number => viewport.bottom + height + MARGIN;
  const cameras = [open.bottom, over(leading), over(trailing)].flatMap((bottom) =>
    [open.left, leading.width + MARGIN].flatMap((left) =>
      [open.right, trailing.width + MARGIN].map((right) =>
        frame(
          bounds,
          viewport,
          { top: open.top, bottom: Math.max(bottom, open.bottom), left, right },
          closest,
        ),
      ),
    ),
  );
  const clear = cameras.filter((camera) => showsAll(camera, viewport, points));
  return clear.reduce(
    (best, camera) => (camera.resolution < best.resolution ? camera : best),
    clear[0] ?? cameras[0]!,
  );
}
