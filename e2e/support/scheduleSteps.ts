import { DateTime } from 'luxon';
import { requireData, type TestAgency } from '../../dev/testing/TestAgency';
import type { Schemas } from '../../src/types/api';
import { getNoonTimeZone } from './fixtures';
import type { Phone } from './Phone';

/** Returns the date `dayCount` days from today in the time zone of the `agency` fixture. */
export function formatDateFromNow(dayCount: number): string {
  return DateTime.now()
    .setZone(getNoonTimeZone())
    .plus({ days: dayCount })
    .toFormat('yyyy-MM-dd');
}

/** Creates daily visits from 15:00 to 17:00, starting today. */
export async function createDailySeries(
  agency: TestAgency,
  fields: Partial<Schemas['CreateVisitSeriesRequest']> = {},
) {
  const body: Schemas['CreateVisitSeriesRequest'] = {
    patientId: fields.patientId ?? (await agency.createPatient()).id,
    caregiverUid: agency.caregiver.uid,
    serviceTypeId: agency.serviceTypeId,
    taskCodes: ['bathing', 'meal_preparation'],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startDate: formatDateFromNow(0),
    startTime: '15:00',
    endTime: '17:00',
    ...fields,
  };
  return requireData(agency.manager.api.POST('/visit-series', { body }));
}

export async function openPicker(phone: Phone, labelKey: string) {
  await phone.tapButton(new RegExp(`^${phone.t(labelKey)}: `));
}

export async function goToDate(phone: Phone, localDate: string) {
  await phone.pickDateTime(phone.t('schedule:week.goToDate'), localDate);
}

/** Fills the first step of a new visit. Without `patientName`, the form already has its patient. */
export async function fillVisitDetails(
  phone: Phone,
  details: { patientName?: string; startTime: string; endTime: string },
) {
  if (details.patientName) {
    await openPicker(phone, 'schedule:fields.patient');
    await phone.page.getByRole('dialog').getByText(details.patientName).click();
  }
  await openPicker(phone, 'schedule:fields.service');
  await phone.selectOption(phone.t('serviceNames.Personal care'));
  await phone.pickDateTime(
    phone.t('schedule:fields.startTime'),
    details.startTime,
  );
  await phone.pickDateTime(phone.t('schedule:fields.endTime'), details.endTime);
}

/** Goes from the first step of a new visit to its last step. */
export async function chooseCaregiver(phone: Phone, caregiverName: string) {
  await phone.tapButton(phone.t('actions.next'));
  await phone.selectOption(caregiverName);
  await phone.tapButton(phone.t('actions.next'));
}
