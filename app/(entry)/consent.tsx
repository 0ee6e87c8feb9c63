import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Glyph } from '@/components/ui/Glyph';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { setConsent } from '@/stores/preferencesStore';
import { gap } from '@/theme/tokens';

const POINTS = [
  { key: 'what', icon: ChartColumn },
  { key: 'never', icon: EyeOff },
  { key: 'control', icon: SlidersHorizontal },
] as const;

const ANSWERS = ['accept', 'decline'] as const;

export default function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const answers = ANSWERS.map((answer) => (
    <ActionButton
      key={answer}
      label={t(`preferences.consent.${answer}`)}
      maxTextScale={1.7}
      style={styles.fill}
      onPress={() => {
        setConsent(answer === 'accept');
        router.replace(paths.start);
      }}
    />
  ));

  return (
    <Page kind="root" scrolls footer={<View style={styles.row}>{answers}</View>}>
      <View style={styles.explanation}>
        <Glyph icon={ShieldCheck} size="lg" colour="accent" disc="accentWash" />
        <Txt role="heading" variant="headline" maxFontSizeMultiplier={1.5}>
          {t('preferences.consent.title')}
        </Txt>
        <Txt colour="inkSoft">{t('preferences.consent.intro')}</Txt>
        {POINTS.map(({ key, icon }) => (
          <View key={key} style={styles.row}>
            <Glyph icon={icon} colour="accent" />
            <Txt variant="small" style={styles.fill}>
              {t(`preferences.consent.${key}`)}
            </Txt>
          </View>
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1, justifyContent: 'center', gap: gap.md, paddingTop: gap.md },
  row: { flexDirection: 'row', gap: gap.sm },
  fill: { flex: 1 },
});
