import type { SharedValue } from 'react-native-reanimated';

import type { Camera, Size } from '@/features/floor-plan/camera';
import type { PlacedLabel } from '@/features/floor-plan/labels';

/** The size is that of the drawing, and `camera` is what it was drawn for. */
export interface SteadyLabelsProps extends Size {
  labels: PlacedLabel[];
  camera: Camera;
  liveResolution: SharedValue<number>;
}

/** Keyed by icon and not by space, so that a new floor moves the views of the last and mounts few. */
export function labelSlots({
  labels,
  camera,
  width,
  height,
}: SteadyLabelsProps): (PlacedLabel & { key: string; left: number; top: number })[] {
  const used = new Map<string, number>();
  return labels.map((label) => {
    const { symbol, at } = label.candidate;
    const look = `${label.form.mark} ${typeof symbol === 'string' ? symbol : symbol?.id}`;
    used.set(look, (used.get(look) ?? 0) + 1);
    return {
      ...label,
      key: `${used.get(look)} ${look}`,
      left: Math.round(width / 2 + (at.x - camera.x) / camera.resolution),
      top: Math.round(height / 2 - (at.y - camera.y) / camera.resolution),
    };
  });
}
