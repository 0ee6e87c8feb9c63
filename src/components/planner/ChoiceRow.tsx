import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { gap, palette, type Colour } from '@/theme/tokens';

interface ChoiceRowProps {
  icon: LucideIcon;
  colour?: Colour;
  name: string;
  detail?: string;
  landmark?: string | null;
  onPress: () => void;
}

export function ChoiceRow({
  icon,
  colour,
  name,
  detail,
  landmark,
  onPress,
}: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Glyph icon={icon} colour={colour} disc="muted" />
      <View style={styles.text}>
        <Txt variant="strong">{name}</Txt>
        {[detail, landmark].filter(Boolean).map((line, index) => (
          <Txt key={index} variant="small" colour="inkSoft">
            {line}
          </Txt>
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.gutter,
    paddingVertical: gap.xs,
  },
  pressed: { backgroundColor: palette.divider },
  text: { flex: 1 },
});
