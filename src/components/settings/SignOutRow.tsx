import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignedInVenues } from '@/hooks/useSignedInVenues';
import { ask, notify } from '@/stores/noticeStore';

import { CommandRow } from './CommandRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { signedInIds, signOut } = useSignedInVenues();
  const signedIn = signedInIds.length > 0;
  const leave = (): void => {
    signOut();
    notify(t('preferences.signOut.done'));
  };
  return (
    <CommandRow
      icon={LogOut}
      colour={signedIn ? 'error' : 'inkSoft'}
      label={t('preferences.signOut.label')}
      detail={signedIn ? undefined : t('preferences.signOut.none')}
      disabled={!signedIn}
      onPress={() =>
        ask({
          title: t('preferences.signOut.title'),
          body: t('preferences.signOut.body'),
          answers: [{ label: t('preferences.signOut.confirm'), destructive: true, onPress: leave }],
        })
      }
    />
  );
}
