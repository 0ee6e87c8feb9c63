import type { LucideIcon } from 'lucide-react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankSlate } from '@/components/ui/BlankSlate';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FailureKind } from '@/lib/failures';

const ICONS: Partial<Record<FailureKind, LucideIcon>> = { unreachable: WifiOff, gone: MapPinOff };

export function FailureSlate({ failure }: { failure: FailureKind }): ReactElement {
  const { t } = useTranslation();
  const title = t(`venues.failure.${failure}.title`);
  useAnnouncement(title);
  return (
    <BlankSlate
      icon={ICONS[failure] ?? TriangleAlert}
      title={title}
      body={t(`venues.failure.${failure}.body`)}
    />
  );
}
