import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { corner, gap, palette } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ icon, label, detail, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Glyph icon={icon} />
      <View style={styles.text}>
        <Txt>{label}</Txt>
        {detail ? (
          <Txt variant="small" colour="inkSoft">
            {detail}
          </Txt>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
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
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: palette.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: palette.surface },
});
