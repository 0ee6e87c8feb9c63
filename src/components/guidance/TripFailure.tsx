import { router } from 'expo-router';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Page } from '@/components/ui/Page';
import { paths } from '@/constants/paths';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface TripFailureProps {
  reason: 'gone' | 'noRoute';
  onEnd: () => void;
}

/** Takes the place of guidance when the route can no longer be followed. */
export function TripFailure({ reason, onEnd }: TripFailureProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`journey.planner.${reason}`);
  useAnnouncement(title);
  return (
    <Page kind="stacked" scrolls>
      <BlankSlate icon={RouteOff} title={title} body={t(`journey.guidance.${reason}Help`)}>
        {reason === 'noRoute' && (
          <ActionButton
            label={t('journey.planner.start.empty')}
            onPress={() => router.navigate(paths.pickEndpoint('lost'))}
          />
        )}
        <ActionButton
          look={reason === 'gone' ? 'solid' : 'outline'}
          label={t('journey.strip.trip.clear')}
          onPress={onEnd}
        />
      </BlankSlate>
    </Page>
  );
}
