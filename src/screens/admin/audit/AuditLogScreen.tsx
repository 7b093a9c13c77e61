import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '../../../components/ExportButton';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { type AuditFilter, buildAuditQuery } from '../../../domain/auditFilter';
import { useFileExport } from '../../../hooks/useFileExport';
import { useListAuditEntriesInfiniteQuery } from '../../../store/api/auditApi';
import { AuditEntryCard } from './AuditEntryCard';
import { AuditFilterBar } from './AuditFilterBar';

export function AuditLogScreen() {
  const { t } = useTranslation(['audit', 'common']);
  const [filter, setFilter] = useState<AuditFilter>({});
  const query = useListAuditEntriesInfiniteQuery(buildAuditQuery(filter));
  const hasEntries = Boolean(query.currentData?.pages[0]?.items.length);
  const fileExport = useFileExport();

  function exportEntries(): Promise<void> {
    return fileExport.exportFile(client =>
      client.GET('/audit/export', {
        params: { query: buildAuditQuery(filter) },
      }),
    );
  }

  return (
    <ListScreen
      title={t('common:menu.AuditLog')}
      subtitle={t('subtitle')}
      actionBar={
        hasEntries && (
          <ExportButton
            label={t('common:fileExport.exportCsv')}
            fileExport={fileExport}
            onPress={exportEntries}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={<AuditFilterBar filter={filter} onChange={setFilter} />}
        renderItem={entry => <AuditEntryCard entry={entry} />}
        emptyState={{
          icon: ScrollText,
          title: t('emptyTitle'),
          message: t('emptyMessage'),
          action: { label: t('clearFilters'), onPress: () => setFilter({}) },
        }}
      />
    </ListScreen>
  );
}
