import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { CountCard, CountGrid } from '../../../components/CountCard';
import { InfoRow } from '../../../components/InfoRow';
import { Notice } from '../../../components/Notice';
import { OptionRow } from '../../../components/OptionRow';
import { Typography } from '../../../components/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useAppSelector } from '../../../store/hooks';
import { selectRole } from '../../../store/session/sessionSlice';
import { spacing } from '../../../theme/tokens';
import type { Schemas } from '../../../types/api';

const DETAIL_COUNT_NAMES = [
  'privatePay',
  'inProgress',
  'exported',
  'changed',
] as const;

interface SummaryProps {
  summary: Schemas['StateExportSummary'];
}

interface StateExportSummaryProps extends SummaryProps {
  includesChangedVisits: boolean;
  onToggleChangedVisits(): void;
}

/** Says what the file will hold, and what it will leave out. */
export function StateExportSummary({
  summary,
  includesChangedVisits,
  onToggleChangedVisits,
}: StateExportSummaryProps) {
  const { t } = useTranslation('stateExport');
  const navigation = useNavigation();
  const { ready, rejected, openException } = summary.visitCounts;
  const exceptionMessages = [
    openException > 0 && t('summary.openException', { count: openException }),
    summary.missedVisitCount > 0 &&
      t('summary.missed', { count: summary.missedVisitCount }),
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      {ready + rejected > 0 && (
        <CountGrid>
          <CountCard
            icon={CircleCheck}
            tone={ready > 0 ? 'success' : 'neutral'}
            figure={ready}
            label={t('summary.ready', { count: ready })}
          />
          <CountCard
            icon={CircleAlert}
            tone={rejected > 0 ? 'error' : 'neutral'}
            figure={rejected}
            label={t('summary.rejected', { count: rejected })}
          />
        </CountGrid>
      )}
      {summary.otherDateVisitCount > 0 && (
        <OptionRow
          role="checkbox"
          label={t('summary.includeChanged', {
            count: summary.otherDateVisitCount,
          })}
          detail={t('summary.includeChangedDetail', {
            count: summary.otherDateVisitCount,
          })}
          isSelected={includesChangedVisits}
          onPress={onToggleChangedVisits}
        />
      )}
      <SummaryDetails summary={summary} />
      {summary.unmappedTaskCodes.length > 0 && (
        <UnmappedTasksNotice summary={summary} />
      )}
      {exceptionMessages.length > 0 && (
        <Notice
          tone="warning"
          message={exceptionMessages.join(' ')}
          action={{
            label: t('summary.openExceptionAction'),
            onPress: () => navigation.navigate('ExceptionList'),
          }}
        />
      )}
      {summary.rejectedRecordCount > 0 && (
        <Typography role="heading" variant="heading">
          {t('check.recordsToFix', { count: summary.rejectedRecordCount })}
        </Typography>
      )}
    </View>
  );
}

function SummaryDetails({
  summary: { visitCounts, lastExport },
}: SummaryProps) {
  const { t } = useTranslation('stateExport');
  const countNames = DETAIL_COUNT_NAMES.filter(name => visitCounts[name] > 0);
  if (countNames.length === 0 && !lastExport) {
    return null;
  }

  return (
    <Card>
      {countNames.map(name => (
        <InfoRow
          key={name}
          label={t(`summary.${name}`)}
          value={t('visitCount', { count: visitCounts[name] })}
        />
      ))}
      {lastExport && <LastExportRow {...lastExport} />}
    </Card>
  );
}

function LastExportRow({
  authorName,
  createdAt,
  startDate,
  endDate,
  visitCount,
  rejectedVisitCount,
}: Schemas['StateExportResponse']) {
  const { t } = useTranslation('stateExport');
  const { formatCalendarDate, formatDateTime } = useDateFormat();
  const countText =
    rejectedVisitCount > 0
      ? t('partialVisitCount', {
          exported: visitCount,
          total: visitCount + rejectedVisitCount,
        })
      : t('visitCount', { count: visitCount });
  return (
    <InfoRow
      label={t('summary.lastExport', {
        name: authorName,
        time: formatDateTime(createdAt),
      })}
      value={`${formatCalendarDate(startDate)} – ${formatCalendarDate(endDate)} · ${countText}`}
    />
  );
}

function UnmappedTasksNotice({ summary }: SummaryProps) {
  const { t } = useTranslation(['stateExport', 'common']);
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectRole) === 'admin';
  const tasks = summary.unmappedTaskCodes
    .map(code => t(`common:taskCodes.${code}`))
    .join(', ');
  const message = t('summary.unmappedTasks', { tasks });

  return isAdmin ? (
    <Notice
      tone="warning"
      message={message}
      action={{
        label: t('summary.unmappedTasksAction'),
        onPress: () => navigation.navigate('TaskStateCodes'),
      }}
    />
  ) : (
    <Notice
      tone="warning"
      message={`${message} ${t('askAdmin', { names: summary.adminNames.join(', ') })}`}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
