import { randomUUID } from 'node:crypto';
import { requireData, type TestAgency } from '../../dev/testing/TestAgency';
import type { Schemas } from '../../src/types/api';
import type { Phone } from './Phone';

/** Fills the demographic fields of the patient or referral form. */
export async function fillDemographics(
  phone: Phone,
  fields: Record<string, string> = {},
) {
  const values = {
    firstName: 'Harold',
    lastName: 'Okafor',
    dob: '3/25/1941',
    addressLine1: '8 Oak Avenue',
    city: 'Hartford',
    state: 'connecticut',
    postalCode: '06106',
    ...fields,
  };
  for (const [name, value] of Object.entries(values)) {
    await phone.getField(phone.t(`patients:fields.${name}`)).fill(value);
  }
}

export async function openPatientProfile(
  phone: Phone,
  patient: { name: string },
) {
  await phone.openTab('Patients');
  await phone.getText(patient.name).click();
}

/** By default, the referral has the name and birth date of `TestAgency.createPatient`. */
export function createReferral(
  agency: TestAgency,
  fields: Partial<Schemas['CreateReferralRequest']> = {},
) {
  const body = {
    firstName: 'Eleanor',
    lastName: 'Whitfield',
    dob: '1938-01-01',
    addressLine1: '8 Oak Avenue',
    city: 'Hartford',
    state: 'CT',
    postalCode: '06106',
    phone: '8605550142',
    source: 'Riverside Hospital',
    servicesRequested: ['Personal care', 'Homemaker'],
    ...fields,
  };
  return requireData(agency.manager.api.POST('/referrals', { body }));
}

export function saveMedication(
  agency: TestAgency,
  patientId: string,
  fields: Partial<Schemas['MedicationRequest']> = {},
  medicationId: string = randomUUID(),
) {
  return requireData(
    agency.manager.api.PUT(
      '/patients/{patient_id}/medications/{medication_id}',
      {
        params: {
          path: { patient_id: patientId, medication_id: medicationId },
        },
        body: {
          name: 'Metformin',
          dose: '500 mg',
          route: 'By mouth',
          frequency: 'Twice a day',
          ...fields,
        },
      },
    ),
  );
}

export async function listPatients(agency: TestAgency) {
  return (await requireData(agency.manager.api.GET('/patients'))).items;
}
