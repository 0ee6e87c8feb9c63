import type { Ref } from 'react';

import type { Camera } from '@/features/floor-plan/camera';
import type { PlanTap } from '@/features/floor-plan/hitTest';
import type { Scene } from '@/features/floor-plan/scene';
import type { Viewport } from '@/features/floor-plan/viewport';
import type { PlanHandle } from '@/hooks/usePlanCamera';

/** What both renderers take. `onRest` and `onPass` keep their identity. */
export interface RendererProps {
  ref: Ref<PlanHandle>;
  scene: Scene;
  /** Where the view starts, and afterwards what it last reported. */
  camera: Camera;
  viewport: Viewport;
  /** The coarsest resolution that a gesture may reach. */
  farthest: number;
  onRest: (camera: Camera) => void;
  /** A moving view has outrun what is drawn. */
  onPass: (camera: Camera) => void;
  onTap: (tap: PlanTap) => void;
  onBrowse: () => void;
}
