import type { LocationCallback } from 'expo-location';

/**
 * Goes to the browser directly. expo-location's web watch never asks for high accuracy, and drops
 * every fix unless the browser happens to number its watches as the library does.
 */
export function watchDevice(onChange: LocationCallback): () => void {
  const id = navigator.geolocation.watchPosition(onChange, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
}
