import { useTranslation } from 'react-i18next';

import type { Course } from '@/features/journey/course';
import { labelEndpoint } from '@/features/journey/endpoints';
import { spokenStep } from '@/features/journey/wording';

import { useAnnouncement } from './useAnnouncement';
import { useVenueMap } from './useVenueMap';

/** Reads each step out, so that a screen reader's focus can stay on Next. */
export function useStepAnnouncement({ route, index, to }: Course): void {
  const { t } = useTranslation();
  const destination = labelEndpoint(useVenueMap(), to, t, 'destination')!;
  useAnnouncement(
    index < route.steps.length
      ? spokenStep(route, index, t)
      : t('journey.guidance.spokenArrival', { ...destination }),
  );
}
