import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK } from '../../domain/schedule';
import { addDays } from '../../domain/time';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useWeekDates } from '../../hooks/useWeekDates';
import { colours, radii, sizes } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { GoToDateButton } from '../schedule/GoToDateButton';
import { Typography } from '../Typography';
import { useTimesheetFormat } from './useTimesheetFormat';

interface WeekSwitcherProps {
  firstDate: string;
  /** Receives any date of the new first week. */
  onSelect(localDate: string): void;
  weekCount?: number;
}

export function WeekSwitcher({
  firstDate,
  onSelect,
  weekCount = 1,
}: WeekSwitcherProps) {
  const { t } = useTranslation(['timesheets', 'schedule']);
  const { formatCalendarDate } = useDateFormat();
  const { formatWeeks } = useTimesheetFormat();
  const currentWeekDate = useWeekDates(useCurrentDate()).firstDate;
  const nextWeekDate = addDays(firstDate, DAYS_PER_WEEK);
  const rangeText = formatWeeks(firstDate, weekCount);

  function getCaption(): string {
    if (weekCount === 1 && firstDate === currentWeekDate) {
      return t('week.current');
    }
    if (weekCount === 1 && nextWeekDate === currentWeekDate) {
      return t('week.previous');
    }
    return formatCalendarDate(
      addDays(firstDate, weekCount * DAYS_PER_WEEK - 1),
      { year: 'numeric' },
    );
  }

  return (
    <View style={styles.switcher}>
      <IconButton
        icon={ChevronLeft}
        label={t('schedule:week.previous')}
        onPress={() => onSelect(addDays(firstDate, -DAYS_PER_WEEK))}
      />
      <GoToDateButton
        selectedDate={firstDate}
        valueText={rangeText}
        onSelect={onSelect}
        style={styles.range}
      >
        <Typography variant="heading" align="center">
          {rangeText}
        </Typography>
        <Typography variant="caption" colour="primary" align="center">
          {getCaption()}
        </Typography>
      </GoToDateButton>
      <IconButton
        icon={ChevronRight}
        label={t('schedule:week.next')}
        isDisabled={firstDate >= currentWeekDate}
        onPress={() => onSelect(nextWeekDate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.primaryTint,
    borderRadius: radii.card,
  },
  range: { flex: 1, justifyContent: 'center', minHeight: sizes.button },
});
