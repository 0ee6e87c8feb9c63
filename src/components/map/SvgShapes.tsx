import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Camera, Size } from '@/features/floor-plan/camera';
import type { Layer } from '@/features/floor-plan/floorPlan';
import type { Stroke } from '@/features/floor-plan/routeLines';
import type { Scene } from '@/features/floor-plan/scene';
import type { PlanePoint } from '@/features/geometry/plane';

/** Paths are in whole centimetres, which are quick to print and to parse. */
const UNITS = 100;

function trace(points: PlanePoint[]): string {
  let data = 'M';
  for (const { x, y } of points) data += `${Math.round(x * UNITS)} ${Math.round(-y * UNITS)} `;
  return data;
}

const traced = new WeakMap<Layer, string>();

function traceLayer(layer: Layer): string {
  let data = traced.get(layer);
  if (data === undefined) {
    data = layer.shapes.flatMap(({ rings }) => rings.map((ring) => `${trace(ring)}Z`)).join('');
    traced.set(layer, data);
  }
  return data;
}

interface SvgShapesProps extends Size {
  scene: Scene;
  arrows: Stroke[];
  camera: Camera;
}

/** The plan, highlights and route, with one path for each style. */
export const SvgShapes = memo(function SvgShapes({
  scene,
  arrows,
  camera,
  width,
  height,
}: SvgShapesProps): ReactElement {
  const { x, y, resolution } = camera;
  const point = resolution * UNITS;
  // From far away, walls of full weight would blacken the plan.
  const wall = point * Math.min(Math.max(0.35 / resolution, 0.55), 1);
  return (
    <Svg width={width} height={height}>
      <G
        transform={`translate(${width / 2 - x / resolution} ${height / 2 + y / resolution}) scale(${1 / point})`}
      >
        {[...scene.plan.layers, ...scene.highlights, ...scene.accuracy].map((layer) => (
          <Path
            key={layer.key}
            testID={`plan-${layer.key}`}
            d={traceLayer(layer)}
            fill={layer.paint.fill}
            fillRule="nonzero"
            stroke={layer.paint.stroke}
            strokeWidth={layer.paint.width * wall}
            strokeMiterlimit={2}
          />
        ))}
        {[...scene.strokes, ...arrows].map(({ key, pen, lines }) => (
          <Path
            key={key}
            testID={`route-${key}`}
            d={lines.map(trace).join('')}
            fill="none"
            stroke={pen.colour}
            strokeWidth={pen.width * point}
            strokeDasharray={pen.dash?.map((length) => length * point)}
            strokeLinecap={pen.dash ? 'butt' : 'round'}
            strokeLinejoin="round"
          />
        ))}
      </G>
    </Svg>
  );
});
