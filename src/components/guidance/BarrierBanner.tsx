import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { barrierNotice } from '@/features/wayfinding/barrierNotice';
import { useVenueMap } from '@/hooks/useVenueMap';
import type { Route } from '@/types/route';

interface BarrierBannerProps {
  route: Route;
  bodyLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** Shown when accessible mode could not be met. */
export function BarrierBanner({ route, ...look }: BarrierBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const notice = barrierNotice(useVenueMap(), route, t);
  return notice && <Callout icon={TriangleAlert} {...notice} {...look} />;
}
