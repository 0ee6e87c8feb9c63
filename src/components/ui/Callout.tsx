import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { corner, gap, palette } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface CalloutProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A warning in the flow of a screen, read out when it appears. */
export function Callout({ icon, title, body, style, children }: CalloutProps): ReactElement {
  useAnnouncement(body ? `${title}\n${body}` : title);
  return (
    <View style={[styles.callout, style]}>
      <Glyph icon={icon} colour="warning" />
      <View style={styles.text}>
        <Txt variant="strong">{title}</Txt>
        {body ? <Txt variant="small">{body}</Txt> : null}
        {children}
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
    borderColor: palette.warning,
    backgroundColor: palette.warningWash,
  },
  text: { flex: 1, gap: 2 },
});
