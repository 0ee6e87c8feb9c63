import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Txt } from '@/components/ui/Txt';
import { readsTheSame, type SpaceResult } from '@/features/space-finder/spaceResult';
import { gap, palette, typeface } from '@/theme/tokens';

import { categoryIcon } from './categoryIcon';
import { MatchedText } from './MatchedText';
import { SpaceFacts } from './SpaceFacts';

interface SpaceRowProps {
  result: SpaceResult;
  onPress: (space: SpaceResult['space']) => void;
  /** A control of its own at the end of the row. */
  trailing?: ReactNode;
}

/** Text this much larger needs the icon's width. */
const LARGE_TEXT = 1.5;

/** Rows are redrawn on every keystroke, when often only their highlight changes. */
const SteadyTxt = memo(Txt);

const isSameRow = (a: SpaceRowProps, b: SpaceRowProps): boolean =>
  a.onPress === b.onPress && a.trailing === b.trailing && readsTheSame(a.result, b.result);

export const SpaceRow = memo(function SpaceRow({
  result,
  onPress,
  trailing,
}: SpaceRowProps): ReactElement {
  const { space, name, code, alias, place, detail, distance, access, accessText } = result;
  const { fontScale } = useWindowDimensions();
  const target = (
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
      {trailing || fontScale >= LARGE_TEXT ? null : (
        <Glyph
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
                  {'\u00a0· '}
                  <MatchedText runs={runs} />
                </Txt>
              ),
          )}
        </Txt>
        <SteadyTxt variant="small">{place}</SteadyTxt>
        {detail ? (
          <SteadyTxt variant="small" colour="inkSoft">
            {detail}
          </SteadyTxt>
        ) : null}
        <SpaceFacts distance={distance} access={access} accessText={accessText} />
      </View>
    </Pressable>
  );
  if (!trailing) return target;
  return (
    <View style={styles.row}>
      {target}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}, isSameRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: gap.sm,
    paddingHorizontal: gap.gutter,
    paddingVertical: 10,
  },
  beforeTrailing: { flex: 1, paddingRight: gap.xs },
  pressed: { backgroundColor: palette.divider },
  text: { flex: 1 },
  name: { fontFamily: typeface.medium },
  trailing: { maxWidth: '45%', paddingRight: gap.gutter },
});
