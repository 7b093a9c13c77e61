import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { QaCommentList } from '../../../components/chart/QaCommentList';
import { Screen } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import { listCurrentComments } from '../../../domain/chartRules';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { resubmitChart } from '../../../store/charting/chartThunks';
import {
  selectIsLocating,
  type SignatureEntry,
} from '../../../store/charting/clockAttemptSlice';
import { startClockAttempt } from '../../../store/charting/clockThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { Schemas, Visit } from '../../../types/api';
import { LocationTypeOption } from '../visit/clock/LocationTypeOption';
import { SignatureField } from './SignatureField';
import { type SignatureState, useSignatureDraft } from './useSignatureDraft';

interface StaffStepProps {
  visit: Visit;
  subtitle: string;
  signature: SignatureState;
  actionBar: ReactNode;
  children: ReactNode;
}

function StaffStep({
  visit,
  signature,
  children,
  ...screenProps
}: StaffStepProps) {
  const { t } = useTranslation('charting');
  const [isDrawing, setIsDrawing] = useState(false);
  return (
    <Screen
      title={t('signature.title.staff')}
      isScrollEnabled={!isDrawing}
      {...screenProps}
    >
      <QaCommentList
        comments={listCurrentComments(visit)}
        section="signatures"
      />
      <Typography>
        {t('signOff.staffStatement', { name: visit.patientName })}
      </Typography>
      <SignatureField
        signer="staff"
        signerName={visit.caregiverName}
        signature={signature}
        onDrawingChange={setIsDrawing}
      />
      {children}
    </Screen>
  );
}

interface ClockOutStepProps {
  visit: Visit;
  patientSignature: SignatureEntry;
  onBack(): void;
}

export function ClockOutStep({
  visit,
  patientSignature,
  onBack,
}: ClockOutStepProps) {
  const { t } = useTranslation(['charting', 'common']);
  const dispatch = useAppDispatch();
  const signature = useSignatureDraft(visit, 'staff');
  const isLocating = useAppSelector(state => selectIsLocating(state, visit.id));
  const [locationType, setLocationType] =
    useState<Schemas['LocationType']>('home');
  const [clockOut] = useAsyncAction(async () => {
    if (signature.entry) {
      const signatures = [patientSignature, signature.entry];
      await dispatch(
        startClockAttempt(visit, {
          type: 'clock_out',
          locationType,
          signatures,
        }),
      );
    }
  });

  // Back leads to the first step. It waits for the position, so that a signed chart cannot change meanwhile.
  usePreventRemove(true, () => {
    if (!isLocating) {
      onBack();
    }
  });

  return (
    <StaffStep
      visit={visit}
      subtitle={`${t('common:step', { current: 2, total: 2 })} · ${visit.patientName}`}
      signature={signature}
      actionBar={
        <Button
          label={t(isLocating ? 'clock.locating' : 'signOff.submit')}
          isDisabled={!signature.entry}
          isLoading={isLocating}
          onPress={clockOut}
        />
      }
    >
      <LocationTypeOption value={locationType} onChange={setLocationType} />
      <Typography variant="caption">{t('signOff.submitHint')}</Typography>
    </StaffStep>
  );
}

export function ResubmitStep({ visit }: { visit: Visit }) {
  const { t } = useTranslation('charting');
  const dispatch = useAppDispatch();
  const signature = useSignatureDraft(visit, 'staff');
  const [submitChart, isSubmitting] = useAsyncAction(async () => {
    if (signature.entry) {
      await dispatch(resubmitChart(visit, signature.entry));
    }
  });
  return (
    <StaffStep
      visit={visit}
      subtitle={visit.patientName}
      signature={signature}
      actionBar={
        <Button
          label={t('signOff.resubmit')}
          isDisabled={!signature.entry}
          isLoading={isSubmitting}
          onPress={submitChart}
        />
      }
    >
      <Typography variant="caption">{t('signOff.resubmitHint')}</Typography>
    </StaffStep>
  );
}
