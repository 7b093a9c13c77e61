import type { Patient, Schemas, TaskCode } from '../types/api';
import { formatBirthDateInput, parseBirthDate } from './birthDate';
import { pickChangedValues } from './changedValues';

export const EMPTY_DEMOGRAPHICS = {
  firstName: '',
  lastName: '',
  dob: '',
  phone: '',
  addressLine1: '',
  addressLine2: '',
  city: '',
  state: '',
  postalCode: '',
};

export type DemographicValues = typeof EMPTY_DEMOGRAPHICS;

export interface PatientFormValues extends DemographicValues {
  emergencyContact: string;
  emergencyContactPhone: string;
  allergies: string;
  careSummary: string;
  medicaidId: string;
  defaultTaskCodes: TaskCode[];
}

export const ADDRESS_FIELDS = [
  'addressLine1',
  'addressLine2',
  'city',
  'state',
  'postalCode',
] as const;

export function buildPatientFormValues(patient?: Patient): PatientFormValues {
  return {
    ...(patient ? buildDemographicValues(patient) : EMPTY_DEMOGRAPHICS),
    emergencyContact: patient?.emergencyContact ?? '',
    emergencyContactPhone: patient?.emergencyContactPhone ?? '',
    allergies: patient?.allergies ?? '',
    careSummary: patient?.careSummary ?? '',
    medicaidId: patient?.medicaidId ?? '',
    defaultTaskCodes: patient?.defaultTaskCodes ?? [],
  };
}

function buildDemographicValues(patient: Patient): DemographicValues {
  const { firstName, lastName, addressLine1, city, state, postalCode } =
    patient;
  return {
    firstName,
    lastName,
    dob: formatBirthDateInput(patient.dob),
    phone: patient.phone ?? '',
    addressLine1,
    addressLine2: patient.addressLine2 ?? '',
    city,
    state,
    postalCode,
  };
}

/** Converts the typed birth date to `YYYY-MM-DD`. The server normalises the other fields. */
export function buildDemographicsBody<Values extends DemographicValues>(
  values: Values,
  today: string,
): Values {
  return {
    ...values,
    dob: parseBirthDate(values.dob, today).date ?? values.dob,
  };
}

export function buildPatientChanges(
  initialValues: PatientFormValues,
  values: PatientFormValues,
  today: string,
): Schemas['UpdatePatientRequest'] {
  return pickChangedValues(
    buildDemographicsBody(initialValues, today),
    buildDemographicsBody(values, today),
  );
}

export function formatFullName({
  firstName,
  lastName,
}: DemographicValues): string {
  return `${firstName.trim()} ${lastName.trim()}`;
}
