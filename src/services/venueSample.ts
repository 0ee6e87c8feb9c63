import { readVenue } from '@/features/venue-file/readVenue';
import { Failure } from '@/lib/failures';
import type { VenueFile } from '@/types/venue';

import campus from '../../assets/sample/campus.json';
import type { LiveNews } from './newsService';

let sample: VenueFile | undefined;

/** The bundled location, which the app opens only when it has no Supabase setting at all. */
export function sampleVenue(): VenueFile {
  if (sample) return sample;
  const read = readVenue(campus, { lenient: true });
  if (!read.ok) throw new Failure('invalid');
  sample = read.value.venue;
  return sample;
}

export function sampleNews(): LiveNews {
  const items = sampleVenue().newsItems.filter(
    ({ withdrawn, publishedAt }) => !withdrawn && Date.parse(publishedAt) <= Date.now(),
  );
  return { items, ids: new Set(items.map(({ id }) => id)) };
}
