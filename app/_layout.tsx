import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { NoticeHost } from '@/components/shell/NoticeHost';
import { QuestionHost } from '@/components/shell/QuestionHost';
import { STACK_LOOK } from '@/components/shell/stackLook';
import { SettingsFaultPage } from '@/components/venues/SettingsFaultPage';
import { useAppReady } from '@/hooks/useAppReady';
import { useSessionExpiry } from '@/hooks/useSessionExpiry';
import { translator } from '@/i18n/translator';
import { settingsFault } from '@/lib/backend';
import { queries } from '@/lib/queries';
import { watchConnectivity } from '@/services/connectivityService';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function AppFrame(): ReactElement | null {
  const ready = useAppReady();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  useEffect(() => watchConnectivity(), []);
  useSessionExpiry();

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={translator}>
        <QueryClientProvider client={queries}>
          <StatusBar style="dark" />
          {settingsFault ? (
            <SettingsFaultPage fault={settingsFault} />
          ) : (
            <Stack screenOptions={{ ...STACK_LOOK, animation: 'fade' }} />
          )}
          <NoticeHost />
          <QuestionHost />
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
