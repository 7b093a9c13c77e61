import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/form/FormTextField';
import { ActionRow } from '../../../components/patients/ActionRow';
import { HomeMap } from '../../../components/patients/HomeMap';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import {
  formatCoordinates,
  getHomeCoordinates,
  parseCoordinates,
} from '../../../domain/coordinates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useServices } from '../../../services/ServicesContext';
import type { Coordinates } from '../../../services/types';
import {
  useAdoptClockInPositionMutation,
  useListClockInPositionsQuery,
  useSearchPatientsInfiniteQuery,
  useUpdatePatientMutation,
} from '../../../store/api/patientsApi';
import type { WriteResult } from '../../../store/api/queryFunctions';
import type { Patient } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { ClockInPositionCard } from './ClockInPositionCard';
import { PatientLoader } from './PatientLoader';

const MAX_LINK_LENGTH = 2000;

export function HomeLocationScreen({
  route,
  navigation,
}: ScreenProps<'HomeLocation'>) {
  const { t } = useTranslation('patients');
  return (
    <PatientLoader
      patientId={route.params.patientId}
      title={t('homeLocation.title')}
    >
      {patient => (
        <HomeLocationForm patient={patient} onSaved={navigation.goBack} />
      )}
    </PatientLoader>
  );
}

/** Returns `knownPosition`, or else another patient's home: there is no geocoder to find the address. */
function useMapCentre(
  knownPosition: Coordinates | undefined,
): Coordinates | undefined {
  const { MapView } = useServices();
  const { data } = useSearchPatientsInfiniteQuery(
    MapView && !knownPosition ? { query: '', status: 'active' } : skipToken,
  );
  return (
    knownPosition ??
    data?.pages[0]?.items.map(getHomeCoordinates).find(home => home !== null)
  );
}

function HomeLocationForm({
  patient,
  onSaved,
}: {
  patient: Patient;
  onSaved(): void;
}) {
  const { t } = useTranslation('patients');
  const { MapView } = useServices();
  const { openDirections } = useExternalApps();
  const home = getHomeCoordinates(patient);
  const form = useForm({
    defaultValues: { text: home ? formatCoordinates(home) : '' },
  });
  const { coordinates } = parseCoordinates(
    useWatch({ control: form.control, name: 'text' }),
  );
  const clockInPositions =
    useListClockInPositionsQuery(patient.id).currentData?.items ?? [];
  const mapCentre = useMapCentre(coordinates ?? home ?? clockInPositions[0]);
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const showWriteResult = useWriteFeedback();
  const [updatePatient] = useUpdatePatientMutation();
  const [adoptClockInPosition] = useAdoptClockInPositionMutation();
  const write = {
    patientId: patient.id,
    description: t('homeLocation.description', { name: patient.name }),
  };

  function finishSave(result: WriteResult<Patient>): void {
    showWriteResult(result, t('homeLocation.saved'));
    disableGuard();
    onSaved();
  }

  function validateCoordinates(text: string): string | undefined {
    const { errorCode } = parseCoordinates(text);
    return errorCode && t(`errors.${errorCode}`);
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ text }) =>
      finishSave(
        await updatePatient({
          ...write,
          body: { ...parseCoordinates(text).coordinates },
        }).unwrap(),
      ),
  );
  const [adoptPosition, isAdopting] = useAsyncAction(async (visitId: string) =>
    finishSave(await adoptClockInPosition({ ...write, visitId }).unwrap()),
  );

  return (
    <Screen
      title={t('homeLocation.title')}
      subtitle={patient.name}
      errorMessage={errorMessage}
      actionBar={
        <Button
          label={t('homeLocation.submit')}
          isLoading={isSubmitting || isAdopting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <ActionRow
          icon={MapPin}
          label={t('fields.address')}
          value={patient.address}
          action={{
            icon: Navigation,
            label: t('directions'),
            onPress: () => openDirections(patient.address),
          }}
        />
        <FormTextField
          form={form}
          name="text"
          label={t('homeLocation.coordinates')}
          hint={
            coordinates
              ? t('homeLocation.parsed', {
                  latitude: coordinates.lat,
                  longitude: coordinates.lng,
                })
              : t('homeLocation.coordinatesHint')
          }
          maxLength={MAX_LINK_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          selectTextOnFocus
          validate={validateCoordinates}
        />
        {MapView && mapCentre && (
          <Typography variant="label">{t('homeLocation.mapHint')}</Typography>
        )}
        <HomeMap
          patient={coordinates ?? patient}
          centre={mapCentre}
          onSelectPosition={position =>
            form.setValue('text', formatCoordinates(position), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </Card>
      {clockInPositions.length > 0 && (
        <Section title={t('homeLocation.clockIns')}>
          {clockInPositions.map(position => (
            <ClockInPositionCard
              key={position.visitId}
              position={position}
              home={home}
              isDisabled={isSubmitting || isAdopting}
              onAdopt={() => adoptPosition(position.visitId)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
