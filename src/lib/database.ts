import type { PostgrestSingleResponse } from '@supabase/supabase-js';

import { withDeadline } from './backend';
import { Failure } from './failures';

/** Who asks, and how they can call it off. */
export interface Caller {
  token?: string;
  signal?: AbortSignal;
}

export type Row = Record<string, unknown>;

/** What `send` uses of the SDK's query builders. */
interface Request extends PromiseLike<PostgrestSingleResponse<unknown>> {
  retry(enabled: boolean): this;
  setHeader(name: string, value: string): this;
  abortSignal(signal: AbortSignal): this;
}

/** A gateway or a Wi-Fi login page also answers 401, and that must not cost anyone their copy. */
function deniesAccess(code: unknown, { token }: Caller): boolean {
  return code === 'PT401' || (token !== undefined && /^PGRST30[13]$/.test(String(code)));
}

/** The answer's JSON. Throws a Failure. */
export async function send(request: Request, caller: Caller): Promise<unknown> {
  if (caller.token) request.setHeader('Authorization', `Bearer ${caller.token}`);
  const { data, error, status } = await withDeadline(caller.signal, (signal) =>
    request.retry(false).abortSignal(signal),
  );
  if (status === 0) throw new Failure('unreachable');
  if (status === 401 && deniesAccess(error?.code, caller)) throw new Failure('denied');
  if (status !== 200 || error) throw new Failure('server');
  return data;
}

/** A list on its way in. Reading it again after a failure carries on from `last`. */
export interface Reading<Item> {
  wanted: number;
  items: Item[];
  last?: Row;
}

/**
 * Reads pages until `wanted` rows have come or a page is empty. A short page proves nothing, since
 * the server silently caps each answer at a size of its own.
 */
export async function readPages<Item>(
  pageAfter: (last: Row | undefined) => Request,
  reading: Reading<Item>,
  caller: Caller,
  readPage: (rows: Row[]) => Item[],
): Promise<Item[]> {
  while (reading.items.length < reading.wanted) {
    const page = await send(pageAfter(reading.last), caller);
    // Once called off, it must not add to a list that a later try may be reading into.
    if (caller.signal?.aborted) throw new Failure('unreachable');
    if (!Array.isArray(page)) throw new Failure('server');
    if (page.length === 0) break;
    reading.items.push(...readPage(page));
    reading.last = page.at(-1);
  }
  return reading.items;
}
