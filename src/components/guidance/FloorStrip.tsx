import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { SymbolIcon } from '@/components/map/SymbolIcon';
import { Glyph } from '@/components/ui/Glyph';
import { toggleState } from '@/components/ui/toggleState';
import { Txt } from '@/components/ui/Txt';
import type { FloorStop } from '@/features/journey/routeViews';
import { stopLabels } from '@/features/journey/wording';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap, iconSize, palette, TOUCH_TARGET } from '@/theme/tokens';

import { CHROME_TEXT_SCALE } from './textScale';

/** Leaves the end of the floor before in view. */
const LEAD_IN = 56;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: CHROME_TEXT_SCALE };

interface FloorStripProps {
  stops: FloorStop[];
  shown: number;
  onShow: (stop: number) => void;
}

/** The route's floors in walking order. */
export function FloorStrip({ stops, shown, onShow }: FloorStripProps): ReactElement {
  const { t } = useTranslation();
  const labels = stopLabels(useVenueMap(), stops);
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef<number[]>([]);
  const reveal = (x = 0): void =>
    scroller.current?.scrollTo({ x: Math.max(x - LEAD_IN, 0), animated: false });
  useEffect(() => {
    if (offsets.current[shown] !== undefined) reveal(offsets.current[shown]);
  }, [shown]);

  return (
    <View role="group" aria-label={t('journey.guidance.floors')} style={styles.strip}>
      <ScrollView
        key={stops.map((stop) => stop.floorId).join()}
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {stops.map(({ via }, index) => {
          const ink = index === shown ? 'surface' : 'ink';
          const { floor, building } = labels[index]!;
          return (
            <Pressable
              key={index}
              {...toggleState(index === shown)}
              aria-label={t('journey.guidance.floorStop', {
                floor: building
                  ? t('journey.spokenPlace', { name: floor, detail: building })
                  : floor,
                stop: index + 1,
                total: stops.length,
              })}
              onPress={() => onShow(index)}
              onLayout={({ nativeEvent: { layout } }) => {
                offsets.current[index] = layout.x;
                if (index === shown) reveal(layout.x);
              }}
              style={({ pressed }) => [styles.stop, pressed && styles.pressed]}
            >
              {via && <Glyph icon={ChevronRight} size="sm" colour="inkSoft" />}
              <View style={[styles.pill, index === shown && styles.shown]}>
                {via && <SymbolIcon symbol={via} size={iconSize.xs} color={palette[ink]} />}
                <View style={styles.names}>
                  <Txt variant="label" colour={ink} {...ONE_LINE}>
                    {floor}
                  </Txt>
                  {building !== null && (
                    <Txt variant="caption" colour={ink} {...ONE_LINE} style={styles.building}>
                      {building}
                    </Txt>
                  )}
                </View>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1, borderBottomColor: palette.border },
  row: { paddingHorizontal: gap.md },
  stop: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.7 },
  pill: {
    minWidth: TOUCH_TARGET,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xxs,
    paddingHorizontal: gap.xs,
    borderRadius: 10,
  },
  names: { maxWidth: 160, paddingVertical: 2 },
  building: { marginTop: -3 },
  shown: { backgroundColor: palette.ink },
});
