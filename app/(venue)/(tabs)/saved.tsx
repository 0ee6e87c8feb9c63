import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NEWS_LIST } from '@/components/news/newsList';
import { SavedRow } from '@/components/news/SavedRow';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Page } from '@/components/ui/Page';
import { OfflineStrip } from '@/components/venues/OfflineStrip';
import { useVenueMap } from '@/hooks/useVenueMap';
import { useVenueNews } from '@/hooks/useVenueNews';
import { useReadingListStore } from '@/stores/readingListStore';

export default function SavedTab(): ReactElement {
  const { t } = useTranslation();
  const { location } = useVenueMap();
  const { isWithdrawn } = useVenueNews();
  const { entries } = useReadingListStore();

  return (
    <Page kind="tab" title={t('common.tabs.saved')}>
      <OfflineStrip />
      <FlashList
        data={entries.filter((entry) => entry.locationId === location.id)}
        keyExtractor={(entry) => entry.newsId}
        renderItem={({ item }) => <SavedRow entry={item} withdrawn={isWithdrawn(item.newsId)} />}
        ListEmptyComponent={
          <BlankSlate
            icon={Bookmark}
            title={t('content.saved.empty')}
            body={t('content.saved.emptyBody')}
          />
        }
        {...NEWS_LIST}
      />
    </Page>
  );
}
