import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getHomeCoordinates } from '../../domain/coordinates';
import { useServices } from '../../services/ServicesContext';
import type { Coordinates } from '../../services/types';
import { useAppSelector } from '../../store/hooks';
import { selectOrganisation } from '../../store/session/sessionSlice';
import { radii } from '../../theme/tokens';
import type { PatientSummary } from '../../types/api';
import { GeofenceDiagram } from '../evv/GeofenceDiagram';

interface HomeMapProps {
  patient: Pick<PatientSummary, 'lat' | 'lng'>;
  /** By default the map is centred on the home, and is hidden while the home has no coordinates. */
  centre?: Coordinates;
  onSelectPosition?(position: Coordinates): void;
}

/** The home and its geofence on the platform map, or as a diagram in a build without a map. */
export function HomeMap({ patient, centre, onSelectPosition }: HomeMapProps) {
  const { t } = useTranslation('patients');
  const { MapView } = useServices();
  const organisation = useAppSelector(selectOrganisation);
  const home = getHomeCoordinates(patient);
  const mapCentre = centre ?? home;

  if (!organisation || !mapCentre) {
    return null;
  }
  if (!MapView) {
    return (
      home && (
        <GeofenceDiagram
          home={home}
          geofenceMeters={organisation.geofenceMeters}
        />
      )
    );
  }
  return (
    <View style={[styles.frame, onSelectPosition && styles.interactive]}>
      <MapView
        centre={mapCentre}
        home={home}
        geofenceMeters={organisation.geofenceMeters}
        accessibilityLabel={t('homeMap')}
        onSelectPosition={onSelectPosition}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 180, borderRadius: radii.input, overflow: 'hidden' },
  interactive: { height: 280 },
});
