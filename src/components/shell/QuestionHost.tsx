import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Txt } from '@/components/ui/Txt';
import { closeQuestion, useNoticeStore } from '@/stores/noticeStore';
import { corner, elevation, gap, palette } from '@/theme/tokens';

/** The app's own dialog, since `Alert.alert` does nothing on the web. */
export function QuestionHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = useNoticeStore((state) => state.question);
  if (!question) return null;
  return (
    <Modal transparent aria-label={question.title} onRequestClose={closeQuestion}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Txt role="heading" variant="heading">
            {question.title}
          </Txt>
          {question.body ? <Txt colour="inkSoft">{question.body}</Txt> : null}
          {question.answers.map(({ label, destructive, onPress }, index) => (
            <ActionButton
              key={index}
              label={label}
              look={destructive ? 'danger' : 'solid'}
              onPress={() => {
                closeQuestion();
                onPress();
              }}
            />
          ))}
          <ActionButton look="outline" label={t('common.cancel')} onPress={closeQuestion} />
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
    padding: gap.gutter,
    backgroundColor: palette.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    borderRadius: corner.dialog,
    backgroundColor: palette.surface,
    ...elevation.high,
  },
  content: { gap: gap.sm, padding: gap.lg },
});
