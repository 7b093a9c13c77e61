import { type ComponentType, useEffect, useRef } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  LocalTile,
  type MapPressEvent,
  Marker,
  type Region,
} from 'react-native-maps';
import { colours, spacing, textStyles } from '../../theme/tokens';
import type { Coordinates, MapViewProps } from '../types';
import { isMapAvailable, type MapSettings } from './mapSettings';

const METERS_PER_DEGREE = 111_320;
const VISIBLE_GEOFENCE_RADII = 3;
/** About one metre, which is more than the rounding of saved coordinates. */
const POSITION_TOLERANCE_DEGREES = 0.00001;

/** MapKit sizes tiles in device pixels, so on a 3× screen it loads deeper zoom levels than Android does. */
const TILE_SCALING = {
  android: { tileSize: 256, extraZoomLevels: 0 },
  ios: { tileSize: 512, extraZoomLevels: 1 },
};

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** The platform widens the region to the view's shape, so the longitude needs no correction. */
function computeRegion(centre: Coordinates, geofenceMeters: number): Region {
  const degrees = (VISIBLE_GEOFENCE_RADII * geofenceMeters) / METERS_PER_DEGREE;
  return {
    ...convertToLatLng(centre),
    latitudeDelta: degrees,
    longitudeDelta: degrees,
  };
}

export function createNativeMapView(
  settings: MapSettings,
): ComponentType<MapViewProps> | null {
  if (!isMapAvailable(settings, Platform.OS)) {
    return null;
  }
  const { tileset, tileDirectory } = settings;
  const isAndroid = Platform.OS === 'android';
  const { tileSize, extraZoomLevels } =
    TILE_SCALING[isAndroid ? 'android' : 'ios'];

  return function NativeMapView({
    centre,
    home,
    geofenceMeters,
    accessibilityLabel,
    onSelectPosition,
  }: MapViewProps) {
    const mapRef = useRef<MapView>(null);
    const { lat, lng } = centre;

    const visiblePositionRef = useRef(centre);

    // Follows typed coordinates. A tapped position is visible already, so the map stays still.
    useEffect(() => {
      const visiblePosition = visiblePositionRef.current;
      if (
        Math.hypot(lat - visiblePosition.lat, lng - visiblePosition.lng) >
        POSITION_TOLERANCE_DEGREES
      ) {
        visiblePositionRef.current = { lat, lng };
        mapRef.current?.animateToRegion(
          computeRegion({ lat, lng }, geofenceMeters),
        );
      }
    }, [geofenceMeters, lat, lng]);

    function selectPosition({
      nativeEvent: { coordinate },
    }: MapPressEvent): void {
      const position = { lat: coordinate.latitude, lng: coordinate.longitude };
      visiblePositionRef.current = position;
      onSelectPosition?.(position);
    }

    return (
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        style={[styles.map, !onSelectPosition && styles.readOnly]}
      >
        <MapView
          ref={mapRef}
          initialRegion={computeRegion(centre, geofenceMeters)}
          // On iOS, `LocalTile` itself replaces the base map.
          mapType={isAndroid ? 'none' : 'standard'}
          minZoomLevel={Math.min(...tileset.zoomLevels)}
          maxZoomLevel={Math.max(...tileset.zoomLevels) - extraZoomLevels}
          pitchEnabled={false}
          rotateEnabled={false}
          toolbarEnabled={false}
          onPress={selectPosition}
          style={styles.map}
        >
          <LocalTile
            pathTemplate={`${tileDirectory}/{z}/{x}/{y}.png`}
            tileSize={tileSize}
            useAssets={isAndroid}
            zIndex={-1}
          />
          {home && (
            <>
              <Circle
                center={convertToLatLng(home)}
                radius={geofenceMeters}
                strokeColor={colours.primary}
                strokeWidth={2}
                fillColor={colours.mapOverlay}
              />
              <Marker coordinate={convertToLatLng(home)} />
            </>
          )}
        </MapView>
        <Text maxFontSizeMultiplier={1.2} style={styles.attribution}>
          {tileset.attribution}
        </Text>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // A drag over the map scrolls the screen.
  readOnly: { pointerEvents: 'none' },
  // The platforms' own notices take the bottom corners.
  attribution: {
    ...textStyles.chip,
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: spacing.sm,
    color: colours.secondaryText,
    backgroundColor: colours.surface,
  },
});
