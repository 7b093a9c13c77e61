import { useTranslation } from 'react-i18next';
import type { Diagnosis } from '../../types/api';
import {
  ClinicalRecordList,
  type ClinicalRecordListProps,
} from './ClinicalRecordList';

export function DiagnosisList(props: ClinicalRecordListProps<Diagnosis>) {
  const { t } = useTranslation('clinical');
  return <ClinicalRecordList {...props} emptyText={t('diagnosis.empty')} />;
}
