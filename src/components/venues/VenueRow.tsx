import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import School from 'lucide-react-native/icons/school';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { hasServer } from '@/lib/backend';
import { gap, palette } from '@/theme/tokens';
import type { VenueListing, VenueType } from '@/types/venue';

import { SampleTag } from './SampleTag';

const ICONS: Record<VenueType, LucideIcon> = {
  campus: GraduationCap,
  school: School,
  venue: Ticket,
  public_building: Landmark,
  other: Building,
};

interface VenueRowProps {
  listing: VenueListing;
  /** It has a copy on the device. */
  kept: boolean;
  onPress: (listing: VenueListing) => void;
}

export function VenueRow({ listing, kept, onPress }: VenueRowProps): ReactElement {
  const { t } = useTranslation();
  const details = [t(`venues.types.${listing.type}`), listing.city].filter(Boolean);
  const marks = [
    listing.restricted && t('venues.restricted'),
    kept && t('venues.picker.downloaded'),
    !hasServer && t('venues.sample'),
  ];
  return (
    <Pressable
      role="button"
      aria-label={[listing.name, ...details, ...marks.filter(Boolean)].join(', ')}
      onPress={() => onPress(listing)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Glyph icon={ICONS[listing.type]} colour="accent" disc="accentWash" />
      <View style={styles.text}>
        <Txt variant="strong">{listing.name}</Txt>
        <View style={styles.details}>
          <Txt variant="small" colour="inkSoft">
            {details.join(' · ')}
          </Txt>
          <SampleTag />
          {kept && (
            <Txt variant="caption" colour="success">
              {t('venues.picker.downloaded')}
            </Txt>
          )}
        </View>
      </View>
      <Glyph icon={listing.restricted ? Lock : ChevronRight} colour="inkSoft" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.gutter,
    paddingVertical: gap.sm,
  },
  pressed: { backgroundColor: palette.muted },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.xs },
});
