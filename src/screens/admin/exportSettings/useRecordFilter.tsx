import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/FilterChips';
import { SearchField } from '../../../components/SearchField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

/** Returns the filter of a list of workers or patients, and the list header that edits it. */
export function useRecordFilter(searchLabel: string) {
  const { t } = useTranslation('exportSettings');
  const [searchText, setSearchText] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const query = useDebouncedValue(searchText.trim());

  return {
    filter: { query, isIncomplete },
    header: (
      <>
        <SearchField
          label={searchLabel}
          value={searchText}
          onChange={setSearchText}
        />
        <FilterChips
          options={[
            { value: false, label: t('filters.all') },
            { value: true, label: t('filters.incomplete') },
          ]}
          value={isIncomplete}
          onChange={setIsIncomplete}
        />
      </>
    ),
  };
}
