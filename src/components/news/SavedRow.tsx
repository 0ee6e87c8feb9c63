import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from '@/components/ui/GlyphButton';
import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { useVenueTime } from '@/hooks/useVenueTime';
import { announce } from '@/services/announce';
import { unsaveNews, type SavedNews } from '@/stores/readingListStore';

import { SwipeToRemove } from './SwipeToRemove';

interface SavedRowProps {
  entry: SavedNews;
  withdrawn: boolean;
}

export const SavedRow = memo(function SavedRow({ entry, withdrawn }: SavedRowProps): ReactElement {
  const { t } = useTranslation();
  const venueTime = useVenueTime();
  const remove = (): void => {
    unsaveNews(entry.locationId, entry.newsId);
    announce(t('content.saved.removed'));
  };

  return (
    <SwipeToRemove
      onPress={() => router.navigate(paths.article(entry.newsId))}
      onRemove={remove}
      button={
        <GlyphButton
          icon={Trash}
          colour="inkSoft"
          label={t('content.saved.removeItem', { title: entry.title })}
          onPress={remove}
        />
      }
    >
      <Txt variant="strong" colour={withdrawn ? 'inkSoft' : 'ink'} numberOfLines={3}>
        {entry.title}
      </Txt>
      <Txt variant="small" colour={withdrawn ? 'warning' : 'inkSoft'}>
        {withdrawn
          ? t('content.news.gone')
          : t('content.saved.savedOn', { date: venueTime(entry.savedAt, 'date') })}
      </Txt>
    </SwipeToRemove>
  );
});
