import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { translator } from '@/i18n/translator';

/** Drawn outside every provider, so it uses none. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <BlankSlate
      icon={TriangleAlert}
      title={translator.t('common.crash.title')}
      body={translator.t('common.crash.body')}
    >
      <ActionButton label={translator.t('common.retry')} onPress={() => void retry()} />
    </BlankSlate>
  );
}
