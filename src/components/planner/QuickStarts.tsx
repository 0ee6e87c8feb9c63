import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { paths } from '@/constants/paths';
import { otherThan } from '@/features/journey/likelyStarts';
import { useEndpointChoice } from '@/hooks/useEndpointChoice';
import { useJourney } from '@/hooks/useJourney';
import { useRecentSpaces } from '@/hooks/useRecentSpaces';
import type { Endpoint } from '@/types/route';

import { ChoiceRow } from './ChoiceRow';
import { SpaceChoices } from './SpaceChoices';
import { StartSuggestions } from './StartSuggestions';

/** Fills the planner while it has no start, so that the usual ones take a single tap. */
export function QuickStarts({ destination }: { destination: Endpoint | null }): ReactElement {
  const { t } = useTranslation();
  const choose = useEndpointChoice('start');
  const last = useJourney((journey) => journey.lastDestination);
  const recent = [destination, last].reduce(otherThan, useRecentSpaces());
  return (
    <>
      <ChoiceRow
        icon={DoorClosed}
        colour="accent"
        name={t('journey.picker.doorHint')}
        onPress={() => router.navigate(paths.pickEndpoint('start'))}
      />
      <ChoiceRow
        icon={MapPinned}
        colour="accent"
        name={t('journey.picker.onMap')}
        onPress={() => router.navigate(paths.pickEndpoint('start', 'map'))}
      />
      <StartSuggestions destination={destination} onPick={choose} />
      <SpaceChoices group="recent" icon={Clock} spaces={recent} onPick={choose} />
    </>
  );
}
