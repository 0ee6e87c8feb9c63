import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { leavePage } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import type { Course } from '@/features/journey/course';
import { labelEndpoint } from '@/features/journey/endpoints';
import { metresLeft } from '@/features/journey/progress';
import { distanceAndTime } from '@/features/journey/wording';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap, palette } from '@/theme/tokens';
import type { Endpoint } from '@/types/route';

import { CHROME_TEXT_SCALE } from './textScale';

interface GuidanceHeaderProps {
  course: Course;
  to: Endpoint;
  onEnd: () => void;
}

export function GuidanceHeader({ course, to, onEnd }: GuidanceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { name } = labelEndpoint(useVenueMap(), to, t, 'destination')!;
  const { steps } = course.route;
  return (
    <View style={styles.header}>
      <GlyphButton icon={ArrowLeft} label={t('common.back')} onPress={leavePage} />
      <View style={styles.text}>
        <Txt
          role="heading"
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={CHROME_TEXT_SCALE}
        >
          {t('journey.guidance.to', { name })}
        </Txt>
        {course.index < steps.length && (
          <Txt variant="small" colour="inkSoft" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
            {t('journey.guidance.left', {
              length: distanceAndTime(metresLeft(steps, course.index), t),
            })}
          </Txt>
        )}
      </View>
      <ActionButton
        compact
        look="quiet"
        label={t('journey.guidance.end')}
        maxTextScale={CHROME_TEXT_SCALE}
        onPress={onEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: gap.xxs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  text: { flex: 1, paddingLeft: gap.xxs },
});
