import { Redirect, useNavigation } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { format } from 'date-fns/format';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { CodeField } from '@/components/venues/CodeField';
import { paths } from '@/constants/paths';
import { chooseVenue, leaveVenue } from '@/hooks/entering';
import { useQueryParam } from '@/hooks/useQueryParam';
import { useUnlock } from '@/hooks/useUnlock';
import { useVenueDirectory } from '@/hooks/useVenueDirectory';
import { CODE_LENGTH } from '@/services/accessService';

export default function UnlockScreen(): ReactElement {
  const venueId = useQueryParam('venueId');
  if (!venueId) return <Redirect href={paths.venues} />;
  return <UnlockForm key={venueId} venueId={venueId} />;
}

function UnlockForm({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { submit, busy, refusal, clearRefusal, lockedUntil, ended } = useUnlock(venueId);
  const { listings, current } = useVenueDirectory();
  const listing = listings.find(({ id }) => id === venueId);
  const stacked = useNavigation().canGoBack();
  const lockEnds =
    lockedUntil &&
    format(roundToNearestMinutes(lockedUntil, { roundingMethod: 'ceil' }), t('venues.time'));

  return (
    <Page kind={stacked ? 'stacked' : 'root'} title={t('venues.unlock.title')} scrolls>
      {listing && <Txt variant="subheading">{listing.name}</Txt>}
      {current && listing?.restricted === false ? (
        <>
          <Txt colour="inkSoft">{t('venues.unlock.nowOpen')}</Txt>
          <ActionButton label={t('venues.unlock.open')} onPress={() => chooseVenue(listing)} />
        </>
      ) : (
        <>
          {lockEnds ? (
            <Callout
              icon={Clock}
              title={t('venues.unlock.locked')}
              body={t('venues.unlock.lockedUntil', { time: lockEnds })}
            />
          ) : (
            <Txt colour="inkSoft">{t(ended ? 'venues.unlock.ended' : 'venues.unlock.intro')}</Txt>
          )}
          <CodeField
            value={code}
            error={refusal && t(`venues.unlock.refusal.${refusal}`, CODE_LENGTH)}
            readOnly={!!lockEnds}
            onChangeText={(text) => {
              setCode(text);
              clearRefusal();
            }}
            onSubmitEditing={() => submit(code)}
          />
          <ActionButton
            label={t('venues.unlock.submit')}
            busy={busy}
            disabled={!!lockEnds}
            onPress={() => submit(code)}
          />
        </>
      )}
      {!stacked && (
        <ActionButton
          look="quiet"
          label={t('venues.chooseAnother')}
          onPress={() => leaveVenue(venueId)}
        />
      )}
    </Page>
  );
}
