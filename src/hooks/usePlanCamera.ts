import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import { boundsInView, frame, zoomAbout, type Camera } from '@/features/floor-plan/camera';
import type { Scene } from '@/features/floor-plan/scene';
import { boundsOf, middleOf } from '@/features/floor-plan/shapes';
import { frameClear, openEdges, showsAll, type Viewport } from '@/features/floor-plan/viewport';
import type { Point } from '@/types/venue';

export interface PlanFocus {
  /** The points are framed each time this changes. */
  key: string;
  points: Point[];
  /** Metres round the points that are taken in too. */
  aroundM?: number;
  /** Moves only if a point is hidden, and never zooms in. */
  gentle?: boolean;
}

export interface PlanHandle {
  moveTo(camera: Camera): void;
}

interface PlanCamera {
  /** What the plan is drawn and lettered for. It lags behind a moving view. */
  camera: Camera;
  farthest: number;
  settle(camera: Camera): void;
  /** Redraws for a camera that is still moving. */
  pass(camera: Camera): void;
  /** The visitor took over, so the view stops following the focus. */
  release(): void;
  zoom(factor: number): void;
  fit(): void;
}

/** How much further out than the whole floor the view can go. */
const OUTLOOK = 4;

/** Decides where the view should be; the renderer behind `handle` takes it there. */
export function usePlanCamera(
  handle: RefObject<PlanHandle | null>,
  { plan, plane }: Scene,
  viewport: Viewport,
  focus: PlanFocus | null | undefined,
): PlanCamera {
  const whole = (): Camera =>
    frameClear(
      plan.bounds,
      plan.spaces.map(({ point }) => plane.project(point)),
      viewport,
    );
  const farthest = Math.max(
    frame(plan.bounds, viewport, openEdges(viewport)).resolution * OUTLOOK,
    1,
  );
  const points = focus?.points.map(plane.project) ?? [];
  const wanted = points.length > 0;
  const focused = (closest?: number): Camera =>
    frameClear(boundsOf(points, focus?.aroundM), points, viewport, closest);
  const [camera, setCamera] = useState(() => (wanted && !focus?.gentle ? focused() : whole()));

  // Where the view is heading, so that quick presses of a button add up.
  const aim = useRef(camera);
  const following = useRef<'focus' | 'floor' | null>(wanted ? 'focus' : 'floor');
  const moveTo = (target: Camera): void => {
    const { x, y, resolution } = aim.current;
    if (target.x === x && target.y === y && target.resolution === resolution) return;
    aim.current = target;
    handle.current?.moveTo(target);
  };

  const focusKey = focus?.key;
  const seen = useRef({ focusKey, floor: plan.floor });
  const follow = useEffectEvent(() => {
    const before = seen.current;
    seen.current = { focusKey, floor: plan.floor };
    if (wanted && focusKey !== before.focusKey) following.current = 'focus';
    else if (plan.floor.buildingId !== before.floor.buildingId) following.current = 'floor';
    else if (plan.floor.id !== before.floor.id) following.current = null;

    if (following.current === 'floor') moveTo(whole());
    if (following.current !== 'focus' || !wanted) return;
    if (!focus?.gentle) moveTo(focused());
    else if (!showsAll(aim.current, viewport, points)) moveTo(focused(aim.current.resolution));
  });
  // A sheet is measured after it opens, so the frame is taken again whenever the free part changes.
  useEffect(() => follow(), [focusKey, plan.floor.id, viewport]);

  const settle = useCallback((rested: Camera) => {
    aim.current = rested;
    setCamera(rested);
  }, []);
  const release = (): void => {
    following.current = null;
  };
  return {
    camera,
    farthest,
    release,
    settle,
    pass: setCamera,
    zoom(factor) {
      const pivot = middleOf(boundsInView(aim.current, viewport, openEdges(viewport)));
      moveTo(zoomAbout(aim.current, pivot, factor, farthest));
    },
    fit: () => moveTo(whole()),
  };
}
