import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { asksForWayUp } from '@/features/space-finder/lexicon';
import { activeCategories } from '@/features/venue-index/lookups';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVenueMap } from '@/hooks/useVenueMap';

/** Screen readers are told the outcome only once the typing pauses. */
export const TYPING_PAUSE_MS = 700;

interface NoResultsProps {
  query: string;
  categoryId: string | null;
  onClearCategory: () => void;
}

export function NoResults({ query, categoryId, onClearCategory }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const category = activeCategories(useVenueMap()).find(({ id }) => id === categoryId);
  // A refresh can empty the chosen category, which takes its chip away.
  const emptied = categoryId !== null && !category;
  const title = t(emptied ? 'finder.emptyCategory' : 'finder.noMatch.title');
  const advice = category
    ? t('finder.noMatch.inCategory', { category: category.label })
    : t(asksForWayUp(query, t) ? 'finder.noMatch.waysUp' : 'finder.noMatch.body');
  useAnnouncement(title, TYPING_PAUSE_MS);
  return (
    <BlankSlate icon={SearchX} title={title} body={emptied ? undefined : advice}>
      {categoryId !== null && (
        <ActionButton
          look="outline"
          label={t('finder.noMatch.everywhere')}
          onPress={onClearCategory}
        />
      )}
    </BlankSlate>
  );
}
