import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Course } from '@/features/journey/course';
import { palette } from '@/theme/tokens';

export function StepProgress({ course: { route, index } }: { course: Course }): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, { flex: index + 1 }]} />
      <View style={{ flex: route.steps.length - index }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, flexDirection: 'row', backgroundColor: palette.border },
  done: { backgroundColor: palette.accent },
});
