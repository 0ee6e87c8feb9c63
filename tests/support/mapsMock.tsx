import { View } from 'react-native';

export { View as default, View as Marker, View as Polygon, View as Polyline, View as Circle };
