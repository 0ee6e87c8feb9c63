import type { TFunction } from 'i18next';

import { fold } from '@/features/space-finder/fold';
import type { VenueListing } from '@/types/venue';

/** A filter over name, city and type. Kept locations come first, and names decide the rest. */
export function listingFinder(
  listings: VenueListing[],
  keptIds: ReadonlySet<string>,
  t: TFunction,
): (query: string) => VenueListing[] {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const sorted = [...listings].sort(
    (a, b) => Number(keptIds.has(b.id)) - Number(keptIds.has(a.id)) || compare(a.name, b.name),
  );
  const texts = sorted.map(({ name, city, type }) =>
    fold(`${name} ${city} ${t(`venues.types.${type}`)}`),
  );
  return (query) => {
    const words = query.split(/\s+/).map(fold);
    return sorted.filter((_, row) => words.every((word) => texts[row]!.includes(word)));
  };
}
