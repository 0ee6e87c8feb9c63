import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { describeSpace } from '@/features/landmarks/describeSpace';
import { codeBesideName } from '@/features/venue-index/lookups';
import { useVenueMap } from '@/hooks/useVenueMap';
import { gap } from '@/theme/tokens';
import type { Space } from '@/types/venue';

export function ProfileHeading({ space }: { space: Space }): ReactElement {
  const { t } = useTranslation();
  const { category, floorLabel, building, landmark } = describeSpace(useVenueMap(), space, t);
  return (
    <View style={styles.heading}>
      {category ? <Tag label={category} /> : null}
      <Txt role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {space.name}
      </Txt>
      <View>
        <Txt>{[codeBesideName(space), floorLabel, building].filter(Boolean).join(' · ')}</Txt>
        {landmark ? <Txt colour="inkSoft">{landmark}</Txt> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: gap.xs } });
