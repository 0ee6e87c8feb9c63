import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { JourneyStrip } from '@/components/guidance/JourneyStrip';
import { BuildingPicker } from '@/components/map/BuildingPicker';
import { CategorySheet } from '@/components/map/CategorySheet';
import { FloorCanvas } from '@/components/map/FloorCanvas';
import { LevelPicker } from '@/components/map/LevelPicker';
import { MapHeader } from '@/components/map/MapHeader';
import { SpacePeek } from '@/components/map/SpacePeek';
import { LocateButton } from '@/components/position/LocateButton';
import { locateEndpoint } from '@/features/journey/endpoints';
import { useDot } from '@/hooks/useDot';
import { useKnownStart } from '@/hooks/useKnownStart';
import { useMapView } from '@/hooks/useMapView';
import { useVenueMap } from '@/hooks/useVenueMap';
import { centreOnPoint, selectSpace, showFloor } from '@/stores/venueStore';
import { gap } from '@/theme/tokens';

/** On a screen lower than this, an open sheet takes the place of the lesser controls. */
const SMALL_SCREEN = 700;

export default function MapScreen(): ReactElement {
  const map = useVenueMap();
  const { floor, space, category, markedSpaceIds, counts, focus } = useMapView();
  const dot = useDot();
  const start = useKnownStart();

  const safeTop = useSafeAreaInsets().top;
  const { height, fontScale } = useWindowDimensions();
  const [top, setTop] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const hasSheet = Boolean(space ?? category);
  const cramped = hasSheet && height / fontScale < SMALL_SCREEN;

  return (
    <View style={styles.screen}>
      <View
        style={[styles.top, { paddingTop: safeTop }]}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setTop(layout.height)}
      >
        <MapHeader categoryId={category?.id ?? null} showsChips={!(cramped && space)} />
        {!cramped && (
          <View style={styles.places}>
            <BuildingPicker floorId={floor.id} onChange={showFloor} />
            {/* A category needs the height for its counts on the switcher. */}
            {!category && <JourneyStrip />}
          </View>
        )}
      </View>
      <FloorCanvas
        floorId={floor.id}
        selectedSpaceId={space?.id}
        markedSpaceIds={markedSpaceIds}
        dot={dot}
        pin={start && start.kind !== 'position' ? locateEndpoint(map, start) : null}
        focus={focus}
        insets={{ top, bottom: hasSheet ? sheetHeight : 0 }}
        leading={(room) => (
          <LevelPicker floorId={floor.id} onChange={showFloor} counts={counts} room={room} />
        )}
        trailing={<LocateButton floorId={floor.id} onLocated={centreOnPoint} />}
        onTap={({ spaceId, floorId }) => (floorId ? showFloor(floorId) : selectSpace(spaceId))}
      />
      {space ? (
        <SpacePeek space={space} onHeight={setSheetHeight} />
      ) : (
        category && (
          <CategorySheet key={category.id} category={category} onHeight={setSheetHeight} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  places: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: gap.xs,
    paddingTop: gap.xxs,
    paddingHorizontal: gap.sm,
    pointerEvents: 'box-none',
  },
});
