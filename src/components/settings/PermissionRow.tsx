import ExternalLink from 'lucide-react-native/icons/external-link';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { usePositionPermission } from '@/hooks/usePositionPermission';
import { openSystemSettings } from '@/services/outsideService';
import { notify } from '@/stores/noticeStore';

import { CommandRow } from './CommandRow';

/** A web page cannot open the browser's settings. */
const IN_BROWSER = Platform.OS === 'web';

export function PermissionRow(): ReactElement {
  const { t } = useTranslation();
  const status = t(`preferences.permission.${usePositionPermission()}`);
  return (
    <CommandRow
      icon={LocateFixed}
      endIcon={ExternalLink}
      label={t('preferences.permission.label')}
      detail={t(`preferences.permission.${IN_BROWSER ? 'inBrowser' : 'onPhone'}`, { status })}
      disabled={IN_BROWSER}
      onPress={async () => {
        if (!(await openSystemSettings())) notify(t('preferences.permission.failed'), 'error');
      }}
    />
  );
}
