import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';
import type { Schemas } from '../../../types/api';

const STATUS_TONES = {
  new: 'info',
  accepted: 'success',
  declined: 'neutral',
} as const;

export function ReferralStatusChip({
  status,
}: {
  status: Schemas['ReferralStatus'];
}) {
  const { t } = useTranslation('referrals');
  return (
    <StatusChip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
  );
}
