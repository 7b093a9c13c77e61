import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { GeofenceDiagram } from '../../../components/evv/GeofenceDiagram';
import { useDistanceFormat } from '../../../components/evv/useDistanceFormat';
import { InfoRow } from '../../../components/InfoRow';
import { Section } from '../../../components/Section';
import { computeDistanceM } from '../../../domain/clockRules';
import type { VisitVerification } from '../../../store/api/adjustmentsApi';
import type { EvvEvent } from '../../../types/api';

/** The diagram of a visit's clock positions, and whatever about them the diagram cannot show. */
export function LocationSection({
  verification: { visit, home },
}: {
  verification: VisitVerification;
}) {
  const { t } = useTranslation('exceptions');
  const formatDistance = useDistanceFormat();
  const [firstEvent] = visit.evvEvents;
  if (!firstEvent) {
    return null;
  }

  function describePosition({
    lat,
    lng,
    distanceM,
    locationMissingReason,
  }: EvvEvent): string | null {
    if (lat === null || lng === null) {
      return t('noLocation', { reason: locationMissingReason });
    }
    if (!home) {
      return t('location.noHome');
    }
    const hasHomeMoved =
      distanceM !== null &&
      Math.abs(computeDistanceM(home, { lat, lng }) - distanceM) > 1;
    return hasHomeMoved
      ? t('location.homeMoved', { distance: formatDistance(distanceM) })
      : null;
  }

  return (
    <Section title={t('location.title')}>
      <Card>
        {home && (
          <GeofenceDiagram
            home={home}
            geofenceMeters={firstEvent.geofenceMeters}
            events={visit.evvEvents}
          />
        )}
        {visit.evvEvents.map(event => {
          const remarks = [
            describePosition(event),
            event.locationType === 'community' && t('location.community'),
            event.isMocked && t('codes.mock_location'),
          ].filter(Boolean);
          return remarks.length > 0 ? (
            <InfoRow
              key={event.id}
              icon={MapPin}
              label={t(`eventTypes.${event.type}`)}
              value={remarks.join('\n')}
            />
          ) : null;
        })}
      </Card>
    </Section>
  );
}
