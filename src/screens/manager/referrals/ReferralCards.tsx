import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Hospital from 'lucide-react-native/icons/hospital';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { IdentityCard } from '../../../components/patients/IdentityCard';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServiceName } from '../../../hooks/useServiceName';
import type { Referral } from '../../../store/api/referralsApi';
import { ReferralStatusChip } from './ReferralStatusChip';

export function ReferralCards({ referral }: { referral: Referral }) {
  const { t } = useTranslation('referrals');
  const getServiceName = useServiceName();
  const { formatDateTime } = useDateFormat();
  return (
    <>
      <IdentityCard
        person={{ ...referral, name: referral.patientName }}
        chip={<ReferralStatusChip status={referral.status} />}
      />
      <Card>
        <InfoRow
          icon={ClipboardList}
          label={t('fields.services')}
          value={
            referral.servicesRequested.map(getServiceName).join(', ') ||
            t('fields.noServices')
          }
        />
        <InfoRow
          icon={Hospital}
          label={t('fields.source')}
          value={referral.source}
        />
        <InfoRow
          icon={Clock}
          label={t('fields.receivedAt')}
          value={formatDateTime(referral.receivedAt)}
        />
        {referral.status !== 'new' && referral.decidedAt !== null && (
          <InfoRow
            icon={UserCheck}
            label={t(`detail.decidedBy.${referral.status}`)}
            value={`${referral.decidedByName}\n${formatDateTime(referral.decidedAt)}`}
          />
        )}
      </Card>
    </>
  );
}
