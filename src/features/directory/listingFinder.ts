import type { TFunction } from 'i18next';

import { fold } from '@/features/space-finder/fold';
import type { VenueListing } from '@/types/venue';

/** Sorts the picker's rows by name, and returns a filter over their name, city and type. */
export function listingFinder(
  listings: VenueListing[],
  t: TFunction,
): (query: string) => VenueListing[] {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const sorted = [...listings].sort((a, b) => compare(a.name, b.name));
  const texts = sorted.map(({ name, city, type }) =>
    fold(`${name} ${city} ${t(`venues.types.${type}`)}`),
  );
  return (query) => {
    const words = query.split(/\s+/).map(fold);
    return sorted.filter((_, row) => words.every((word) => texts[row]!.includes(word)));
  };
}
