import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { gap, TOUCH_TARGET } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  spokenLabel?: string;
  /** Makes the row a link. */
  onPress?: () => void;
}

/** One fact beside its icon, such as a phone number or an event's place. */
export function DetailRow({ icon, label, spokenLabel, onPress }: DetailRowProps): ReactElement {
  const content = (
    <>
      <Glyph icon={icon} colour={onPress ? 'accent' : 'inkSoft'} />
      <Txt selectable={!onPress} colour={onPress ? 'accentInk' : 'ink'} style={styles.label}>
        {label}
      </Txt>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      // react-native-web ignores Enter on a "link" that has no href.
      role="button"
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  label: { flex: 1, paddingVertical: gap.xxs },
  pressed: { opacity: 0.6 },
});
