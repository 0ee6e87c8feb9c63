import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { isMarked } from '@/features/journey/wording';
import { gap } from '@/theme/tokens';
import type { Route, RouteStep } from '@/types/route';

interface StepFactsProps {
  route: Route;
  step: RouteStep;
  caption: string;
}

/** A caption, with tags for up or down and for a barrier. */
export function StepFacts({ route, step, caption }: StepFactsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.facts}>
      <Txt variant="label" colour="inkSoft">
        {caption}
      </Txt>
      {step.direction && (
        <Tag
          icon={step.direction === 'up' ? ArrowUp : ArrowDown}
          colour="accentInk"
          label={t(`journey.guidance.${step.direction}`)}
        />
      )}
      {isMarked(route, step) && (
        <Tag icon={TriangleAlert} colour="warning" label={t('journey.guidance.barrier')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.xs,
    rowGap: gap.xxs,
  },
});
