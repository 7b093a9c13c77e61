import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/FilterChips';
import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/ListScreen';
import { PatientCard } from '../../../components/patients/PatientCard';
import { PatientSearchList } from '../../../components/patients/PatientSearchList';
import { StatusChip } from '../../../components/StatusChip';

const STATUS_FILTERS = ['active', 'discharged', null] as const;

export function PatientListScreen() {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const [status, setStatus] =
    useState<(typeof STATUS_FILTERS)[number]>('active');
  const addAction = {
    label: t('list.add'),
    onPress: () => navigation.navigate('PatientForm'),
  };
  const locationFlag = (
    <StatusChip
      key="location"
      tone="warning"
      icon={MapPinOff}
      label={t('homeLocation.unset')}
    />
  );

  return (
    <ListScreen
      title={t('list.title')}
      headerAccessory={<IconButton icon={UserPlus} {...addAction} />}
    >
      <PatientSearchList
        status={status}
        emptyAction={status === 'discharged' ? undefined : addAction}
        filters={
          <FilterChips
            options={STATUS_FILTERS.map(value => ({
              value,
              label: t(`list.filters.${value ?? 'all'}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderPatient={patient => (
          <PatientCard
            patient={patient}
            flags={[
              patient.status === 'active' &&
                patient.lat === null &&
                locationFlag,
            ]}
            onPress={() =>
              navigation.navigate('PatientProfile', { patientId: patient.id })
            }
          />
        )}
      />
    </ListScreen>
  );
}
