import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { gap } from '@/theme/tokens';

interface ListHeadingProps {
  title: string;
  action?: ReactNode;
}

export function ListHeading({ title, action }: ListHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Txt role="heading" aria-level={2} variant="overline" colour="inkSoft" style={styles.title}>
        {title}
      </Txt>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gap.gutter,
    paddingRight: gap.sm,
  },
  title: { flex: 1, paddingVertical: gap.xs },
});
