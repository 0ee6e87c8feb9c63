import { useMemo } from 'react';

import { allRound, boundsInView, type Camera } from '@/features/floor-plan/camera';
import { placeLabels, type PlacedLabel } from '@/features/floor-plan/labels';
import { arrowStrokes, type Stroke } from '@/features/floor-plan/routeLines';
import type { Scene } from '@/features/floor-plan/scene';
import { hiddenGround, type Viewport } from '@/features/floor-plan/viewport';
import { CREDIT_HEIGHT } from '@/theme/plan';

/** Screen points beyond the view in which labels are already placed when a drag reveals them. */
const MARGIN = 80;

/** The parts of a scene that keep one size on the screen, and so depend on the camera. */
export function useSceneDetail(
  scene: Scene,
  camera: Camera,
  viewport: Viewport,
  mostLabels: number,
): { labels: PlacedLabel[]; arrows: Stroke[] } {
  return useMemo(() => {
    const { height, bottom } = viewport;
    const view = boundsInView(camera, viewport, allRound(-MARGIN));
    const credit = { top: height - bottom - CREDIT_HEIGHT, bottom, left: 0, right: 0 };
    const clutter = {
      screen: boundsInView(camera, viewport, allRound(0)),
      controls: [...hiddenGround(camera, viewport), boundsInView(camera, viewport, credit)],
      route: scene.strokes.find(({ key }) => key === 'casing')?.lines ?? [],
    };
    return {
      labels: placeLabels(scene.candidates, view, camera.resolution, mostLabels, clutter),
      arrows: arrowStrokes(scene.strokes, view, camera.resolution),
    };
  }, [scene, camera, viewport, mostLabels]);
}
