import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PersonCard } from '../../../components/PersonCard';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { VisitStatusChip } from '../../../components/VisitStatusChip';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Schemas } from '../../../types/api';

interface OpenChartSectionProps {
  title: string;
  workload: Schemas['WorkloadResponse'];
}

export function OpenChartSection({
  title,
  workload: { openCharts, openChartCount },
}: OpenChartSectionProps) {
  const { t } = useTranslation('organisation');
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  if (openChartCount === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {openCharts.map(visit => (
        <PersonCard
          key={visit.id}
          name={visit.patientName}
          time={formatDateTime(visit.scheduledStart)}
          chip={<VisitStatusChip visit={visit} />}
          onPress={() =>
            navigation.navigate('VisitVerification', { visitId: visit.id })
          }
        />
      ))}
      {openChartCount > openCharts.length && (
        <Typography variant="caption">
          {t('deactivation.listedCharts', {
            listed: openCharts.length,
            total: openChartCount,
          })}
        </Typography>
      )}
    </Section>
  );
}
