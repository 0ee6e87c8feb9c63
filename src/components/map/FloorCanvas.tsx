import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Txt } from '@/components/ui/Txt';
import { boundsInView, type Size } from '@/features/floor-plan/camera';
import { isInView } from '@/features/floor-plan/framing';
import type { PlanTap } from '@/features/floor-plan/hitTest';
import { buildScene, type SceneInput } from '@/features/floor-plan/scene';
import { buildingName } from '@/features/venue-index/lookups';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePlanCamera, type PlanFocus, type PlanHandle } from '@/hooks/usePlanCamera';
import { useVenueMap } from '@/hooks/useVenueMap';
import { useWarmIndexes } from '@/hooks/useWarmIndexes';
import { CREDIT_HEIGHT, FLOATING, GROUND, tones } from '@/theme/plan';
import { corner, gap, TOUCH_TARGET } from '@/theme/tokens';

import { PlanRenderer } from './PlanRenderer';
import { PlanTools } from './PlanTools';

interface FloorCanvasProps extends SceneInput {
  focus?: PlanFocus | null;
  /** The heights that other parts of the screen cover. */
  insets?: { top: number; bottom: number };
  /** Controls for the bottom left corner, given the height that is free for them. */
  leading?: (height: number) => ReactNode;
  /** A control that joins the zoom buttons. */
  trailing?: ReactNode;
  onTap?: (tap: PlanTap) => void;
  /** The visitor moved the map. */
  onBrowse?: () => void;
}

/** With less free height than this, controls lie in one row. */
export const LOW_MAP = 250;
/** Stand in for the controls' sizes until they are measured. */
const USUAL_LEADING = { width: 0, height: 0 };
const USUAL_TRAILING = { width: TOUCH_TARGET, height: 4 * TOUCH_TARGET + gap.xs };

const reachOf = ({ width, height }: Size): Size => ({
  width: width + gap.sm,
  height: height + CREDIT_HEIGHT,
});

/** A floor's plan with its controls. It fills its parent. */
export function FloorCanvas(props: FloorCanvasProps): ReactElement {
  const { location } = useVenueMap();
  const [size, measure] = useMeasuredSize(null);
  return (
    <View testID="floor-canvas" style={styles.canvas} onLayout={measure}>
      {size && <MeasuredCanvas key={location.id} size={size} {...props} />}
    </View>
  );
}

function MeasuredCanvas(props: FloorCanvasProps & { size: Size }): ReactElement {
  const { floorId, selectedSpaceId, markedSpaceIds, dot, pin, focus, size } = props;
  const { steps, currentIndex = -1 } = props.route ?? {};
  const { top = 0, bottom = 0 } = props.insets ?? {};
  const { t } = useTranslation();
  const map = useVenueMap();
  const scene = useMemo(() => {
    const route = steps && { steps, currentIndex };
    return buildScene(map, { floorId, selectedSpaceId, markedSpaceIds, route, dot, pin }, t);
  }, [map, floorId, selectedSpaceId, markedSpaceIds, steps, currentIndex, dot, pin, t]);
  useWarmIndexes();

  const free = size.height - top - bottom - CREDIT_HEIGHT - gap.xs;
  const low = free < LOW_MAP;
  const [leading, measureLeading] = useMeasuredSize(USUAL_LEADING);
  const [trailing, measureTrailing] = useMeasuredSize(USUAL_TRAILING);
  const viewport = useMemo(
    () => ({ ...size, top, bottom, leading: reachOf(leading), trailing: reachOf(trailing) }),
    [size, top, bottom, leading, trailing],
  );
  const handle = useRef<PlanHandle>(null);
  const view = usePlanCamera(handle, scene, viewport, focus);
  const browse = (): void => {
    view.release();
    props.onBrowse?.();
  };
  const zoom = (factor: number): void => {
    browse();
    view.zoom(factor);
  };
  const fit = (): void => {
    browse();
    view.fit();
  };

  const { floor, shapes, standIn } = scene.plan;
  const names = {
    floor: floor.label,
    other: standIn?.floor.label ?? '',
    building: buildingName(map, floor.id),
  };
  const visible = boundsInView(view.camera, size, { top, bottom, left: 0, right: 0 });
  return (
    <>
      <View accessible role="img" aria-label={t('map.plan', names)} style={styles.canvas}>
        <PlanRenderer
          ref={handle}
          scene={scene}
          camera={view.camera}
          viewport={viewport}
          farthest={view.farthest}
          onRest={view.settle}
          onPass={view.pass}
          onTap={(tap) => props.onTap?.(tap)}
          onBrowse={browse}
        />
      </View>
      <View style={[styles.chrome, { top, bottom }]}>
        <View style={styles.notes}>
          {dot?.floorId === floorId && (
            <View accessible role="img" aria-label={t('map.position')} style={styles.spoken} />
          )}
          {!isInView(scene.plan, visible) && scene.strokes.length === 0 ? (
            <ActionButton compact look="outline" label={t('map.outOfView', names)} onPress={fit} />
          ) : (
            shapes.length === 0 && (
              <Txt
                variant="caption"
                colour="inkSoft"
                maxFontSizeMultiplier={1.3}
                style={styles.note}
              >
                {t(standIn ? 'map.standIn' : 'map.noPlan', names)}
              </Txt>
            )
          )}
        </View>
        <View onLayout={measureLeading} style={[styles.corner, styles.leading]}>
          {props.leading?.(free)}
        </View>
        <View
          onLayout={measureTrailing}
          style={[styles.corner, styles.trailing, low && styles.row]}
        >
          {props.trailing}
          <PlanTools inRow={low} onZoom={zoom} onFit={fit} />
        </View>
        {map.location.attribution ? (
          <Txt variant="caption" allowFontScaling={false} style={styles.credit}>
            {map.location.attribution}
          </Txt>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: GROUND },
  chrome: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  notes: { alignItems: 'center', padding: gap.xs, pointerEvents: 'box-none' },
  note: {
    paddingHorizontal: gap.sm,
    paddingVertical: gap.xxs,
    borderRadius: corner.control,
    ...FLOATING,
    pointerEvents: 'none',
  },
  spoken: { position: 'absolute', width: 1, height: 1 },
  corner: { position: 'absolute', bottom: CREDIT_HEIGHT, gap: gap.xs, pointerEvents: 'box-none' },
  leading: { left: gap.sm },
  trailing: { right: gap.sm, alignItems: 'flex-end' },
  row: { flexDirection: 'row' },
  credit: {
    position: 'absolute',
    right: gap.sm,
    bottom: 1,
    // The platform's map keeps its own notice in the bottom left corner.
    maxWidth: '76%',
    paddingHorizontal: gap.xxs,
    borderRadius: gap.xxs,
    backgroundColor: GROUND,
    color: tones.connector.ink,
    fontSize: 9,
    lineHeight: 11,
    textAlign: 'right',
    pointerEvents: 'none',
  },
});
