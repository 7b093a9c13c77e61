import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type {
  ExceptionAction,
  ExceptionCode,
} from '../../../domain/exceptionActions';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useAdoptClockInPositionMutation } from '../../../store/api/patientsApi';
import type { VisitSummary } from '../../../types/api';

interface ExceptionActionButtonProps {
  visit: VisitSummary;
  code: ExceptionCode;
  action: ExceptionAction;
  variant?: 'secondary' | 'link';
}

export function ExceptionActionButton({
  visit,
  code,
  action,
  variant = 'secondary',
}: ExceptionActionButtonProps) {
  const { t } = useTranslation('exceptions');
  const navigation = useNavigation();
  const showWriteResult = useWriteFeedback();
  const [adoptClockInPosition] = useAdoptClockInPositionMutation();
  const { id: visitId, patientId } = visit;

  const [adoptPosition, isAdopting] = useAsyncAction(async () => {
    const description = t('home.description', { name: visit.patientName });
    showWriteResult(
      await adoptClockInPosition({ patientId, visitId, description }).unwrap(),
      t('home.saved'),
    );
  });

  function startAction() {
    switch (action) {
      case 'adopt_position':
        return adoptPosition();
      case 'set_home':
        return navigation.navigate('HomeLocation', { patientId });
      case 'read_conflict':
        return navigation.navigate('VisitVerification', { visitId });
      default:
        return navigation.navigate('AdjustVisit', {
          visitId,
          kind: action,
          exceptionCode: code,
        });
    }
  }

  return (
    <Button
      variant={variant}
      label={t(`actions.${action}`)}
      isLoading={isAdopting}
      onPress={startAction}
    />
  );
}
