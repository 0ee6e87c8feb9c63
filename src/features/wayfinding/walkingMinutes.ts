const METRES_PER_MINUTE = 1.2 * 60;

export const walkingMinutes = (metres: number): number => Math.ceil(metres / METRES_PER_MINUTE);
