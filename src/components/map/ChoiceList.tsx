import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { toggleState } from '@/components/ui/toggleState';
import { Txt } from '@/components/ui/Txt';
import { corner, gap, palette } from '@/theme/tokens';

import { MatchCount } from './MatchCount';

export interface Choice {
  id: string;
  label: string;
  spokenLabel?: string;
  count?: number;
}

interface ChoiceListProps {
  title: string;
  choices: Choice[];
  chosenId: string;
  onChoose: (id: string) => void;
  onClose: () => void;
}

/** Asks for one floor or building, over the whole screen. */
export function ChoiceList({
  title,
  choices,
  chosenId,
  onChoose,
  onClose,
}: ChoiceListProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View
          style={styles.fill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.panel, { paddingBottom: bottom + gap.xs }]}>
          <View style={styles.header}>
            <Txt role="heading" variant="heading" style={styles.fill}>
              {title}
            </Txt>
            <GlyphButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView>
            {choices.map(({ id, label, spokenLabel = label, count }) => (
              <Pressable
                key={id}
                {...toggleState(id === chosenId)}
                aria-label={spokenLabel}
                onPress={() => {
                  onClose();
                  if (id !== chosenId) onChoose(id);
                }}
                style={({ pressed }) => [styles.row, pressed && styles.pressed]}
              >
                <Txt variant={id === chosenId ? 'strong' : 'body'} style={styles.fill}>
                  {label}
                </Txt>
                {id === chosenId && <Glyph icon={Check} colour="accent" />}
                <MatchCount count={count} />
              </Pressable>
            ))}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  fill: { flex: 1 },
  panel: {
    maxHeight: '80%',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: gap.sm, paddingLeft: gap.gutter },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.gutter,
    paddingVertical: gap.xs,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  pressed: { backgroundColor: palette.divider },
});
