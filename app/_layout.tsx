import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { NoticeHost } from '@/components/shell/NoticeHost';
import { QuestionHost } from '@/components/shell/QuestionHost';
import { useAppReady } from '@/hooks/useAppReady';
import { translator } from '@/i18n/translator';
import { queries } from '@/lib/queries';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function AppFrame(): ReactElement | null {
  const ready = useAppReady();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={translator}>
        <QueryClientProvider client={queries}>
          <StatusBar style="dark" />
          <Stack screenOptions={{ headerShown: false }} />
          <NoticeHost />
          <QuestionHost />
        </QueryClientProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
