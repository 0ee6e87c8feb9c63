import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';

import { isPoint, type Form, type Side } from '@/features/floor-plan/labelForms';
import type { Candidate } from '@/features/floor-plan/labels';
import { LABEL_TEXT, marks, tones, type Mark } from '@/theme/plan';
import { corner, palette, typeface } from '@/theme/tokens';

import { SymbolIcon } from './SymbolIcon';

interface PlanLabelProps extends Pick<Candidate, 'tone' | 'symbol'> {
  form: Form;
}

const ICON_SIZE: Partial<Record<Mark, number>> = { badge: 12, pin: 18 };
const TAIL = 8;
const TAIL_HALF_WIDTH = 6;

/** Fills exactly the box that was kept free for it. Both renderers draw labels with this. */
export const PlanLabel = memo(function PlanLabel({
  form,
  tone,
  symbol,
}: PlanLabelProps): ReactElement {
  const { mark, lines, side, width, height, anchorX } = form;
  const { ink, badge } = tones[tone];
  const icon = symbol && (
    <SymbolIcon
      symbol={symbol}
      size={ICON_SIZE[mark] ?? 14}
      color={mark === 'tile' ? ink : palette.surface}
    />
  );
  const text = lines.length > 0 && (
    <Text
      allowFontScaling={false}
      numberOfLines={lines.length}
      style={[
        styles.text,
        mark === 'sign' ? styles.signText : [styles.name, names[side], { color: ink }],
      ]}
    >
      {lines.join('\n')}
    </Text>
  );
  const testID = isPoint(form) ? `plan-${mark}` : `plan-label-${mark}`;

  if (mark === 'sign') {
    const fill = tone === 'accent' ? palette.ink : badge;
    const hangs = side === 'below';
    return (
      <View testID={testID} style={[hangs && styles.hanging, { width, height }]}>
        <View style={[styles.sign, { backgroundColor: fill }]}>
          {icon}
          {text}
        </View>
        <View
          style={[
            styles.tail,
            hangs && styles.upturned,
            { marginLeft: anchorX - TAIL_HALF_WIDTH, borderTopColor: fill },
          ]}
        />
      </View>
    );
  }
  const coloured = mark !== 'tile' && !isPoint(form);
  return (
    <View testID={testID} style={[layouts[side], { width, height }]}>
      {mark !== 'none' && (
        <View style={[styles[mark], coloured && { backgroundColor: badge }]}>{icon}</View>
      )}
      {mark === 'pin' && <View style={[styles.tail, styles.pinTail, { borderTopColor: badge }]} />}
      {text}
    </View>
  );
});

const layouts = StyleSheet.create<Record<Side, ViewStyle>>({
  below: { alignItems: 'center' },
  above: { alignItems: 'center', flexDirection: 'column-reverse' },
  right: { alignItems: 'center', flexDirection: 'row' },
  left: { alignItems: 'center', flexDirection: 'row-reverse' },
});

const names = StyleSheet.create<Record<Side, TextStyle>>({
  below: { alignSelf: 'stretch' },
  above: { alignSelf: 'stretch' },
  right: { flex: 1, paddingLeft: 2, textAlign: 'left' },
  left: { flex: 1, paddingRight: 2, textAlign: 'right' },
});

const disc = (mark: Mark, borderWidth: number): ViewStyle => ({
  width: marks[mark].width,
  height: marks[mark].width,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: corner.pill,
  borderWidth,
  borderColor: palette.surface,
});

const halo = Platform.select<TextStyle & { textShadow?: string }>({
  web: {
    textShadow: ['1px 1px', '-1px 1px', '1px -1px', '-1px -1px']
      .map((way) => `${way} 0 #FFFFFFCC`)
      .join(),
  },
  default: {
    textShadowColor: palette.surface,
    textShadowRadius: 2,
    textShadowOffset: { width: 0, height: 0 },
  },
});

const styles = StyleSheet.create({
  hanging: { flexDirection: 'column-reverse' },
  text: { ...LABEL_TEXT, fontFamily: typeface.semibold, textAlign: 'center', userSelect: 'none' },
  name: halo,
  signText: { color: palette.surface },
  tile: {
    ...disc('tile', 1),
    borderRadius: 6,
    borderColor: '#AEB7C4',
    backgroundColor: palette.surface,
  },
  badge: disc('badge', 1.5),
  match: disc('match', 2),
  pin: disc('pin', 2),
  start: { ...disc('start', 5), borderColor: palette.ink, backgroundColor: palette.surface },
  dot: { ...disc('dot', 3), backgroundColor: palette.info },
  sign: {
    alignSelf: 'stretch',
    height: marks.sign.height - TAIL,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: 9,
  },
  tail: {
    borderTopWidth: TAIL,
    width: 2 * TAIL_HALF_WIDTH,
    borderLeftWidth: TAIL_HALF_WIDTH,
    borderRightWidth: TAIL_HALF_WIDTH,
    borderColor: 'transparent',
  },
  pinTail: { marginTop: -3, marginBottom: marks.pin.height - marks.pin.width - TAIL + 3 },
  upturned: { transform: [{ scaleY: -1 }] },
});
