import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  type DiagnosisCode,
  mergeDiagnosisCodes,
  searchCommonDiagnosisCodes,
} from '../../domain/diagnosisCodes';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchDiagnosisCodesQuery } from '../../store/api/clinicalRecordsApi';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { Typography } from '../Typography';

const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 20;

/** Shows matches from the built-in list at once, and adds those from the server's full list when it answers. */
export function DiagnosisCodeSearch({
  onSelect,
}: {
  onSelect(entry: DiagnosisCode): void;
}) {
  const { t } = useTranslation('clinical');
  const [searchText, setSearchText] = useState('');
  const query =
    searchText.trim().length >= MIN_QUERY_LENGTH ? searchText.trim() : '';
  const isDebouncing = useDebouncedValue(query) !== query;
  const serverQuery = useSearchDiagnosisCodesQuery(
    query && !isDebouncing ? query : skipToken,
  );
  const matches = mergeDiagnosisCodes(
    searchCommonDiagnosisCodes(query),
    serverQuery.currentData?.items ?? [],
  );

  function selectMatch(entry: DiagnosisCode): void {
    Keyboard.dismiss();
    setSearchText('');
    onSelect(entry);
  }

  return (
    <>
      <SearchField
        label={t('diagnosis.search')}
        value={searchText}
        onChange={setSearchText}
      />
      {matches.slice(0, MAX_RESULT_COUNT).map(entry => (
        <ListRow
          key={entry.code}
          title={entry.description}
          detail={entry.code}
          onPress={() => selectMatch(entry)}
        />
      ))}
      {serverQuery.isError && (
        <Typography variant="caption">
          {t('diagnosis.commonCodesOnly')}
        </Typography>
      )}
      {query && !serverQuery.isError && matches.length === 0 ? (
        <Typography variant="caption" aria-live="polite">
          {t(
            serverQuery.currentData
              ? 'diagnosis.noMatch'
              : 'diagnosis.searching',
          )}
        </Typography>
      ) : null}
    </>
  );
}
