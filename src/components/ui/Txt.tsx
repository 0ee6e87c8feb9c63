import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { palette, textStyles, type Colour } from '@/theme/tokens';

interface TxtProps extends TextProps {
  variant?: keyof typeof textStyles;
  colour?: Colour;
}

export function Txt({ variant = 'body', colour = 'ink', style, ...rest }: TxtProps): ReactElement {
  return (
    <Text style={[styles.text, styles[variant], { color: palette[colour] }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  // A browser otherwise lets one long word push its row off the screen.
  text: { minWidth: 0 },
});
