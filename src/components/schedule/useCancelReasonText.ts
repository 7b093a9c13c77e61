import { useTranslation } from 'react-i18next';

/** The reasons that the server stores, in English, when it cancels a visit as part of another change. */
const AUTOMATIC_REASONS = [
  'patientChanged',
  'patientDischarged',
  'seriesChanged',
] as const;

/** Returns a function that translates an automatic cancellation reason, and leaves a typed one unchanged. */
export function useCancelReasonText(): (cancelReason: string) => string {
  const { t } = useTranslation('schedule');
  return function getCancelReasonText(cancelReason) {
    const reason = AUTOMATIC_REASONS.find(
      name =>
        t(`cancel.automaticReasons.${name}`, { lng: 'en' }) === cancelReason,
    );
    return reason ? t(`cancel.automaticReasons.${reason}`) : cancelReason;
  };
}
