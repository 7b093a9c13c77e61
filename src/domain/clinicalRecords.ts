import type { Diagnosis, Medication, Schemas } from '../types/api';

export type ClinicalRecord = Diagnosis | Medication;
export type ClinicalContent =
  Schemas['DiagnosisContent'] | Schemas['MedicationContent'];
export type ClinicalState = ClinicalContent['status'] | 'entered_in_error';

const STATE_ORDER: ClinicalState[] = [
  'active',
  'resolved',
  'discontinued',
  'entered_in_error',
];

export function getClinicalState(content: ClinicalContent): ClinicalState {
  return content.isEnteredInError ? 'entered_in_error' : content.status;
}

/** Returns active records first and those entered in error last, and otherwise keeps the order. */
export function sortClinicalRecords<Item extends ClinicalContent>(
  records: readonly Item[],
): Item[] {
  return STATE_ORDER.flatMap(state =>
    records.filter(record => getClinicalState(record) === state),
  );
}

export function describeClinicalContent(content: ClinicalContent): {
  title: string;
  detail: string;
} {
  return 'code' in content
    ? { title: content.description, detail: content.code }
    : {
        title: content.name,
        detail: [content.dose, content.route, content.frequency].join(' · '),
      };
}

function listTextValues(content: ClinicalContent): string[] {
  return 'code' in content
    ? [content.code, content.description]
    : [content.name, content.dose, content.route, content.frequency];
}

/** Returns the text values of `previous` that differ in `current`, another version of the same record. */
export function listReplacedValues(
  previous: ClinicalContent,
  current: ClinicalContent,
): string[] {
  const currentValues = listTextValues(current);
  return listTextValues(previous).filter(
    (value, index) => value !== currentValues[index],
  );
}
