import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Txt } from '@/components/ui/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { gap, palette } from '@/theme/tokens';

export function StatusStrip({ badge, text }: { badge: string; text: string }): ReactElement {
  useAnnouncement(`${badge}\n${text}`);
  return (
    <View style={styles.strip}>
      <Tag icon={WifiOff} label={badge} colour="warning" />
      <Txt variant="caption" maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.xs,
    paddingHorizontal: gap.gutter,
    paddingVertical: 6,
    backgroundColor: palette.warningWash,
  },
  text: { flexShrink: 1 },
});
