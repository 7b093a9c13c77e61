import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { Notice } from '../../../components/Notice';
import { OptionSheet } from '../../../components/OptionSheet';
import { PagedList } from '../../../components/PagedList';
import { Pill, PillGroup } from '../../../components/Pill';
import { SearchField } from '../../../components/SearchField';
import type { Option } from '../../../components/types';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import {
  type Membership,
  useSearchStaffInfiniteQuery,
} from '../../../store/api/staffApi';
import type { Role } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { MembershipRow } from './MembershipRow';
import { useRoleOptions } from './useRoleOptions';

const STATUSES: Membership['status'][] = ['active', 'invited', 'deactivated'];

export function StaffListScreen({ navigation }: ScreenProps<'StaffList'>) {
  const { t } = useTranslation(['organisation', 'common']);
  const roleOptions = useRoleOptions();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<Membership['status'] | null>(null);
  const [role, setRole] = useState<Role | null>(null);
  const filters = { query: useDebouncedValue(searchText.trim()), status, role };
  const query = useSearchStaffInfiniteQuery(filters);
  const isOnlyMember =
    !Object.values(filters).some(Boolean) &&
    query.currentData?.pages[0]?.items.length === 1;

  return (
    <ListScreen
      title={t('common:menu.StaffList')}
      addAction={{
        label: t('invite.title'),
        onPress: () => navigation.navigate('InviteStaff'),
      }}
    >
      <PagedList
        query={query}
        header={
          <>
            <SearchField
              label={t('staff.search')}
              value={searchText}
              onChange={setSearchText}
            />
            <PillGroup>
              <FilterPill
                title={t('fields.status')}
                unfilteredLabel={t('staff.anyStatus')}
                options={STATUSES.map(value => ({
                  value,
                  label: t(`status.${value}`),
                }))}
                value={status}
                onChange={setStatus}
              />
              <FilterPill
                title={t('fields.role')}
                unfilteredLabel={t('staff.anyRole')}
                options={roleOptions}
                value={role}
                onChange={setRole}
              />
            </PillGroup>
            {isOnlyMember && (
              <Notice
                title={t('staff.onlyYouTitle')}
                message={t('staff.onlyYouMessage')}
              />
            )}
          </>
        }
        emptyState={{
          icon: UserSearch,
          title: t('staff.noMatchTitle'),
          message: t('staff.noMatchMessage'),
        }}
        renderItem={membership => (
          <Card
            onPress={() =>
              navigation.navigate('StaffMember', {
                membershipId: membership.id,
              })
            }
          >
            <MembershipRow membership={membership} />
          </Card>
        )}
      />
    </ListScreen>
  );
}

interface FilterPillProps<Value> {
  title: string;
  unfilteredLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

function FilterPill<Value>({
  title,
  unfilteredLabel,
  options,
  value,
  onChange,
}: FilterPillProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        role="button"
        icon={ChevronDown}
        label={
          options.find(option => option.value === value)?.label ??
          unfilteredLabel
        }
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={title}
          options={[{ value: null, label: unfilteredLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
