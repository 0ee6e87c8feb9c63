import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { leaveVenue } from '@/hooks/entering';
import type { FailureKind } from '@/lib/failures';
import { refreshVenue } from '@/stores/venueQueries';

import { FailureSlate } from './FailureSlate';

interface LoadFailurePageProps {
  locationId: string;
  failure: FailureKind;
}

export function LoadFailurePage({ locationId, failure }: LoadFailurePageProps): ReactElement {
  const { t } = useTranslation();
  const gone = failure === 'gone';
  const actions = (
    <>
      {!gone && (
        <ActionButton label={t('common.retry')} onPress={() => void refreshVenue(locationId)} />
      )}
      <ActionButton
        look={gone ? 'solid' : 'quiet'}
        label={t('venues.chooseAnother')}
        onPress={() => leaveVenue(locationId)}
      />
    </>
  );
  return (
    <Page kind="root" scrolls footer={actions}>
      <FailureSlate failure={failure} />
    </Page>
  );
}
