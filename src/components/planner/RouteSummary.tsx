import Accessibility from 'lucide-react-native/icons/accessibility';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHROME_TEXT_SCALE } from '@/components/guidance/textScale';
import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { floorChangeCount } from '@/features/journey/wording';
import { distanceAndTime } from '@/features/wayfinding/lengthText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { gap } from '@/theme/tokens';
import type { Route } from '@/types/route';

const STEP_FREE = { icon: Accessibility, colour: 'success', key: 'planner.stepFree' } as const;
const BARRED = { icon: TriangleAlert, colour: 'warning', key: 'guidance.barrier' } as const;

export function RouteSummary({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const length = distanceAndTime(route.totalM, t);
  const changes = floorChangeCount(route, t);
  const access = route.fullyAccessible ? STEP_FREE : route.accessible ? BARRED : null;
  const verdict = access && t(`journey.${access.key}`);
  useAnnouncement([length, changes, verdict].filter(Boolean).join('. '));

  return (
    <View>
      <Txt variant="heading" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
        {length}
      </Txt>
      <View style={styles.facts}>
        <Txt variant="small" colour="inkSoft" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {changes}
        </Txt>
        {access && (
          <View style={styles.access}>
            <Glyph icon={access.icon} size="xs" colour={access.colour} />
            <Txt variant="label" colour={access.colour} maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
              {verdict}
            </Txt>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.sm },
  access: { flexDirection: 'row', alignItems: 'center', gap: gap.xxs },
});
