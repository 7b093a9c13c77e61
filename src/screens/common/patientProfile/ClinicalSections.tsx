import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { DiagnosisList } from '../../../components/clinical/DiagnosisList';
import { DiagnosisSheet } from '../../../components/clinical/DiagnosisSheet';
import { MedicationList } from '../../../components/clinical/MedicationList';
import { MedicationSheet } from '../../../components/clinical/MedicationSheet';
import { Section } from '../../../components/Section';
import type { ClinicalRecord } from '../../../domain/clinicalRecords';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import {
  type RecordWrite,
  useSaveDiagnosisMutation,
  useSaveMedicationMutation,
} from '../../../store/api/clinicalRecordsApi';
import type { WriteResult } from '../../../store/api/queryFunctions';
import type { Patient } from '../../../types/api';

/** Returns the props that connect a section, its list and its sheet. `sheetProps` is set while the sheet is open. */
function useRecordEditor<Item extends ClinicalRecord, Body>(
  kind: 'diagnosis' | 'medication',
  patient: Patient,
  records: Item[],
  saveRecord: (write: RecordWrite<Body>) => {
    unwrap(): Promise<WriteResult<Patient>>;
  },
) {
  const { t } = useTranslation(['clinical', 'common']);
  const showWriteResult = useWriteFeedback();
  // A new record gets its id when the sheet opens, so that a repeated save cannot add it twice.
  const [recordId, setRecordId] = useState<string | null>(null);

  return {
    addAction: {
      label: t('common:actions.add'),
      onPress: () => setRecordId(createUuid()),
    },
    editRecord: (record: Item) => setRecordId(record.id),
    sheetProps: recordId !== null && {
      patientName: patient.name,
      record: records.find(({ id }) => id === recordId),
      onClose: () => setRecordId(null),
      async onSave(body: Body): Promise<void> {
        const description = t(`${kind}.writeDescription`, {
          name: patient.name,
        });
        const result = await saveRecord({
          patientId: patient.id,
          recordId,
          body,
          description,
        }).unwrap();
        showWriteResult(result, t(`${kind}.saved`));
      },
    },
  };
}

export function ClinicalSections({
  patient,
  isEditable,
}: {
  patient: Patient;
  isEditable: boolean;
}) {
  const { t } = useTranslation('clinical');
  const [saveDiagnosis] = useSaveDiagnosisMutation();
  const [saveMedication] = useSaveMedicationMutation();
  const diagnosisEditor = useRecordEditor(
    'diagnosis',
    patient,
    patient.diagnoses,
    saveDiagnosis,
  );
  const medicationEditor = useRecordEditor(
    'medication',
    patient,
    patient.medications,
    saveMedication,
  );

  return (
    <>
      <Section
        title={t('diagnosis.sectionTitle')}
        action={isEditable ? diagnosisEditor.addAction : undefined}
      >
        <DiagnosisList
          records={patient.diagnoses}
          onEdit={isEditable ? diagnosisEditor.editRecord : undefined}
        />
      </Section>
      <Section
        title={t('medication.sectionTitle')}
        action={isEditable ? medicationEditor.addAction : undefined}
      >
        <MedicationList
          records={patient.medications}
          onEdit={isEditable ? medicationEditor.editRecord : undefined}
        />
      </Section>
      {diagnosisEditor.sheetProps && (
        <DiagnosisSheet {...diagnosisEditor.sheetProps} />
      )}
      {medicationEditor.sheetProps && (
        <MedicationSheet {...medicationEditor.sheetProps} />
      )}
    </>
  );
}
