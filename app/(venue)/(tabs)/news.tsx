import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';

import { NewsAbsent } from '@/components/news/NewsAbsent';
import { NEWS_LIST } from '@/components/news/newsList';
import { NewsRow } from '@/components/news/NewsRow';
import { NewsTabs } from '@/components/news/NewsTabs';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Page } from '@/components/ui/Page';
import { OfflineStrip } from '@/components/venues/OfflineStrip';
import { newsCategories, orderNews } from '@/features/news-order/newsOrder';
import { useVenueMap } from '@/hooks/useVenueMap';
import { useVenueNews } from '@/hooks/useVenueNews';
import { palette } from '@/theme/tokens';
import type { NewsItem } from '@/types/venue';

const renderRow = ({ item }: { item: NewsItem }): ReactElement => <NewsRow item={item} />;

export default function NewsTab(): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const news = useVenueNews();
  const [chosenId, setChosenId] = useState<string | null>(null);

  const ordered = useMemo(() => orderNews(news.items), [news.items]);
  const categories = newsCategories(map.categories, ordered);
  // A refresh can take away the chosen category's last item, and its tab with it.
  const categoryId = categories.some(({ id }) => id === chosenId) ? chosenId : null;

  // Screen readers cannot pull to refresh, and browsers have neither the pull nor its spinner.
  const refreshButton = (
    <>
      {Platform.OS === 'web' && news.refreshing && (
        <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} />
      )}
      <GlyphButton icon={RefreshCw} label={t('content.news.refresh')} onPress={news.refresh} />
    </>
  );

  return (
    <Page kind="tab" title={t('common.tabs.news')} action={refreshButton}>
      {news.updatedAt !== null && <OfflineStrip />}
      {categories.length > 0 && (
        <NewsTabs categories={categories} selectedId={categoryId} onSelect={setChosenId} />
      )}
      <FlashList
        key={categoryId}
        testID="news-list"
        data={ordered.filter((item) => categoryId === null || item.categoryId === categoryId)}
        keyExtractor={(item) => item.id}
        renderItem={renderRow}
        refreshing={news.refreshing}
        onRefresh={news.refresh}
        ListEmptyComponent={<NewsAbsent news={news} cause="empty" />}
        {...NEWS_LIST}
      />
    </Page>
  );
}
