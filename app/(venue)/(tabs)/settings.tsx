import Constants from 'expo-constants';
import { router } from 'expo-router';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Building from 'lucide-react-native/icons/building';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommandRow } from '@/components/settings/CommandRow';
import { EraseRow } from '@/components/settings/EraseRow';
import { PermissionRow } from '@/components/settings/PermissionRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { Page } from '@/components/ui/Page';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { useVenueMap } from '@/hooks/useVenueMap';
import { hasServer } from '@/lib/backend';
import { setConsent, usePreferencesStore } from '@/stores/preferencesStore';

export default function SettingsTab(): ReactElement {
  const { t } = useTranslation();
  const { location } = useVenueMap();
  const { accessibleDefault, analyticsConsent } = usePreferencesStore();

  return (
    <Page kind="tab" title={t('common.tabs.settings')} scrolls>
      <SettingsGroup title={t('preferences.sections.location')}>
        <CommandRow
          icon={Building}
          endIcon={ChevronRight}
          label={t('preferences.changeLocation')}
          detail={location.name}
          onPress={() => router.push(paths.venues)}
        />
        <SignOutRow />
      </SettingsGroup>
      <SettingsGroup title={t('preferences.sections.routes')}>
        <SwitchRow
          icon={Accessibility}
          label={t('preferences.accessible.label')}
          detail={t('preferences.accessible.detail')}
          value={accessibleDefault}
          onChange={(on) => usePreferencesStore.setState({ accessibleDefault: on })}
        />
        <PermissionRow />
      </SettingsGroup>
      <SettingsGroup title={t('preferences.sections.privacy')}>
        <SwitchRow
          icon={ChartColumn}
          label={t('preferences.usage.label')}
          detail={t(hasServer ? 'preferences.usage.detail' : 'preferences.usage.noServer')}
          value={analyticsConsent === 'granted'}
          onChange={setConsent}
        />
        <EraseRow />
      </SettingsGroup>
      <Txt variant="small" colour="inkSoft">
        {t('preferences.statement')}
      </Txt>
      <Txt variant="caption" colour="inkSoft">
        {t('preferences.version', { version: Constants.expoConfig?.version ?? '' })}
      </Txt>
    </Page>
  );
}
