import type { ReactElement } from 'react';

import { FrontDoor } from '@/components/venues/FrontDoor';
import { readLink } from '@/features/links/venueLink';
import { useQueryParams } from '@/hooks/useQueryParam';

import DeadLinkScreen from './+not-found';

export default function LinkRoute(): ReactElement {
  const params = useQueryParams();
  return readLink(params) ? <FrontDoor link={params} /> : <DeadLinkScreen />;
}
