import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { selectIsLocating } from '../../../../store/charting/clockAttemptSlice';
import { startClockAttempt } from '../../../../store/charting/clockThunks';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import type { Schemas, Visit } from '../../../../types/api';

interface ClockInButtonProps {
  visit: Visit;
  locationType?: Schemas['LocationType'];
  isDisabled?: boolean;
  onClockedIn?(): void;
}

export function ClockInButton({
  visit,
  locationType = 'home',
  isDisabled,
  onClockedIn,
}: ClockInButtonProps) {
  const { t } = useTranslation('charting');
  const dispatch = useAppDispatch();
  const isLocating = useAppSelector(state => selectIsLocating(state, visit.id));
  const [clockIn] = useAsyncAction(async () => {
    const isQueued = await dispatch(
      startClockAttempt(visit, {
        type: 'clock_in',
        locationType,
        signatures: [],
      }),
    );
    if (isQueued) {
      onClockedIn?.();
    }
  });
  return (
    <Button
      icon={LogIn}
      label={t(isLocating ? 'clock.locating' : 'clock.clockIn')}
      isDisabled={isDisabled}
      isLoading={isLocating}
      onPress={clockIn}
    />
  );
}
