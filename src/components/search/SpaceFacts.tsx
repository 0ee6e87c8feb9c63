import Accessibility from 'lucide-react-native/icons/accessibility';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import type { SpaceResult } from '@/features/space-finder/spaceResult';
import { gap } from '@/theme/tokens';

type SpaceFactsProps = Pick<SpaceResult, 'distance' | 'access' | 'accessText'>;

/** How far a space is, and whether a wheelchair gets there. */
export const SpaceFacts = memo(function SpaceFacts({
  distance,
  access,
  accessText,
}: SpaceFactsProps): ReactElement | null {
  if (!distance && !access) return null;
  const usable = access === 'accessible' || access === 'stepFree';
  const colour = usable ? 'success' : 'warning';
  return (
    <View style={styles.facts}>
      {distance ? <Txt variant="label">{distance}</Txt> : null}
      {access && (
        <View style={styles.access}>
          <Glyph icon={usable ? Accessibility : TriangleAlert} size="xs" colour={colour} />
          <Txt variant="label" colour={colour} style={styles.shrinks}>
            {accessText}
          </Txt>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.sm, marginTop: 2 },
  access: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: gap.xxs },
  shrinks: { flexShrink: 1 },
});
