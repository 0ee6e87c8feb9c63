import type { TFunction } from 'i18next';

import { buildingName, floorsById } from '@/features/venue-index/lookups';
import { metresText } from '@/features/wayfinding/lengthText';
import type { Route, RouteStep } from '@/types/route';
import type { VenueMap } from '@/types/venue';

import type { FloorStop } from './routeViews';

export function floorChangeCount(route: Route, t: TFunction): string {
  const changes = route.steps.filter((step) => step.floorChange).length;
  const amount = changes > 1 ? 'many' : changes === 1 ? 'one' : 'none';
  return t(`journey.planner.floorChanges.${amount}`, { changes });
}

/** Only a visitor who asked for a step-free route needs its barriers pointed out. */
export const isMarked = (route: Route, step: RouteStep): boolean =>
  route.accessible && step.barrier;

/** All that the screen shows of a step, for a screen reader. */
export function spokenStep(route: Route, index: number, t: TFunction): string {
  const step = route.steps[index]!;
  return [
    t('journey.guidance.spokenStep', { step: index + 1, total: route.steps.length }),
    step.text,
    step.direction && t(`journey.guidance.${step.direction}`),
    isMarked(route, step) && t('journey.guidance.barrier'),
    ...step.cues.map((cue) => cue.text),
  ]
    .filter(Boolean)
    .join('. ');
}

export interface StopLabel {
  floor: string;
  /** On a route through several buildings, given at the first floor in each. */
  building: string | null;
}

export function stopLabels(map: VenueMap, stops: FloorStop[]): StopLabel[] {
  const floors = stops.map(({ floorId }) => floorsById(map).get(floorId)!);
  const crossesOver = new Set(floors.map((floor) => floor.buildingId)).size > 1;
  return floors.map(({ id, label, buildingId }, index) => ({
    floor: label,
    building:
      crossesOver && buildingId !== floors[index - 1]?.buildingId ? buildingName(map, id) : null,
  }));
}

/** A step's distance and floor. A ride that is recorded with no length shows none. */
export function stepCaption(map: VenueMap, step: RouteStep, t: TFunction): string {
  const floor = floorsById(map).get(step.floorId)!.label;
  if (step.floorChange && step.distanceM === 0) return floor;
  return t('journey.pair', { first: metresText(step.distanceM, t), second: floor });
}
