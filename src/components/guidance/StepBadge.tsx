import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SymbolIcon } from '@/components/map/SymbolIcon';
import { corner, iconSize, palette } from '@/theme/tokens';
import type { RouteStep } from '@/types/route';

export const BADGE_SIDE = 40;

/** A step's icon, the same as its sign on the map. A floor change is filled. */
export function StepBadge({ step }: { step: RouteStep }): ReactElement {
  const color = step.floorChange ? palette.surface : palette.ink;
  return (
    <View aria-hidden style={[styles.badge, step.floorChange && styles.floorChange]}>
      <SymbolIcon symbol={step.kind} size={iconSize.md} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIDE,
    height: BADGE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    backgroundColor: palette.divider,
  },
  floorChange: { backgroundColor: palette.accent },
});
