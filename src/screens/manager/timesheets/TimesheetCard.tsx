import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { PersonRow } from '../../../components/PersonRow';
import { StatusChip } from '../../../components/StatusChip';
import { TotalsRow } from '../../../components/timesheets/TotalsRow';
import { useTimesheetFormat } from '../../../components/timesheets/useTimesheetFormat';
import { getTotalMinutes } from '../../../domain/timesheets';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { spacing } from '../../../theme/tokens';
import type { Schemas } from '../../../types/api';

export function TimesheetCard({
  timesheet,
}: {
  timesheet: Schemas['TimesheetResponse'];
}) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const { formatDuration } = useDateFormat();
  const { formatDifference } = useTimesheetFormat();
  const { openVisitCount, unconfirmedTravelCount, changeSinceExport } =
    timesheet;
  return (
    <Card
      onPress={() =>
        navigation.navigate('TimesheetDetail', {
          uid: timesheet.caregiverUid,
          date: timesheet.weekStartDate,
        })
      }
    >
      <PersonRow
        name={timesheet.caregiverName}
        detail={t('list.total', {
          duration: formatDuration(getTotalMinutes(timesheet)),
        })}
      />
      {openVisitCount + unconfirmedTravelCount > 0 && (
        <View style={styles.chips}>
          {openVisitCount > 0 && (
            <StatusChip
              tone="warning"
              label={t('list.openVisits', { count: openVisitCount })}
            />
          )}
          {unconfirmedTravelCount > 0 && (
            <StatusChip
              tone="warning"
              label={t('travel.unconfirmed', { count: unconfirmedTravelCount })}
            />
          )}
        </View>
      )}
      <Divider />
      <TotalsRow totals={timesheet} />
      {changeSinceExport && (
        <InfoRow
          icon={TriangleAlert}
          colour="warning"
          label={t('change.title')}
          value={formatDifference(changeSinceExport)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
