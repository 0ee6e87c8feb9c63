import * as z from 'zod/mini';

import { spaceEndpoint } from '@/features/journey/endpoints';
import {
  journeySchema,
  NO_JOURNEY,
  type Journey,
  type Plan,
  type Trip,
} from '@/features/journey/journeySchema';
import { leavesFloor } from '@/features/journey/progress';
import { reachStep, turnUpAt } from '@/features/journey/transitions';
import type { Endpoint, Route } from '@/types/route';
import type { Space } from '@/types/venue';

import { createDeviceStore } from './deviceStore';
import { forgetFloor, stateFloor, usePositionStore } from './positionStore';

const schema = z.object({
  journeys: z.array(z.object({ locationId: z.string(), journey: journeySchema })),
});

type Journeys = z.infer<typeof schema>;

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
  changeJourney(locationId, (journey) => ({ ...journey, plan: { ...journey.plan, ...fields } }));
}

/** Moves guidance between two steps. Setting off is a move from step -1. */
export function moveAlong(
  locationId: string,
  trip: Pick<Trip, 'from' | 'to' | 'accessible'>,
  route: Route,
  move: { from: number; to: number },
): void {
  const { statedFloor } = usePositionStore.getState();
  if (statedFloor && leavesFloor(route.steps, move.from, move.to, statedFloor.floorId)) {
    forgetFloor(locationId);
  }
  changeJourney(locationId, (journey, now) => reachStep(journey, trip, route, move.to, now));
}

/** For a "you are here" link, which gives both a start and a floor. */
export function standAt(locationId: string, space: Space): void {
  changeJourney(locationId, (journey, now) => turnUpAt(journey, spaceEndpoint(space), now));
  stateFloor(locationId, space.floorId);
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
