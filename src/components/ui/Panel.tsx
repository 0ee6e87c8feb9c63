import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, gap, palette } from '@/theme/tokens';

export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
  panel: {
    padding: gap.md,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
});
