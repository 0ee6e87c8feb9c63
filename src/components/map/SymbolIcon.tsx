import CircleDot from 'lucide-react-native/icons/circle-dot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import LogIn from 'lucide-react-native/icons/log-in';
import Star from 'lucide-react-native/icons/star';
import { createElement, memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { categoryIcon } from '@/components/search/categoryIcon';
import type { PlanSymbol } from '@/features/floor-plan/labels';

/** Lucide has no escalator, and its stairs and lift blur at 14 points, so those are paths. */
const DRAWINGS = {
  stairs: 'M3 20h5v-5h5v-5h5V5h4',
  lift: 'M7 9l5-6 5 6zM7 15l5 6 5-6z',
  escalator: 'M4.5 21H8L18 11h1.5a2.5 2.5 0 0 0 0-5H16L6 16H4.5a2.5 2.5 0 0 0 0 5zM9 4v.01M9 8v4',
  ramp: 'M2 18h19V8z',
  walk: Footprints,
  door: DoorOpen,
  entrance: LogIn,
  landmark: Star,
  place: CircleDot,
  finish: Flag,
};

interface SymbolIconProps {
  symbol: PlanSymbol;
  size: number;
  color: string;
}

const STROKE = 2.4;

export const SymbolIcon = memo(function SymbolIcon({
  symbol,
  size,
  color,
}: SymbolIconProps): ReactElement {
  const drawing = typeof symbol === 'string' ? DRAWINGS[symbol] : categoryIcon(symbol);
  if (typeof drawing !== 'string')
    return createElement(drawing, { size, color, strokeWidth: STROKE });
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={drawing}
        fill="none"
        stroke={color}
        strokeWidth={STROKE}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
