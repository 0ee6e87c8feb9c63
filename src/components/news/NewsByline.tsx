import type { ReactElement } from 'react';

import { Txt } from '@/components/ui/Txt';
import { categoriesById } from '@/features/venue-index/lookups';
import { useVenueMap } from '@/hooks/useVenueMap';
import { useVenueTime } from '@/hooks/useVenueTime';
import type { NewsItem } from '@/types/venue';

export function NewsByline({ item }: { item: NewsItem }): ReactElement {
  const category = categoriesById(useVenueMap()).get(item.categoryId);
  const venueTime = useVenueTime();
  return (
    <Txt variant="small" colour="inkSoft">
      {[venueTime(item.publishedAt, 'date'), category?.label].filter(Boolean).join(' · ')}
    </Txt>
  );
}
