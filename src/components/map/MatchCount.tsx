import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { corner, gap, palette } from '@/theme/tokens';

/** How many spaces of the chosen category a floor holds. */
export function MatchCount({ count }: { count: number | undefined }): ReactElement | null {
  if (!count) return null;
  return (
    <Txt variant="caption" colour="accentDeep" maxFontSizeMultiplier={1.5} style={styles.count}>
      {count}
    </Txt>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: 18,
    paddingHorizontal: gap.xxs,
    borderRadius: corner.pill,
    overflow: 'hidden',
    backgroundColor: palette.accentWash,
    textAlign: 'center',
  },
});
