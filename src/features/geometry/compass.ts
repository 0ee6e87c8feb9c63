const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** The nearest of eight points to a bearing, in degrees clockwise from north. */
export const compassPoint = (bearing: number): (typeof POINTS)[number] =>
  POINTS[(Math.round(bearing / 45) + 8) % 8]!;
