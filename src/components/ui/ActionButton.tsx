import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, Ref } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { corner, gap, palette, TOUCH_TARGET, type Colour } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Txt } from './Txt';

const LOOKS = {
  solid: { fill: 'accentInk', pressed: 'accentDeep', edge: 'accentInk', ink: 'surface' },
  outline: { fill: 'surface', pressed: 'divider', edge: 'border', ink: 'ink' },
  quiet: { fill: 'surface', pressed: 'accentWash', edge: 'surface', ink: 'accentInk' },
} satisfies Record<string, Record<string, Colour>>;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where several buttons share a label. */
  spokenLabel?: string;
  /** Limits large text, where several buttons must share a row. */
  maxTextScale?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function ActionButton({
  label,
  onPress,
  look = 'solid',
  icon,
  compact = false,
  busy = false,
  disabled = false,
  spokenLabel = label,
  maxTextScale,
  style,
  ref,
}: ActionButtonProps): ReactElement {
  const colours = LOOKS[look];
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        disabled && styles.disabled,
        {
          backgroundColor: palette[pressed ? colours.pressed : colours.fill],
          borderColor: palette[colours.edge],
        },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[colours.ink]} />
      ) : (
        <>
          {icon && <Glyph icon={icon} size="sm" colour={colours.ink} />}
          <Txt
            variant="strong"
            colour={colours.ink}
            maxFontSizeMultiplier={maxTextScale}
            style={styles.label}
          >
            {label}
          </Txt>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: gap.sm },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
});
