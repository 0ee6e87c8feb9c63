import { useRoute } from 'expo-router';
import type { ReactElement } from 'react';

import { FrontDoor } from '@/components/venues/FrontDoor';
import { readLink, type LinkParams } from '@/features/links/venueLink';

import DeadLinkScreen from './+not-found';

export default function LinkRoute(): ReactElement {
  // useLocalSearchParams would decode a second time, which breaks an id such as "a%20b".
  const params = (useRoute().params ?? {}) as LinkParams;
  return readLink(params) ? <FrontDoor link={params} /> : <DeadLinkScreen />;
}
