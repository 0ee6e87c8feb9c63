import type { Endpoint, Route } from '@/types/route';

import { sameSpace } from './endpoints';
import { NO_JOURNEY, type Journey, type Plan, type Trip, type Whereabouts } from './journeySchema';
import { hasArrived, progressAt, unfinishedTrip } from './progress';

/** A past position says nothing once the dot has gone, so it is not remembered as a place. */
const placedAt = (endpoint: Endpoint, chosen: boolean, at: number): Whereabouts | null =>
  endpoint.kind === 'position' ? null : { endpoint, chosen, at };

export function editPlan(journey: Journey, fields: Partial<Plan>): Journey {
  return { ...journey, plan: { ...journey.plan, ...fields }, stage: 'planning' };
}

export const resumeTrip = (journey: Journey): Journey => ({ ...journey, stage: 'following' });

/** "Go here": a new plan, from wherever the visitor is known to be. */
export function headFor(journey: Journey, to: Endpoint): Journey {
  return editPlan(journey, { ...NO_JOURNEY.plan, to });
}

export function chooseStart(journey: Journey, from: Endpoint, now: number): Journey {
  return { ...editPlan(journey, { from: 'known' }), whereabouts: placedAt(from, true, now) };
}

/** "Start from here": keeps a destination that was already chosen, unless it is the same place. */
export function setOutFrom(journey: Journey, from: Endpoint, now: number): Journey {
  const { to, accessible } = journey.plan;
  const goesOn = to && !sameSpace(from, to);
  const plan = goesOn ? { ...journey.plan, accessible: accessible || null } : NO_JOURNEY.plan;
  return chooseStart({ ...journey, plan }, from, now);
}

/** "I'm lost". It holds after the last step too, for a visitor who has not found the door. */
export function restartFrom(journey: Journey, from: Endpoint, now: number): Journey {
  const { trip } = journey;
  return {
    ...editPlan(journey, { from: 'known' }),
    whereabouts: placedAt(from, false, now),
    trip: trip && { ...trip, from, progress: null, at: now },
    stage: trip ? 'following' : 'planning',
  };
}

/** A scanned code. A route that the visitor is still on starts again there. */
export function turnUpAt(journey: Journey, from: Endpoint, now: number): Journey {
  return restartFrom({ ...journey, trip: unfinishedTrip(journey.trip, now) }, from, now);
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
  const moved = { ...resumeTrip(journey), trip, plan: { from, to, accessible } };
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
