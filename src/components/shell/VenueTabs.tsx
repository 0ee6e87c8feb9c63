import type { Tabs } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import MapIcon from 'lucide-react-native/icons/map';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { gap, palette } from '@/theme/tokens';

const TABS = [
  { name: 'map', icon: MapIcon },
  { name: 'search', icon: Search },
  { name: 'news', icon: Newspaper },
  { name: 'saved', icon: Bookmark },
  { name: 'settings', icon: Settings },
] as const;

type VenueTabsProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

export function VenueTabs({ state, navigation, insets }: VenueTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <Glyph icon={icon} size="lg" colour={selected ? 'accent' : 'inkSoft'} />
            <Txt
              variant="caption"
              colour={selected ? 'accentInk' : 'inkSoft'}
              maxFontSizeMultiplier={1.25}
            >
              {t(`common.tabs.${name}`)}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', gap: 2, paddingTop: gap.xs },
  pressed: { backgroundColor: palette.muted },
});
