import * as z from 'zod/mini';

import type { Course } from '@/features/journey/course';
import { spaceEndpoint } from '@/features/journey/endpoints';
import {
  journeySchema,
  NO_JOURNEY,
  type Journey,
  type Plan,
} from '@/features/journey/journeySchema';
import { leavesFloor } from '@/features/journey/progress';
import { editPlan, reachStep, turnUpAt } from '@/features/journey/transitions';
import type { Endpoint } from '@/types/route';
import type { Space } from '@/types/venue';

import { createDeviceStore } from './deviceStore';
import { forgetFloor, stateFloor, usePositionStore } from './positionStore';

const schema = z.object({
  journeys: z.array(z.object({ locationId: z.string(), journey: journeySchema })),
});

export type Journeys = z.infer<typeof schema>;

export const useJourneyStore = createDeviceStore<Journeys>('journeys', schema, () => ({
  journeys: [],
}));

export function journeyIn({ journeys }: Journeys, locationId: string): Journey {
  return journeys.find((entry) => entry.locationId === locationId)?.journey ?? NO_JOURNEY;
}

const without = ({ journeys }: Journeys, locationId: string): Journeys['journeys'] =>
  journeys.filter((entry) => entry.locationId !== locationId);

export function changeJourney(
  locationId: string,
  change: (journey: Journey, now: number) => Journey,
): void {
  useJourneyStore.setState((state) => {
    const journey = change(journeyIn(state, locationId), Date.now());
    return { journeys: [...without(state, locationId), { locationId, journey }] };
  });
}

export function changePlan(locationId: string, fields: Partial<Plan>): void {
  changeJourney(locationId, (journey) => editPlan(journey, fields));
}

/** Moves guidance from the course's current step to `step`. */
export function moveAlong(
  locationId: string,
  { from, to, route, index }: Course,
  step: number,
): void {
  const { statedFloor } = usePositionStore.getState();
  const trip = { from, to, accessible: route.accessible };
  changeJourney(locationId, (journey, now) => reachStep(journey, trip, route, step, now));
  if (statedFloor && leavesFloor(route.steps, index, step, statedFloor.floorId)) {
    forgetFloor(locationId);
  }
}

/** For a "you are here" link, which gives both a start and a floor. True if it replanned a route. */
export function standAt(locationId: string, space: Space): boolean {
  changeJourney(locationId, (journey, now) => turnUpAt(journey, spaceEndpoint(space), now));
  stateFloor(locationId, space.floorId);
  return journeyIn(useJourneyStore.getState(), locationId).trip !== null;
}

/** Fills the planner from a link. A sender's mode never turns off the visitor's own setting. */
export function setJourney(
  locationId: string,
  { from, to, accessible }: { from: Endpoint | null; to: Endpoint; accessible: boolean },
): void {
  changePlan(locationId, { from: from ?? 'known', to, accessible: accessible || null });
}

export function forgetJourney(locationId: string): void {
  useJourneyStore.setState((state) => ({ journeys: without(state, locationId) }));
  forgetFloor(locationId);
}
