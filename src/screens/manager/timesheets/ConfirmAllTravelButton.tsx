import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServices } from '../../../services/ServicesContext';
import { useConfirmAllTravelMutation } from '../../../store/api/timesheetsApi';
import { useAppDispatch } from '../../../store/hooks';
import { showToast } from '../../../store/toastSlice';
import type { Schemas } from '../../../types/api';

interface ConfirmAllTravelButtonProps {
  scope: Schemas['ConfirmAllTravelRequest'];
  proposals: { minutes: number }[];
  variant?: 'secondary';
}

export function ConfirmAllTravelButton({
  scope,
  proposals,
  variant,
}: ConfirmAllTravelButtonProps) {
  const { t } = useTranslation(['timesheets', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const { formatDuration } = useDateFormat();
  const [confirmAllTravel] = useConfirmAllTravelMutation();
  const totalMinutes = proposals.reduce((sum, { minutes }) => sum + minutes, 0);

  const [confirmProposals, isConfirming] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('travel.confirmAllQuestion'),
      message: t('travel.confirmAllMessage', {
        duration: formatDuration(totalMinutes),
      }),
      confirmLabel: t('travel.confirm'),
      cancelLabel: t('common:actions.cancel'),
    });
    if (isConfirmed) {
      await confirmAllTravel(scope).unwrap();
      dispatch(showToast({ text: t('travel.result') }));
    }
  });

  return (
    <Button
      variant={variant}
      icon={CheckCheck}
      label={t('travel.confirmAll')}
      isLoading={isConfirming}
      onPress={confirmProposals}
    />
  );
}
