import Compass from 'lucide-react-native/icons/compass';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { BlankSlate } from '@/components/ui/BlankSlate';
import { QueryField } from '@/components/ui/QueryField';
import { LONGEST_QUERY } from '@/features/space-finder/query';
import { useRoomToSearch } from '@/hooks/useRoomToSearch';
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

export interface SpaceFinderHandle {
  focus: () => void;
  clear: () => void;
}

interface SpaceFinderProps {
  /** The space has already been added to the recent ones. */
  onPick: (space: Space) => void;
  /** Shown above the recent spaces while nothing is being searched for. */
  idle?: ReactNode;
  label?: string;
  placeholder?: string;
  autoFocus?: boolean;
  ref?: Ref<SpaceFinderHandle>;
}

export function SpaceFinder({
  onPick,
  idle,
  label,
  placeholder,
  autoFocus,
  ref,
}: SpaceFinderProps): ReactElement {
  const { t } = useTranslation();
  const locationId = useVenueMap().location.id;
  const [query, setQuery] = useState('');
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const results = useSpaceResults({ query, categoryId });
  const searching = query.trim() !== '' || categoryId !== null;
  const roomy = useRoomToSearch();
  useWarmSearch();

  const field = useRef<TextInput>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus: () => field.current?.focus(),
      clear() {
        setQuery('');
        setCategoryId(null);
      },
    }),
    [],
  );

  const choose = useCallback((id: string | null) => {
    Keyboard.dismiss();
    setCategoryId(id);
  }, []);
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
          ref={field}
          label={label ?? t('finder.fieldLabel')}
          placeholder={placeholder ?? t('finder.placeholder')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => results.spaces.length === 1 && pick(results.spaces[0]!)}
          maxLength={LONGEST_QUERY}
          autoFocus={autoFocus}
        />
      </View>
      <CategoryPills
        selectedId={categoryId}
        onSelect={choose}
        spread={roomy && !searching && !idle}
      />
      <ResultList
        results={results}
        searchKey={`${categoryId}\n${query}`}
        onPick={pick}
        whenEmpty={
          searching ? (
            <NoResults
              query={query}
              categoryId={categoryId}
              onClearCategory={() => setCategoryId(null)}
            />
          ) : (
            <>
              {idle}
              <RecentSpaces onPick={pick} whenEmpty={idle ? null : invitation} />
            </>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { flex: 1, gap: gap.xxs },
  field: { paddingHorizontal: gap.gutter, paddingTop: gap.xs, paddingBottom: gap.xxs },
});
