import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { corner, gap, palette } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface CalloutProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  /** Cuts the body short on screen. It is still read out whole. */
  bodyLines?: number;
  tone?: 'warning' | 'success';
  style?: StyleProp<ViewStyle>;
}

/** A message in the flow of a screen, read out when it appears. */
export function Callout({
  icon,
  title,
  body,
  bodyLines,
  tone = 'warning',
  style,
}: CalloutProps): ReactElement {
  useAnnouncement(body ? `${title}\n${body}` : title);
  return (
    <View style={[styles.callout, styles[tone], style]}>
      <Glyph icon={icon} colour={tone} />
      <View style={styles.text}>
        <Txt variant="strong">{title}</Txt>
        {body ? (
          <Txt variant="small" numberOfLines={bodyLines}>
            {body}
          </Txt>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: gap.xs,
    padding: gap.sm,
    borderRadius: corner.control,
    borderWidth: 1,
  },
  warning: { borderColor: palette.warning, backgroundColor: palette.warningWash },
  success: { borderColor: palette.success },
  text: { flex: 1, gap: 2 },
});
