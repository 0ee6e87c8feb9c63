import { useMemo } from 'react';

import { allRound, boundsInView, type Camera, type Size } from '@/features/floor-plan/camera';
import { placeLabels, type PlacedLabel } from '@/features/floor-plan/labels';
import { arrowStrokes, type Stroke } from '@/features/floor-plan/routeLines';
import type { Scene } from '@/features/floor-plan/scene';

/** Screen points beyond the view in which labels are already placed when a drag reveals them. */
const MARGIN = 60;

/** The parts of a scene that keep one size on the screen, and so depend on the camera. */
export function useSceneDetail(
  scene: Scene,
  camera: Camera,
  size: Size,
  mostLabels: number,
): { labels: PlacedLabel[]; arrows: Stroke[] } {
  return useMemo(() => {
    const view = boundsInView(camera, size, allRound(-MARGIN));
    return {
      labels: placeLabels(scene.candidates, view, camera.resolution, mostLabels),
      arrows: arrowStrokes(scene.strokes, view, camera.resolution),
    };
  }, [scene, camera, size, mostLabels]);
}
