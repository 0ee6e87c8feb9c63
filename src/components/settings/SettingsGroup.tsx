import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { gap, palette } from '@/theme/tokens';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <Txt role="heading" aria-level={2} variant="overline" colour="inkSoft">
        {title}
      </Txt>
      <Panel style={styles.rows}>
        {Children.map(children, (row, index) => (
          <View style={index > 0 && styles.divided}>{row}</View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: gap.xs, paddingTop: gap.xxs },
  rows: { paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderColor: palette.divider },
});
