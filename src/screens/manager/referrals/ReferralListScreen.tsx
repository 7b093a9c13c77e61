import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/FilterChips';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { PersonCard } from '../../../components/PersonCard';
import { PillRow } from '../../../components/PillRow';
import { SearchField } from '../../../components/SearchField';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useServiceName } from '../../../hooks/useServiceName';
import { useSearchReferralsInfiniteQuery } from '../../../store/api/referralsApi';
import type { ScreenProps } from '../../../types/routes';
import { ReferralStatusChip } from './ReferralStatusChip';

const STATUS_FILTERS = ['new', 'accepted', 'declined', null] as const;

export function ReferralListScreen({
  navigation,
}: ScreenProps<'ReferralList'>) {
  const { t } = useTranslation('referrals');
  const getServiceName = useServiceName();
  const { formatDateTime } = useDateFormat();
  const [status, setStatus] = useState<(typeof STATUS_FILTERS)[number]>('new');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const referralsQuery = useSearchReferralsInfiniteQuery({ query, status });
  const emptyKey = query ? 'search' : (status ?? 'all');

  return (
    <ListScreen
      title={t('list.title')}
      addAction={{
        label: t('list.add'),
        onPress: () => navigation.navigate('ReferralForm'),
      }}
    >
      <PagedList
        query={referralsQuery}
        header={
          <>
            <SearchField
              label={t('list.search')}
              value={searchText}
              onChange={setSearchText}
            />
            <PillRow>
              <FilterChips
                options={STATUS_FILTERS.map(value => ({
                  value,
                  label: t(`list.filters.${value ?? 'all'}`),
                }))}
                value={status}
                onChange={setStatus}
              />
            </PillRow>
          </>
        }
        emptyState={{
          icon: Inbox,
          title: t(`list.empty.${emptyKey}.title`),
          message: t(`list.empty.${emptyKey}.message`),
        }}
        renderItem={referral => (
          <PersonCard
            name={referral.patientName}
            detail={[
              referral.source,
              ...referral.servicesRequested.map(getServiceName),
            ].join(' · ')}
            chip={<ReferralStatusChip status={referral.status} />}
            time={formatDateTime(referral.receivedAt)}
            actionLabel={t(
              referral.status === 'new' ? 'list.review' : 'list.open',
            )}
            onPress={() =>
              navigation.navigate('ReferralDetail', { referralId: referral.id })
            }
          />
        )}
      />
    </ListScreen>
  );
}
