import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  type Member,
  useSearchMembersInfiniteQuery,
} from '../../store/api/membersApi';
import { BottomSheet } from '../BottomSheet';
import { OptionRow } from '../OptionRow';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';

interface MemberPickerSheetProps {
  title: string;
  selectedUid?: string | null;
  /** For a filter over past records. Work can be assigned to active members only. */
  includesDeactivated?: boolean;
  onSelect(member: Member): void;
  onClose(): void;
}

/** A searchable list of the staff, for managers. Selecting closes the sheet. */
export function MemberPickerSheet({
  title,
  selectedUid,
  includesDeactivated,
  onSelect,
  onClose,
}: MemberPickerSheetProps) {
  const { t } = useTranslation(['organisation', 'common']);
  const [searchText, setSearchText] = useState('');
  const query = useSearchMembersInfiniteQuery({
    query: useDebouncedValue(searchText.trim()),
    includesDeactivated,
  });

  return (
    <BottomSheet title={title} onClose={onClose} hasList>
      <PagedList
        query={query}
        getItemKey={member => member.uid}
        header={
          <SearchField
            label={t('staff.search')}
            value={searchText}
            onChange={setSearchText}
          />
        }
        emptyState={{
          icon: UserSearch,
          title: t('staff.noMatchTitle'),
          message: t('memberPicker.noMatchMessage'),
        }}
        renderItem={member => (
          <OptionRow
            label={member.displayName}
            detail={
              member.status === 'active'
                ? t(`common:roles.${member.role}`)
                : t('status.deactivated')
            }
            isSelected={member.uid === selectedUid}
            onPress={() => {
              onSelect(member);
              onClose();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
