import Compass from 'lucide-react-native/icons/compass';
import { useCallback, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View, type TextInput } from 'react-native';

import { BlankSlate } from '@/components/ui/BlankSlate';
import { QueryField } from '@/components/ui/QueryField';
import { LONGEST_QUERY } from '@/features/space-finder/query';
import { useSpaceResults } from '@/hooks/useSpaceResults';
import { useVenueMap } from '@/hooks/useVenueMap';
import { useWarmSearch } from '@/hooks/useWarmSearch';
import { rememberSpace } from '@/stores/recentSpacesStore';
import { recordUsage } from '@/stores/usageStore';
import { gap } from '@/theme/tokens';
import type { Space } from '@/types/venue';

import { CategoryPills } from './CategoryPills';
import { NoResults } from './NoResults';
import { RecentSpaces } from './RecentSpaces';
import { ResultList } from './ResultList';

interface SpaceFinderProps {
  /** The space has already been added to the recent ones. */
  onPick: (space: Space) => void;
  /** Shown above the recent spaces while nothing is being searched for. */
  idle?: ReactNode;
  label?: string;
  placeholder?: string;
  autoFocus?: boolean;
  fieldRef?: Ref<TextInput>;
}

export function SpaceFinder({
  onPick,
  idle,
  label,
  placeholder,
  autoFocus,
  fieldRef,
}: SpaceFinderProps): ReactElement {
  const { t } = useTranslation();
  const locationId = useVenueMap().location.id;
  const [query, setQuery] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const results = useSpaceResults({ query, categoryId });
  const searching = query.trim() !== '' || categoryId !== null;
  useWarmSearch();

  const pick = useCallback(
    (space: Space) => {
      Keyboard.dismiss();
      rememberSpace(locationId, space.id);
      if (searching) recordUsage('search_used', locationId);
      onPick(space);
    },
    [locationId, searching, onPick],
  );

  const invitation = (
    <BlankSlate
      icon={Compass}
      title={t('finder.invitation.title')}
      body={t('finder.invitation.body')}
    />
  );
  return (
    <View style={styles.finder}>
      <View style={styles.field}>
        <QueryField
          ref={fieldRef}
          label={label ?? t('finder.fieldLabel')}
          placeholder={placeholder ?? t('finder.placeholder')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => results.spaces.length === 1 && pick(results.spaces[0]!)}
          maxLength={LONGEST_QUERY}
          autoFocus={autoFocus}
        />
      </View>
      <CategoryPills selectedId={categoryId} onSelect={setCategoryId} />
      {results.spaces.length > 0 ? (
        <ResultList results={results} searchKey={`${categoryId}\n${query}`} onPick={pick} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rest}>
          {searching ? (
            <NoResults categoryId={categoryId} onClearCategory={() => setCategoryId(null)} />
          ) : (
            <>
              {idle}
              <RecentSpaces onPick={pick} whenEmpty={idle ? null : invitation} />
            </>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { flex: 1, gap: gap.xxs },
  field: { paddingHorizontal: gap.gutter, paddingBottom: gap.xxs },
  rest: { flexGrow: 1 },
});
