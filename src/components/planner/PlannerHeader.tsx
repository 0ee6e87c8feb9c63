import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteHeader } from '@/components/guidance/RouteHeader';
import { CHROME_TEXT_SCALE } from '@/components/guidance/textScale';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { leavePage } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import type { Draft } from '@/hooks/useRouteStage';
import { useShareLink } from '@/hooks/useShareLink';
import { useVenueMap } from '@/hooks/useVenueMap';

export function PlannerHeader({ draft: { from, to, accessible } }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const locationId = useVenueMap().location.id;
  const shareLink = useShareLink();
  const share = to && to.kind !== 'position' && (
    <GlyphButton
      icon={Share2}
      label={t('journey.planner.share')}
      onPress={() => void shareLink({ locationId, kind: 'route', from, to, accessible })}
    />
  );
  return (
    <RouteHeader onBack={leavePage} action={share}>
      <Txt role="heading" variant="heading" maxFontSizeMultiplier={CHROME_TEXT_SCALE}>
        {t('journey.planner.title')}
      </Txt>
    </RouteHeader>
  );
}
