import { useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';

import { labelSlots, type SteadyLabelsProps } from './labelSlots';
import { PlanLabel } from './PlanLabel';

/** One CSS variable undoes the live zoom for every label, at far less cost than animating each. */
export function SteadyLabels(props: SteadyLabelsProps): ReactElement {
  const { camera, liveResolution } = props;
  const layer = useRef<HTMLDivElement>(null);
  const [atFirst] = useState({ '--resolution': camera.resolution } as CSSProperties);
  useAnimatedReaction(
    () => liveResolution.get(),
    (resolution) => layer.current?.style.setProperty('--resolution', String(resolution)),
    [liveResolution],
  );
  return (
    <div ref={layer} style={atFirst}>
      {labelSlots(props).map(({ key, left, top, form, candidate: { tone, symbol } }) => (
        <div
          key={key}
          style={{
            position: 'absolute',
            pointerEvents: 'none',
            zIndex: form.mark === 'dot' ? 1 : 0,
            left: left - form.anchorX,
            top: top - form.anchorY,
            transformOrigin: `${form.anchorX}px ${form.anchorY}px`,
            transform: `scale(calc(var(--resolution) / ${camera.resolution}))`,
          }}
        >
          <PlanLabel form={form} tone={tone} symbol={symbol} />
        </div>
      ))}
    </div>
  );
}
