import { useTranslation } from 'react-i18next';
import { type DisplayStatus, getDisplayStatus } from '../domain/clockRules';
import { useCurrentTime } from '../hooks/useCurrentTime';
import type { Tone } from '../theme/tokens';
import type { VisitSummary } from '../types/api';
import { StatusChip } from './StatusChip';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  scheduled: 'neutral',
  late: 'warning',
  in_progress: 'info',
  submitted: 'warning',
  returned: 'error',
  approved: 'success',
  missed: 'error',
  cancelled: 'neutral',
};

export function VisitStatusChip({
  visit,
}: {
  visit: Pick<VisitSummary, 'status' | 'scheduledStart' | 'scheduledEnd'>;
}) {
  const { t } = useTranslation();
  const status = getDisplayStatus(visit, useCurrentTime());
  return (
    <StatusChip
      label={t(`visitStatus.${status}`)}
      tone={STATUS_TONES[status]}
    />
  );
}
