import { useLocalSearchParams } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceRow } from '@/components/planner/ChoiceRow';
import { MapPick } from '@/components/planner/MapPick';
import { StartSuggestions } from '@/components/planner/StartSuggestions';
import { SpaceFinder } from '@/components/search/SpaceFinder';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { leavePage, Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { spaceEndpoint } from '@/features/journey/endpoints';
import { lastSeenAt } from '@/features/journey/likelyStarts';
import { useEndpointChoice } from '@/hooks/useEndpointChoice';
import { useJourney } from '@/hooks/useJourney';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap } from '@/theme/tokens';
import type { Endpoint } from '@/types/route';

export default function PickEndpointScreen(): ReactElement {
  const { t } = useTranslation();
  const { end, by } = useLocalSearchParams();
  const purpose = end === 'destination' || end === 'lost' ? end : 'start';
  const forStart = purpose !== 'destination';
  const choose = useEndpointChoice(purpose);
  const [onMap, setOnMap] = useState(by === 'map');
  const map = useVenueMap();
  const trip = useJourney((journey) => (purpose === 'lost' ? journey.trip : null));
  const destination = useJourney((journey) => (trip ?? journey.plan).to);
  const lostNear = trip && lastSeenAt(map, trip);

  function pick(endpoint: Endpoint): void {
    if (choose(endpoint)) leavePage();
  }

  const title = t(`journey.picker.title.${purpose}`);
  if (onMap) {
    const search = (
      <GlyphButton
        icon={Search}
        label={t('journey.picker.backToList')}
        onPress={() => setOnMap(false)}
      />
    );
    return (
      <Page kind="stacked" title={title} action={search}>
        <MapPick forStart={forStart} near={lostNear} onPick={pick} />
      </Page>
    );
  }
  return (
    <Page kind="stacked" title={title}>
      <SpaceFinder
        // The keyboard would hide the places that a lost visitor may recognise.
        autoFocus={!lostNear}
        label={title}
        onPick={(space) => pick(spaceEndpoint(space))}
        idle={
          <>
            {forStart && (
              <Txt variant="small" colour="inkSoft" style={styles.hint}>
                {t('journey.picker.doorHint')}
              </Txt>
            )}
            <ChoiceRow
              icon={MapPinned}
              colour="accent"
              name={t('journey.picker.onMap')}
              onPress={() => setOnMap(true)}
            />
            {forStart && (
              <StartSuggestions destination={destination} lostNear={lostNear} onPick={pick} />
            )}
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: gap.gutter, paddingVertical: gap.xxs },
});
