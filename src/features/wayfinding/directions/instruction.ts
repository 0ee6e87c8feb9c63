import type { Turn } from '@/types/route';
import type { EdgeKind, Floor, Point, Space } from '@/types/venue';

import type { Landmark } from './sights';

export type Side = 'left' | 'right';
export type Bend = Exclude<Turn, 'straight'>;

/** From the end of the graph to a destination that it does not quite reach. */
export interface Gap {
  metres: number;
  bearing: number;
}

export interface Manoeuvre {
  turn: Bend;
  /** A turn that follows so closely that it shares the phrase. */
  second: Bend | null;
  landmark?: Landmark | null;
  /** What is left of the walk, where no later cue measures it. */
  onwardM?: number;
}

/** One thing to do or notice on a walk. `afterM` counts from the cue before it. */
export type Hint = { point: Point } & (
  | { type: 'towards'; landmark: Landmark }
  | { type: 'outOf'; landmark: Landmark }
  | ({ type: 'turnAtOnce'; past: EdgeKind } & Manoeuvre)
  | ({ type: 'turn'; afterM: number } & Manoeuvre)
  | { type: 'pass'; afterM: number; landmark: Landmark; side: Side | null }
  | { type: 'reach'; afterM: number; side: Side }
  | ({ type: 'gap' } & Gap)
);

export interface Walk {
  hints: Hint[];
  /** The bearing to set off on, when nothing else tells which way to face. */
  compass: number | null;
  /** Where the goal lies at the end, if that is clear. */
  side: Side | 'ahead' | null;
}

export type Goal =
  | { type: 'space'; space: Space }
  | { type: 'spot' }
  | { type: 'nextFlight'; kind: EdgeKind }
  | { type: 'way'; kind: EdgeKind; from: Floor; to: Floor };

/** A step before it is put into words. */
export interface Instruction {
  kind: EdgeKind;
  metres: number;
  from: Floor;
  to: Floor;
  /** Set on a floor change. `until` is where to get off, if the lift or stairs carry on. */
  ride: { until: Floor | null; endsRun: boolean } | null;
  walk: Walk | null;
  goal: Goal;
}
