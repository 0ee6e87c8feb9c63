import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { TextRun } from '@/features/space-finder/highlight';
import { palette, typeface } from '@/theme/tokens';

/** Goes inside a `Txt`, whose style the runs that did not match keep. */
export function MatchedText({ runs }: { runs: TextRun[] }): ReactNode {
  return runs.map(({ text, matched }, at) =>
    matched ? (
      <Text key={at} style={styles.matched}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({
  matched: { fontFamily: typeface.semibold, color: palette.accentInk },
});
