import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { palette, textStyles, type Colour } from '@/theme/tokens';

interface TxtProps extends TextProps {
  variant?: keyof typeof textStyles;
  colour?: Colour;
}

export function Txt({ variant = 'body', colour = 'ink', style, ...rest }: TxtProps): ReactElement {
  return <Text style={[textStyles[variant], { color: palette[colour] }, style]} {...rest} />;
}
