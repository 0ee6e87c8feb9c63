import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();

/** Like the real one, it mounts its children only once a test fires `mapReady`. */
export default function MapView({ ref, children, onMapReady, ...props }) {
  const [ready, setReady] = useState(false);
  useImperativeHandle(ref, () => ({ animateToRegion }));
  const getReady = () => {
    setReady(true);
    onMapReady();
  };
  return (
    <View {...props} onMapReady={getReady}>
      {ready && children}
    </View>
  );
}

export const Marker = (props) => <View testID="map-marker" {...props} />;
export const Polygon = (props) => <View testID="map-polygon" {...props} />;
export const Polyline = (props) => <View testID="map-polyline" {...props} />;
