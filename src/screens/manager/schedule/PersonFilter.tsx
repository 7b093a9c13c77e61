import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PatientPickerSheet } from '../../../components/patients/PatientPickerSheet';
import { Pill } from '../../../components/Pill';
import { PillRow } from '../../../components/PillRow';
import { MemberPickerSheet } from '../../../components/staff/MemberPickerSheet';
import type { SchedulePerson } from '../../../types/routes/schedule';

/** Returns the id of `person` without the name, which must not reach a URL. */
export function getPersonIds(person: SchedulePerson | null): {
  caregiverUid?: string;
  patientId?: string;
} {
  if (!person) {
    return {};
  }
  return 'patientId' in person
    ? { patientId: person.patientId }
    : { caregiverUid: person.caregiverUid };
}

interface PersonFilterProps {
  person: SchedulePerson | null;
  onChange(person: SchedulePerson | null): void;
}

export function PersonFilter({ person, onChange }: PersonFilterProps) {
  const { t } = useTranslation('schedule');
  const [openPicker, setOpenPicker] = useState<'caregiver' | 'patient' | null>(
    null,
  );
  const { caregiverUid, patientId } = getPersonIds(person);
  return (
    <>
      <PillRow>
        <Pill
          label={t('everyone')}
          isSelected={!person}
          onPress={() => onChange(null)}
        />
        <Pill
          label={person && caregiverUid ? person.name : t('fields.caregiver')}
          isSelected={Boolean(caregiverUid)}
          onPress={() => setOpenPicker('caregiver')}
        />
        <Pill
          label={person && patientId ? person.name : t('fields.patient')}
          isSelected={Boolean(patientId)}
          onPress={() => setOpenPicker('patient')}
        />
      </PillRow>
      {openPicker === 'caregiver' && (
        <MemberPickerSheet
          includesDeactivated
          title={t('fields.chooseCaregiver')}
          selectedUid={caregiverUid}
          onSelect={member =>
            onChange({ caregiverUid: member.uid, name: member.displayName })
          }
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'patient' && (
        <PatientPickerSheet
          includesDischarged
          selectedId={patientId}
          onSelect={patient =>
            onChange({ patientId: patient.id, name: patient.name })
          }
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
