import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { PatientSummary } from '../../types/api';
import { PersonCard } from '../PersonCard';
import { StatusChip } from '../StatusChip';

interface PatientCardProps {
  patient: PatientSummary;
  onPress(): void;
  flags?: ReactNode[];
  children?: ReactNode;
}

export function PatientCard({ patient, ...cardProps }: PatientCardProps) {
  const { t } = useTranslation('patients');
  const { formatCalendarDate } = useDateFormat();
  return (
    <PersonCard
      name={patient.name}
      detail={`${t('bornOn', { date: formatCalendarDate(patient.dob) })}\n${patient.address}`}
      chip={
        patient.status === 'discharged' && (
          <StatusChip label={t('statuses.discharged')} />
        )
      }
      {...cardProps}
    />
  );
}
