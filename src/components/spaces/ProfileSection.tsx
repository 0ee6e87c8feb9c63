import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { gap, palette } from '@/theme/tokens';

interface ProfileSectionProps {
  title: string;
  badge?: ReactNode;
  children: ReactNode;
}

export function ProfileSection({ title, badge, children }: ProfileSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Txt role="heading" aria-level={2} variant="subheading">
          {title}
        </Txt>
        <View>{badge}</View>
      </View>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: gap.xs, paddingTop: gap.md, borderTopWidth: 1, borderColor: palette.divider },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
