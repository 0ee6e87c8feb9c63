import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '@/components/search/ListHeading';
import { labelEndpoint, sameSpace } from '@/features/journey/endpoints';
import { entrancesFor, sightsAround } from '@/features/journey/likelyStarts';
import { useDotStart } from '@/hooks/useDot';
import { useJourney } from '@/hooks/useJourney';
import { useVenueMap } from '@/hooks/useVenueMap';
import type { Endpoint, FloorPoint } from '@/types/route';

import { ChoiceRow } from './ChoiceRow';
import { SpaceChoices } from './SpaceChoices';

interface StartSuggestionsProps {
  destination: Endpoint | null;
  /** Where a lost visitor was last on their route. */
  lostNear?: FloorPoint | null;
  onPick: (start: Endpoint) => void;
}

/** The places where a visitor is most likely to be standing. */
export function StartSuggestions({
  destination,
  lostNear,
  onPick,
}: StartSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const last = useJourney((journey) => journey.lastDestination);

  const row = (endpoint: Endpoint | null) => {
    const label = labelEndpoint(map, endpoint, t, 'start');
    return endpoint && label && { ...label, onPress: () => onPick(endpoint) };
  };
  const dotRow = row(useDotStart());
  const lastRow = lostNear || sameSpace(last, destination) ? null : row(last);

  return (
    <>
      {dotRow && <ChoiceRow icon={LocateFixed} colour="info" {...dotRow} />}
      {lostNear && (
        <SpaceChoices
          group="sights"
          icon={Eye}
          spaces={sightsAround(map, lostNear, destination)}
          onPick={onPick}
        />
      )}
      {lastRow && (
        <>
          <ListHeading title={t('journey.picker.lastDestination')} />
          <ChoiceRow icon={Flag} {...lastRow} />
        </>
      )}
      <SpaceChoices
        group="entrances"
        icon={LogIn}
        spaces={entrancesFor(map, destination)}
        onPick={onPick}
      />
    </>
  );
}
