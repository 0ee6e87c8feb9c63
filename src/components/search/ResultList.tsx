import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasSettled } from '@/hooks/useHasSettled';
import type { SpaceResults } from '@/hooks/useSpaceResults';
import type { Space } from '@/types/venue';

import { ListHeading } from './ListHeading';
import { TYPING_PAUSE_MS } from './NoResults';
import { SpaceRow } from './SpaceRow';

/**
 * The list measures and redraws its items several times for each change of data, too slow for a
 * keystroke. So a screenful of rows is its header, and the rest become items once typing pauses.
 */
const FIRST_ROWS = 8;
const REST_AFTER_MS = 300;

interface ResultListProps {
  results: SpaceResults;
  /** The list returns to its top when this changes. */
  searchKey: string;
  onPick: (space: Space) => void;
  whenEmpty: ReactElement;
}

export function ResultList({
  results: { spaces, resultFor },
  searchKey,
  onPick,
  whenEmpty,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Space>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);
  const settled = useHasSettled(searchKey, REST_AFTER_MS);
  const rest = useMemo(() => (settled ? spaces.slice(FIRST_ROWS) : []), [settled, spaces]);

  const [best] = spaces;
  const count = t('finder.count', { count: spaces.length });
  useAnnouncement(
    best ? t('finder.countSpoken', { found: count, name: best.name }) : null,
    TYPING_PAUSE_MS,
  );
  const firstRows = (
    <>
      <ListHeading title={count} />
      {spaces.slice(0, FIRST_ROWS).map((space, at) => (
        <SpaceRow key={at} result={resultFor(space)} onPress={onPick} />
      ))}
    </>
  );
  return (
    <FlashList
      ref={list}
      data={rest}
      renderItem={({ item }) => <SpaceRow result={resultFor(item)} onPress={onPick} />}
      ListHeaderComponent={best ? firstRows : whenEmpty}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll counts as a drag, so returning to the top would end the typing.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
}
