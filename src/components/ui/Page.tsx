import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { paths } from '@/constants/paths';
import { gap, palette, TOUCH_TARGET } from '@/theme/tokens';

import { GlyphButton } from './GlyphButton';
import { Txt } from './Txt';

interface PageProps {
  /** A tab sits above the tab bar, a `stacked` page has a back button, a `root` page has neither. */
  kind: 'tab' | 'stacked' | 'root';
  title?: string;
  /** Shown at the end of the title row. */
  action?: ReactNode;
  /** Puts the content in a padded scroll view. Lists bring their own. */
  scrolls?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A reloaded web page has no screen behind it. */
export function leavePage(): void {
  if (router.canGoBack()) router.back();
  else router.replace(paths.start);
}

export function Page({ kind, title, action, scrolls, footer, children }: PageProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const stacked = kind === 'stacked';
  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: kind === 'tab' ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {stacked || title || action ? (
          <View style={[styles.header, stacked && styles.stackedHeader]}>
            {stacked && (
              <GlyphButton icon={ArrowLeft} label={t('common.back')} onPress={leavePage} />
            )}
            <View style={styles.title}>
              {title ? (
                <Txt
                  role="heading"
                  variant={stacked ? 'heading' : 'title'}
                  maxFontSizeMultiplier={1.5}
                >
                  {title}
                </Txt>
              ) : null}
            </View>
            {action}
          </View>
        ) : null}
        {scrolls ? (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.surface },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xxs,
    paddingLeft: gap.gutter,
    paddingRight: gap.sm,
    paddingTop: gap.sm,
    paddingBottom: gap.xs,
  },
  title: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  stackedHeader: { paddingLeft: gap.sm, paddingTop: gap.xs },
  content: { flexGrow: 1, gap: gap.md, padding: gap.gutter, paddingTop: gap.xs },
  footer: {
    gap: gap.sm,
    paddingHorizontal: gap.gutter,
    paddingVertical: gap.sm,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
});
