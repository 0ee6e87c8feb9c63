import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { paths } from '@/constants/paths';
import { announce } from '@/services/announce';
import { ask } from '@/stores/noticeStore';
import {
  isEntryFor,
  MOST_SAVED,
  saveNews,
  unsaveNews,
  useReadingListStore,
} from '@/stores/readingListStore';
import { recordUsage } from '@/stores/usageStore';
import type { NewsItem } from '@/types/venue';

import { useVenueMap } from './useVenueMap';

interface SaveToggle {
  saved: boolean;
  save: (item: NewsItem) => void;
  unsave: () => void;
}

export function useSaveToggle(newsId: string): SaveToggle {
  const { t } = useTranslation();
  const locationId = useVenueMap().location.id;
  const saved = useReadingListStore(({ entries }) => entries.some(isEntryFor(locationId, newsId)));

  function save(item: NewsItem, dropOldest = false): void {
    if (saveNews(locationId, item, dropOldest)) {
      recordUsage('news_saved', locationId);
      announce(t('content.saved.added'));
      return;
    }
    // Saved lists one location, and the others may have filled it.
    const anyHere = useReadingListStore
      .getState()
      .entries.some((entry) => entry.locationId === locationId);
    const review = {
      label: t('content.saved.full.review'),
      onPress: () => router.dismissTo(paths.saved),
    };
    ask({
      title: t('content.saved.full.title'),
      body: t('content.saved.full.body', { limit: MOST_SAVED }),
      answers: [
        ...(anyHere ? [review] : []),
        {
          label: t('content.saved.full.replace'),
          destructive: true,
          onPress: () => save(item, true),
        },
      ],
    });
  }

  function unsave(): void {
    unsaveNews(locationId, newsId);
    announce(t('content.saved.removed'));
  }

  return { saved, save, unsave };
}
