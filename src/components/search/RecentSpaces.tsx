import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { useRecentSpaces } from '@/hooks/useRecentSpaces';
import { useSpaceResults } from '@/hooks/useSpaceResults';
import { useVenueMap } from '@/hooks/useVenueMap';
import { clearRecentSpaces } from '@/stores/recentSpacesStore';
import type { Space } from '@/types/venue';

import { ListHeading } from './ListHeading';
import { SpaceRow } from './SpaceRow';

interface RecentSpacesProps {
  onPick: (space: Space) => void;
  whenEmpty: ReactNode;
}

export function RecentSpaces({ onPick, whenEmpty }: RecentSpacesProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useVenueMap();
  const recent = useRecentSpaces();
  const { resultFor } = useSpaceResults({});
  if (recent.length === 0) return <>{whenEmpty}</>;
  return (
    <>
      <ListHeading
        title={t('finder.recent.title')}
        action={
          <ActionButton
            compact
            look="quiet"
            label={t('finder.recent.clear')}
            spokenLabel={t('finder.recent.clearSpoken')}
            onPress={() => clearRecentSpaces(location.id)}
          />
        }
      />
      {recent.map((space) => (
        <SpaceRow key={space.id} result={resultFor(space)} onPress={onPick} />
      ))}
    </>
  );
}
