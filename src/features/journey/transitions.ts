import type { Endpoint, Route } from '@/types/route';

import { sameSpace } from './endpoints';
import { NO_JOURNEY, type Journey, type Trip, type Whereabouts } from './journeySchema';
import { hasArrived, liveTrip, progressAt } from './progress';

/** A past position says nothing once the dot has gone, so it is not remembered as a place. */
const placedAt = (endpoint: Endpoint, chosen: boolean, at: number): Whereabouts | null =>
  endpoint.kind === 'position' ? null : { endpoint, chosen, at };

/** "Go here": a new plan, from wherever the visitor is known to be. */
export function headFor(journey: Journey, to: Endpoint): Journey {
  return { ...journey, plan: { ...NO_JOURNEY.plan, to } };
}

export function chooseStart(journey: Journey, from: Endpoint, now: number): Journey {
  return {
    ...journey,
    whereabouts: placedAt(from, true, now),
    plan: { ...journey.plan, from: 'known' },
  };
}

/** "Start from here": keeps a destination that was already chosen, unless it is the same place. */
export function setOutFrom(journey: Journey, from: Endpoint, now: number): Journey {
  const { to, accessible } = journey.plan;
  const goesOn = to && !sameSpace(from, to);
  const plan = goesOn ? { ...journey.plan, accessible: accessible || null } : NO_JOURNEY.plan;
  return chooseStart({ ...journey, plan }, from, now);
}

/** The visitor turns out to be at `from`. A route that they are following starts again there. */
export function turnUpAt(journey: Journey, from: Endpoint, now: number): Journey {
  const trip = liveTrip(journey.trip, now);
  return {
    ...journey,
    whereabouts: placedAt(from, false, now),
    plan: { ...journey.plan, from: 'known' },
    trip: trip && !hasArrived(trip) ? { ...trip, from, progress: null, at: now } : null,
  };
}

/** Makes step `index` current; one past the last step is the arrival. */
export function reachStep(
  journey: Journey,
  { from, to, accessible }: Pick<Trip, 'from' | 'to' | 'accessible'>,
  route: Route,
  index: number,
  now: number,
): Journey {
  const trip = { from, to, accessible, progress: progressAt(route, index), at: now };
  // The planner keeps showing this route, for a visitor who goes back to change it.
  const moved = { ...journey, trip, plan: { from, to, accessible } };
  if (hasArrived(trip)) {
    const whereabouts = placedAt(to, false, now);
    return { ...moved, whereabouts, lastDestination: whereabouts?.endpoint ?? null };
  }
  // Between the ends they may be anywhere, or only reading ahead.
  const atStart = trip.progress.stepIndex === 0;
  return { ...moved, whereabouts: atStart ? placedAt(from, false, now) : null };
}

/** Many end a route with the door in sight, so its destination is offered as the next start. */
export function endTrip(journey: Journey): Journey {
  const to = journey.trip?.to;
  const lastDestination = to && to.kind !== 'position' ? to : journey.lastDestination;
  return { ...journey, lastDestination, plan: NO_JOURNEY.plan, trip: null };
}
