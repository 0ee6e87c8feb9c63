import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { Txt } from './Txt';

interface BlankSlateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or failed state. */
export function BlankSlate({ icon, title, body, children }: BlankSlateProps): ReactElement {
  return (
    <View style={styles.slate}>
      <Glyph icon={icon} size="xl" colour="inkSoft" disc="muted" />
      <Txt role="heading" variant="heading" style={styles.text}>
        {title}
      </Txt>
      {body ? (
        <Txt colour="inkSoft" style={styles.text}>
          {body}
        </Txt>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    padding: gap.gutter,
  },
  text: { maxWidth: 280, textAlign: 'center' },
});
