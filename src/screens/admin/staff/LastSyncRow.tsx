import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../../components/InfoRow';
import { useDateFormat } from '../../../hooks/useDateFormat';

export function LastSyncRow({ lastSyncAt }: { lastSyncAt: string | null }) {
  const { t } = useTranslation('organisation');
  const { formatFullDateTime } = useDateFormat();
  return (
    <InfoRow
      icon={RefreshCw}
      label={t('member.lastSync')}
      value={lastSyncAt ? formatFullDateTime(lastSyncAt) : t('member.noSync')}
    />
  );
}
