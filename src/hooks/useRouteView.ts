import { useMemo, useState } from 'react';

import { locateEndpoint } from '@/features/journey/endpoints';
import { routeKey } from '@/features/journey/progress';
import {
  floorStops,
  stepView,
  stopOfStep,
  type FloorStop,
  type RouteView,
} from '@/features/journey/routeViews';
import type { Cue, Endpoint, FloorPoint, Route, RouteStep } from '@/types/route';
import type { Point, VenueMap } from '@/types/venue';

import { useVenueMap } from './useVenueMap';

interface Shown extends RouteView {
  /** The place of the shown floor in `stops`, or -1 if the route does not pass it. */
  stop: number;
  cue?: Cue;
}

export interface RouteMapView extends Shown {
  map: VenueMap;
  line: { steps: RouteStep[]; currentIndex: number };
  destinationId: string | null;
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

/**
 * What the route's map shows until the visitor looks elsewhere: step `index`, or at -1 the whole of
 * the first floor. Null when there is nothing to draw.
 */
export function useRouteView(
  route: Route | null,
  index: number,
  to: Endpoint | null,
): RouteMapView | null {
  const map = useVenueMap();
  const [framings, setFramings] = useState(0);
  const [browsed, setBrowsed] = useState<{ route: Route; index: number; shown: Shown } | null>(
    null,
  );
  const browsing = browsed !== null && browsed.route === route && browsed.index === index;
  if (browsed && !browsing) setBrowsed(null);

  return useMemo(() => {
    if (!route || !to || (index < 0 && route.steps.length === 0)) return null;
    const { steps } = route;
    const stops = floorStops(steps);
    const step: Shown = {
      ...(index < 0 ? stops[0]! : stepView(steps[index], locateEndpoint(map, to)!)),
      stop: stopOfStep(stops, index),
    };
    const shown = browsing ? browsed.shown : step;
    const frame = (view: Shown | null): void => {
      setBrowsed(view && { route, index, shown: view });
      setFramings((count) => count + 1);
    };
    return {
      ...shown,
      map,
      stops,
      browsing,
      line: { steps, currentIndex: index },
      destinationId: to.kind === 'space' ? to.spaceId : null,
      focus: { key: `${framings} ${index} ${routeKey(route)}`, points: shown.points },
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
        if (!browsing) setBrowsed({ route, index, shown });
      },
    };
  }, [map, route, index, to, browsing, browsed, framings]);
}
