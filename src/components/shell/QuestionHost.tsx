import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { closeQuestion, useNoticeStore } from '@/stores/noticeStore';
import { corner, dropShadow, gap, palette, type Colour } from '@/theme/tokens';

interface AnswerRowProps {
  label: string;
  colour: Colour;
  onPress?: () => void;
}

function AnswerRow({ label, colour, onPress }: AnswerRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => {
        closeQuestion();
        onPress?.();
      }}
      style={({ pressed }) => [styles.answer, pressed && styles.pressed]}
    >
      <Txt variant="strong" colour={colour} style={styles.centred}>
        {label}
      </Txt>
    </Pressable>
  );
}

/** The app's own dialog, since `Alert.alert` does nothing on the web. */
export function QuestionHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useNoticeStore((state) => state.question);
  // A link, an expired session or the browser's back button can take away the screen that asked.
  const pathname = usePathname();
  useEffect(() => closeQuestion, [pathname]);

  if (!question) return null;
  return (
    <Modal transparent aria-label={question.title} onRequestClose={closeQuestion}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} bounces={false}>
          <View style={styles.question}>
            <Txt
              role="heading"
              variant="subheading"
              maxFontSizeMultiplier={1.75}
              style={styles.centred}
            >
              {question.title}
            </Txt>
            {question.body ? (
              <Txt variant="small" colour="inkSoft" style={styles.centred}>
                {question.body}
              </Txt>
            ) : null}
          </View>
          {question.answers.map(({ destructive, ...answer }, index) => (
            <AnswerRow key={index} colour={destructive ? 'error' : 'ink'} {...answer} />
          ))}
          <AnswerRow colour="inkSoft" label={t('common.cancel')} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: gap.lg,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    borderRadius: corner.dialog,
    backgroundColor: palette.surface,
    ...dropShadow.high,
  },
  question: { gap: gap.xs, padding: gap.lg },
  answer: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: gap.lg,
    paddingVertical: gap.xs,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  pressed: { backgroundColor: palette.divider },
  centred: { textAlign: 'center' },
});
