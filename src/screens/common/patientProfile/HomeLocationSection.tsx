import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { HomeMap } from '../../../components/patients/HomeMap';
import { Section } from '../../../components/Section';
import type { Patient } from '../../../types/api';

/** Asks a manager for the coordinates of an active patient who has none. */
export function HomeLocationNotice({ patient }: { patient: Patient }) {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  if (patient.lat !== null || patient.status !== 'active') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      title={t('homeLocation.unset')}
      message={t('homeLocation.unsetMessage')}
      action={{
        label: t('homeLocation.set'),
        onPress: () =>
          navigation.navigate('HomeLocation', { patientId: patient.id }),
      }}
    />
  );
}

export function HomeLocationSection({
  patient,
  isEditable,
}: {
  patient: Patient;
  isEditable: boolean;
}) {
  const { t } = useTranslation(['patients', 'common']);
  const navigation = useNavigation();
  if (patient.lat === null) {
    return null;
  }
  const editAction = {
    label: t('common:actions.edit'),
    onPress: () =>
      navigation.navigate('HomeLocation', { patientId: patient.id }),
  };
  return (
    <Section
      title={t('homeLocation.title')}
      action={isEditable ? editAction : undefined}
    >
      <Card>
        <HomeMap patient={patient} />
      </Card>
    </Section>
  );
}
