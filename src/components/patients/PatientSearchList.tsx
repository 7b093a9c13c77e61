import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchPatientsInfiniteQuery } from '../../store/api/patientsApi';
import type { PatientSummary } from '../../types/api';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';
import type { LabelledAction } from '../types';

interface PatientSearchListProps {
  /** Null lists patients of every status. */
  status: PatientSummary['status'] | null;
  renderPatient(patient: PatientSummary): ReactElement;
  /** Shown under the search field. */
  filters?: ReactNode;
  /** Offered when there are no patients and no search text. */
  emptyAction?: LabelledAction;
}

export function PatientSearchList({
  status,
  renderPatient,
  filters,
  emptyAction,
}: PatientSearchListProps) {
  const { t } = useTranslation('patients');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const patientsQuery = useSearchPatientsInfiniteQuery({ query, status });
  const emptyKey = query ? 'search' : (status ?? 'all');

  return (
    <PagedList
      query={patientsQuery}
      header={
        <>
          <SearchField
            label={t('list.search')}
            value={searchText}
            onChange={setSearchText}
          />
          {filters}
        </>
      }
      emptyState={{
        icon: query ? SearchX : Users,
        title: t(`list.empty.${emptyKey}.title`),
        message: t(`list.empty.${emptyKey}.message`),
        action: query ? undefined : emptyAction,
      }}
      renderItem={renderPatient}
    />
  );
}
