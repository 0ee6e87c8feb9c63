import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { paths } from '@/constants/paths';
import { floorName } from '@/features/journey/endpoints';
import { spacesById } from '@/features/venue-index/lookups';
import { useVenueMap } from '@/hooks/useVenueMap';
import { useVenueTime } from '@/hooks/useVenueTime';
import { centreOnSpace } from '@/stores/venueStore';
import { gap } from '@/theme/tokens';
import type { NewsItem } from '@/types/venue';

import { NewsByline } from './NewsByline';
import { NewsTypeTag } from './NewsTypeTag';

export function NewsStory({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const map = useVenueMap();
  const venueTime = useVenueTime();
  const place = item.spaceId === null ? undefined : spacesById(map).get(item.spaceId);
  return (
    <>
      <View style={styles.heading}>
        <NewsTypeTag type={item.type} />
        <Txt role="heading" variant="headline" maxFontSizeMultiplier={1.5}>
          {item.title}
        </Txt>
        <NewsByline item={item} />
      </View>
      {item.eventStart || place ? (
        <Panel style={styles.event}>
          {item.eventStart ? (
            <DetailRow icon={CalendarClock} label={venueTime(item.eventStart, 'dateTime')} />
          ) : null}
          {place && (
            <DetailRow
              icon={MapPin}
              label={`${place.name} · ${floorName(map, place.floorId, t)}`}
              spokenLabel={t('content.news.showPlace', { place: place.name })}
              onPress={() => {
                centreOnSpace(place);
                router.dismissTo(paths.map);
              }}
            />
          )}
        </Panel>
      ) : null}
      <Txt selectable>{item.body}</Txt>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: gap.xs },
  event: { paddingVertical: gap.xs },
});
