import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { labelSlots, type SteadyLabelsProps } from './labelSlots';
import { PlanLabel } from './PlanLabel';

/** Each label undoes the live zoom about its place, on the UI thread, to stay one size. */
export function SteadyLabels(props: SteadyLabelsProps): ReactElement[] {
  const { camera, liveResolution } = props;
  const steady = useAnimatedStyle(() => ({ transform: [{ scale: liveResolution.get() }] }));
  const transform = [{ scale: 1 / camera.resolution }];
  return labelSlots(props).map(({ key, left, top, form, candidate: { tone, symbol } }) => (
    <View
      key={key}
      style={[styles.place, form.mark === 'dot' && styles.uppermost, { left, top, transform }]}
    >
      <SteadyLabel form={form} tone={tone} symbol={symbol} steady={steady} />
    </View>
  ));
}

interface SteadyLabelProps extends ComponentProps<typeof PlanLabel> {
  steady: ComponentProps<typeof Animated.View>['style'];
}

const SteadyLabel = memo(function SteadyLabel({ steady, ...label }: SteadyLabelProps) {
  const { anchorX, anchorY } = label.form;
  const box = { left: -anchorX, top: -anchorY, transformOrigin: [anchorX, anchorY, 0] };
  return (
    <Animated.View style={[styles.label, box, steady]}>
      <PlanLabel {...label} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  place: { position: 'absolute', width: 1, height: 1, transformOrigin: 'left top' },
  uppermost: { zIndex: 1 },
  label: { position: 'absolute' },
});
