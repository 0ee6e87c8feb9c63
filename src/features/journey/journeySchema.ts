import * as z from 'zod/mini';

const floorPoint = { floorId: z.string(), point: z.object({ lat: z.number(), lon: z.number() }) };

const endpoint = z.union([
  z.object({ kind: z.literal('space'), spaceId: z.string() }),
  z.object({ kind: z.enum(['spot', 'position']), ...floorPoint }),
]);

/** Where the visitor last was, as far as the app knows. */
const whereabouts = z.object({
  endpoint,
  /** They picked it as a start, as opposed to having scanned a code or arrived there. */
  chosen: z.boolean(),
  at: z.number(),
});

/** The planner's fields. */
const plan = z.object({
  /** `known` follows the known start, and a position follows the dot. */
  from: z.nullable(z.union([endpoint, z.literal('known')])),
  to: z.nullable(endpoint),
  /** Null follows the setting. */
  accessible: z.nullable(z.boolean()),
});

/** A route being followed. Its steps are not stored: they are computed from the current map. */
const trip = z.object({
  from: endpoint,
  to: endpoint,
  accessible: z.boolean(),
  /** Null until a route has been laid from `from`. */
  progress: z.nullable(
    z.object({
      /** Tells whether a recomputed route is still the one that `stepIndex` counts in. */
      routeKey: z.string(),
      stepIndex: z.int().check(z.nonnegative()),
      /** Where the current step begins. Null on arrival. */
      reached: z.nullable(z.object(floorPoint)),
    }),
  ),
  at: z.number(),
});

export const journeySchema = z.object({
  whereabouts: z.nullable(whereabouts),
  lastDestination: z.nullable(endpoint),
  plan,
  trip: z.nullable(trip),
  /** Which of `plan` and `trip` the route screen shows. */
  stage: z.enum(['planning', 'following']),
});

/** All that is remembered of a visitor's movements in one location. */
export type Journey = z.infer<typeof journeySchema>;
export type Whereabouts = z.infer<typeof whereabouts>;
export type Plan = z.infer<typeof plan>;
export type Trip = z.infer<typeof trip>;

export const NO_JOURNEY: Journey = {
  whereabouts: null,
  lastDestination: null,
  plan: { from: 'known', to: null, accessible: null },
  trip: null,
  stage: 'planning',
};
