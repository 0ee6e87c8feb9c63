import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { isAllDay, openingWeek } from '@/features/opening-hours/openingHours';
import { useMinuteClock } from '@/hooks/useMinuteClock';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap } from '@/theme/tokens';
import type { OpeningSpan } from '@/types/venue';

import { ProfileSection } from './ProfileSection';

export function HoursSection({ hours }: { hours: OpeningSpan[] }): ReactElement {
  const { t } = useTranslation();
  const { open, days } = openingWeek(hours, useVenueMap().location.timezone, useMinuteClock());
  const dayNames = t('content.profile.days', { returnObjects: true });
  const closed = t('content.profile.closed');
  const spanText = (span: OpeningSpan): string =>
    isAllDay(span) ? t('content.profile.allDay') : t('content.profile.span', { ...span });

  return (
    <ProfileSection
      title={t('content.profile.hours')}
      badge={
        open !== null && (
          <View testID="open-status">
            <Tag
              label={open ? t('content.profile.open') : closed}
              colour={open ? 'success' : 'error'}
            />
          </View>
        )
      }
    >
      {days.map(({ day, today, spans }) => {
        const look = today ? ({ variant: 'strong' } as const) : ({ colour: 'inkSoft' } as const);
        return (
          <View key={day} accessible style={styles.day}>
            <Txt {...look} style={styles.name}>
              {today ? t('content.profile.today', { day: dayNames[day]! }) : dayNames[day]}
            </Txt>
            <Txt {...look} style={styles.spans}>
              {spans.map(spanText).join('\n') || closed}
            </Txt>
          </View>
        );
      })}
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.sm, paddingVertical: 2 },
  name: { flexGrow: 1 },
  spans: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
