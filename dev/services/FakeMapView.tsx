import { useId, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';
import type { MapViewProps } from '../../src/services/types';
import { colours } from '../../src/theme/tokens';

const METERS_PER_DEGREE = 111_320;
/** The radius at which the geofence is drawn, which sets the scale. */
const GEOFENCE_RADIUS_PIXELS = 60;

/** Draws a street grid in place of the platform's map. */
export function FakeMapView({
  centre,
  home,
  geofenceMeters,
  accessibilityLabel,
  onSelectPosition,
}: MapViewProps) {
  const patternId = useId();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const latPerPixel =
    geofenceMeters / GEOFENCE_RADIUS_PIXELS / METERS_PER_DEGREE;
  const lngPerPixel = latPerPixel / Math.cos((centre.lat * Math.PI) / 180);
  const homePoint = home && {
    cx: width / 2 + (home.lng - centre.lng) / lngPerPixel,
    cy: height / 2 - (home.lat - centre.lat) / latPerPixel,
  };

  function selectPosition({ nativeEvent }: GestureResponderEvent): void {
    onSelectPosition?.({
      lat: centre.lat - (nativeEvent.locationY - height / 2) * latPerPixel,
      lng: centre.lng + (nativeEvent.locationX - width / 2) * lngPerPixel,
    });
  }

  return (
    <View
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => onSelectPosition !== undefined}
      onResponderRelease={selectPosition}
      style={styles.map}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={72}
            height={48}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d="M0 4 H72 M4 0 V48"
              stroke={colours.surface}
              strokeWidth={5}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        {homePoint && (
          <>
            <Circle
              {...homePoint}
              r={GEOFENCE_RADIUS_PIXELS}
              fill={colours.mapOverlay}
              stroke={colours.primary}
              strokeWidth={2}
            />
            <Circle {...homePoint} r={7} fill={colours.error} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: colours.primaryTint },
});
