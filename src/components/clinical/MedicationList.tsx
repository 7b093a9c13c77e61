import { useTranslation } from 'react-i18next';
import type { Medication } from '../../types/api';
import {
  ClinicalRecordList,
  type ClinicalRecordListProps,
} from './ClinicalRecordList';

export function MedicationList(props: ClinicalRecordListProps<Medication>) {
  const { t } = useTranslation('clinical');
  return <ClinicalRecordList {...props} emptyText={t('medication.empty')} />;
}
