import * as Location from 'expo-location';

export function watchDevice(onChange: Location.LocationCallback): () => void {
  const watch = Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.Highest,
      // Android otherwise waits for 25 m of movement.
      distanceInterval: 0,
      timeInterval: 1000,
      // Android would show its dialog again at each restart of the watch.
      mayShowUserSettingsDialog: false,
    },
    onChange,
    // A watch that fails gives no fix, which the screens already explain.
  ).catch(() => null);
  return () => void watch.then((subscription) => subscription?.remove());
}
