import Accessibility from 'lucide-react-native/icons/accessibility';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarrierBanner } from '@/components/guidance/BarrierBanner';
import { Callout } from '@/components/ui/Callout';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Draft } from '@/hooks/useRouteStage';
import { useVenueMap } from '@/hooks/useVenueMap';
import { changePlan } from '@/stores/journeyStore';
import { gap } from '@/theme/tokens';

import { EndpointFields } from './EndpointFields';
import { QuickStarts } from './QuickStarts';

/** What stands in the way of the route, or why there is none. */
function PlanNotice({ from, to, route, destinationGone }: Draft): ReactElement | null {
  const { t } = useTranslation();
  if (route?.steps.length) return <BarrierBanner route={route} style={styles.notice} />;
  if (!destinationGone && !(from && to)) return null;
  const kind = destinationGone ? 'gone' : route ? 'alreadyThere' : 'noRoute';
  return (
    <Callout
      icon={route ? CircleCheck : RouteOff}
      tone={route ? 'success' : 'warning'}
      title={t(`journey.planner.${kind}`)}
      body={t(`journey.planner.${kind}Help`)}
      style={styles.notice}
    />
  );
}

export function PlannerForm({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { id } = useVenueMap().location;
  const { from, to } = draft;
  return (
    <>
      <View style={styles.form}>
        <EndpointFields from={from} to={to} onSwap={() => changePlan(id, { from: to, to: from })} />
        <SwitchRow
          icon={Accessibility}
          label={t('journey.planner.accessible')}
          value={draft.accessible}
          onChange={(accessible) => changePlan(id, { accessible })}
        />
        <PlanNotice {...draft} />
      </View>
      {!from && <QuickStarts destination={to} />}
    </>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: gap.gutter },
  notice: { marginBottom: gap.sm },
});
