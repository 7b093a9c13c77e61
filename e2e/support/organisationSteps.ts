import { requireData, type TestAgency } from '../../dev/testing/TestAgency';
import type { Phone } from './Phone';

export async function openOrganisationPicker(
  phone: Phone,
  currentOrganisation: { name: string },
) {
  await phone.tapButton(
    phone.t('switchOrganisation', { name: currentOrganisation.name }),
  );
}

/** Starts on the organisation picker. */
export async function submitNewOrganisation(phone: Phone, name: string) {
  await phone.tapButton(phone.t('organisation:picker.create'));
  await phone.getField(phone.t('organisation:fields.name')).fill(name);
  await phone.tapButton(phone.t('organisation:create.submit'));
}

/** Starts on the staff list. */
export async function submitInvitation(phone: Phone, email: string) {
  await phone.tapButton(phone.t('organisation:invite.title'));
  await phone.getField(phone.t('organisation:fields.email')).fill(email);
  await phone.tapButton(phone.t('organisation:invite.submit'));
}

export function inviteManager(agency: TestAgency, email: string) {
  return requireData(
    agency.admin.api.POST('/staff', { body: { email, role: 'manager' } }),
  );
}
