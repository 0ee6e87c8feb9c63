import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { corner, gap, palette, TOUCH_TARGET, typeface } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface QueryFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'onSubmitEditing' | 'maxLength'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function QueryField({ label, ref, ...input }: QueryFieldProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current!, []);

  function clear(): void {
    input.onChangeText('');
    // The button goes away with the text, and would take a screen reader's place with it.
    field.current?.focus();
  }

  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Glyph icon={Search} colour="inkSoft" />
      <TextInput
        ref={field}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.inkSoft}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
      {input.value ? (
        <GlyphButton icon={X} colour="inkSoft" label={t('common.clearText')} onPress={clear} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingLeft: gap.md,
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.muted,
  },
  focused: { borderColor: palette.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: typeface.regular,
    // Below 16, iOS Safari zooms the page on focus.
    fontSize: 16,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
