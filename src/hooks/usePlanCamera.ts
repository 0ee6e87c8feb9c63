import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import {
  boundsInView,
  frame,
  zoomAbout,
  type Camera,
  type Edges,
  type Size,
} from '@/features/floor-plan/camera';
import type { Scene } from '@/features/floor-plan/scene';
import { boundsOf, cornersOf, middleOf, within } from '@/features/floor-plan/shapes';
import type { Point } from '@/types/venue';

export interface PlanFocus {
  /** The points are framed each time this changes. */
  key: string;
  points: Point[];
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
  size: Size,
  edges: Edges,
  focus: PlanFocus | null | undefined,
): PlanCamera {
  const whole = frame(plan.bounds, size, edges);
  const farthest = Math.max(whole.resolution * OUTLOOK, 1);
  const wanted = focus?.points.length ? boundsOf(focus.points.map(plane.project)) : null;
  const [camera, setCamera] = useState(
    wanted && !focus?.gentle ? frame(wanted, size, edges) : whole,
  );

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

    if (following.current === 'floor') moveTo(whole);
    if (following.current !== 'focus' || !wanted) return;
    const view = boundsInView(aim.current, size, edges);
    if (!focus?.gentle) moveTo(frame(wanted, size, edges));
    else if (!cornersOf(wanted).every((corner) => within(view, corner))) {
      moveTo(frame(wanted, size, edges, aim.current.resolution));
    }
  });
  // A sheet is measured after it opens, so the frame is taken again whenever the free part changes.
  useEffect(() => follow(), [focusKey, plan.floor.id, size, edges.top, edges.bottom]);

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
      const pivot = middleOf(boundsInView(aim.current, size, edges));
      moveTo(zoomAbout(aim.current, pivot, factor, farthest));
    },
    fit: () => moveTo(whole),
  };
}
