import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogIn from 'lucide-react-native/icons/log-in';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '@/components/search/ListHeading';
import { labelEndpoint, spaceEndpoint } from '@/features/journey/endpoints';
import { entrancesFor } from '@/features/journey/entrances';
import { describeSpace } from '@/features/landmarks/describeSpace';
import { useDotStart } from '@/hooks/useDot';
import { useJourney } from '@/hooks/useJourney';
import { useVenueMap } from '@/hooks/useVenueMap';
import type { Endpoint } from '@/types/route';

import { ChoiceRow } from './ChoiceRow';

const FIRST_ENTRANCES = 3;
const MORE_ENTRANCES = 20;

/** The places where a visitor is most likely to be standing. */
export function StartSuggestions({ onPick }: { onPick: (start: Endpoint) => void }): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const dot = useDotStart();
  const last = useJourney((journey) => journey.lastDestination);
  const destination = useJourney((journey) => journey.plan.to);
  const entrances = entrancesFor(map, destination);
  const [listed, setListed] = useState(FIRST_ENTRANCES);

  const row = (endpoint: Endpoint | null) => {
    const label = labelEndpoint(map, endpoint, t, 'start');
    return endpoint && label && { ...label, onPress: () => onPick(endpoint) };
  };
  const dotRow = row(dot);
  const lastRow = row(last);

  return (
    <>
      {dotRow && <ChoiceRow icon={LocateFixed} colour="info" {...dotRow} />}
      {lastRow && (
        <>
          <ListHeading title={t('journey.picker.lastDestination')} />
          <ChoiceRow icon={Flag} {...lastRow} />
        </>
      )}
      {entrances.length > 0 && <ListHeading title={t('journey.picker.entrances')} />}
      {entrances.slice(0, listed).map((space) => (
        <ChoiceRow
          key={space.id}
          icon={LogIn}
          {...row(spaceEndpoint(space))!}
          landmark={describeSpace(map, space, t).landmark}
        />
      ))}
      {entrances.length > listed && (
        <ChoiceRow
          icon={Ellipsis}
          name={t('journey.picker.moreEntrances')}
          onPress={() => setListed(listed + MORE_ENTRANCES)}
        />
      )}
    </>
  );
}
