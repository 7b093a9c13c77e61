import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../../../components/Button';
import { DiagnosisList } from '../../../../components/clinical/DiagnosisList';
import { DiagnosisSheet } from '../../../../components/clinical/DiagnosisSheet';
import { MedicationList } from '../../../../components/clinical/MedicationList';
import { MedicationSheet } from '../../../../components/clinical/MedicationSheet';
import { EmptyState } from '../../../../components/EmptyState';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { selectPendingClinicalOperations } from '../../../../store/sync/agendaSelectors';
import { enqueueVisitOperation } from '../../../../store/sync/syncThunks';
import type { Diagnosis, Medication } from '../../../../types/api';
import { AllergyNotice } from '../AllergyNotice';
import type { VisitProps } from '../types';
import { ChartTab } from './ChartTab';

/** Tracks the record in a sheet. A new record gets its id when the sheet opens. */
function useRecordEditor<Item extends { id: string }>() {
  const [target, setTarget] = useState<{ recordId: string; record?: Item }>();
  return {
    target,
    pendingIds: useAppSelector(selectPendingClinicalOperations).map(
      ({ recordId }) => recordId,
    ),
    addRecord: () => setTarget({ recordId: createUuid() }),
    editRecord: (record: Item) => setTarget({ recordId: record.id, record }),
    closeSheet: () => setTarget(undefined),
  };
}

export function DiagnosesTab({ visit, patient }: VisitProps) {
  const { t } = useTranslation('charting');
  const dispatch = useAppDispatch();
  const { target, pendingIds, addRecord, editRecord, closeSheet } =
    useRecordEditor<Diagnosis>();
  return (
    <ChartTab visit={visit} section="diagnoses">
      <Button
        variant="secondary"
        icon={Plus}
        label={t('chart.addDiagnosis')}
        onPress={addRecord}
      />
      {patient?.diagnoses.length ? (
        <DiagnosisList
          records={patient.diagnoses}
          pendingIds={pendingIds}
          onEdit={editRecord}
        />
      ) : (
        <EmptyState
          icon={Stethoscope}
          title={t('chart.noDiagnosesTitle')}
          message={t('chart.noDiagnosesMessage')}
        />
      )}
      {target && (
        <DiagnosisSheet
          patientName={visit.patientName}
          record={target.record}
          onSave={body =>
            dispatch(
              enqueueVisitOperation(visit, {
                kind: 'diagnosis',
                recordId: target.recordId,
                body,
              }),
            )
          }
          onClose={closeSheet}
        />
      )}
    </ChartTab>
  );
}

export function MedicationsTab({ visit, patient }: VisitProps) {
  const { t } = useTranslation('charting');
  const dispatch = useAppDispatch();
  const { target, pendingIds, addRecord, editRecord, closeSheet } =
    useRecordEditor<Medication>();
  return (
    <ChartTab visit={visit} section="medications">
      <AllergyNotice patient={patient} />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('chart.addMedication')}
        onPress={addRecord}
      />
      {patient?.medications.length ? (
        <MedicationList
          records={patient.medications}
          pendingIds={pendingIds}
          onEdit={editRecord}
        />
      ) : (
        <EmptyState
          icon={Pill}
          title={t('chart.noMedicationsTitle')}
          message={t('chart.noMedicationsMessage')}
        />
      )}
      {target && (
        <MedicationSheet
          patientName={visit.patientName}
          record={target.record}
          onSave={body =>
            dispatch(
              enqueueVisitOperation(visit, {
                kind: 'medication',
                recordId: target.recordId,
                body,
              }),
            )
          }
          onClose={closeSheet}
        />
      )}
    </ChartTab>
  );
}
