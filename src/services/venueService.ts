import * as z from 'zod/mini';

import { LIST_NAMES } from '@/features/venue-file/problem';
import { readListings } from '@/features/venue-file/readVenue';
import { backend } from '@/lib/backend';
import { readPages, send, type Caller, type Row } from '@/lib/database';
import { attempt, Failure } from '@/lib/failures';
import type { Outcome } from '@/types/outcome';
import type { VenueListing } from '@/types/venue';

const MAX_LISTINGS = 20_000;

const statusSchema = z.union([
  z.object({ state: z.literal('gone') }),
  z.object({
    state: z.literal('ok'),
    revision: z.string(),
    location: z.looseObject({ id: z.string(), restricted: z.boolean() }),
    counts: z.record(z.enum(LIST_NAMES), z.int()),
  }),
]);

export type VenueStatus = Extract<z.infer<typeof statusSchema>, { state: 'ok' }>;

export function fetchStatus(
  locationId: string,
  caller: Caller,
): Promise<Outcome<VenueStatus, Failure>> {
  return attempt(async () => {
    const request = backend().rpc('location_status', { location_id: locationId });
    const status = statusSchema.parse(await send(request, caller));
    if (status.state === 'gone') throw new Failure('gone');
    return status;
  });
}

/** The picker's rows. They are public, so no token is sent and a bad one cannot affect them. */
export function fetchListings(signal?: AbortSignal): Promise<Outcome<VenueListing[], Failure>> {
  return attempt(async () => {
    const rows = await readPages<Row>(
      (last) => {
        const all = backend().from('locations').select('id,name,type,city,restricted');
        return (last ? all.gt('id', last.id) : all).order('id').limit(1000);
      },
      { wanted: MAX_LISTINGS + 1, items: [] },
      { signal },
      (page) => page,
    );
    if (rows.length > MAX_LISTINGS) throw new Failure('tooLarge');
    return readListings(rows);
  });
}
