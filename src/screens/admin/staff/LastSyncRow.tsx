import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '../../../components/InfoRow';
import { useTimestampFormat } from '../useTimestampFormat';

export function LastSyncRow({ lastSyncAt }: { lastSyncAt: string | null }) {
  const { t } = useTranslation('organisation');
  const formatTimestamp = useTimestampFormat();
  return (
    <InfoRow
      icon={RefreshCw}
      label={t('member.lastSync')}
      value={lastSyncAt ? formatTimestamp(lastSyncAt) : t('member.noSync')}
    />
  );
}
