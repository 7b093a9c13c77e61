import Clock from 'lucide-react-native/icons/clock';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { TaskSummary } from '../../../components/chart/TaskSummary';
import { InfoRow } from '../../../components/InfoRow';
import { OptionRow } from '../../../components/OptionRow';
import { Screen } from '../../../components/Screen';
import { Typography } from '../../../components/Typography';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/limits';
import { getEffectiveTime } from '../../../domain/operations';
import { MINUTE_MS } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useTextError } from '../../../hooks/useTextError';
import { spacing } from '../../../theme/tokens';
import type { Visit } from '../../../types/api';
import { ReasonField } from '../visit/ReasonField';
import { SignatureField } from './SignatureField';
import type { SignatureState } from './useSignatureDraft';

const COMMON_REASONS = ['asleep', 'physical', 'confused', 'declined'] as const;

interface PatientStepProps {
  visit: Visit;
  signature: SignatureState;
  onNext(): void;
}

/** Shows the patient the times and tasks, and takes their signature or the reason why there is none. */
export function PatientStep({ visit, signature, onNext }: PatientStepProps) {
  const { t } = useTranslation(['charting', 'common']);
  const { formatDate, formatDuration, formatTimeRange } = useDateFormat();
  const nowMs = useCurrentTime();
  const scrollRef = useRef<ScrollView>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const [wasNextTapped, setWasNextTapped] = useState(false);
  const { input, entry, updateInput } = signature;
  const reasonError = useTextError(input.unableReason, MAX_SHORT_TEXT_LENGTH);
  const startMs = Date.parse(visit.actualStart ?? visit.scheduledStart);
  const endMs = entry ? Date.parse(getEffectiveTime(entry.time)) : nowMs;
  const scrollToEnd = () => scrollRef.current?.scrollToEnd();

  /** The pad can be below a long list of tasks, so Next leads to it instead of being disabled. */
  function requestSignature(): void {
    setWasNextTapped(true);
    scrollToEnd();
  }

  return (
    <Screen
      title={t('signature.title.patient')}
      subtitle={`${t('common:step', { current: 1, total: 2 })} · ${visit.patientName}`}
      scrollRef={scrollRef}
      isScrollEnabled={!isDrawing}
      actionBar={
        input.isUnable ? (
          <Button
            label={t('signOff.submitReason')}
            isDisabled={!entry}
            onPress={onNext}
          />
        ) : (
          <Button
            label={t('common:actions.next')}
            onPress={entry ? onNext : requestSignature}
          />
        )
      }
    >
      <Typography>
        {t('signOff.patientStatement', { name: visit.caregiverName })}
      </Typography>
      <TaskSummary tasks={visit.tasks}>
        <InfoRow
          icon={Clock}
          label={`${formatDate(startMs)} · ${formatDuration((endMs - startMs) / MINUTE_MS)}`}
          value={formatTimeRange(startMs, endMs)}
        />
        <Divider />
      </TaskSummary>
      {!input.isUnable && (
        <SignatureField
          signer="patient"
          signerName={visit.patientName}
          signature={signature}
          isRequested={wasNextTapped}
          onDrawingChange={setIsDrawing}
        />
      )}
      <OptionRow
        role="checkbox"
        label={t('signature.unable')}
        isSelected={input.isUnable}
        onPress={() => updateInput({ isUnable: !input.isUnable })}
      />
      {input.isUnable && (
        <View onLayout={scrollToEnd} style={styles.reason}>
          <ReasonField
            commonReasons={COMMON_REASONS.map(key =>
              t(`signOff.reasons.${key}`),
            )}
            value={input.unableReason}
            errorMessage={reasonError}
            onChange={unableReason => updateInput({ unableReason })}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { gap: spacing.sm },
});
