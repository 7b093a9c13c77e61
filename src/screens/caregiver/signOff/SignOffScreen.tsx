import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { isChartOpen, isTaskComplete } from '../../../domain/chartRules';
import { useAppSelector } from '../../../store/hooks';
import { selectAgendaVisit } from '../../../store/sync/agendaSelectors';
import type { Visit } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { MissingLocationPrompt } from '../visit/clock/MissingLocationPrompt';
import { PatientStep } from './PatientStep';
import { ClockOutStep, ResubmitStep } from './StaffSteps';
import { useSignatureDraft } from './useSignatureDraft';

export function SignOffScreen({ navigation, route }: ScreenProps<'SignOff'>) {
  const { visitId } = route.params;
  const isFocused = useIsFocused();
  const visit = useAppSelector(state => selectAgendaVisit(state, visitId));
  const isSignable =
    visit !== undefined &&
    isChartOpen(visit) &&
    visit.tasks.every(isTaskComplete);

  // On iOS, a stroke from left to right would otherwise swipe back.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  // The chart has been submitted, or the office has changed the visit. Visit detail explains either.
  useEffect(() => {
    if (!isSignable && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isSignable, navigation]);

  if (!isSignable) {
    return null;
  }
  return (
    <>
      {visit.status === 'returned' ? (
        <ResubmitStep visit={visit} />
      ) : (
        <SignOffSteps visit={visit} />
      )}
      <MissingLocationPrompt />
    </>
  );
}

function SignOffSteps({ visit }: { visit: Visit }) {
  const patientSignature = useSignatureDraft(visit, 'patient');
  const [isPatientStepDone, setIsPatientStepDone] = useState(false);
  if (isPatientStepDone && !patientSignature.entry) {
    setIsPatientStepDone(false);
  }

  return isPatientStepDone && patientSignature.entry ? (
    <ClockOutStep
      visit={visit}
      patientSignature={patientSignature.entry}
      onBack={() => setIsPatientStepDone(false)}
    />
  ) : (
    <PatientStep
      visit={visit}
      signature={patientSignature}
      onNext={() => setIsPatientStepDone(true)}
    />
  );
}
