import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { palette, typeScale, type Colour } from '@/theme/tokens';

interface TxtProps extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: Colour;
}

export function Txt({ variant = 'body', colour = 'ink', style, ...rest }: TxtProps): ReactElement {
  return (
    <Text style={[styles.text, styles[variant], { color: palette[colour] }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // A browser otherwise lets one long word push its row off the screen.
  text: { minWidth: 0 },
});
