import { floorsById } from '@/features/venue-index/lookups';
import type { Floor, Space, VenueMap } from '@/types/venue';

import { lengthOf } from '../legs';
import { describeWalk, PLAIN_WALK } from './describeWalk';
import type { Goal, Instruction } from './instruction';
import { circlesStairwell, continuation } from './runs';
import { endFloorOf, startFloorOf, type Stage } from './stages';

/** What each stage asks of the walker. `start` and `end` are null for a spot. */
export function instruct(
  map: VenueMap,
  stages: readonly Stage[],
  start: Space | null,
  end: Space | null,
): Instruction[] {
  const onward = stages.map((_, index) => continuation(map, stages, index));
  const floorsOf = (stage: Stage): { from: Floor; to: Floor } => ({
    from: floorsById(map).get(startFloorOf(stage))!,
    to: floorsById(map).get(endFloorOf(stage))!,
  });
  const isLanding = (index: number): boolean => onward[index - 1] === index + 1;

  function goalOf(index: number): Goal {
    const next = stages[index + 1];
    if (!next) return end ? { type: 'space', space: end } : { type: 'spot' };
    return isLanding(index)
      ? { type: 'nextFlight', kind: next.kind }
      : { type: 'way', kind: next.kind, ...floorsOf(next) };
  }

  function rideOf(index: number): Instruction['ride'] {
    let last = index;
    while (onward[last]! >= 0) last = onward[last]!;
    return last > index
      ? { until: floorsOf(stages[last]!).to, endsRun: false }
      : { until: null, endsRun: onward.includes(index) };
  }

  function walkOf(stage: Stage, index: number): Instruction['walk'] {
    const before = stages[index - 1];
    const after = stages[index + 1];
    if (isLanding(index) && circlesStairwell(before!, stage, after!)) return PLAIN_WALK;
    // A door may have no extent on the plan; the walker still faces the way that they came.
    const approach = before && !before.ride ? stages[index - 2] : undefined;
    const behind =
      before && approach && !approach.ride
        ? { ...before, legs: approach.legs.concat(before.legs) }
        : before;
    return describeWalk(map, stage, behind ?? start, after ?? end);
  }

  return stages.map((stage, index) => ({
    kind: stage.kind,
    metres: lengthOf(stage.legs),
    ...floorsOf(stage),
    ride: stage.ride && rideOf(index),
    walk: !stage.ride && stage.kind === 'walk' ? walkOf(stage, index) : null,
    goal: goalOf(index),
  }));
}
