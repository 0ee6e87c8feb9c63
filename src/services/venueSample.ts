import { readVenue } from '@/features/venue-file/readVenue';
import { Failure } from '@/lib/failures';
import type { VenueFile } from '@/types/venue';

import type { LiveNews } from './newsService';

/** The bundler settles this condition, so a build for a server does not carry the file. */
const bundledFile = (): unknown =>
  process.env.EXPO_PUBLIC_SUPABASE_URL && process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY
    ? null
    : require('../../assets/sample/campus.json');

let sample: VenueFile | undefined;

/** The bundled location, which the app opens only when it has no Supabase setting at all. */
export function sampleVenue(): VenueFile {
  if (sample) return sample;
  const read = readVenue(bundledFile(), { lenient: true });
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
