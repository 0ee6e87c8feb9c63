import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { gap, type Colour } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Txt } from './Txt';

export interface RowCaption {
  icon: LucideIcon;
  label: string;
  detail?: string;
  colour?: Colour;
}

interface ControlRowProps extends RowCaption, Omit<PressableProps, 'style'> {
  /** Shown at the end of the row. */
  children: ReactNode;
}

/** An icon and its words as one large target. */
export function ControlRow({
  icon,
  label,
  detail,
  colour,
  children,
  ...pressable
}: ControlRowProps): ReactElement {
  return (
    <Pressable {...pressable} style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      <Glyph icon={icon} colour={colour} />
      <View style={styles.text}>
        <Txt colour={colour}>{label}</Txt>
        {detail ? (
          <Txt variant="small" colour="inkSoft">
            {detail}
          </Txt>
        ) : null}
      </View>
      {children}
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
