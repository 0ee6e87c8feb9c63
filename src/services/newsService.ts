import { VENUE_LIMITS } from '@/constants/limits';
import { readNews } from '@/features/venue-file/readVenue';
import type { Caller, Row } from '@/lib/database';
import { attempt, Failure, valueOf } from '@/lib/failures';
import type { Outcome } from '@/types/outcome';
import type { NewsItem } from '@/types/venue';

import { fetchStatus, type VenueStatus } from './venueService';
import { readList } from './venueTables';

export interface LiveNews {
  items: NewsItem[];
  /** Every item that the server lists, including those too malformed to show. */
  ids: ReadonlySet<unknown>;
}

/** The complete list. One whose length the status call does not confirm is a failure. */
export function fetchNews(
  { location, counts }: VenueStatus,
  caller: Caller,
): Promise<Outcome<LiveNews, Failure>> {
  return attempt(async () => {
    if (counts.newsItems > VENUE_LIMITS.newsItems) throw new Failure('tooLarge');
    const reading = { wanted: counts.newsItems, items: [] };
    const rows = await readList<Row>('newsItems', location.id, reading, caller, (page) => page);
    if (rows.length !== counts.newsItems) {
      const since = valueOf(await fetchStatus(location.id, caller));
      if (rows.length !== since.counts.newsItems) throw new Failure('server');
    }
    return { items: readNews(rows), ids: new Set(rows.map(({ id }) => id)) };
  });
}
