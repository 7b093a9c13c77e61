import Clock from 'lucide-react-native/icons/clock';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  groupEntriesByDate,
  type Timesheet,
  type TimesheetDayGroup,
  type TravelGap,
} from '../../domain/timesheets';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServiceName } from '../../hooks/useServiceName';
import { spacing } from '../../theme/tokens';
import { Card, Divider } from '../Card';
import { EmptyState } from '../EmptyState';
import { AdjustmentList } from '../evv/AdjustmentList';
import { Section } from '../Section';
import { Typography } from '../Typography';
import { TravelRow, VisitRow } from './EntryRows';

interface EntryActions {
  onPressVisit?(visitId: string): void;
  onPressTravel?(gap: TravelGap): void;
}

/** A week's visits and travel by day, and then each adjustment of their times. */
export function TimesheetEntries({
  timesheet,
  ...actions
}: EntryActions & { timesheet: Timesheet }) {
  const { t } = useTranslation('timesheets');
  const getServiceName = useServiceName();
  const { formatDate, timeZone } = useDateFormat();
  const groups = groupEntriesByDate(timesheet, timeZone);
  const adjustedVisits = timesheet.visits.filter(
    visit => visit.adjustments.length > 0,
  );
  if (groups.length === 0) {
    return (
      <EmptyState
        icon={Clock}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <>
      <Section title={t('sections.days')}>
        {groups.map(group => (
          <DayCard key={group.date} group={group} {...actions} />
        ))}
      </Section>
      {adjustedVisits.length > 0 && (
        <Section title={t('sections.adjustments')}>
          {adjustedVisits.map(visit => (
            <Fragment key={visit.id}>
              <Typography variant="label" colour="secondaryText">
                {`${formatDate(visit.actualStart)} · ${visit.patientName ?? getServiceName(visit.serviceTypeName)}`}
              </Typography>
              <AdjustmentList adjustments={visit.adjustments} />
            </Fragment>
          ))}
        </Section>
      )}
    </>
  );
}

function DayCard({
  group,
  onPressVisit,
  onPressTravel,
}: EntryActions & { group: TimesheetDayGroup }) {
  const { t } = useTranslation('timesheets');
  const { formatCalendarDate, formatDuration } = useDateFormat();
  return (
    <Card>
      <View accessible style={styles.dayHeader}>
        <Typography variant="heading">
          {formatCalendarDate(group.date, {
            weekday: 'long',
            month: 'short',
            day: 'numeric',
          })}
        </Typography>
        <Typography variant="heading">
          {formatDuration(group.minutes)}
        </Typography>
      </View>
      {group.entries.length === 0 && (
        <Typography variant="caption">{t('visit.continued')}</Typography>
      )}
      {group.entries.map(entry => (
        <Fragment key={entry.kind === 'visit' ? entry.visit.id : entry.start}>
          <Divider />
          {entry.kind === 'visit' ? (
            <VisitRow
              visit={entry.visit}
              onPress={onPressVisit && (() => onPressVisit(entry.visit.id))}
            />
          ) : (
            <TravelRow
              gap={entry.gap}
              onPress={onPressTravel && (() => onPressTravel(entry.gap))}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
