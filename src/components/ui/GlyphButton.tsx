import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { FLOATING } from '@/theme/plan';
import { corner, TOUCH_TARGET, type Colour } from '@/theme/tokens';

import { Glyph } from './Glyph';

interface GlyphButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  colour?: Colour;
  /** A white disc with a shadow, for use over the map. */
  floating?: boolean;
}

export function GlyphButton({
  icon,
  label,
  onPress,
  colour,
  floating = false,
}: GlyphButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        floating && styles.floating,
        pressed && styles.pressed,
      ]}
    >
      <Glyph icon={icon} colour={colour} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  floating: FLOATING,
  pressed: { opacity: 0.55 },
});
