import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { gap } from '@/theme/tokens';

interface RouteHeaderProps {
  onBack: () => void;
  action: ReactNode;
  children: ReactNode;
}

export function RouteHeader({ onBack, action, children }: RouteHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <GlyphButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
      <View style={styles.text}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xxs,
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xxs,
  },
  text: { flex: 1 },
});
