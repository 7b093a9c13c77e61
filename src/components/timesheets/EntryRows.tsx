import Car from 'lucide-react-native/icons/car';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLocalDate } from '../../domain/time';
import type { TimesheetVisit, TravelGap } from '../../domain/timesheets';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServiceName } from '../../hooks/useServiceName';
import { sizes, spacing, type Tone } from '../../theme/tokens';
import { Icon, type IconSource } from '../Icon';
import { StatusChip } from '../StatusChip';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const TRAVEL_TONES: Record<TravelGap['status'], Tone> = {
  proposed: 'warning',
  confirmed: 'success',
  outdated: 'error',
  not_proposed: 'neutral',
};

interface PressableRowProps {
  onPress?(): void;
}

interface EntryRowProps extends PressableRowProps {
  icon: IconSource;
  title: string;
  timeText: string;
  minutes: number | null;
  /** Status chips. */
  children: ReactNode;
}

function EntryRow({
  icon,
  title,
  timeText,
  minutes,
  onPress,
  children,
}: EntryRowProps) {
  const { formatDuration } = useDateFormat();
  const content = (
    <>
      <Icon source={icon} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography variant="bodyStrong" style={styles.title}>
            {title}
          </Typography>
          {minutes !== null && (
            <Typography>{formatDuration(minutes)}</Typography>
          )}
        </View>
        <Typography variant="caption">{timeText}</Typography>
        <View style={styles.chips}>{children}</View>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon source={ChevronRight} />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

export function VisitRow({
  visit,
  onPress,
}: PressableRowProps & { visit: TimesheetVisit }) {
  const { t } = useTranslation('timesheets');
  const getServiceName = useServiceName();
  const { formatDateTime, formatTime, formatTimeRange, timeZone } =
    useDateFormat();
  const { actualStart, actualEnd } = visit;

  function getTimeText(): string {
    if (!actualEnd) {
      return t('visit.since', { time: formatTime(actualStart) });
    }
    const isOnOneDate =
      getLocalDate(actualStart, timeZone) === getLocalDate(actualEnd, timeZone);
    return isOnOneDate && !visit.isPartlyOutsideWeek
      ? formatTimeRange(actualStart, actualEnd)
      : `${formatDateTime(actualStart)} – ${formatDateTime(actualEnd)}`;
  }

  return (
    <EntryRow
      icon={House}
      title={visit.patientName ?? getServiceName(visit.serviceTypeName)}
      timeText={getTimeText()}
      minutes={actualEnd ? visit.minutes : null}
      onPress={onPress}
    >
      {!actualEnd && <StatusChip tone="warning" label={t('visit.open')} />}
      {visit.adjustments.length > 0 && (
        <StatusChip tone="info" label={t('visit.adjusted')} />
      )}
      {visit.hasOverlap && <StatusChip label={t('visit.overlap')} />}
      {visit.isPartlyOutsideWeek && <StatusChip label={t('visit.otherWeek')} />}
    </EntryRow>
  );
}

export function TravelRow({
  gap,
  onPress,
}: PressableRowProps & { gap: TravelGap }) {
  const { t } = useTranslation('timesheets');
  const { formatTimeRange } = useDateFormat();
  const isBreak = gap.status === 'not_proposed';
  return (
    <EntryRow
      icon={Car}
      title={t(isBreak ? 'travel.break' : 'travel.title')}
      timeText={formatTimeRange(gap.start, gap.end)}
      minutes={isBreak ? null : gap.minutes}
      onPress={onPress}
    >
      <StatusChip
        tone={TRAVEL_TONES[gap.status]}
        label={t(`travel.status.${gap.status}`)}
      />
    </EntryRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, minHeight: sizes.touchTarget },
  text: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: '50%' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
