import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '@/components/search/ListHeading';
import { labelEndpoint, spaceEndpoint } from '@/features/journey/endpoints';
import { describeSpace } from '@/features/landmarks/describeSpace';
import { useVenueMap } from '@/hooks/useVenueMap';
import type { Endpoint } from '@/types/route';
import type { Space } from '@/types/venue';

import { ChoiceRow } from './ChoiceRow';

const FIRST_LISTED = 3;
const MORE_LISTED = 12;

interface SpaceChoicesProps {
  group: 'entrances' | 'recent' | 'sights';
  icon: LucideIcon;
  /** Likeliest first. */
  spaces: Space[];
  onPick: (start: Endpoint) => void;
}

export function SpaceChoices({
  group,
  icon,
  spaces,
  onPick,
}: SpaceChoicesProps): ReactElement | null {
  const { t } = useTranslation();
  const map = useVenueMap();
  const [listed, setListed] = useState(FIRST_LISTED);
  if (spaces.length === 0) return null;
  return (
    <>
      <ListHeading title={t(`journey.picker.${group}.title`)} />
      {spaces.slice(0, listed).map((space) => (
        <ChoiceRow
          key={space.id}
          icon={icon}
          {...labelEndpoint(map, spaceEndpoint(space), t, 'start')!}
          landmark={describeSpace(map, space, t).landmark}
          onPress={() => onPick(spaceEndpoint(space))}
        />
      ))}
      {spaces.length > listed && (
        <ChoiceRow
          icon={Ellipsis}
          name={t(`journey.picker.${group}.more`)}
          onPress={() => setListed(listed + MORE_LISTED)}
        />
      )}
    </>
  );
}
