import type { ReactElement } from 'react';

import { FrontDoor } from '@/components/venues/FrontDoor';

export default function EntryRoute(): ReactElement {
  return <FrontDoor />;
}
