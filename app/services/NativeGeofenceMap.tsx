import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { GeofenceDiagram } from '../components/GeofenceDiagram';
import { useTheme } from '../context/ThemeContext';
import type { GeofenceMapProps } from './types';

const METERS_PER_LATITUDE_DEGREE = 111_195;
/** The map's height in geofence radii. */
const VISIBLE_RADIUS_COUNT = 4;
/** The alpha channel of the circle's fill, in hexadecimal. */
const FILL_ALPHA = '33';

export function NativeGeofenceMap({ venue }: GeofenceMapProps) {
  const { colors, scheme } = useTheme();
  // Android crashes when a MapView mounts without a Google Maps key.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasGoogleMapsApiKey)
    return <GeofenceDiagram />;

  const center = { latitude: venue.latitude, longitude: venue.longitude };
  const delta = (venue.geofenceRadiusM * VISIBLE_RADIUS_COUNT) / METERS_PER_LATITUDE_DEGREE;
  return (
    <MapView
      style={{ flex: 1 }}
      region={{ ...center, latitudeDelta: delta, longitudeDelta: delta }}
      userInterfaceStyle={scheme}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <Circle
        center={center}
        radius={venue.geofenceRadiusM}
        strokeWidth={2}
        strokeColor={colors.primary}
        fillColor={colors.action + FILL_ALPHA}
      />
      <Marker coordinate={center} title={venue.name} pinColor={colors.action} />
    </MapView>
  );
}
