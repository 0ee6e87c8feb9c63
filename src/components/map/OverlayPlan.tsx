import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import MapView, { Polygon, Polyline, type MapViewProps } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { layerOf } from '@/features/floor-plan/floorPlan';
import { hitTest } from '@/features/floor-plan/hitTest';
import {
  cameraOf,
  coordinateOf,
  placeOf,
  regionOf,
  stackOverlays,
  type Overlay,
} from '@/features/floor-plan/overlays';
import { circleOf, middleOf } from '@/features/floor-plan/shapes';
import { useSceneDetail } from '@/hooks/useSceneDetail';
import { gap, motionMs } from '@/theme/tokens';

import { OverlayMarker } from './OverlayMarker';
import type { RendererProps } from './rendererProps';

/** Each label is a bitmap on Android. */
const MOST_LABELS = 70;
const BACKDROP_RADIUS_M = 20_000;
/** Apple does not say who moved the map, so a move this soon after one of ours is taken as ours. */
const OWN_MOVE_MS = 1000;

/** Apple's notice stands beside its logo, and both stay above a sheet. */
const LEGAL_LEFT = 64;

/** A flat, north-up view with nothing of the provider's own in it. */
const BARE_MAP: MapViewProps = {
  mapType: Platform.OS === 'android' ? 'none' : 'mutedStandard',
  userInterfaceStyle: 'light',
  showsPointsOfInterests: false,
  showsBuildings: false,
  showsIndoors: false,
  showsCompass: false,
  pitchEnabled: false,
  rotateEnabled: false,
  moveOnMarkerPress: false,
  toolbarEnabled: false,
  minZoomLevel: 11,
  // Apple snaps back past either of these two.
  maxZoomLevel: 22,
  cameraZoomRange: {
    minCenterCoordinateDistance: 20,
    maxCenterCoordinateDistance: BACKDROP_RADIUS_M,
  },
};

function draw(overlay: Overlay, order: number): ReactElement {
  const { key, coordinates } = overlay;
  if ('paint' in overlay) {
    const { fill, stroke, width } = overlay.paint;
    return (
      <Polygon
        key={key}
        coordinates={coordinates}
        holes={overlay.holes}
        fillColor={fill}
        strokeColor={stroke}
        strokeWidth={width}
        tappable={false}
      />
    );
  }
  const { colour, width, dash } = overlay.pen;
  // Android measures dashes in pixels, and turns them into dots under round caps.
  const dashUnit = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <Polyline
      key={key}
      coordinates={coordinates}
      strokeColor={colour}
      strokeWidth={width}
      lineDashPattern={dash?.map((length) => length * dashUnit)}
      lineCap={dash ? 'butt' : 'round'}
      lineJoin="round"
      // Google reads this for lines, though not for polygons.
      zIndex={order + 1}
      tappable={false}
    />
  );
}

/** Draws the scene as overlays on the platform's map, which supplies the view and its gestures. */
export function OverlayPlan(props: RendererProps & { onReady: () => void }): ReactElement {
  const { ref, scene, camera, viewport, onRest, onTap, onBrowse, onReady } = props;
  const { plane, plan } = scene;
  const { labels, arrows } = useSceneDetail(scene, camera, viewport, MOST_LABELS);
  const floor = useMemo(() => {
    const backdrop = layerOf('backdrop', [circleOf(middleOf(plan.bounds), BACKDROP_RADIUS_M)]);
    const { overlays, stamp } = stackOverlays(plane, [...backdrop, ...plan.layers]);
    return { drawn: overlays.map(draw), stamp };
  }, [plane, plan]);
  const above = useMemo(() => {
    const parts = [...scene.highlights, ...scene.strokes, ...arrows, ...scene.accuracy];
    return stackOverlays(scene.plane, parts, floor.stamp).overlays.map(draw);
  }, [scene, arrows, floor]);

  const view = useRef<MapView>(null);
  const calm = useReducedMotion();
  const [initialRegion] = useState(() => regionOf(plane, camera, viewport));
  const [target, setTarget] = useState(camera);
  const [ready, setReady] = useState(false);
  const [laidOut, setLaidOut] = useState(false);
  const movedAt = useRef(Infinity);
  useImperativeHandle(ref, () => ({ moveTo: setTarget }), []);

  const move = useEffectEvent(() => {
    movedAt.current = Date.now();
    view.current?.animateToRegion(regionOf(plane, target, viewport), calm ? 0 : motionMs.slow);
    // Apple reports no region until it has begun to draw, so the labels do not wait for one.
    onRest(target);
  });
  // Android ignores a move before the map is ready, and throws on one before its layout.
  useEffect(() => {
    if (ready && laidOut) move();
  }, [ready, laidOut, target]);

  return (
    <MapView
      {...BARE_MAP}
      ref={view}
      testID="overlay-plan"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      appleLogoInsets={{ top: 0, right: 0, left: gap.sm, bottom: viewport.bottom + gap.xxs }}
      legalLabelInsets={{ top: 0, right: 0, left: LEGAL_LEFT, bottom: viewport.bottom + gap.xxs }}
      onLayout={() => setLaidOut(true)}
      onMapReady={() => {
        setReady(true);
        onReady();
      }}
      onRegionChangeStart={(_region, { isGesture }) => {
        const unasked = Platform.OS === 'ios' && Date.now() - movedAt.current > OWN_MOVE_MS;
        if (isGesture || unasked) onBrowse();
      }}
      onPanDrag={onBrowse}
      onRegionChangeComplete={(region) => {
        if (ready && region.longitudeDelta > 0) onRest(cameraOf(plane, region, viewport));
      }}
      // Apple fires every polygon under a tap, holes or not, so the scene decides what was hit.
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === 'marker-press') return;
        onTap(hitTest(scene, labels, placeOf(plane, coordinate), camera.resolution));
      }}
      onMarkerPress={({ nativeEvent: { id } }) => {
        const label = labels.find(({ candidate }) => candidate.key === id);
        if (label) onTap(hitTest(scene, [label], label.candidate.at, camera.resolution));
      }}
    >
      {floor.drawn}
      {above}
      {labels.map(({ candidate: { key, at, tone, symbol }, form }) => (
        <OverlayMarker
          key={JSON.stringify([key, tone, symbol, form])}
          identifier={key}
          {...coordinateOf(plane, at)}
          form={form}
          tone={tone}
          symbol={symbol}
        />
      ))}
    </MapView>
  );
}
