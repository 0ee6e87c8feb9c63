import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpaceFinder, type SpaceFinderHandle } from '@/components/search/SpaceFinder';
import { Page } from '@/components/ui/Page';
import { paths } from '@/constants/paths';
import { useRoomToSearch } from '@/hooks/useRoomToSearch';
import { centreOnSpace } from '@/stores/venueStore';
import type { Space } from '@/types/venue';

export default function SearchTab(): ReactElement {
  const { t } = useTranslation();
  const finder = useRef<SpaceFinderHandle>(null);
  // A tab stays mounted, so `autoFocus` would work on the first visit only.
  useFocusEffect(useCallback(() => finder.current?.focus(), []));

  const showOnMap = useCallback((space: Space) => {
    centreOnSpace(space);
    router.navigate(paths.map);
    finder.current?.clear();
  }, []);

  return (
    <Page kind="tab" title={useRoomToSearch() ? t('common.tabs.search') : undefined}>
      <SpaceFinder ref={finder} onPick={showOnMap} />
    </Page>
  );
}
