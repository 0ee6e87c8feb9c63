import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { FLOATING } from '@/theme/plan';
import { corner, gap, palette, TOUCH_TARGET } from '@/theme/tokens';

import { ChoiceList } from './ChoiceList';

interface ChoiceButtonProps extends Omit<ComponentProps<typeof ChoiceList>, 'onClose'> {
  label: string;
  spokenLabel: string;
  icon?: LucideIcon;
  maxWidth?: number;
}

/** Floats over the map, names the current choice and opens the list of the others. */
export function ChoiceButton({
  label,
  spokenLabel,
  icon,
  maxWidth,
  ...list
}: ChoiceButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={spokenLabel}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          styles.button,
          { maxWidth: maxWidth ?? '100%' },
          pressed && styles.pressed,
        ]}
      >
        {icon && <Glyph icon={icon} size="sm" />}
        <Txt variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Txt>
        <Glyph icon={ChevronDown} size="xs" colour="inkSoft" />
      </Pressable>
      {open && <ChoiceList {...list} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: gap.sm,
    borderRadius: corner.control,
    ...FLOATING,
  },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: palette.divider },
});
