import type { LucideIcon } from 'lucide-react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FailureKind } from '@/lib/failures';

const ICONS: Partial<Record<FailureKind, LucideIcon>> = { unreachable: WifiOff, gone: MapPinOff };

interface FailureSlateProps {
  failure: FailureKind;
  onRetry: () => void;
  children?: ReactNode;
}

export function FailureSlate({ failure, onRetry, children }: FailureSlateProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`venues.failure.${failure}.title`);
  useAnnouncement(title);
  return (
    <BlankSlate
      icon={ICONS[failure] ?? TriangleAlert}
      title={title}
      body={t(`venues.failure.${failure}.body`)}
    >
      {failure !== 'gone' && <ActionButton label={t('common.retry')} onPress={onRetry} />}
      {children}
    </BlankSlate>
  );
}
