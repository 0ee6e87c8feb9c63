import type { ReactElement, ReactNode } from 'react';

import type { VenueLink } from '@/features/links/venueLink';
import { useArrival } from '@/hooks/useArrival';
import { useVenueLoad, type Freshness } from '@/hooks/useVenueLoad';
import { VenueMapContext } from '@/hooks/useVenueMap';
import type { VenueMap } from '@/types/venue';

import { DownloadPage } from './DownloadPage';
import { LoadFailurePage } from './LoadFailurePage';

interface VenueLoaderProps {
  locationId: string;
  /** Followed once the location is open. */
  link: VenueLink | null;
  children: ReactNode;
}

/** Gives its children the location, or shows why they do not have it yet. */
export function VenueLoader({ locationId, link, children }: VenueLoaderProps): ReactElement | null {
  const load = useVenueLoad(locationId);
  switch (load.state) {
    case 'reading':
      return null;
    case 'downloading':
      return <DownloadPage locationId={locationId} />;
    case 'failed':
      return <LoadFailurePage locationId={locationId} failure={load.failure} />;
    case 'ready':
      return (
        <VenueMapContext value={load.map}>
          {children}
          <Visit map={load.map} link={link} freshness={load.freshness} />
        </VenueMapContext>
      );
  }
}

function Visit(props: { map: VenueMap; link: VenueLink | null; freshness: Freshness }): null {
  useArrival(props.map, props.link, props.freshness);
  return null;
}
