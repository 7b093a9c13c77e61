import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Tone } from '../../theme/tokens';
import { Card } from '../Card';
import { InfoRow } from '../InfoRow';
import { FULL_DAY_FORMAT } from '../schedule/WeekStrip';
import { Section } from '../Section';
import { StatusChip } from '../StatusChip';

const STATUS_TONES = {
  pending: 'neutral',
  failed: 'error',
  open: 'warning',
  done: 'success',
} satisfies Record<string, Tone>;

interface TimeReportSectionProps {
  reports: {
    id: string;
    workDate: string;
    text: string;
    status: keyof typeof STATUS_TONES;
  }[];
  onPress?(reportId: string): void;
}

export function TimeReportSection({
  reports,
  onPress,
}: TimeReportSectionProps) {
  const { t } = useTranslation('timesheets');
  const { formatCalendarDate } = useDateFormat();
  if (reports.length === 0) {
    return null;
  }
  return (
    <Section title={t('sections.reports')}>
      {reports.map(({ id, workDate, text, status }) => (
        <Card key={id} onPress={onPress && (() => onPress(id))}>
          <InfoRow
            label={formatCalendarDate(workDate, FULL_DAY_FORMAT)}
            value={text}
          />
          <StatusChip
            tone={STATUS_TONES[status]}
            label={t(`report.status.${status}`)}
          />
        </Card>
      ))}
    </Section>
  );
}
