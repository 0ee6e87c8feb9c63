import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { paths } from '@/constants/paths';
import { useEndpointChoice } from '@/hooks/useEndpointChoice';
import type { Planner } from '@/hooks/usePlanner';
import { gap } from '@/theme/tokens';

import { ChoiceRow } from './ChoiceRow';
import { RoutePreview } from './RoutePreview';
import { StartSuggestions } from './StartSuggestions';

function QuickStarts(): ReactElement {
  const { t } = useTranslation();
  const choose = useEndpointChoice('start');
  return (
    <View style={styles.edgeToEdge}>
      <ChoiceRow
        icon={DoorClosed}
        name={t('journey.picker.doorHint')}
        onPress={() => router.navigate(paths.pickEndpoint('start'))}
      />
      <StartSuggestions onPick={choose} />
    </View>
  );
}

/** Below the planner's fields: the route, the reason why there is none, or starts to pick from. */
export function PlanOutlook({ from, to, route, destinationGone }: Planner): ReactElement | null {
  const { t } = useTranslation();
  const notice = (kind: 'gone' | 'noRoute' | 'alreadyThere'): ReactElement => (
    <Callout
      icon={kind === 'alreadyThere' ? CircleCheck : RouteOff}
      title={t(`journey.planner.${kind}`)}
      body={t(`journey.planner.${kind}Help`)}
    />
  );

  if (destinationGone) return notice('gone');
  if (!from) return <QuickStarts />;
  if (!to) return null;
  if (!route) return notice('noRoute');
  return route.steps.length > 0 ? <RoutePreview route={route} /> : notice('alreadyThere');
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -gap.gutter, marginTop: -gap.md },
});
