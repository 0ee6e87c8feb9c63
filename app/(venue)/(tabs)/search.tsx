import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { SpaceFinder } from '@/components/search/SpaceFinder';
import { Page } from '@/components/ui/Page';
import { paths } from '@/constants/paths';
import { centreOnSpace } from '@/stores/venueStore';
import type { Space } from '@/types/venue';

function showOnMap(space: Space): void {
  centreOnSpace(space);
  router.navigate(paths.map);
}

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  // A tab stays mounted, so `autoFocus` would work on the first visit only.
  useFocusEffect(useCallback(() => field.current?.focus(), []));
  return (
    <Page kind="tab" title={t('common.tabs.search')}>
      <SpaceFinder fieldRef={field} onPick={showOnMap} />
    </Page>
  );
}
