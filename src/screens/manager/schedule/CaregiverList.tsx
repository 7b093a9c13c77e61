import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OptionRow } from '../../../components/OptionRow';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { StatusChip } from '../../../components/StatusChip';
import type { VisitPeriod } from '../../../domain/schedule';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import {
  type CaregiverAvailability,
  useSearchAvailableCaregiversInfiniteQuery,
} from '../../../store/api/scheduleApi';
import { spacing } from '../../../theme/tokens';

interface CaregiverListProps {
  period: VisitPeriod;
  /** The visit that is being assigned, which counts neither as a booking nor towards the hours. */
  excludedVisitId?: string;
  selectedUid: string;
  onSelect(caregiver: CaregiverAvailability): void;
  /** Shown above the search field. */
  header?: ReactNode;
}

/** Every active member, with their bookings during `period` and their hours in that workweek. */
export function CaregiverList({
  period: { scheduledStart, scheduledEnd },
  excludedVisitId,
  selectedUid,
  onSelect,
  header,
}: CaregiverListProps) {
  const { t } = useTranslation(['schedule', 'common']);
  const { formatDuration, formatTimeRange } = useDateFormat();
  const [searchText, setSearchText] = useState('');
  const query = useSearchAvailableCaregiversInfiniteQuery({
    query: useDebouncedValue(searchText.trim()),
    scheduledStart,
    scheduledEnd,
    excludedVisitId,
  });

  function renderCaregiver(caregiver: CaregiverAvailability) {
    const { bookedStart, bookedEnd, workweekMinutes } = caregiver;
    const hoursText =
      workweekMinutes > 0
        ? t('caregivers.weekHours', {
            duration: formatDuration(workweekMinutes),
          })
        : t('caregivers.noHours');
    return (
      <OptionRow
        label={caregiver.displayName}
        detail={`${t(`common:roles.${caregiver.role}`)} · ${hoursText}`}
        isSelected={caregiver.uid === selectedUid}
        onPress={() => onSelect(caregiver)}
      >
        <View style={styles.chips}>
          {bookedStart && bookedEnd ? (
            <StatusChip
              tone="warning"
              label={t('caregivers.booked', {
                time: formatTimeRange(bookedStart, bookedEnd),
              })}
            />
          ) : (
            <StatusChip tone="success" label={t('caregivers.free')} />
          )}
          {caregiver.causesOvertime && (
            <StatusChip tone="warning" label={t('caregivers.overtime')} />
          )}
        </View>
      </OptionRow>
    );
  }

  return (
    <PagedList
      query={query}
      getItemKey={caregiver => caregiver.uid}
      header={
        <>
          {header}
          <SearchField
            label={t('caregivers.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </>
      }
      emptyState={{
        icon: UserSearch,
        title: t('caregivers.emptyTitle'),
        message: t('caregivers.emptyMessage'),
      }}
      renderItem={renderCaregiver}
    />
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
