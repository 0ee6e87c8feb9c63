import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, iconSize, palette, type Colour } from '@/theme/tokens';

interface GlyphProps {
  icon: LucideIcon;
  size?: keyof typeof iconSize;
  colour?: Colour;
  /** Draws the icon on a circle of this colour. */
  disc?: Colour;
}

const DISC_RATIO = 2.2;

/** A decorative icon, hidden from screen readers. */
export const Glyph = memo(function Glyph({
  icon: Icon,
  size = 'md',
  colour = 'ink',
  disc,
}: GlyphProps): ReactElement {
  const side = Math.round(iconSize[size] * DISC_RATIO);
  return (
    <View
      aria-hidden
      style={disc && [styles.disc, { width: side, height: side, backgroundColor: palette[disc] }]}
    >
      <Icon size={iconSize[size]} color={palette[colour]} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
});
