import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChangeRow } from '../../../components/evv/ChangeRow';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { compareCharts } from '../../../domain/chartChanges';
import {
  type ClinicalRecord,
  describeClinicalContent,
  getClinicalState,
} from '../../../domain/clinicalRecords';
import type { Schemas, TaskItem } from '../../../types/api';

interface ChartChangesSectionProps {
  previous: Schemas['ChartContent'];
  current: Schemas['ChartContent'];
}

export function ChartChangesSection(contents: ChartChangesSectionProps) {
  const { t } = useTranslation(['qa', 'common', 'clinical']);
  const { tasks, clinicalRecords, notes } = compareCharts(
    contents.previous,
    contents.current,
  );
  const describeTask = ({ result, note }: TaskItem) =>
    [t(`common:taskResults.${result}`), note].filter(Boolean).join(' · ');
  const describeRecord = (record: ClinicalRecord) => {
    const { title, detail } = describeClinicalContent(record);
    return [
      title,
      detail,
      t(`clinical:states.${getClinicalState(record)}`),
    ].join(' · ');
  };
  const rows = [
    ...tasks.map(({ previous, current }) => ({
      key: current.code,
      label: t(`common:taskCodes.${current.code}`),
      value: describeTask(current),
      previousValue: previous && describeTask(previous),
    })),
    ...clinicalRecords.map(({ previous, current }) => ({
      key: current.id,
      label: t(previous ? 'changes.changedBy' : 'changes.addedBy', {
        name: current.updatedByName,
      }),
      value: describeRecord(current),
      previousValue: previous && describeRecord(previous),
    })),
    ...notes.map(({ current }) => ({
      key: current.id,
      label: t(
        current.isEnteredInError
          ? 'changes.noteRetracted'
          : 'changes.noteAdded',
      ),
      value: current.text,
      previousValue: undefined,
    })),
  ];

  return (
    <Section title={t('changes.title')}>
      <Card>
        {rows.length === 0 && (
          <Typography colour="secondaryText">{t('changes.empty')}</Typography>
        )}
        {rows.map(({ key, ...row }) => (
          <ChangeRow key={key} {...row} />
        ))}
      </Card>
    </Section>
  );
}
