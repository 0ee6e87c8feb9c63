import Accessibility from 'lucide-react-native/icons/accessibility';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EndpointFields } from '@/components/planner/EndpointFields';
import { PlanOutlook } from '@/components/planner/PlanOutlook';
import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Page } from '@/components/ui/Page';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePlanner } from '@/hooks/usePlanner';

export default function PlanRouteScreen(): ReactElement {
  const { t } = useTranslation();
  const planner = usePlanner();
  const { share, setOff } = planner;
  return (
    <Page
      kind="stacked"
      scrolls
      title={t('journey.planner.title')}
      action={
        share && <GlyphButton icon={Share2} label={t('journey.planner.share')} onPress={share} />
      }
      footer={
        <ActionButton
          icon={Navigation}
          label={t('journey.planner.show')}
          disabled={!setOff}
          onPress={() => setOff?.()}
        />
      }
    >
      <View>
        <EndpointFields from={planner.from} to={planner.to} onSwap={planner.swap} />
        <SwitchRow
          icon={Accessibility}
          label={t('journey.planner.accessible')}
          value={planner.accessible}
          onChange={planner.setAccessible}
        />
      </View>
      <PlanOutlook {...planner} />
    </Page>
  );
}
