import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK, SERIES_HORIZON_WEEKS } from '../../domain/schedule';
import { addDays } from '../../domain/time';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useWeekDates } from '../../hooks/useWeekDates';
import { colours, radii, sizes, spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { GoToDateButton } from './GoToDateButton';

export const FULL_DAY_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
};

/** Seven columns leave no room for larger text. */
const MAX_DAY_FONT_SCALE = 1.4;

interface WeekStripProps {
  selectedDate: string;
  onSelect(localDate: string): void;
  /** Marks the dates that have visits. */
  countVisits?(localDate: string): number;
}

export function WeekStrip({
  selectedDate,
  onSelect,
  countVisits,
}: WeekStripProps) {
  const { t } = useTranslation('schedule');
  const today = useCurrentDate();
  const { dates } = useWeekDates(selectedDate);
  return (
    <>
      <View style={styles.strip}>
        <View style={styles.controls}>
          <MonthButton selectedDate={selectedDate} onSelect={onSelect} />
          {selectedDate !== today && (
            <Button
              variant="link"
              label={t('week.today')}
              onPress={() => onSelect(today)}
            />
          )}
          <IconButton
            icon={ChevronLeft}
            label={t('week.previous')}
            onPress={() => onSelect(addDays(selectedDate, -DAYS_PER_WEEK))}
          />
          <IconButton
            icon={ChevronRight}
            label={t('week.next')}
            onPress={() => onSelect(addDays(selectedDate, DAYS_PER_WEEK))}
          />
        </View>
        <View role="radiogroup" style={styles.days}>
          {dates.map(localDate => (
            <DayButton
              key={localDate}
              localDate={localDate}
              isSelected={localDate === selectedDate}
              isToday={localDate === today}
              visitCount={countVisits?.(localDate) ?? 0}
              onPress={() => onSelect(localDate)}
            />
          ))}
        </View>
      </View>
      {selectedDate > addDays(today, SERIES_HORIZON_WEEKS * DAYS_PER_WEEK) && (
        <Notice
          tone="neutral"
          message={t('week.beyondHorizon', { weeks: SERIES_HORIZON_WEEKS })}
        />
      )}
    </>
  );
}

function MonthButton({ selectedDate, onSelect }: WeekStripProps) {
  const { formatCalendarDate } = useDateFormat();
  const monthText = formatCalendarDate(selectedDate, {
    month: 'short',
    year: 'numeric',
  });
  return (
    <GoToDateButton
      selectedDate={selectedDate}
      valueText={monthText}
      onSelect={onSelect}
      style={styles.month}
    >
      <Typography variant="heading" style={styles.monthText}>
        {monthText}
      </Typography>
      <Icon source={ChevronDown} />
    </GoToDateButton>
  );
}

interface DayButtonProps {
  localDate: string;
  isSelected: boolean;
  isToday: boolean;
  visitCount: number;
  onPress(): void;
}

function DayButton({
  localDate,
  isSelected,
  isToday,
  visitCount,
  onPress,
}: DayButtonProps) {
  const { t } = useTranslation('schedule');
  const { formatCalendarDate } = useDateFormat();
  const labelParts = [
    formatCalendarDate(localDate, FULL_DAY_FORMAT),
    isToday && t('week.today'),
    visitCount > 0 && t('visitCount', { count: visitCount }),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      <Typography
        variant="chip"
        colour={isSelected ? 'onPrimary' : 'primary'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatCalendarDate(localDate, { weekday: 'short' })}
      </Typography>
      <Typography
        variant="heading"
        colour={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
      >
        {formatCalendarDate(localDate, { day: 'numeric' })}
      </Typography>
      {visitCount > 0 && (
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutters, so that each day is a full touch target on a 360-point screen.
  strip: { marginHorizontal: -spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
  },
  monthText: { flexShrink: 1 },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  today: { backgroundColor: colours.primaryTint },
  selectedDay: { backgroundColor: colours.primary },
  dot: {
    position: 'absolute',
    bottom: spacing.xs,
    width: 5,
    height: 5,
    backgroundColor: colours.primary,
    borderRadius: radii.full,
  },
  selectedDot: { backgroundColor: colours.onPrimary },
});
