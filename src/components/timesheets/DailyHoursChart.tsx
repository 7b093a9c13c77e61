import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayMinutes, type Timesheet } from '../../domain/timesheets';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDateFormat } from '../../hooks/useDateFormat';
import { colours, spacing } from '../../theme/tokens';
import { FULL_DAY_FORMAT } from '../schedule/WeekStrip';
import { Typography } from '../Typography';

const BAR_HEIGHT = 88;
/** A full bar is at least this long, so that a short day looks short. */
const MIN_SCALE_MINUTES = 8 * 60;
/** Seven columns leave no room for larger text. The list of days repeats each figure. */
const MAX_FONT_SCALE = 1.1;

export function DailyHoursChart({ days }: Pick<Timesheet, 'days'>) {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDuration } = useDateFormat();
  const today = useCurrentDate();
  const heightPerMinute =
    BAR_HEIGHT / Math.max(MIN_SCALE_MINUTES, ...days.map(getDayMinutes));
  return (
    <View style={styles.chart}>
      {days.map(day => {
        const minutes = getDayMinutes(day);
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={`${formatCalendarDate(day.date, FULL_DAY_FORMAT)}: ${formatDuration(minutes)}`}
            style={styles.column}
          >
            <Typography
              variant="chip"
              colour={minutes > 0 ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {minutes > 0
                ? t('duration.hours', {
                    hours: Number((minutes / 60).toFixed(1)),
                  })
                : '–'}
            </Typography>
            <View style={styles.track}>
              <View
                style={[styles.bar, { height: minutes * heightPerMinute }]}
              />
            </View>
            <Typography
              variant={day.date === today ? 'label' : 'caption'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {formatCalendarDate(day.date, { weekday: 'short' })}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    width: 24,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colours.primaryTint,
    borderRadius: spacing.sm,
  },
  bar: { backgroundColor: colours.primary },
});
