import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { labelEndpoint } from '@/features/journey/endpoints';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap, iconSize, palette } from '@/theme/tokens';
import type { Endpoint } from '@/types/route';

const MARKS = {
  start: { icon: CircleDot, colour: 'info' },
  destination: { icon: MapPin, colour: 'accent' },
} as const;

function Field({ end, value }: { end: keyof typeof MARKS; value: Endpoint | null }): ReactElement {
  const { t } = useTranslation();
  const place = labelEndpoint(useVenueMap(), value, t, end);
  const empty = t(`journey.planner.${end}.empty`);
  return (
    <Pressable
      role="button"
      aria-label={t(`journey.planner.${end}.spoken`, {
        value: place ? t('journey.spokenPlace', { ...place }) : empty,
      })}
      onPress={() => router.navigate(paths.pickEndpoint(end))}
      style={({ pressed }) => [styles.field, pressed && styles.pressed]}
    >
      <Glyph {...MARKS[end]} />
      <View style={styles.fill}>
        <Txt
          variant={place ? 'strong' : 'body'}
          colour={place ? 'ink' : 'inkSoft'}
          numberOfLines={2}
        >
          {place?.name ?? empty}
        </Txt>
        {place && (
          <Txt variant="caption" colour="inkSoft" numberOfLines={2}>
            {place.detail}
          </Txt>
        )}
      </View>
    </Pressable>
  );
}

interface EndpointFieldsProps {
  from: Endpoint | null;
  to: Endpoint | null;
  onSwap: () => void;
}

export function EndpointFields({ from, to, onSwap }: EndpointFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel style={styles.panel}>
      <View style={styles.fill}>
        <Field end="start" value={from} />
        <View style={styles.rule} />
        <Field end="destination" value={to} />
      </View>
      <GlyphButton icon={ArrowUpDown} label={t('journey.planner.swap')} onPress={onSwap} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: gap.xxs },
  fill: { flex: 1 },
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingLeft: gap.md,
    paddingVertical: gap.xs,
  },
  pressed: { opacity: 0.6 },
  rule: { height: 1, marginLeft: gap.md + iconSize.md + gap.sm, backgroundColor: palette.divider },
});
