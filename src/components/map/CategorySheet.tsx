import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SpaceRow } from '@/components/search/SpaceRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { describeSpace } from '@/features/landmarks/describeSpace';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useJourneyActions } from '@/hooks/useJourneyActions';
import { useKnownStart } from '@/hooks/useKnownStart';
import { useShownFloor } from '@/hooks/useShownFloor';
import { useSpaceResults } from '@/hooks/useSpaceResults';
import { useVenueMap } from '@/hooks/useVenueMap';
import { centreOnSpace, markCategory } from '@/stores/venueStore';
import type { Category, Space } from '@/types/venue';

import { MapSheet } from './MapSheet';

interface CategorySheetProps {
  category: Category;
  onHeight: (height: number) => void;
}

/** Lists a category's spaces, nearest first when a start is known. */
export function CategorySheet({ category, onHeight }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const { goHere } = useJourneyActions();
  const { spaces, resultFor } = useSpaceResults({ categoryId: category.id });
  // With large text, half a screen would not hold one row.
  const [expanded, setExpanded] = useState(useWindowDimensions().fontScale > 1.5);
  const found = t(useKnownStart() ? 'map.foundNearest' : 'map.found', { total: spaces.length });
  const floor = useShownFloor();
  const onFloor = spaces.some(({ floorId }) => floorId === floor.id);
  useAnnouncement(`${category.label}\n${found}`);

  const spoken = (space: Space): string => {
    const { summary, landmark } = describeSpace(map, space, t);
    return t('map.goTo', { space: [space.name, summary, landmark].filter(Boolean).join(', ') });
  };
  return (
    <MapSheet
      title={category.label}
      subtitle={onFloor ? found : t('map.noneHere', { found, floor: floor.label })}
      extent={expanded ? styles.expanded : styles.half}
      // The map stays as it is under an expanded list, ready for when it shrinks.
      onHeight={(height) => !expanded && onHeight(height)}
      onClose={() => markCategory(null)}
      onPullUp={() => setExpanded(true)}
      onPullDown={expanded ? () => setExpanded(false) : undefined}
      action={
        <GlyphButton
          icon={expanded ? ChevronDown : ChevronUp}
          label={t(expanded ? 'map.collapse' : 'map.expand')}
          onPress={() => setExpanded(!expanded)}
        />
      }
    >
      <FlashList
        data={spaces}
        keyExtractor={(space) => space.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <SpaceRow
            result={resultFor(item)}
            onPress={() => centreOnSpace(item, category.id)}
            trailing={
              <ActionButton
                compact
                maxTextScale={1.2}
                label={t('common.goHere')}
                look={item === spaces[0] ? 'solid' : 'outline'}
                spokenLabel={spoken(item)}
                onPress={() => goHere(item)}
              />
            }
          />
        )}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({ half: { height: '42%' }, expanded: { height: '84%' } });
