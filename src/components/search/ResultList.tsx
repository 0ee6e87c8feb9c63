import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SpaceResults } from '@/hooks/useSpaceResults';
import type { Space } from '@/types/venue';

import { ListHeading } from './ListHeading';
import { TYPING_PAUSE_MS } from './NoResults';
import { SpaceRow } from './SpaceRow';

interface ResultListProps {
  results: SpaceResults;
  /** The list returns to its top when this changes. */
  searchKey: string;
  onPick: (space: Space) => void;
}

export const ResultList = memo(function ResultList({
  results: { spaces, resultFor },
  searchKey,
  onPick,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<Space>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  const count = t('finder.count', { count: spaces.length });
  useAnnouncement(count, TYPING_PAUSE_MS);
  return (
    <FlashList
      ref={list}
      data={spaces}
      renderItem={({ item }) => <SpaceRow result={resultFor(item)} onPress={onPick} />}
      ListHeaderComponent={<ListHeading title={count} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll counts as a drag, so returning to the top would end the typing.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
    />
  );
});
