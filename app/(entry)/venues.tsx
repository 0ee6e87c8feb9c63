import { FlashList } from '@shopify/flash-list';
import { useNavigation } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Page } from '@/components/ui/Page';
import { QueryField } from '@/components/ui/QueryField';
import { FailureSlate } from '@/components/venues/FailureSlate';
import { StatusStrip } from '@/components/venues/StatusStrip';
import { VenueRow } from '@/components/venues/VenueRow';
import { listingFinder } from '@/features/directory/listingFinder';
import { chooseVenue } from '@/hooks/entering';
import { useVenueDirectory } from '@/hooks/useVenueDirectory';
import { gap, palette } from '@/theme/tokens';

export default function PickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { listings, keptIds, loading, failure, retry } = useVenueDirectory();
  const [query, setQuery] = useState('');
  const find = useMemo(() => listingFinder(listings, keptIds, t), [listings, keptIds, t]);
  const matches = find(query);

  const whyEmpty = (): ReactElement => {
    if (listings.length === 0 && loading) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.accent}
          style={styles.spinner}
        />
      );
    }
    if (listings.length === 0 && failure) return <FailureSlate failure={failure} />;
    return <BlankSlate icon={SearchX} title={t('venues.picker.noMatch')} />;
  };

  return (
    <Page kind={useNavigation().canGoBack() ? 'stacked' : 'root'} title={t('venues.picker.title')}>
      <View style={styles.field}>
        <QueryField
          label={t('venues.picker.filter')}
          placeholder={t('venues.picker.hint')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {failure && listings.length > 0 && (
        <StatusStrip badge={t('venues.offline')} text={t('venues.picker.kept')} />
      )}
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <VenueRow listing={item} kept={keptIds.has(item.id)} onPress={chooseVenue} />
        )}
        ListEmptyComponent={whyEmpty()}
        ListFooterComponent={
          failure && (
            <ActionButton
              look={listings.length > 0 ? 'outline' : 'solid'}
              label={t('common.retry')}
              busy={loading}
              onPress={retry}
              style={styles.retry}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: gap.gutter, paddingTop: gap.xs, paddingBottom: gap.sm },
  retry: { marginHorizontal: gap.gutter, marginVertical: gap.sm },
  spinner: { margin: gap.section },
});
