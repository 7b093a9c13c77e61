import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { PatientSummary } from '../../types/api';
import { BottomSheet } from '../BottomSheet';
import { StatusChip } from '../StatusChip';
import { PatientCard } from './PatientCard';
import { PatientSearchList } from './PatientSearchList';

interface PatientPickerSheetProps {
  onSelect(patient: PatientSummary): void;
  onClose(): void;
  selectedId?: string;
  includesDischarged?: boolean;
}

/** Selecting a patient closes the sheet. */
export function PatientPickerSheet({
  onSelect,
  onClose,
  selectedId,
  includesDischarged,
}: PatientPickerSheetProps) {
  const { t } = useTranslation('patients');
  const selectedChip = (
    <StatusChip
      key="selected"
      tone="info"
      icon={Check}
      label={t('picker.selected')}
    />
  );
  return (
    <BottomSheet hasList title={t('picker.title')} onClose={onClose}>
      <PatientSearchList
        status={includesDischarged ? null : 'active'}
        renderPatient={patient => (
          <PatientCard
            patient={patient}
            flags={[patient.id === selectedId && selectedChip]}
            onPress={() => {
              onSelect(patient);
              onClose();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
