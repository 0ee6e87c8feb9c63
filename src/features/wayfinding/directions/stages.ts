import type { EdgeKind } from '@/types/venue';

import { hasBarrier, kindOf, lengthOf, type Leg } from '../legs';

/** The legs that make one step. */
export interface Stage {
  kind: EdgeKind;
  legs: Leg[];
  /** The leg that changes level, if this is a floor change. */
  ride: Leg | null;
}

/** Anything shorter would read "0 m". */
const SHORTEST_STEP_M = 0.5;

export const startFloorOf = (stage: Stage): string => stage.legs[0]!.from.floorId;
export const endFloorOf = (stage: Stage): string => stage.legs[stage.legs.length - 1]!.to.floorId;

function stageOf(leg: Leg): Stage {
  if (leg.edge?.crossFloor) return { kind: kindOf(leg), legs: [leg], ride: leg };
  // A lift edge that stays on its floor is the walk into or out of the car.
  return { kind: kindOf(leg) === 'lift' ? 'walk' : kindOf(leg), legs: [leg], ride: null };
}

const staysOnFloor = (stage: Stage): boolean =>
  !stage.ride && startFloorOf(stage) === endFloorOf(stage);

function mergeAlike(stages: Stage[]): Stage[] {
  const merged: Stage[] = [];
  for (const stage of stages) {
    const last = merged[merged.length - 1];
    if (last && !last.ride && last.kind === stage.kind && staysOnFloor(stage)) {
      for (const leg of stage.legs) last.legs.push(leg);
    } else merged.push(stage);
  }
  return merged;
}

/** A single stair or a narrow door is announced however short it is. */
const isSliver = ({ kind, legs, ride }: Stage): boolean =>
  !ride && lengthOf(legs) < SHORTEST_STEP_M && (kind === 'walk' || !hasBarrier(legs));

/** Hands each sliver to the stage after it, or the last to the one before. */
function absorbSlivers(stages: Stage[]): Stage[] {
  const kept: Stage[] = [];
  let carried: Leg[] = [];
  for (const stage of stages) {
    carried = carried.concat(stage.legs);
    if (isSliver(stage)) continue;
    kept.push({ ...stage, legs: carried });
    carried = [];
  }
  if (carried.length === 0) return kept;
  const last = kept.pop() ?? { kind: stages[0]!.kind, legs: [] as Leg[], ride: null };
  return [...kept, { ...last, legs: last.legs.concat(carried) }];
}

/** Nobody needs telling to use the door of the room they start or end in, unless it is a barrier. */
function walkThroughOwnDoor(stage: Stage, index: number, all: Stage[]): Stage {
  const atAnEnd = index === 0 || index === all.length - 1;
  const plainDoor = stage.kind === 'door' && staysOnFloor(stage) && !hasBarrier(stage.legs);
  return atAnEnd && plainDoor ? { ...stage, kind: 'walk' } : stage;
}

export function splitIntoStages(legs: readonly Leg[]): Stage[] {
  return mergeAlike(absorbSlivers(mergeAlike(legs.map(stageOf))).map(walkThroughOwnDoor));
}
