import type * as z from 'zod/mini';

type Container = Record<PropertyKey, unknown>;

/** Each round removes one level of nesting around a fault. */
const MAX_ROUNDS = 12;

const isContainer = (value: unknown): value is Container =>
  typeof value === 'object' && value !== null;

/** The value at `path` or, where that is missing, the nearest value that should have held it. */
function culprit(root: Container, path: PropertyKey[]): [Container, PropertyKey] | null {
  let found: [Container, PropertyKey] | null = null;
  let holder: unknown = root;
  for (const key of path) {
    if (!isContainer(holder) || !Object.hasOwn(holder, key)) break;
    found = [holder, key];
    holder = holder[key];
  }
  return found;
}

/**
 * Reads stored data, giving up only the smallest parts that `schema` refuses: a row leaves its
 * list, and a field goes back to its default. It prunes `stored` in place.
 */
export function salvage<T extends object>(
  schema: z.ZodMiniType<T>,
  stored: unknown,
  defaults: T,
): T {
  if (!isContainer(stored)) return defaults;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const result = schema.safeParse({ ...defaults, ...stored });
    if (result.success) return result.data;
    const culprits = result.error.issues
      .map(({ path }) => culprit(stored, path))
      .filter((found) => found !== null);
    for (const [holder, key] of culprits) delete holder[key];
    for (const holder of new Set(culprits.map(([holder]) => holder))) {
      if (!Array.isArray(holder)) continue;
      const rows = holder.flat(0);
      Object.assign(holder, rows, { length: rows.length });
    }
  }
  return defaults;
}
