import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewsAbsent } from '@/components/news/NewsAbsent';
import { NewsStory } from '@/components/news/NewsStory';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { useQueryParam } from '@/hooks/useQueryParam';
import { useRecordedView } from '@/hooks/useRecordedView';
import { useSaveToggle } from '@/hooks/useSaveToggle';
import { useVenueNews } from '@/hooks/useVenueNews';

export default function NewsDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const newsId = useQueryParam('newsId') ?? '';
  const news = useVenueNews();
  const item = news.items.find(({ id }) => id === newsId);
  const { saved, save, unsave } = useSaveToggle(newsId);
  useRecordedView('news_opened', item?.id);

  const toggle = saved ? (
    <ActionButton
      look="outline"
      icon={BookmarkCheck}
      label={t('content.saved.unsave')}
      onPress={unsave}
    />
  ) : (
    item && (
      <ActionButton icon={Bookmark} label={t('content.saved.save')} onPress={() => save(item)} />
    )
  );
  return (
    <Page kind="stacked" scrolls footer={toggle}>
      {item ? (
        <NewsStory item={item} />
      ) : (
        <NewsAbsent news={news} cause={news.isWithdrawn(newsId) ? 'gone' : 'faulty'} />
      )}
    </Page>
  );
}
