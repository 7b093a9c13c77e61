import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { computeDistanceM } from '../../domain/clockRules';
import { computeGeofenceLayout } from '../../domain/geofenceLayout';
import type { Coordinates } from '../../services/types';
import { colours, fontFamilies, radii, spacing } from '../../theme/tokens';
import type { EvvEvent } from '../../types/api';
import { Typography } from '../Typography';
import { useDistanceFormat } from './useDistanceFormat';

const SIZE = { width: 320, height: 200 };
const EVENT_COLOURS = { clock_in: colours.info, clock_out: colours.warning };

interface GeofenceDiagramProps {
  home: Coordinates;
  geofenceMeters: number;
  events?: Pick<EvvEvent, 'type' | 'lat' | 'lng' | 'accuracyM'>[];
}

/** Draws the home, its geofence, and each clock position with its accuracy, to scale and with north up. */
export function GeofenceDiagram({
  home,
  geofenceMeters,
  events = [],
}: GeofenceDiagramProps) {
  const { t } = useTranslation('exceptions');
  const formatDistance = useDistanceFormat();
  const positions = events.flatMap(({ lat, lng, ...event }) =>
    lat === null || lng === null ? [] : [{ ...event, lat, lng }],
  );
  const layout = computeGeofenceLayout(home, geofenceMeters, positions, SIZE);
  const { geofence, scaleBar } = layout;
  const homeLabel = t('diagram.home', {
    radius: formatDistance(geofenceMeters),
  });
  const markers = positions.map((position, index) => ({
    ...layout.positions[index]!,
    type: position.type,
    label: t(
      position.accuracyM === null
        ? 'diagram.position'
        : 'diagram.positionWithAccuracy',
      {
        event: t(`eventTypes.${position.type}`),
        distance: formatDistance(computeDistanceM(home, position)),
        accuracy: formatDistance(position.accuracyM ?? 0),
      },
    ),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={[homeLabel, ...markers.map(({ label }) => label)].join('. ')}
      style={styles.container}
    >
      <View style={styles.canvas}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
        >
          <Circle
            cx={geofence.x}
            cy={geofence.y}
            r={geofence.radius}
            fill={colours.successTint}
            stroke={colours.success}
            strokeDasharray="5 4"
            strokeWidth={1.5}
          />
          {markers.map(({ type, x, y, radius }) => (
            <G key={type} stroke={EVENT_COLOURS[type]} strokeOpacity={0.4}>
              <Path
                d={`M${geofence.x} ${geofence.y} L${x} ${y}`}
                strokeDasharray="2 4"
              />
              <Circle
                cx={x}
                cy={y}
                r={radius}
                fill={EVENT_COLOURS[type]}
                fillOpacity={0.12}
              />
            </G>
          ))}
          <G transform={`translate(${geofence.x} ${geofence.y})`}>
            <HomeMarker />
          </G>
          {[...markers].reverse().map(({ type, x, y }) => (
            <G key={type} transform={`translate(${x} ${y})`}>
              <EventMarker type={type} />
            </G>
          ))}
          <Path
            d={`M12 ${SIZE.height - 14} v4 h${scaleBar.length} v-4`}
            fill="none"
            stroke={colours.secondaryText}
          />
          <Text
            x={18 + scaleBar.length}
            y={SIZE.height - 9}
            fill={colours.secondaryText}
            fontFamily={fontFamilies.medium}
            fontSize={12}
          >
            {formatDistance(scaleBar.meters)}
          </Text>
        </Svg>
      </View>
      <LegendRow marker={<HomeMarker />} label={homeLabel} />
      {markers.map(({ type, label }) => (
        <LegendRow
          key={type}
          marker={<EventMarker type={type} />}
          label={label}
        />
      ))}
    </View>
  );
}

function HomeMarker() {
  return (
    <Path
      d="M0 -13 L13 -2 H10 V11 H-10 V-2 H-13 Z"
      fill={colours.primary}
      stroke={colours.surface}
      strokeLinejoin="round"
      strokeWidth={1.5}
    />
  );
}

/** The shapes differ as well as the colours, and the circle fits inside the diamond where they coincide. */
function EventMarker({ type }: Pick<EvvEvent, 'type'>) {
  return (
    <G fill={EVENT_COLOURS[type]} stroke={colours.surface} strokeWidth={1.5}>
      {type === 'clock_in' ? (
        <Circle r={5} />
      ) : (
        <Path d="M0 -10 L10 0 L0 10 L-10 0 Z" />
      )}
    </G>
  );
}

function LegendRow({ marker, label }: { marker: ReactNode; label: string }) {
  return (
    <View style={styles.legendRow}>
      <Svg width={20} height={20} viewBox="-14 -14 28 28">
        {marker}
      </Svg>
      <Typography variant="caption" style={styles.legendLabel}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  canvas: {
    aspectRatio: SIZE.width / SIZE.height,
    backgroundColor: colours.input,
    borderColor: colours.inputBorder,
    borderRadius: radii.input,
    borderWidth: 1,
    overflow: 'hidden',
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
});
