import { useIsFocused } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Notice } from '../../../../components/Notice';
import { Typography } from '../../../../components/Typography';
import { MAX_SHORT_TEXT_LENGTH } from '../../../../domain/limits';
import { getEffectiveTime } from '../../../../domain/operations';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import { useTextError } from '../../../../hooks/useTextError';
import { useServices } from '../../../../services/ServicesContext';
import {
  type ClockAttempt,
  selectFailedClockAttempt,
} from '../../../../store/charting/clockAttemptSlice';
import {
  discardClockAttempt,
  finishClockAttempt,
  restoreClockAttempts,
  retryClockAttempt,
} from '../../../../store/charting/clockThunks';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { ReasonField } from '../ReasonField';

const COMMON_REASONS = [
  'noSignal',
  'turnedOff',
  'notAllowed',
  'phoneProblem',
] as const;

interface MissingLocationPromptProps {
  onQueued?(visitId: string): void;
}

/** Asks for a reason when a clock event of any visit has no position. Only the focused screen shows it. */
export function MissingLocationPrompt({
  onQueued,
}: MissingLocationPromptProps) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const attempt = useAppSelector(selectFailedClockAttempt);
  useEffect(() => dispatch(restoreClockAttempts()), [dispatch]);

  return attempt && isFocused ? (
    <ReasonSheet key={attempt.visit.id} attempt={attempt} onQueued={onQueued} />
  ) : null;
}

function ReasonSheet({
  attempt,
  onQueued,
}: MissingLocationPromptProps & { attempt: ClockAttempt }) {
  const { t } = useTranslation(['charting', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs, externalApps } = useServices();
  const { formatTime } = useDateFormat();
  const [reason, setReason] = useState('');
  const reasonError = useTextError(reason, MAX_SHORT_TEXT_LENGTH);
  const { visit, type, failure } = attempt;
  const time = formatTime(getEffectiveTime(attempt.time));

  const [openSettings] = useAsyncAction(() => externalApps.openSettings());
  const [saveWithReason, isSaving] = useAsyncAction(async () => {
    await dispatch(
      finishClockAttempt(attempt, { locationMissingReason: reason.trim() }),
    );
    onQueued?.(visit.id);
  });
  const [retryLocation] = useAsyncAction(async () => {
    if (await dispatch(retryClockAttempt(attempt))) {
      onQueued?.(visit.id);
    }
  });
  const [cancelAttempt] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t(`location.cancelTitle.${type}`),
      message: t('location.cancelMessage', { time }),
      confirmLabel: t(`location.cancelConfirm.${type}`),
      cancelLabel: t('common:actions.back'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardClockAttempt(visit.id));
    }
  });

  return (
    <BottomSheet
      title={t('location.title')}
      subtitle={visit.patientName}
      onClose={cancelAttempt}
      actionBar={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common:actions.retry')}
            isDisabled={isSaving}
            onPress={retryLocation}
          />
          <Button
            label={t(`location.save.${type}`)}
            isDisabled={!reason.trim() || reasonError !== undefined}
            isLoading={isSaving}
            onPress={saveWithReason}
          />
        </ButtonRow>
      }
    >
      {failure && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          message={t(`location.failure.${failure}`)}
          action={
            failure === 'blocked'
              ? {
                  label: t('common:actions.openSettings'),
                  onPress: openSettings,
                }
              : undefined
          }
        />
      )}
      <Typography>{t(`location.request.${type}`, { time })}</Typography>
      <ReasonField
        commonReasons={COMMON_REASONS.map(key => t(`location.reasons.${key}`))}
        value={reason}
        errorMessage={reasonError}
        onChange={setReason}
      />
    </BottomSheet>
  );
}
