import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '../../../components/ExportButton';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useFileExport } from '../../../hooks/useFileExport';
import { useServices } from '../../../services/ServicesContext';
import { baseApi } from '../../../store/api/baseApi';
import { useCheckStateExportInfiniteQuery } from '../../../store/api/stateExportApi';
import { useAppDispatch } from '../../../store/hooks';
import type { ScreenProps } from '../../../types/routes';
import { RejectedRecordCard } from './RejectedRecordCard';
import { StateExportSummary } from './StateExportSummary';

export function StateExportCheckScreen({
  route,
}: ScreenProps<'StateExportCheck'>) {
  const { fileFormat, startDate, endDate } = route.params;
  const { t } = useTranslation(['stateExport', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const { formatCalendarDate } = useDateFormat();
  // Sandata replaces a visit that it receives again. A reader of a CSV file could bill it twice.
  const [includesChangedVisits, setIncludesChangedVisits] = useState(
    fileFormat === 'sandata',
  );
  const request = { fileFormat, startDate, endDate, includesChangedVisits };
  const query = useCheckStateExportInfiniteQuery(request);
  const fileExport = useFileExport(() =>
    dispatch(baseApi.util.invalidateTags(['ExportSettings'])),
  );
  const summary = query.currentData?.pages[0]?.summary;
  const readyCount = summary?.visitCounts.ready ?? 0;
  const rejectedCount = summary?.visitCounts.rejected ?? 0;

  function confirmOmission(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t('omission.title', { count: rejectedCount }),
      message: t('omission.message'),
      confirmLabel: t('omission.confirm'),
      cancelLabel: t('common:actions.cancel'),
    });
  }

  const [exportVisits] = useAsyncAction(async () => {
    if (rejectedCount === 0 || (await confirmOmission())) {
      const body = { ...request, maxRejectedVisitCount: rejectedCount };
      await fileExport.exportFile(client =>
        client.POST('/state-exports', { body }),
      );
    }
  });

  return (
    <ListScreen
      title={t(`formats.${fileFormat}.label`)}
      subtitle={`${formatCalendarDate(startDate)} – ${formatCalendarDate(endDate)}`}
      actionBar={
        readyCount > 0 && (
          <ExportButton
            label={t('check.submit', { count: readyCount })}
            fileExport={fileExport}
            isDisabled={query.isFetching}
            onPress={exportVisits}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={
          summary && (
            <StateExportSummary
              summary={summary}
              includesChangedVisits={includesChangedVisits}
              onToggleChangedVisits={() =>
                setIncludesChangedVisits(!includesChangedVisits)
              }
            />
          )
        }
        emptyState={
          readyCount > 0
            ? {
                icon: CircleCheck,
                tone: 'success',
                title: t('check.passedTitle'),
                message: t('check.passedMessage'),
              }
            : {
                icon: CalendarSearch,
                title: t('check.emptyTitle'),
                message: t('check.emptyMessage'),
              }
        }
        renderItem={record => (
          <RejectedRecordCard
            record={record}
            adminNames={summary?.adminNames ?? []}
          />
        )}
      />
    </ListScreen>
  );
}
