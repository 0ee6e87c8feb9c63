import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, palette } from '@/theme/tokens';

import { ControlRow, type RowCaption } from './ControlRow';

interface SwitchRowProps extends RowCaption {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target with one name. */
export function SwitchRow({ value, onChange, ...caption }: SwitchRowProps): ReactElement {
  return (
    <ControlRow
      {...caption}
      role="switch"
      aria-label={caption.label}
      aria-checked={value}
      accessibilityHint={caption.detail}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: corner.pill, backgroundColor: palette.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  thumb: { width: 22, height: 22, borderRadius: corner.pill, backgroundColor: palette.surface },
});
