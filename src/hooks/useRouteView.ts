import { useMemo, useState } from 'react';

import type { Course } from '@/features/journey/course';
import { locateEndpoint } from '@/features/journey/endpoints';
import { routeKey } from '@/features/journey/progress';
import {
  floorStops,
  stepView,
  stopOfStep,
  type FloorStop,
  type RouteView,
} from '@/features/journey/routeViews';
import type { Cue, Endpoint, FloorPoint } from '@/types/route';
import type { Point } from '@/types/venue';

import { useVenueMap } from './useVenueMap';

interface Shown extends RouteView {
  /** The place of the shown floor in `stops`, or -1 if the route does not pass it. */
  stop: number;
  cue?: Cue;
}

export interface GuidanceView extends Shown {
  stops: FloorStop[];
  focus: { key: string; points: Point[] };
  /** The map has left the current step. */
  browsing: boolean;
  showStep: () => void;
  showStop: (stop: number) => void;
  showCue: (cue: Cue) => void;
  showDot: (dot: FloorPoint) => void;
  /** The visitor moved the map by hand. */
  release: () => void;
}

/** What the guidance map shows: the current step, until the visitor looks elsewhere. */
export function useRouteView({ route, index }: Course, to: Endpoint): GuidanceView {
  const map = useVenueMap();
  const stops = useMemo(() => floorStops(route.steps), [route]);
  const stepKey = `${index} ${useMemo(() => routeKey(route), [route])}`;
  const [framings, setFramings] = useState(0);
  const [browsed, setBrowsed] = useState<{ stepKey: string; shown: Shown } | null>(null);

  const step: Shown = {
    ...stepView(route.steps[index], locateEndpoint(map, to)!),
    stop: stopOfStep(stops, index),
  };
  const browsing = browsed?.stepKey === stepKey;
  const shown = browsing ? browsed.shown : step;

  function frame(view: Shown | null): void {
    setBrowsed(view && { stepKey, shown: view });
    setFramings((count) => count + 1);
  }

  return {
    ...shown,
    stops,
    browsing,
    focus: { key: `${framings} ${stepKey}`, points: shown.points },
    showStep: () => frame(null),
    showStop: (stop) => frame({ ...stops[stop]!, stop }),
    showCue: (cue) => frame(cue === shown.cue ? null : { ...step, points: [cue.point], cue }),
    showDot: ({ floorId, point }) =>
      frame({
        floorId,
        points: [point],
        stop: stops.findIndex((stop) => stop.floorId === floorId),
      }),
    release: () => {
      if (!browsing) setBrowsed({ stepKey, shown });
    },
  };
}
