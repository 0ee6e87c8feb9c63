import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { gap, palette, type Colour } from '@/theme/tokens';

interface CommandRowProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  colour?: Colour;
  /** Shows where the row leads. */
  endIcon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function CommandRow({
  icon,
  label,
  detail,
  colour,
  endIcon,
  busy = false,
  disabled = false,
  onPress,
}: CommandRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Glyph icon={icon} colour={colour} />
      <View style={styles.text}>
        <Txt colour={colour}>{label}</Txt>
        {detail ? (
          <Txt variant="small" colour="inkSoft">
            {detail}
          </Txt>
        ) : null}
      </View>
      {busy && <ActivityIndicator aria-hidden color={palette.inkSoft} />}
      {endIcon && !disabled && <Glyph icon={endIcon} colour="inkSoft" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingVertical: gap.xs,
  },
  pressed: { opacity: 0.6 },
  text: { flex: 1 },
});
