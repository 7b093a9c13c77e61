import type { Patient } from '../types/api';

const US_PHONE_PATTERN = /(?:\(|\b)\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}\b/;

/** Returns the contact's phone field, or else a US number that was typed with the contact's name. */
export function getEmergencyPhone({
  emergencyContact,
  emergencyContactPhone,
}: Pick<Patient, 'emergencyContact' | 'emergencyContactPhone'>):
  string | undefined {
  return (
    emergencyContactPhone ?? emergencyContact?.match(US_PHONE_PATTERN)?.[0]
  );
}
