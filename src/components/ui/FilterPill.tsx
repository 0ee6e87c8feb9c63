import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { corner, palette, TOUCH_TARGET } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { toggleState } from './toggleState';
import { Txt } from './Txt';

interface FilterPillProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
}

export function FilterPill({ label, selected, onPress, icon }: FilterPillProps): ReactElement {
  return (
    <Pressable
      {...toggleState(selected)}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.pill, selected && styles.selected, pressed && styles.pressed]}>
          {icon && <Glyph icon={icon} size="sm" colour={selected ? 'surface' : 'inkSoft'} />}
          <Txt variant="label" colour={selected ? 'surface' : 'ink'}>
            {label}
          </Txt>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.accentInk, borderColor: palette.accentInk },
  pressed: { opacity: 0.75 },
});
