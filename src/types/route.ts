import type { EdgeKind, Point } from './venue';

export interface FloorPoint {
  floorId: string;
  point: Point;
}

/** One end of a route: a space, a spot picked on the map, or the position dot. */
export type Endpoint =
  { kind: 'space'; spaceId: string } | ({ kind: 'spot' | 'position' } & FloorPoint);

export type Turn =
  | 'straight'
  | 'slight_left'
  | 'left'
  | 'sharp_left'
  | 'slight_right'
  | 'right'
  | 'sharp_right'
  | 'back';

export interface Cue {
  turn: Turn;
  text: string;
  point: Point;
}

export interface RouteStep {
  text: string;
  /** The floor that the step ends on. */
  floorId: string;
  distanceM: number;
  kind: EdgeKind;
  floorChange: boolean;
  /** Set on a floor change within one building. */
  direction: 'up' | 'down' | null;
  /** The step holds stairs, an escalator or an edge that is not accessible. */
  barrier: boolean;
  cues: Cue[];
  /** In walking order, from where the step before it ended. */
  path: FloorPoint[];
}

/** An unbroken stretch of stairs, of escalator, or of another kind of edge that is not accessible. */
export interface Barrier {
  kind: EdgeKind;
  fromFloorId: string;
  toFloorId: string;
}

export interface Route {
  startNodeId: string;
  endNodeId: string;
  /** Accessible mode was asked for. */
  accessible: boolean;
  /** No step is a barrier. */
  fullyAccessible: boolean;
  /** In walking order. */
  barriers: Barrier[];
  /** Empty when the start is the destination. */
  steps: RouteStep[];
  totalM: number;
  edgeIds: string[];
}
