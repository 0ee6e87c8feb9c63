import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/features/floor-plan/camera';

/** A view's size, and its `onLayout`. */
export function useMeasuredSize<Initial extends Size | null>(
  initial: Initial,
): [Size | Initial, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | Initial>(initial);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { width, height } = layout;
    // A screen behind another measures zero on the web, and must keep its view.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  };
  return [size, measure];
}
