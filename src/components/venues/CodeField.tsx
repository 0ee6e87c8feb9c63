import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { corner, gap, palette, typeface } from '@/theme/tokens';

interface CodeFieldProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onSubmitEditing' | 'readOnly'
> {
  error: string | null;
}

export function CodeField({ error, ...input }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Txt variant="label" aria-hidden>
        {t('venues.unlock.code')}
      </Txt>
      <TextInput
        aria-label={t('venues.unlock.code')}
        aria-invalid={error !== null}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          focused && styles.focused,
          error !== null && styles.refused,
          input.readOnly && styles.locked,
        ]}
        {...input}
      />
      {error && (
        <Txt variant="small" colour="error">
          {error}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: gap.md,
    borderRadius: corner.control,
    borderWidth: 2,
    borderColor: palette.fieldBorder,
    fontFamily: typeface.medium,
    fontSize: 16,
    letterSpacing: 1,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: palette.accent },
  refused: { borderColor: palette.error },
  locked: { borderColor: palette.border, backgroundColor: palette.muted },
});
