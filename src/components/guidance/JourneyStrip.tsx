import { router, useIsFocused } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { labelEndpoint } from '@/features/journey/endpoints';
import type { Journey } from '@/features/journey/journeySchema';
import { unfinishedTrip } from '@/features/journey/progress';
import { endTrip, resumeTrip } from '@/features/journey/transitions';
import { useKnownStart } from '@/hooks/useKnownStart';
import { useLapsing } from '@/hooks/useLapsing';
import { useVenueMap } from '@/hooks/useVenueMap';
import { changeJourney, journeyIn } from '@/stores/journeyStore';
import { corner, dropShadow, gap, palette, TOUCH_TARGET } from '@/theme/tokens';

const KINDS = {
  trip: { icon: Navigation, colour: 'accent', path: paths.planRoute, clear: endTrip },
  start: {
    icon: MapPin,
    colour: 'info',
    path: paths.pickEndpoint('start'),
    clear: (journey: Journey): Journey => ({ ...journey, whereabouts: null }),
  },
} as const;

/** On the Map: an unfinished route to resume, or else the place that routes will start from. */
export function JourneyStrip(): ReactElement | null {
  const { t } = useTranslation();
  const map = useVenueMap();
  const start = useKnownStart();
  const heading = useLapsing(
    (moment) => unfinishedTrip(journeyIn(moment, map.location.id).trip, moment.now)?.to ?? null,
    useIsFocused(),
  );

  const destination = labelEndpoint(map, heading, t, 'destination');
  const place =
    destination ?? (start?.kind === 'position' ? null : labelEndpoint(map, start, t, 'start'));
  if (!place) return null;
  const kind = destination ? 'trip' : 'start';
  const { icon, colour, path, clear } = KINDS[kind];
  return (
    <View style={styles.strip}>
      <Pressable
        role="button"
        onPress={() => {
          if (destination) changeJourney(map.location.id, resumeTrip);
          router.navigate(path);
        }}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <Glyph icon={icon} size="sm" colour={colour} />
        <Txt variant="label" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.text}>
          {t(`journey.strip.${kind}.label`, { name: place.name })}
        </Txt>
      </Pressable>
      <GlyphButton
        icon={X}
        colour="inkSoft"
        label={t(`journey.strip.${kind}.clear`)}
        onPress={() => changeJourney(map.location.id, clear)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.sheet,
    backgroundColor: palette.surface,
    ...dropShadow.low,
  },
  main: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingLeft: gap.md,
  },
  pressed: { opacity: 0.6 },
  text: { flexShrink: 1 },
});
