import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { Typography } from '../../../components/Typography';
import { useListAuthSessionsInfiniteQuery } from '../../../store/api/authSessionsApi';
import { DeviceCard } from './DeviceCard';

export function DeviceListScreen() {
  const { t } = useTranslation('account');
  const query = useListAuthSessionsInfiniteQuery();
  return (
    <ListScreen title={t('devices.title')}>
      <PagedList
        query={query}
        header={
          <Typography colour="secondaryText">
            {t('devices.explanation')}
          </Typography>
        }
        renderItem={session => <DeviceCard session={session} />}
        emptyState={{
          icon: Smartphone,
          title: t('devices.emptyTitle'),
          message: t('devices.emptyMessage'),
        }}
      />
    </ListScreen>
  );
}
