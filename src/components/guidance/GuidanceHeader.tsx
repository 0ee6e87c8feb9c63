import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Txt } from '@/components/ui/Txt';
import type { Course } from '@/features/journey/course';
import { labelEndpoint } from '@/features/journey/endpoints';
import { metresLeft } from '@/features/journey/progress';
import { distanceAndTime } from '@/features/wayfinding/lengthText';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useVenueMap } from '@/hooks/useVenueMap';
import { changePlan } from '@/stores/journeyStore';

import { RouteHeader } from './RouteHeader';
import { CHROME_TEXT_SCALE } from './textScale';

interface GuidanceHeaderProps {
  course: Course;
  onEnd: () => void;
}

export function GuidanceHeader({ course, onEnd }: GuidanceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const { from, to, route, index } = course;
  const { name } = labelEndpoint(map, to, t, 'destination')!;

  const backToPlanner = useCallback(() => {
    changePlan(map.location.id, { from, to, accessible: route.accessible });
  }, [map, from, to, route]);
  useAndroidBack(backToPlanner);

  const end = (
    <ActionButton
      compact
      look="quiet"
      label={t('journey.guidance.end')}
      maxTextScale={CHROME_TEXT_SCALE}
      onPress={onEnd}
    />
  );
  return (
    <RouteHeader onBack={backToPlanner} action={end}>
      <Txt
        role="heading"
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={CHROME_TEXT_SCALE}
      >
        {t('journey.guidance.to', { name })}
      </Txt>
      {index < route.steps.length && (
        <Txt variant="small" colour="inkSoft" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
          {t('journey.guidance.left', {
            length: distanceAndTime(metresLeft(route.steps, index), t),
          })}
        </Txt>
      )}
    </RouteHeader>
  );
}
