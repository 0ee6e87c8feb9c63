import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, gap, palette, type Colour } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface TagProps {
  label: string;
  colour?: Colour;
  icon?: LucideIcon;
}

export function Tag({ label, colour = 'inkSoft', icon }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { borderColor: palette[colour] }]}>
      {icon && <Glyph icon={icon} size="xs" colour={colour} />}
      <Txt variant="overline" colour={colour} style={styles.label}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xxs,
    paddingHorizontal: gap.xs,
    paddingVertical: 2,
    borderRadius: corner.pill,
    borderWidth: 1,
    backgroundColor: palette.surface,
  },
  label: { flexShrink: 1 },
});
