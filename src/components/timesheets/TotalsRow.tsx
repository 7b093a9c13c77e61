import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimesheetTotals } from '../../domain/timesheets';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme/tokens';
import { Typography } from '../Typography';
import { TOTAL_NAMES } from './useTimesheetFormat';

export function TotalsRow({ totals }: { totals: TimesheetTotals }) {
  const { t } = useTranslation('timesheets');
  const { formatDuration } = useDateFormat();
  return (
    <View style={styles.row}>
      {TOTAL_NAMES.map(name => (
        <View key={name} accessible style={styles.total}>
          <Typography variant="caption">{t(`totals.${name}`)}</Typography>
          <Typography
            variant="bodyStrong"
            colour={
              name === 'overtimeMinutes' && totals[name] > 0
                ? 'warning'
                : 'text'
            }
          >
            {formatDuration(totals[name])}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  total: { flexGrow: 1, minWidth: '28%' },
});
