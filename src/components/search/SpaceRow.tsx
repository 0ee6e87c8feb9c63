import Accessibility from 'lucide-react-native/icons/accessibility';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import type { SpaceResult } from '@/features/space-finder/spaceResult';
import { gap, palette, typeface } from '@/theme/tokens';

import { categoryIcon } from './categoryIcon';
import { MatchedText } from './MatchedText';

interface SpaceRowProps {
  result: SpaceResult;
  onPress: (space: SpaceResult['space']) => void;
  /** A control of its own at the end of the row. */
  trailing?: ReactNode;
}

/** Rows are redrawn on every keystroke, and their icons seldom change. */
const SteadyGlyph = memo(Glyph);

export function SpaceRow({ result, onPress, trailing }: SpaceRowProps): ReactElement {
  const { space, name, code, alias, description, distance, access, accessText } = result;
  const usable = access === 'accessible' || access === 'stepFree';
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        testID="space-row"
        aria-label={result.inWords}
        onPress={() => onPress(space)}
        style={({ pressed }) => [
          styles.target,
          trailing ? styles.beforeTrailing : null,
          pressed && styles.pressed,
        ]}
      >
        {trailing ? null : (
          <SteadyGlyph
            icon={categoryIcon(result.category)}
            colour={result.category ? 'accentDeep' : 'inkSoft'}
            disc={result.category ? 'accentWash' : 'muted'}
          />
        )}
        <View style={styles.text}>
          <Txt variant="strong" style={styles.name}>
            <MatchedText runs={name} />
            {[code, alias].map(
              (runs, at) =>
                runs && (
                  <Txt key={at} variant="small" colour="inkSoft">
                    {' · '}
                    <MatchedText runs={runs} />
                  </Txt>
                ),
            )}
          </Txt>
          <Txt variant="small" colour="inkSoft">
            {description.summary}
          </Txt>
          {description.landmark ? (
            <Txt variant="small" colour="inkSoft">
              {description.landmark}
            </Txt>
          ) : null}
          {distance || access ? (
            <View style={styles.facts}>
              {distance ? <Txt variant="label">{distance}</Txt> : null}
              {access && (
                <View style={styles.access}>
                  <SteadyGlyph
                    icon={usable ? Accessibility : TriangleAlert}
                    size="xs"
                    colour={usable ? 'success' : 'warning'}
                  />
                  <Txt
                    variant="label"
                    colour={usable ? 'success' : 'warning'}
                    style={styles.shrinks}
                  >
                    {accessText}
                  </Txt>
                </View>
              )}
            </View>
          ) : null}
        </View>
      </Pressable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: gap.sm,
    paddingHorizontal: gap.gutter,
    paddingVertical: 10,
  },
  beforeTrailing: { paddingRight: gap.xs },
  pressed: { backgroundColor: palette.divider },
  text: { flex: 1 },
  name: { fontFamily: typeface.medium },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.sm, marginTop: 2 },
  access: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: gap.xxs },
  shrinks: { flexShrink: 1 },
  trailing: { maxWidth: '45%', paddingRight: gap.gutter },
});
