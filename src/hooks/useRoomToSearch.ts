import { Dimensions, useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 640;

/** False where a small screen or large text leaves little above the keyboard. */
export function useRoomToSearch(): boolean {
  const { fontScale } = useWindowDimensions();
  // The screen's height, since some browsers shrink the window when the keyboard opens.
  return Dimensions.get('screen').height / fontScale >= ROOMY_HEIGHT;
}
